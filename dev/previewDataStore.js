import {get, set} from 'idb-keyval';
import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {buildDataset} from './datasets';
import {createSqlJsConnection} from './sqlJsConnection';

/** Returns the bytes of a new database that contains `records`. */
const createSeedBytes = async (SQL, records) => {
  const database = new SQL.Database();
  const connection = createSqlJsConnection({openDatabase: () => database});
  const dataStore = createSqliteDataStore({connection});
  await dataStore.open();
  await dataStore.importRecords({records});
  const bytes = database.export();
  await connection.close();
  return bytes;
};

/** Each COMMIT resolves only after IndexedDB has stored the database. */
const createPersistentConnection = (SQL, storageKey) => {
  let database;
  const connection = createSqlJsConnection({
    openDatabase: async () => {
      database = new SQL.Database(await get(storageKey));
      return database;
    },
  });
  const execute = async (sql, parameters) => {
    const rows = await connection.execute(sql, parameters);
    if (sql === 'COMMIT') {
      await set(storageKey, database.export());
    }
    return rows;
  };
  return {...connection, execute};
};

const createConnection = async ({SQL, datasetName, shouldPersist}) => {
  // Without bytes, sql.js creates an empty file, as a fresh install does.
  const getInitialBytes = () =>
    datasetName === null
      ? undefined
      : createSeedBytes(SQL, buildDataset(datasetName, new Date()));

  if (!shouldPersist) {
    const bytes = await getInitialBytes();
    return createSqlJsConnection({openDatabase: () => new SQL.Database(bytes)});
  }
  const storageKey = `weighpoint:${datasetName ?? 'default'}`;
  if ((await get(storageKey)) === undefined) {
    await set(storageKey, await getInitialBytes());
  }
  return createPersistentConnection(SQL, storageKey);
};

/** Returns an unopened data store. A null `datasetName` starts it empty. */
export const createPreviewDataStore = async options =>
  createSqliteDataStore({connection: await createConnection(options)});
