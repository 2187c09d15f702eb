import {
  createPlaceholders,
  insertRecords,
  splitIntoBatches,
  updateRecords,
} from '../recordWrites';
import {TABLES} from '../tables';
import {createWriteResult} from './writeResult';

/** Returns `recordSet` as a list of `{table, records}`, in insertion order. */
const listBatches = recordSet =>
  TABLES.flatMap(table =>
    splitIntoBatches(table, recordSet[table.collection]).map(records => ({
      table,
      records,
    })),
  );

const upsertRecords = async (connection, table, records) => {
  const {name, keyColumn} = table;
  const rows = await connection.execute(
    `SELECT ${keyColumn} FROM ${name}
    WHERE ${keyColumn} IN (${createPlaceholders(records.length)})`,
    records.map(record => record[keyColumn]),
  );
  const storedKeys = new Set(rows.map(row => row[keyColumn]));
  const isStored = record => storedKeys.has(record[keyColumn]);
  const newRecords = records.filter(record => !isStored(record));
  await updateRecords(connection, table, records.filter(isStored));
  await insertRecords(connection, table, newRecords);
};

export const restoreRecords = async (
  {connection},
  {questionId, previousRecords},
) => {
  for (const {table, records} of listBatches(previousRecords)) {
    await upsertRecords(connection, table, records);
  }
  return createWriteResult(connection, questionId, {saved: previousRecords});
};

export const importRecords = async ({connection}, {records, onProgress}) => {
  const batches = listBatches(records);
  for (const [index, batch] of batches.entries()) {
    await insertRecords(connection, batch.table, batch.records);
    onProgress?.((index + 1) / batches.length);
  }
};
