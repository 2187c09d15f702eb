import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useRequest from 'hooks/useRequest';
import strings from 'localization/en';
import {undoOfferExpired} from 'store/undo/undoReducer';
import {selectUndoOffer} from 'store/undo/undoSelectors';
import {undoRequested} from 'store/writes/writeActions';
import {showToast} from 'utils/toast';

/** Shows a toast for as long as the store holds an undo offer. */
const UndoToast = () => {
  const dispatch = useDispatch();
  const sendRequest = useRequest();
  const offer = useSelector(selectUndoOffer);

  useEffect(() => {
    if (!offer) {
      return undefined;
    }
    let hideToast;
    let isUndoRequested = false;

    const showOffer = message => {
      isUndoRequested = false;
      hideToast = showToast({
        message,
        action: {label: strings.undo.action, onPress: requestUndo},
        // A requested undo keeps the offer, so that a failure can be retried.
        onHide: () => {
          if (!isUndoRequested) {
            dispatch(undoOfferExpired(offer.id));
          }
        },
      });
    };
    const requestUndo = () => {
      isUndoRequested = true;
      sendRequest(undoRequested(offer.id), () =>
        showOffer(strings.common.saveFailed),
      );
    };

    showOffer(strings.undo.messages[offer.operationName]);
    return () => hideToast();
  }, [offer, dispatch, sendRequest]);

  return null;
};

export default UndoToast;
