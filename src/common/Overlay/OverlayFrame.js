import {useImperativeHandle, useMemo} from 'react';
import {Animated, KeyboardAvoidingView, Pressable, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import useHasElapsed from 'hooks/useHasElapsed';
import {DOUBLE_TAP_INTERVAL} from 'theme/metrics';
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
  // Inactive at first, so that a double tap does not dismiss what it opened.
  const isScrimActive = useHasElapsed(DOUBLE_TAP_INTERVAL);
  const {progress, dismissRef} = useOverlayLayer();
  useImperativeHandle(dismissRef, () => onDismiss, [onDismiss]);

  return (
    <>
      <Animated.View aria-hidden style={[styles.scrim, {opacity: progress}]}>
        <Pressable
          testID="overlay-scrim"
          accessible={false}
          focusable={false}
          disabled={!isScrimActive}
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
