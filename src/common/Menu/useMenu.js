import {useCallback} from 'react';
import useOverlay from 'hooks/useOverlay';
import {waitForWindowFocus} from 'utils/waitForWindowFocus';
import Menu from './Menu';

/** Returns `openMenu(menuProps)`. The selection runs after the menu closes. */
const useMenu = () => {
  const openOverlay = useOverlay();
  return useCallback(
    async menuProps => {
      const onSelect = await openOverlay(Menu, menuProps);
      await waitForWindowFocus();
      onSelect?.();
    },
    [openOverlay],
  );
};

export default useMenu;
