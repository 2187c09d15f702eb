import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const PLAIN_TOAST_DURATION = 4000;

let currentToast = null;

/**
 * Shows and announces `message`, replacing the current toast. `action` is an
 * optional `{label, onPress}`; a toast with one uses ToastHost's duration,
 * and a press does not hide it.
 * Returns a function that hides the toast unless another has replaced it.
 */
export const showToast = ({message, action, onHide}) => {
  const toast = {
    text1: message,
    props: {action},
    visibilityTime: action ? undefined : PLAIN_TOAST_DURATION,
    onHide,
  };
  currentToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(
    action ? `${message}. ${action.label}` : message,
  );
  return () => {
    if (currentToast === toast) {
      Toast.hide();
    }
  };
};
