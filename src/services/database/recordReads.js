import {requireRecord} from 'domain/edits/recordEdits';
import {TABLES} from './tables';

/**
 * Returns the records of `table` that satisfy the SQL `condition`.
 * `parameters` must be strings: Android binds no other type in a SELECT.
 */
export const selectRecords = async (
  connection,
  table,
  condition,
  parameters,
) => {
  const rows = await connection.execute(
    `SELECT ${table.columns.join(', ')} FROM ${table.name} WHERE ${condition}`,
    parameters,
  );
  return rows.map(table.createRecord);
};

/** Returns the record of `table` with the primary key `key`, or null. */
export const findRecord = async (connection, table, key) => {
  const condition = `${table.keyColumn} = ?`;
  const [record] = await selectRecords(connection, table, condition, [key]);
  return record ?? null;
};

/** Returns the record with `key`, or throws RECORD_NOT_FOUND. */
export const getRecord = async (connection, table, key) =>
  requireRecord(await findRecord(connection, table, key), table.name, key);

/** Like `getRecord`, but a record outside `question` is also not found. */
export const getQuestionRecord = async ({connection, question}, table, key) => {
  const record = await findRecord(connection, table, key);
  const isInQuestion = record?.questionId === question.id;
  return requireRecord(isInQuestion ? record : null, table.name, key);
};

const collectRecordSet = async selectTableRecords => {
  const recordSet = {};
  for (const table of TABLES) {
    recordSet[table.collection] = await selectTableRecords(table);
  }
  return recordSet;
};

export const readQuestionRecords = (connection, questionId) =>
  collectRecordSet(table =>
    selectRecords(connection, table, `${table.questionColumn} = ?`, [
      questionId,
    ]),
  );

export const exportRecords = (connection, {questionId}) =>
  questionId === null
    ? collectRecordSet(table => selectRecords(connection, table, '1', []))
    : readQuestionRecords(connection, questionId);

export const getArgumentMap = async (connection, questionId) => {
  const {questions, points, links, tasks, decisions} =
    await readQuestionRecords(connection, questionId);
  const [question] = questions;
  const [decision = null] = decisions;
  return question ? {question, points, links, tasks, decision} : null;
};
