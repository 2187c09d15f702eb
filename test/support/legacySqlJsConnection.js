import {Database} from 'sql.js-legacy';
import {createSqlJsConnection} from '../../dev/sqlJsConnection';

/** `exec` of sql.js 0.2 takes no parameters, so this uses a statement. */
const executeStatement = (database, sql, parameters) => {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    if (!statement.step()) {
      return [];
    }
    // The column names are available only while the statement has a row.
    const result = {columns: statement.getColumnNames(), values: []};
    do {
      result.values.push(statement.get());
    } while (statement.step());
    return [result];
  } finally {
    statement.free();
  }
};

/** Returns a connection to an empty SQLite 3.8.7, older than Android 7's. */
export const createLegacySqlJsConnection = () =>
  createSqlJsConnection({
    openDatabase: () => {
      const database = new Database();
      return {
        exec: (sql, parameters) => executeStatement(database, sql, parameters),
        close: () => database.close(),
      };
    },
  });
