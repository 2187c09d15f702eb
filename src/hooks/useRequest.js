import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

/**
 * Returns `sendRequest(action, onError, requestKey)`, which dispatches a request
 * action and resolves with its saga's result. It resolves with null after
 * passing a failure to `onError`, and without dispatching while a request with
 * the same `requestKey` is pending.
 */
const useRequest = () => {
  const dispatch = useDispatch();
  const [pendingKeys] = useState(() => new Set());

  return useCallback(
    async (action, onError, requestKey = action.type) => {
      if (pendingKeys.has(requestKey)) {
        return null;
      }
      pendingKeys.add(requestKey);
      try {
        return await new Promise((resolve, reject) => {
          dispatch({...action, meta: {resolve, reject}});
        });
      } catch (error) {
        onError(error);
        return null;
      } finally {
        pendingKeys.delete(requestKey);
      }
    },
    [dispatch, pendingKeys],
  );
};

export default useRequest;
