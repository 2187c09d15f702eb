import {createAction} from '@reduxjs/toolkit';

/** `operationName` is the name of a write method of the data store. */
export const writeRequested = createAction(
  'writes/writeRequested',
  (operationName, parameters) => ({payload: {operationName, parameters}}),
);

/** The payload is the write's result, plus `operationName` and `questionId`. */
export const writeSucceeded = createAction('writes/writeSucceeded');

/** The payload is the id of the undo offer. */
export const undoRequested = createAction('writes/undoRequested');

/** The payload is `{plan, shouldKeepBoth, formatCopyTitle, onProgress}`. */
export const importRequested = createAction('writes/importRequested');

export const importSucceeded = createAction('writes/importSucceeded');
