import {useCallback, useEffect, useRef} from 'react';
import {getErrorCode} from 'domain/errorCodes';
import strings from 'localization/en';
import {writeRequested} from 'store/writes/writeActions';
import {showToast} from 'utils/toast';
import useRequest from './useRequest';

/**
 * Returns `write(operationName, parameters)`, which runs a data store write
 * and resolves with its result, or with null when it failed or an identical
 * call is pending. A failure's message goes to `showFormError` while the
 * caller is mounted, and to a toast otherwise.
 */
const useWriteRequest = showFormError => {
  const sendRequest = useRequest();
  const showFormErrorRef = useRef(null);
  const hideErrorToastRef = useRef(null);
  useEffect(() => {
    showFormErrorRef.current = showFormError;
    return () => {
      showFormErrorRef.current = null;
    };
  }, [showFormError]);

  return useCallback(
    (operationName, parameters) => {
      const showError = error => {
        const message =
          strings.refusals[getErrorCode(error)] ?? strings.common.saveFailed;
        if (showFormErrorRef.current) {
          showFormErrorRef.current(message);
        } else {
          hideErrorToastRef.current = showToast({message});
        }
      };
      hideErrorToastRef.current?.();
      const action = writeRequested(operationName, parameters);
      return sendRequest(action, showError, JSON.stringify(action.payload));
    },
    [sendRequest],
  );
};

export default useWriteRequest;
