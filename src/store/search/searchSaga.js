import {call, put, select, takeLatest} from 'redux-saga/effects';
import {callDataStore} from 'store/sagaEffects';
import {
  nextPageFailed,
  nextPageLoaded,
  nextPageRequested,
  searchCleared,
  searchFailed,
  searchLoaded,
  searchRequested,
} from './searchReducer';
import {selectSearch} from './searchSelectors';

const PAGE_SIZE = 40;

// Repeating the current query reloads every loaded page in one read, so that
// the list keeps its length and scroll position.
function* loadFirstPage(query) {
  const current = yield select(selectSearch);
  const loadedCount = current.query === query ? current.matches.length : 0;
  try {
    const page = yield callDataStore('searchPoints', {
      query,
      cursor: null,
      pageSize: Math.max(PAGE_SIZE, loadedCount),
    });
    yield put(searchLoaded({query, ...page}));
  } catch {
    yield put(searchFailed());
  }
}

function* loadNextPage() {
  const {query, nextCursor} = yield select(selectSearch);
  try {
    const page = yield callDataStore('searchPoints', {
      query,
      cursor: nextCursor,
      pageSize: PAGE_SIZE,
    });
    yield put(nextPageLoaded(page));
  } catch {
    yield put(nextPageFailed());
  }
}

function* runSearchAction(action) {
  if (searchRequested.match(action)) {
    yield call(loadFirstPage, action.payload);
  } else if (nextPageRequested.match(action)) {
    yield call(loadNextPage);
  }
}

// Each of these actions cancels the read in progress, so the response to an
// older query never replaces a newer one.
export default function* searchSaga() {
  yield takeLatest(
    [searchRequested.type, nextPageRequested.type, searchCleared.type],
    runSearchAction,
  );
}
