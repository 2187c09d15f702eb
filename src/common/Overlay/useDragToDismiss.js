import {useEffect, useMemo, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {useAnimationDuration} from 'hooks/useAccessibilitySettings';

const DISMISS_DISTANCE = 64;

/**
 * Returns the handlers for a sheet's header and the drag offset. The sheet
 * always returns to its position, because `onDismiss` may keep it open.
 */
const useDragToDismiss = onDismiss => {
  const duration = useAnimationDuration();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  }, [onDismiss]);

  const {panHandlers} = useMemo(() => {
    const resetOffset = () =>
      Animated.timing(dragOffset, {
        toValue: 0,
        duration,
        useNativeDriver: true,
      }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (event, {dy}) => dragOffset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (event, {dy}) => {
        resetOffset();
        if (dy > DISMISS_DISTANCE) {
          onDismissRef.current();
        }
      },
    });
  }, [dragOffset, duration]);

  return {panHandlers, dragOffset};
};

export default useDragToDismiss;
