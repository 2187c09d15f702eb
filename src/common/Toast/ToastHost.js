import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  useAccessibilitySettings,
  useAnimationDuration,
} from 'hooks/useAccessibilitySettings';
import {spacing} from 'theme/metrics';
import ToastCard from './ToastCard';

const ACTION_DURATION = 8000;
const SCREEN_READER_ACTION_DURATION = 30000;
// Clears the tallest bottom controls: the Map's buttons above the tab bar.
const BOTTOM_CONTROLS_HEIGHT = 128;

const TOAST_CONFIG = {
  message: ({text1, props, isVisible}) => (
    <ToastCard message={text1} action={props.action} isVisible={isVisible} />
  ),
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const {isScreenReaderEnabled} = useAccessibilitySettings();
  const controlsHeight = Math.min(
    BOTTOM_CONTROLS_HEIGHT * Math.max(1, fontScale),
    height / 3,
  );
  const transition = {type: 'timing', duration: useAnimationDuration()};
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + controlsHeight + spacing.md}
      animationConfig={transition}
      visibilityTime={
        isScreenReaderEnabled ? SCREEN_READER_ACTION_DURATION : ACTION_DURATION
      }
    />
  );
};

export default ToastHost;
