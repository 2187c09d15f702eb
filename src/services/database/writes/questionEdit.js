import {getRecord} from '../recordReads';
import {deleteRecord, insertRecords, updateRecords} from '../recordWrites';
import {QUESTION_TABLE} from '../tables';
import {createWriteResult} from './writeResult';

/**
 * Runs `edit({...context, question}, input)` inside an existing question, then
 * writes the question with a new `updatedAt`.
 *
 * `edit` returns null if it wrote nothing. Otherwise it returns the partial
 * record sets `{saved, deleted, previous}` without the question, and
 * `question` if it changes the title.
 */
export const editQuestion = async (context, input, edit) => {
  const {connection, currentTime} = context;
  const question = await getRecord(
    connection,
    QUESTION_TABLE,
    input.questionId,
  );
  const changes = await edit({...context, question}, input);
  if (changes === null) {
    return createWriteResult(connection, question.id, {});
  }
  const questions = [
    {...(changes.question ?? question), updatedAt: currentTime},
  ];
  await updateRecords(connection, QUESTION_TABLE, questions);
  return createWriteResult(connection, question.id, {
    saved: {...changes.saved, questions},
    deleted: changes.deleted,
    previous: changes.previous && {...changes.previous, questions: [question]},
  });
};

/** Inserts `record` and returns the changes for `editQuestion`. */
export const applyInsert = async (connection, table, record) => {
  await insertRecords(connection, table, [record]);
  return {saved: {[table.collection]: [record]}};
};

/** Writes `record` unless it is `storedRecord`, and returns the changes. */
export const applyUpdate = async (connection, table, storedRecord, record) => {
  if (record === storedRecord) {
    return null;
  }
  await updateRecords(connection, table, [record]);
  return {saved: {[table.collection]: [record]}};
};

/** Deletes `record`, which has no dependent rows, and returns the changes. */
export const applyDelete = async (connection, table, record) => {
  await deleteRecord(connection, table, record);
  const records = {[table.collection]: [record]};
  return {deleted: records, previous: records};
};
