import {put, takeLatest} from 'redux-saga/effects';
import {callDataStore} from 'store/sagaEffects';
import {importSucceeded} from 'store/writes/writeActions';
import {libraryFailed, libraryLoaded, libraryRequested} from './libraryReducer';

function* loadLibrary() {
  try {
    yield put(libraryLoaded(yield callDataStore('listQuestionSummaries')));
  } catch {
    yield put(libraryFailed());
  }
}

export default function* librarySaga() {
  yield takeLatest([libraryRequested.type, importSucceeded.type], loadLibrary);
}
