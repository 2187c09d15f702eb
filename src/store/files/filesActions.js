import {createAction} from '@reduxjs/toolkit';

// Each of these is sent through `useRequest`. Their results can hold a whole
// library, so they go to the requesting screen and not into the Redux state.

/** Resolves with `{lastBackupAt}`, which is null before the first backup. */
export const lastBackupRequested = createAction('files/lastBackupRequested');

/**
 * The payload is a question id, or null for the whole library. Resolves with
 * `{fileName, exportedAt}`, or null when the user cancels.
 */
export const backupRequested = createAction('files/backupRequested');

/** Resolves with `{fileName, exportedAt, plan}`, or null when the user cancels. */
export const restorePlanRequested = createAction('files/restorePlanRequested');

/** The payload is `{title, text}`. */
export const shareRequested = createAction('files/shareRequested');

/** The payload is the outline. Resolves with its file name, or null. */
export const outlineFileRequested = createAction('files/outlineFileRequested');
