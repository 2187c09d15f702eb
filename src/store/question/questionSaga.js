import {put, select, takeLatest} from 'redux-saga/effects';
import {LoadStatus} from 'store/loadStatus';
import {callDataStore} from 'store/sagaEffects';
import {
  questionFailed,
  questionLoaded,
  questionRequested,
} from './questionReducer';
import {selectQuestionStatus} from './questionSelectors';

function* loadQuestion({payload: questionId}) {
  if ((yield select(selectQuestionStatus, questionId)) === LoadStatus.LOADED) {
    return;
  }
  try {
    yield put(
      questionLoaded(yield callDataStore('getArgumentMap', questionId)),
    );
  } catch {
    yield put(questionFailed());
  }
}

export default function* questionSaga() {
  yield takeLatest(questionRequested.type, loadQuestion);
}
