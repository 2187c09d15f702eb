const createRow = (columns, values) => {
  const row = {};
  for (let index = 0; index < columns.length; index += 1) {
    row[columns[index]] = values[index];
  }
  return row;
};

// Statement.getAsObject would read the column names again for every row.
const readRows = statement => {
  const rows = [];
  let columns = null;
  while (statement.step()) {
    // In sql.js 0.2 the names are available only while there is a row.
    columns ??= statement.getColumnNames();
    rows.push(createRow(columns, statement.get()));
  }
  return rows;
};

/**
 * Returns a data store connection on sql.js. `openDatabase()` returns a sql.js
 * Database, or a promise of one, and is called on each `open()`.
 */
export const createSqlJsConnection = ({openDatabase}) => {
  let database = null;

  return {
    open: async () => {
      database = await openDatabase();
    },
    close: async () => {
      database?.close();
      database = null;
    },
    execute: async (sql, parameters = []) => {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        return readRows(statement);
      } finally {
        statement.free();
      }
    },
  };
};
