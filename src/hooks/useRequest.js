import {useCallback, useRef} from 'react';
import {useDispatch} from 'react-redux';

/**
 * Returns `sendRequest(action, onError)`, which dispatches a request action
 * and resolves with its saga's result. It resolves with null after passing a
 * failure to `onError`, and without dispatching while a request is pending.
 */
const useRequest = () => {
  const dispatch = useDispatch();
  const isPendingRef = useRef(false);

  return useCallback(
    async (action, onError) => {
      if (isPendingRef.current) {
        return null;
      }
      isPendingRef.current = true;
      try {
        return await new Promise((resolve, reject) => {
          dispatch({...action, meta: {resolve, reject}});
        });
      } catch (error) {
        onError(error);
        return null;
      } finally {
        isPendingRef.current = false;
      }
    },
    [dispatch],
  );
};

export default useRequest;
