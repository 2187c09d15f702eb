import initSqlJs from 'sql.js';
import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {createSqlJsConnection} from '../../dev/sqlJsConnection';
import {createFaultyConnection} from './faultyConnection';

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

  const exportBytes = () => database?.export() ?? fileBytes;

  const close = async () => {
    fileBytes = exportBytes();
    database = null;
    await connection.close();
  };

  return {...connection, close, exportBytes};
};

/**
 * Returns `{dataStore, connection}`, unopened. `options` are `bytes` and the
 * `createId` and `getCurrentTime` of `createSqliteDataStore`. The connection
 * also has the `statements` and `failStatement` of `createFaultyConnection`.
 */
export const createSqliteTestStore = ({bytes, ...options} = {}) => {
  const connection = createFaultyConnection(createTestConnection(bytes));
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
