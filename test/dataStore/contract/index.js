import {buildRecordSet} from '../../support/builders';
import {createSampleOptions, SAMPLE_RECORDS} from '../sampleLibrary';
import {defineDecisionTests} from './decisions';
import {defineImportTests} from './imports';
import {defineLinkTests} from './links';
import {definePointTests} from './points';
import {defineQuestionTests} from './questions';
import {defineReadTests} from './reads';
import {defineSearchTests} from './search';
import {defineSettingTests} from './settings';
import {defineTaskTests} from './tasks';
import {defineWriteResultTests} from './writeResults';

/**
 * Defines the tests that every data store must pass. `createDataStore({createId,
 * getCurrentTime})` returns an unopened, empty store, or a promise of one.
 */
export const defineDataStoreContract = createDataStore => {
  const openWithRecords = async records => {
    const dataStore = await createDataStore(createSampleOptions());
    await dataStore.open();
    await dataStore.importRecords({records});
    return dataStore;
  };
  const stores = {
    openStore: (...argumentMaps) =>
      openWithRecords(buildRecordSet(...argumentMaps)),
    openSampleStore: () => openWithRecords(SAMPLE_RECORDS),
  };

  describe('reads', () => defineReadTests(stores));
  describe('write results', () => defineWriteResultTests(stores));
  describe('questions', () => defineQuestionTests(stores));
  describe('points', () => definePointTests(stores));
  describe('links', () => defineLinkTests(stores));
  describe('tasks', () => defineTaskTests(stores));
  describe('decisions', () => defineDecisionTests(stores));
  describe('search', () => defineSearchTests(stores));
  describe('import', () => defineImportTests(stores));
  describe('settings', () => defineSettingTests(stores));
};
