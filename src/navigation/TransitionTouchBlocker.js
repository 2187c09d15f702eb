import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_INTERVAL} from 'theme/metrics';

/**
 * Absorbs touches briefly after the top screen changes, so that the second tap
 * of a double tap does not press a control of the next screen.
 */
const TransitionTouchBlocker = ({navigationRef}) => {
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    let topRouteKey = null;
    let timeoutId;
    const removeListener = navigationRef.addListener('state', () => {
      const {key} = navigationRef.getRootState().routes.at(-1);
      if (topRouteKey !== null && key !== topRouteKey) {
        setIsBlocking(true);
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL);
      }
      topRouteKey = key;
    });
    return () => {
      removeListener();
      clearTimeout(timeoutId);
    };
  }, [navigationRef]);

  return (
    isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
};

export default TransitionTouchBlocker;
