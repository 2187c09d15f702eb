import {useCallback} from 'react';
import {getErrorCode} from 'domain/errorCodes';
import strings from 'localization/en';
import {writeRequested} from 'store/writes/writeActions';
import {showToast} from 'utils/toast';
import useRequest from './useRequest';

const showErrorToast = message => showToast({message});

/**
 * Returns `write(operationName, parameters)`, which runs a data store write
 * and resolves with its result, or with null when it failed or another call
 * is pending. `showError` receives the message for a failure.
 */
const useWriteRequest = (showError = showErrorToast) => {
  const sendRequest = useRequest();

  return useCallback(
    (operationName, parameters) =>
      sendRequest(writeRequested(operationName, parameters), error =>
        showError(
          strings.refusals[getErrorCode(error)] ?? strings.common.saveFailed,
        ),
      ),
    [sendRequest, showError],
  );
};

export default useWriteRequest;
