import {createSlice} from '@reduxjs/toolkit';
import {importSucceeded, writeSucceeded} from 'store/writes/writeActions';

// Every change also saves or deletes its question.
const hasChangedRecords = ({savedRecords, deletedRecords}) =>
  savedRecords.questions.length + deletedRecords.questions.length > 0;

const undoSlice = createSlice({
  name: 'undo',
  initialState: {offer: null, lastOfferId: 0},
  reducers: {
    undoOfferExpired: (state, {payload: offerId}) => {
      if (state.lastOfferId === offerId) {
        state.offer = null;
      }
    },
    undoOfferWithdrawn: state => {
      state.offer = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeSucceeded, (state, {payload}) => {
        const {operationName, questionId, previousRecords} = payload;
        if (hasChangedRecords(payload)) {
          state.offer = null;
        }
        if (previousRecords) {
          state.lastOfferId += 1;
          state.offer = {
            id: state.lastOfferId,
            operationName,
            questionId,
            previousRecords,
          };
        }
      })
      .addCase(importSucceeded, state => {
        state.offer = null;
      }),
});

export const {undoOfferExpired, undoOfferWithdrawn} = undoSlice.actions;

export default undoSlice.reducer;
