import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns `openOverlay(Component, props)`. The component renders a Sheet or a
 * Dialog and receives `onClose(result)`. The promise resolves with `result`
 * once the overlay is gone.
 */
const useOverlay = () => useContext(OverlayContext);

export default useOverlay;
