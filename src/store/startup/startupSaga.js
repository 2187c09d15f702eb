import {put, takeLeading} from 'redux-saga/effects';
import {getErrorCode} from 'domain/errorCodes';
import {libraryRequested} from 'store/library/libraryReducer';
import {callDataStore} from 'store/sagaEffects';
import {openFailed, openRequested, openSucceeded} from './startupReducer';

function* openDataStore() {
  try {
    yield callDataStore('open');
    yield put(openSucceeded());
    yield put(libraryRequested());
  } catch (error) {
    yield put(openFailed(getErrorCode(error)));
  }
}

export default function* startupSaga() {
  yield takeLeading(openRequested.type, openDataStore);
}
