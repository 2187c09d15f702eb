// A stand-in for @react-native-documents/picker. Tests supply the results.

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const pick = jest.fn();
export const releaseSecureAccess = jest.fn();
export const saveDocuments = jest.fn();

export const createCancellationError = () =>
  Object.assign(new Error('user canceled the document picker'), {
    code: errorCodes.OPERATION_CANCELED,
  });
