import {createId as createUuid} from 'utils/createId';
import {createDatabase} from './database';
import {exportRecords, getArgumentMap} from './recordReads';
import {searchPoints} from './search';
import {getSetting, saveSetting} from './settings';
import {listQuestionSummaries} from './summaries';
import {
  deleteDecision,
  saveDecision,
  saveReview,
} from './writes/decisionWrites';
import {deleteLink, moveLink, saveLink} from './writes/linkWrites';
import {createPoint, deletePoint, savePoint} from './writes/pointWrites';
import {editQuestion} from './writes/questionEdit';
import {
  createQuestion,
  deleteQuestion,
  renameQuestion,
} from './writes/questionWrites';
import {importRecords, restoreRecords} from './writes/recordSetWrites';
import {
  createTask,
  deleteTask,
  saveTask,
  setTaskStatus,
} from './writes/taskWrites';

/**
 * Returns an unopened data store on `connection`; see docs/data-store.md.
 * `getCurrentTime` returns an ISO 8601 timestamp in UTC.
 */
export const createSqliteDataStore = ({
  connection,
  createId = createUuid,
  getCurrentTime = () => new Date().toISOString(),
}) => {
  const database = createDatabase(connection);

  const defineRead = read => input =>
    database.read(() => read(connection, input));

  const defineWrite = write => input =>
    database.write(() =>
      write({connection, createId, currentTime: getCurrentTime()}, input),
    );

  const defineEdit = edit =>
    defineWrite((context, input) => editQuestion(context, input, edit));

  return {
    open: database.open,

    listQuestionSummaries: defineRead(listQuestionSummaries),
    getArgumentMap: defineRead(getArgumentMap),
    searchPoints: defineRead(searchPoints),
    exportRecords: defineRead(exportRecords),
    getSetting: defineRead(getSetting),

    createQuestion: defineWrite(createQuestion),
    renameQuestion: defineEdit(renameQuestion),
    deleteQuestion: defineWrite(deleteQuestion),
    createPoint: defineEdit(createPoint),
    savePoint: defineEdit(savePoint),
    deletePoint: defineEdit(deletePoint),
    saveLink: defineEdit(saveLink),
    moveLink: defineEdit(moveLink),
    deleteLink: defineEdit(deleteLink),
    createTask: defineEdit(createTask),
    saveTask: defineEdit(saveTask),
    setTaskStatus: defineEdit(setTaskStatus),
    deleteTask: defineEdit(deleteTask),
    saveDecision: defineEdit(saveDecision),
    saveReview: defineEdit(saveReview),
    deleteDecision: defineEdit(deleteDecision),
    restoreRecords: defineWrite(restoreRecords),

    importRecords: defineWrite(importRecords),
    saveSetting: defineWrite(saveSetting),
  };
};
