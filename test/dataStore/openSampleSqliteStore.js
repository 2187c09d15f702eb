import {openSqliteTestStore} from '../support/sqliteTestStore';
import {createSampleOptions, SAMPLE_RECORDS} from './sampleLibrary';

/** Returns `{dataStore, connection}` on SQLite, with the sample records. */
export const openSampleSqliteStore = async () => {
  const testStore = await openSqliteTestStore(createSampleOptions());
  await testStore.dataStore.importRecords({records: SAMPLE_RECORDS});
  return testStore;
};
