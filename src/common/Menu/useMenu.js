import {useCallback} from 'react';
import useOverlay from 'hooks/useOverlay';
import Menu from './Menu';

/** Returns `openMenu(menuProps)`. The selection runs after the menu closes. */
const useMenu = () => {
  const openOverlay = useOverlay();
  return useCallback(
    async menuProps => {
      const onSelect = await openOverlay(Menu, menuProps);
      onSelect?.();
    },
    [openOverlay],
  );
};

export default useMenu;
