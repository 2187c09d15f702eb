import {Platform} from 'react-native';

const ANDROID_WINDOW_FOCUS_DELAY = 120;

/**
 * On Android a Modal is a window of its own, and a field shows no keyboard if
 * it is focused while the window focus is still moving to or from the Modal.
 */
export const waitForWindowFocus = async () => {
  if (Platform.OS === 'android') {
    await new Promise(resolve =>
      setTimeout(resolve, ANDROID_WINDOW_FOCUS_DELAY),
    );
  }
};
