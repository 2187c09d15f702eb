import {useImperativeHandle, useMemo} from 'react';
import {Animated, KeyboardAvoidingView, Pressable, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useOverlayLayer} from './OverlayLayer';
import useStyles from './styles';

/**
 * The scrim behind a sheet or dialog. A tap on it, Android's back button and
 * VoiceOver's escape gesture all call `onDismiss`.
 */
const OverlayFrame = ({style, onDismiss, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => ({top: 0, right: 0, bottom: insets.bottom, left: 0}),
    [insets.bottom],
  );
  const {progress, hasEntered, dismissRef} = useOverlayLayer();
  useImperativeHandle(dismissRef, () => onDismiss, [onDismiss]);

  return (
    <>
      <Animated.View aria-hidden style={[styles.scrim, {opacity: progress}]}>
        {/* Inactive while entering, so a double tap does not dismiss what it opened. */}
        <Pressable
          testID="overlay-scrim"
          accessible={false}
          focusable={false}
          disabled={!hasEntered}
          style={styles.layer}
          onPress={onDismiss}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.frame}>
        <View
          collapsable={false}
          style={[
            styles.frame,
            style,
            {
              marginTop: insets.top,
              marginLeft: insets.left,
              marginRight: insets.right,
            },
          ]}
          onAccessibilityEscape={onDismiss}>
          <SafeAreaInsetsContext value={remainingInsets}>
            {children}
          </SafeAreaInsetsContext>
        </View>
      </KeyboardAvoidingView>
    </>
  );
};

export default OverlayFrame;
