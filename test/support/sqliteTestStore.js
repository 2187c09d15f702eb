import initSqlJs from 'sql.js';
import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {createSqlJsConnection} from '../../dev/sqlJsConnection';

/**
 * Returns an unopened sql.js connection to an in-memory file with the contents
 * `bytes`. The contents survive `close()`, and `exportBytes()` returns them.
 */
export const createTestConnection = (bytes = new Uint8Array()) => {
  let fileBytes = bytes;
  let database = null;
  const connection = createSqlJsConnection({
    openDatabase: async () => {
      const {Database} = await initSqlJs();
      // The copy keeps sql.js from writing into the caller's buffer.
      database = new Database(Uint8Array.from(fileBytes));
      return database;
    },
  });

  const exportBytes = () => {
    if (database) {
      fileBytes = database.export();
      database.exec('PRAGMA foreign_keys = ON');
    }
    return fileBytes;
  };

  const close = async () => {
    exportBytes();
    database = null;
    await connection.close();
  };

  return {...connection, close, exportBytes};
};

/**
 * Returns `{dataStore, connection}`, unopened. `options` are `bytes` and the
 * `createId` and `getCurrentTime` of `createSqliteDataStore`.
 */
export const createSqliteTestStore = ({bytes, ...options} = {}) => {
  const connection = createTestConnection(bytes);
  const dataStore = createSqliteDataStore({connection, ...options});
  return {dataStore, connection};
};

export const openSqliteTestStore = async options => {
  const testStore = createSqliteTestStore(options);
  await testStore.dataStore.open();
  return testStore;
};

/** Closes `testStore` and opens a new one on its bytes, as a restart does. */
export const reopenSqliteTestStore = async ({connection}, options) => {
  await connection.close();
  return openSqliteTestStore({...options, bytes: connection.exportBytes()});
};
