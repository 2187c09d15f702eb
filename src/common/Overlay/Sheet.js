import {useMemo} from 'react';
import {Animated, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import useIsPhoneLandscape from 'hooks/useIsPhoneLandscape';
import strings from 'localization/en';
import OverlayFrame from './OverlayFrame';
import {useOverlayLayer} from './OverlayLayer';
import useStyles from './styles';
import useDragToDismiss from './useDragToDismiss';

/**
 * A bottom sheet. Its content scrolls, unless `isFullHeight` is set for content
 * with its own list. `action` is an optional button that never scrolls away: it
 * is below the content, or beside the title in landscape.
 */
const Sheet = ({
  title,
  titleVariant = 'title',
  action,
  isFullHeight = false,
  onDismiss,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isLandscape = useIsPhoneLandscape();
  const {progress} = useOverlayLayer();
  const {panHandlers, dragOffset} = useDragToDismiss(onDismiss);
  const translateY = useMemo(
    () =>
      Animated.add(
        progress.interpolate({inputRange: [0, 1], outputRange: [height, 0]}),
        dragOffset,
      ),
    [progress, height, dragOffset],
  );

  return (
    <OverlayFrame style={styles.sheetPosition} onDismiss={onDismiss}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeightSheet,
          {transform: [{translateY}]},
        ]}>
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.sheetHeader}>
            <AppText
              role="heading"
              variant={titleVariant}
              numberOfLines={2}
              style={styles.sheetTitle}>
              {title}
            </AppText>
            {isLandscape && action}
            <IconButton
              icon="close"
              label={strings.common.close}
              onPress={onDismiss}
            />
          </View>
        </View>
        {isFullHeight ? (
          children
        ) : (
          <View style={[styles.sheetBody, {marginBottom: insets.bottom}]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.sheetContent}>
              {children}
            </ScrollView>
            {action && !isLandscape && (
              <View style={styles.sheetAction}>{action}</View>
            )}
          </View>
        )}
      </Animated.View>
    </OverlayFrame>
  );
};

export default Sheet;
