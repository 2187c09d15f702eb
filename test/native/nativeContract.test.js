import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {defineDataStoreContract} from '../dataStore/contract';
import {createAndroidConnection} from './support/createAndroidConnection';

defineDataStoreContract(async options => {
  const {connection} = await createAndroidConnection();
  return createSqliteDataStore({connection, ...options});
});
