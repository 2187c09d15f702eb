import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Animated, Easing, Keyboard, View} from 'react-native';
import {useAnimationDuration} from 'hooks/useAccessibilitySettings';
import {waitForWindowFocus} from 'utils/waitForWindowFocus';
import useStyles from './styles';

const LayerContext = createContext(null);

/** Returns `{progress, hasEntered, dismissRef}` of the surrounding layer. */
export const useOverlayLayer = () => useContext(LayerContext);

const animateProgress = (progress, toValue, duration, onEnd) =>
  Animated.timing(progress, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start(onEnd);

/** Runs the enter and exit transitions of one sheet or dialog. */
const OverlayLayer = ({layer, isTop}) => {
  const {Component, props, dismissRef, onClosed} = layer;
  const styles = useStyles();
  const [duration] = useState(useAnimationDuration());
  const [progress] = useState(() => new Animated.Value(0));
  const [hasEntered, setHasEntered] = useState(false);
  const isClosingRef = useRef(false);

  useEffect(() => {
    animateProgress(progress, 1, duration, async () => {
      await waitForWindowFocus();
      setHasEntered(!isClosingRef.current);
    });
  }, [progress, duration]);

  const closeLayer = result => {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      Keyboard.dismiss();
      animateProgress(progress, 0, duration, () => onClosed(result));
    }
  };

  const context = useMemo(
    () => ({progress, hasEntered, dismissRef}),
    [progress, hasEntered, dismissRef],
  );
  return (
    <View collapsable={false} aria-hidden={!isTop} style={styles.layer}>
      <LayerContext value={context}>
        <Component {...props} onClose={closeLayer} />
      </LayerContext>
    </View>
  );
};

export default OverlayLayer;
