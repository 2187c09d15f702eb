import {createRef, useCallback, useRef, useState} from 'react';
import {Keyboard, Modal} from 'react-native';
import {OverlayContext} from 'hooks/useOverlay';
import OverlayLayer from './OverlayLayer';

/**
 * Stacks every sheet and dialog of the app inside one Modal, because iOS does
 * not present a Modal while a sibling is still dismissing.
 */
const OverlayProvider = ({children}) => {
  const [layers, setLayers] = useState([]);
  const openComponentsRef = useRef(new Set());
  const lastLayerIdRef = useRef(0);

  const openOverlay = useCallback((Component, props) => {
    // The second tap of a double tap can arrive before the Modal is shown.
    if (openComponentsRef.current.has(Component)) {
      return Promise.resolve(undefined);
    }
    openComponentsRef.current.add(Component);
    Keyboard.dismiss();
    const id = ++lastLayerIdRef.current;

    return new Promise(resolve => {
      const onClosed = result => {
        openComponentsRef.current.delete(Component);
        setLayers(current => current.filter(layer => layer.id !== id));
        resolve(result);
      };
      const layer = {id, Component, props, dismissRef: createRef(), onClosed};
      setLayers(current => [...current, layer]);
    });
  }, []);

  const topLayer = layers.at(-1);
  return (
    <OverlayContext value={openOverlay}>
      {children}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        visible={layers.length > 0}
        onRequestClose={() => topLayer?.dismissRef.current()}>
        {layers.map(layer => (
          <OverlayLayer
            key={layer.id}
            layer={layer}
            isTop={layer === topLayer}
          />
        ))}
      </Modal>
    </OverlayContext>
  );
};

export default OverlayProvider;
