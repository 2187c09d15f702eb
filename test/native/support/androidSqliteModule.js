// A stand-in for SQLitePlugin.java of react-native-sqlite-storage, on sql.js.

const TYPED_STATEMENT_KINDS = ['insert', 'update', 'delete'];

const CURSOR_WINDOW_BYTE_COUNT = 2 * 1024 * 1024;

const getStatementKind = sql => sql.trim().split(/\s/)[0].toLowerCase();

/** Android's rawQuery binds only strings, and the plugin sends '' for null. */
const convertParameters = (sql, parameters) =>
  TYPED_STATEMENT_KINDS.includes(getStatementKind(sql))
    ? parameters.map(value => value ?? null)
    : parameters.map(value => String(value ?? ''));

const readRow = statement => {
  const row = statement.getAsObject();
  if (
    Buffer.byteLength(Object.values(row).join('')) > CURSOR_WINDOW_BYTE_COUNT
  ) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return row;
};

/** Like Android, compiles only the first statement of `sql`. */
const runStatement = (database, sql, parameters) => {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(readRow(statement));
    }
    return rows.length === 0 ? {} : {rows};
  } finally {
    statement.free();
  }
};

/**
 * Android counts transactions apart from SQLite. The count survives an
 * automatic rollback, and a BEGIN inside a transaction does not reach SQLite.
 */
const createSession = database => {
  let transactionDepth = 0;

  const execute = (sql, parameters) => {
    const kind = getStatementKind(sql);
    if (kind === 'begin') {
      if (transactionDepth === 0) {
        database.run('BEGIN EXCLUSIVE');
      }
      transactionDepth += 1;
      return {};
    }
    if (kind === 'commit' || kind === 'rollback') {
      if (transactionDepth === 0) {
        throw new Error('There is no current transaction');
      }
      transactionDepth -= 1;
      return transactionDepth === 0 ? runStatement(database, kind, []) : {};
    }
    return runStatement(database, sql, convertParameters(sql, parameters));
  };

  return {database, execute};
};

/**
 * Returns a native module for the database in `file`, which is `{bytes}`.
 * Closing writes `file.bytes`. Callbacks are asynchronous, as on a phone.
 */
export const createAndroidSqliteModule = (SQL, file) => {
  let session = null;

  const executeRequest = ({qid, sql, params}) => {
    try {
      return {qid, type: 'success', result: session.execute(sql, params)};
    } catch (error) {
      return {qid, type: 'error', result: {message: error.message}};
    }
  };

  return {
    open: (options, onSuccess, onError) => {
      const database = new SQL.Database(file.bytes);
      try {
        // Android reads the file while it configures a new connection.
        database.run('PRAGMA journal_mode');
        session = createSession(database);
        setImmediate(onSuccess, 'Database opened');
      } catch (error) {
        database.close();
        setImmediate(onError, `Can't open database.${error.message}`);
      }
    },

    close: (options, onSuccess) => {
      file.bytes = session.database.export();
      session.database.close();
      session = null;
      setImmediate(onSuccess, 'database removed');
    },

    backgroundExecuteSqlBatch: ({executes}, onSuccess) => {
      setImmediate(onSuccess, executes.map(executeRequest));
    },
  };
};
