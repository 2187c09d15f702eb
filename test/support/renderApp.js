import {renderAsync} from '@testing-library/react-native';
import App from '../../src/App';
import {buildRecordSet} from './builders';
import {resetDevice, settleApp} from './fakeDevice';
import {createFakeFileService} from './fakeFileService';
import {createMemoryDataStore} from './memoryDataStore';
import {buildWasherMap} from './sampleMaps';
import {tapButton} from './userActions';

/**
 * Starts the app on fake timers and returns `{dataStore, fileService}`.
 * `argumentMaps` are stored first; the other options are `resetDevice`'s.
 */
export const renderApp = async ({
  argumentMaps = [],
  dataStore = createMemoryDataStore(),
  ...deviceSettings
} = {}) => {
  resetDevice(deviceSettings);
  const fileService = createFakeFileService();
  if (argumentMaps.length > 0) {
    await dataStore.importRecords({records: buildRecordSet(...argumentMaps)});
  }
  await renderAsync(<App dataStore={dataStore} fileService={fileService} />);
  await settleApp();
  return {dataStore, fileService};
};

/** Starts the app with `argumentMap` stored, and opens its Map tab. */
export const renderQuestion = async (
  argumentMap = buildWasherMap(),
  options = {},
) => {
  const services = await renderApp({...options, argumentMaps: [argumentMap]});
  await tapButton(argumentMap.question.title);
  return services;
};
