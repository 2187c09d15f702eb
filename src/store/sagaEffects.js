import {call, getContext} from 'redux-saga/effects';

function* callService(serviceName, methodName, parameters) {
  const service = yield getContext(serviceName);
  return yield call([service, methodName], parameters);
}

export const callDataStore = (methodName, parameters) =>
  call(callService, 'dataStore', methodName, parameters);

export const callFileService = (methodName, parameters) =>
  call(callService, 'fileService', methodName, parameters);

/** Runs `worker(payload)` and settles the promise that `useRequest` created. */
export function* settleRequest(worker, {payload, meta}) {
  try {
    meta.resolve(yield call(worker, payload));
  } catch (error) {
    meta.reject(error);
  }
}
