import {requireRecord} from 'domain/edits/recordEdits';
import {groupByField} from 'utils/collections';
import {CONTRIBUTOR_TABLE, DECISION_TABLE, TABLES} from './tables';

const selectRows = (connection, {name, columns}, condition, parameters) =>
  connection.execute(
    `SELECT ${columns.join(', ')} FROM ${name} WHERE ${condition}`,
    parameters,
  );

/** Adds `contributorSnapshot` to `decisions`, the result of `condition`. */
const attachSnapshots = async (
  connection,
  decisions,
  condition,
  parameters,
) => {
  const rows = await selectRows(
    connection,
    CONTRIBUTOR_TABLE,
    `questionId IN (SELECT questionId FROM decision WHERE ${condition})
    ORDER BY questionId, snapshotIndex`,
    parameters,
  );
  const rowsByQuestionId = groupByField(rows, 'questionId');
  return decisions.map(decision => ({
    ...decision,
    contributorSnapshot: (rowsByQuestionId.get(decision.questionId) ?? []).map(
      ({questionId, ...contributor}) => contributor,
    ),
  }));
};

/**
 * Returns the records of `table` that satisfy the SQL `condition`.
 * `parameters` must be strings: Android binds no other type in a SELECT.
 * `knownFields` are values that all the records share; they are not read.
 */
export const selectRecords = async (
  connection,
  table,
  condition,
  parameters,
  knownFields = {},
) => {
  const columns = table.columns.filter(column => !(column in knownFields));
  const rows = await selectRows(
    connection,
    {...table, columns},
    condition,
    parameters,
  );
  rows.forEach(row => Object.assign(row, knownFields));
  return table === DECISION_TABLE && rows.length > 0
    ? attachSnapshots(connection, rows, condition, parameters)
    : rows.map(table.createRecord);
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
    selectRecords(
      connection,
      table,
      `${table.questionColumn} = ?`,
      [questionId],
      {[table.questionColumn]: questionId},
    ),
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
