import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {LoadStatus} from 'store/loadStatus';
import {importSucceeded, writeSucceeded} from 'store/writes/writeActions';

const initialState = {
  status: LoadStatus.IDLE,
  // The query that produced `matches`. They stay visible while the next loads.
  query: '',
  matches: [],
  nextCursor: null,
  nextPageStatus: LoadStatus.IDLE,
  isStale: false,
};

const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchCleared: () => initialState,
    searchRequested: state => {
      state.isStale = false;
      state.status = LoadStatus.LOADING;
    },
    searchLoaded: (state, {payload: {query, matches, nextCursor}}) => ({
      ...initialState,
      status: LoadStatus.LOADED,
      query,
      matches,
      nextCursor,
    }),
    searchFailed: () => ({...initialState, status: LoadStatus.ERROR}),
    nextPageRequested: state => {
      state.nextPageStatus = LoadStatus.LOADING;
    },
    nextPageLoaded: (state, {payload: {matches, nextCursor}}) => {
      state.nextPageStatus = LoadStatus.IDLE;
      state.matches = original(state).matches.concat(matches);
      state.nextCursor = nextCursor;
    },
    nextPageFailed: state => {
      state.nextPageStatus = LoadStatus.ERROR;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(writeSucceeded, importSucceeded), state => {
      state.isStale = state.status !== LoadStatus.IDLE;
    }),
});

export const {
  searchCleared,
  searchRequested,
  searchLoaded,
  searchFailed,
  nextPageRequested,
  nextPageLoaded,
  nextPageFailed,
} = searchSlice.actions;

export default searchSlice.reducer;
