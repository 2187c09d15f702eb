import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {all} from 'redux-saga/effects';
import filesSaga from './files/filesSaga';
import libraryReducer from './library/libraryReducer';
import librarySaga from './library/librarySaga';
import questionReducer from './question/questionReducer';
import questionSaga from './question/questionSaga';
import searchReducer from './search/searchReducer';
import searchSaga from './search/searchSaga';
import startupReducer from './startup/startupReducer';
import startupSaga from './startup/startupSaga';
import undoReducer from './undo/undoReducer';
import writeSaga from './writes/writeSaga';

function* rootSaga() {
  yield all([
    startupSaga(),
    librarySaga(),
    questionSaga(),
    searchSaga(),
    writeSaga(),
    filesSaga(),
  ]);
}

export const createAppStore = ({dataStore, fileService}) => {
  const sagaMiddleware = createSagaMiddleware({
    context: {dataStore, fileService},
  });
  const store = configureStore({
    reducer: {
      startup: startupReducer,
      library: libraryReducer,
      question: questionReducer,
      search: searchReducer,
      undo: undoReducer,
    },
    // The default development checks traverse the whole state on every action,
    // which stalls on large maps, and reject the callbacks in `meta`.
    middleware: () => [sagaMiddleware],
  });
  sagaMiddleware.run(rootSaga);
  return store;
};
