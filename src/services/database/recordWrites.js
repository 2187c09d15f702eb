import {CONTRIBUTOR_TABLE, DECISION_TABLE} from './tables';

// SQLite before 3.32 accepts 999 parameters in a statement. Every table has
// at least 5 columns, so a batch also stays below the limit of 500 rows.
const MAX_PARAMETER_COUNT = 999;

export const createPlaceholders = (count, placeholder = '?') =>
  new Array(count).fill(placeholder).join(', ');

/** Splits `records` so that each batch fits in one INSERT into `table`. */
export const splitIntoBatches = (table, records) => {
  const batchSize = Math.floor(
    MAX_PARAMETER_COUNT / table.writtenColumns.length,
  );
  return Array.from(
    {length: Math.ceil(records.length / batchSize)},
    (_, index) => records.slice(index * batchSize, (index + 1) * batchSize),
  );
};

const listColumnValues = (table, columns, record) => {
  const row = table.createRow(record);
  return columns.map(column => row[column]);
};

const insertBatch = async (connection, table, records) => {
  const columns = table.writtenColumns;
  const rowPlaceholder = `(${createPlaceholders(columns.length)})`;
  await connection.execute(
    `INSERT INTO ${table.name} (${columns.join(', ')})
    VALUES ${createPlaceholders(records.length, rowPlaceholder)}`,
    records.flatMap(record => listColumnValues(table, columns, record)),
  );
};

const listContributorRows = ({questionId, contributorSnapshot}) =>
  contributorSnapshot.map((contributor, snapshotIndex) => ({
    ...contributor,
    questionId,
    snapshotIndex,
  }));

export const insertRecords = async (connection, table, records) => {
  for (const batch of splitIntoBatches(table, records)) {
    await insertBatch(connection, table, batch);
  }
  if (table === DECISION_TABLE) {
    const contributorRows = records.flatMap(listContributorRows);
    await insertRecords(connection, CONTRIBUTOR_TABLE, contributorRows);
  }
};

export const updateRecords = async (connection, table, records) => {
  const {name, keyColumn, writtenColumns} = table;
  const columns = writtenColumns.filter(column => column !== keyColumn);
  const assignments = columns.map(column => `${column} = ?`).join(', ');
  for (const record of records) {
    await connection.execute(
      `UPDATE ${name} SET ${assignments} WHERE ${keyColumn} = ?`,
      listColumnValues(table, [...columns, keyColumn], record),
    );
  }
};

/** Deletes `record` and, through the foreign keys, its dependent rows. */
export const deleteRecord = async (connection, {name, keyColumn}, record) => {
  await connection.execute(`DELETE FROM ${name} WHERE ${keyColumn} = ?`, [
    record[keyColumn],
  ]);
};
