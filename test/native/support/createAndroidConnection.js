import initSqlJs from 'sql.js';
import {createAndroidSqliteModule} from './androidSqliteModule';

/**
 * Returns an unopened native connection to `file` and its native module. The
 * library tracks open databases in module state, so each call loads it anew,
 * as an app launch does.
 */
export const createAndroidConnection = async (file = {}) => {
  const nativeModule = createAndroidSqliteModule(await initSqlJs(), file);
  let connection;
  jest.isolateModules(() => {
    require('react-native').NativeModules.SQLite = nativeModule;
    const {
      createNativeConnection,
    } = require('services/database/nativeConnection');
    connection = createNativeConnection();
  });
  return {connection, nativeModule};
};

/** Makes the next call of a native method invoke its error callback. */
export const failNextCall = (nativeModule, methodName, message) =>
  jest
    .spyOn(nativeModule, methodName)
    .mockImplementationOnce((options, onSuccess, onError) =>
      setImmediate(onError, message),
    );
