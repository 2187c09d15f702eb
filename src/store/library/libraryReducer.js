import {createSlice, original} from '@reduxjs/toolkit';
import {compareByLatestUpdate} from 'domain/records';
import {LoadStatus} from 'store/loadStatus';
import {writeSucceeded} from 'store/writes/writeActions';

const librarySlice = createSlice({
  name: 'library',
  initialState: {status: LoadStatus.LOADING, summaries: []},
  reducers: {
    libraryRequested: state => {
      state.status = LoadStatus.LOADING;
    },
    libraryLoaded: (state, {payload: summaries}) => ({
      status: LoadStatus.LOADED,
      summaries,
    }),
    libraryFailed: state => {
      state.status = LoadStatus.ERROR;
    },
  },
  extraReducers: builder =>
    builder.addCase(writeSucceeded, (state, {payload}) => {
      const {questionId, questionSummary} = payload;
      const otherSummaries = original(state).summaries.filter(
        summary => summary.id !== questionId,
      );
      state.summaries = questionSummary
        ? [questionSummary, ...otherSummaries].sort(compareByLatestUpdate)
        : otherSummaries;
    }),
});

export const {libraryRequested, libraryLoaded, libraryFailed} =
  librarySlice.actions;

export default librarySlice.reducer;
