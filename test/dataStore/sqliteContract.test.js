import {createSqliteTestStore} from '../support/sqliteTestStore';
import {defineDataStoreContract} from './contract';

defineDataStoreContract(options => createSqliteTestStore(options).dataStore);
