import {LoadStatus} from 'store/loadStatus';

export const selectLibraryStatus = state => state.library.status;

export const selectQuestionSummaries = state => state.library.summaries;

export const selectIsLibraryEmpty = state =>
  state.library.status === LoadStatus.LOADED &&
  state.library.summaries.length === 0;
