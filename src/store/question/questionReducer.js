import {createSlice, freeze, original} from '@reduxjs/toolkit';
import {LoadStatus} from 'store/loadStatus';
import {importSucceeded, writeSucceeded} from 'store/writes/writeActions';
import {applyWriteResult} from './applyWriteResult';

const initialState = {
  questionId: null,
  status: LoadStatus.IDLE,
  argumentMap: null,
};

const setArgumentMap = (state, argumentMap) => {
  state.status = argumentMap ? LoadStatus.LOADED : LoadStatus.NOT_FOUND;
  // A shallow freeze stops Immer from traversing every record of the map.
  state.argumentMap = freeze(argumentMap);
};

const questionSlice = createSlice({
  name: 'question',
  initialState,
  reducers: {
    questionRequested: (state, {payload: questionId}) =>
      state.questionId === questionId && state.status === LoadStatus.LOADED
        ? state
        : {questionId, status: LoadStatus.LOADING, argumentMap: null},
    questionLoaded: (state, {payload: argumentMap}) =>
      setArgumentMap(state, argumentMap),
    questionFailed: state => {
      state.status = LoadStatus.ERROR;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeSucceeded, (state, {payload: result}) => {
        const {questionId, status, argumentMap} = original(state);
        if (result.questionId !== questionId) {
          return;
        }
        if (status === LoadStatus.LOADED) {
          setArgumentMap(
            state,
            result.questionSummary && applyWriteResult(argumentMap, result),
          );
        } else if (status === LoadStatus.NOT_FOUND) {
          state.questionId = null;
        }
      })
      .addCase(importSucceeded, () => initialState),
});

export const {questionRequested, questionLoaded, questionFailed} =
  questionSlice.actions;

export default questionSlice.reducer;
