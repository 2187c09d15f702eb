import {useState} from 'react';
import {getErrorCode} from 'domain/errorCodes';
import useRequest from 'hooks/useRequest';
import strings from 'localization/en';

/**
 * Sends a request of `store/files` and tracks its state for a FileCard.
 * `fallbackMessage` is shown for an error that has no text of its own.
 */
const useFileRequest = fallbackMessage => {
  const sendRequest = useRequest();
  const [pendingCount, setPendingCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState(null);
  const [result, setResult] = useState(null);

  const showError = error =>
    setErrorMessage(
      strings.describeFileError(getErrorCode(error), error.details) ??
        fallbackMessage,
    );

  const send = async action => {
    setPendingCount(count => count + 1);
    setErrorMessage(null);
    setResult(null);
    setResult(await sendRequest(action, showError));
    setPendingCount(count => count - 1);
  };

  return {
    isPending: pendingCount > 0,
    errorMessage,
    result,
    send,
    clearResult: () => setResult(null),
  };
};

export default useFileRequest;
