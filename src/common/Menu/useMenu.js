import {useCallback} from 'react';
import {Platform} from 'react-native';
import useOverlay from 'hooks/useOverlay';
import Menu from './Menu';

const WINDOW_FOCUS_DELAY = 120;

// Android shows no keyboard for an autofocused field until the activity's
// window has regained the focus from the Modal.
const waitForWindowFocus = () =>
  new Promise(resolve => setTimeout(resolve, WINDOW_FOCUS_DELAY));

/** Returns `openMenu(menuProps)`. The selection runs after the menu closes. */
const useMenu = () => {
  const openOverlay = useOverlay();
  return useCallback(
    async menuProps => {
      const onSelect = await openOverlay(Menu, menuProps);
      if (Platform.OS === 'android') {
        await waitForWindowFocus();
      }
      onSelect?.();
    },
    [openOverlay],
  );
};

export default useMenu;
