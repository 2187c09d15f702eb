import SQLite from 'react-native-sqlite-storage';

const DATABASE_NAME = 'weighpoint.db';

/**
 * Runs a library call that takes success and error callbacks. The library's
 * promise mode is unusable: its `openDatabase` resolves when opening fails.
 * A failure can be a string, an `Error` or a plain `{message, code}` object.
 */
const callLibrary = invoke =>
  new Promise((resolve, reject) => {
    invoke(resolve, failure => reject(new Error(failure?.message ?? failure)));
  });

/** The data store's connection on a phone. See docs/data-store.md. */
export const createNativeConnection = () => {
  let database = null;

  const open = async () => {
    database = await callLibrary((onSuccess, onError) =>
      SQLite.openDatabase(
        // On iOS this location is excluded from iCloud backups.
        {name: DATABASE_NAME, location: 'default'},
        onSuccess,
        onError,
      ),
    );
  };

  const close = async () => {
    if (database === null) {
      return;
    }
    const closingDatabase = database;
    database = null;
    await callLibrary((onSuccess, onError) =>
      closingDatabase.close(onSuccess, onError),
    );
  };

  const execute = async (sql, parameters = []) => {
    // The library would queue the statement until the next open.
    if (database === null) {
      throw new Error(`Database ${DATABASE_NAME} is not open`);
    }
    const result = await callLibrary((onSuccess, onError) =>
      database.executeSql(sql, parameters, onSuccess, onError),
    );
    return result.rows.raw();
  };

  return {open, close, execute};
};
