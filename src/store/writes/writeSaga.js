import {buffers} from 'redux-saga';
import {actionChannel, call, put, select, take} from 'redux-saga/effects';
import {buildRestoreRecords} from 'domain/backup';
import {callDataStore, settleRequest} from 'store/sagaEffects';
import {selectUndoOffer} from 'store/undo/undoSelectors';
import {createId} from 'utils/createId';
import {
  importRequested,
  importSucceeded,
  undoRequested,
  writeRequested,
  writeSucceeded,
} from './writeActions';

function* runWrite({operationName, parameters}) {
  const result = yield callDataStore(operationName, parameters);
  const questionId = parameters.questionId ?? result.questionSummary.id;
  yield put(writeSucceeded({...result, operationName, questionId}));
  return result;
}

// The offer is read when the request reaches the front of the queue, so a
// write queued before it has already withdrawn the offer.
function* runUndo(offerId) {
  const offer = yield select(selectUndoOffer);
  if (offer?.id !== offerId) {
    return null;
  }
  const {questionId, previousRecords} = offer;
  return yield call(runWrite, {
    operationName: 'restoreRecords',
    parameters: {questionId, previousRecords},
  });
}

function* runImport({plan, shouldKeepBoth, formatCopyTitle, onProgress}) {
  const records = buildRestoreRecords(plan, {
    shouldKeepBoth,
    createId,
    formatCopyTitle,
  });
  yield callDataStore('importRecords', {records, onProgress});
  yield put(importSucceeded());
  return true;
}

const WORKERS = {
  [writeRequested.type]: runWrite,
  [undoRequested.type]: runUndo,
  [importRequested.type]: runImport,
};

export default function* writeSaga() {
  const requests = yield actionChannel(
    Object.keys(WORKERS),
    buffers.expanding(),
  );
  while (true) {
    const request = yield take(requests);
    yield call(settleRequest, WORKERS[request.type], request);
  }
}
