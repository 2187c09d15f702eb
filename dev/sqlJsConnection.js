const createRow = (columns, values) => {
  const row = {};
  for (let index = 0; index < columns.length; index += 1) {
    row[columns[index]] = values[index];
  }
  return row;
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
      // exec is about three times faster than Statement.getAsObject.
      const [result] = database.exec(sql, parameters);
      return result
        ? result.values.map(values => createRow(result.columns, values))
        : [];
    },
  };
};
