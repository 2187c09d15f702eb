import {createSlice} from '@reduxjs/toolkit';
import {LoadStatus} from 'store/loadStatus';

const initialState = {status: LoadStatus.LOADING, errorCode: null};

const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    openRequested: () => initialState,
    openSucceeded: () => ({status: LoadStatus.LOADED, errorCode: null}),
    openFailed: (state, {payload: errorCode}) => ({
      status: LoadStatus.ERROR,
      errorCode,
    }),
  },
});

export const {openRequested, openSucceeded, openFailed} = startupSlice.actions;

export default startupSlice.reducer;
