import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {loadFonts, loadSqlJs} from './assets';
import {browserFileService} from './browserFileService';
import {injectFaults} from './faults';
import {createPreviewDataStore} from './previewDataStore';

const rootTag = document.getElementById('root');

const startPreview = async parameters => {
  const [SQL] = await Promise.all([loadSqlJs(), loadFonts()]);
  const dataStore = await createPreviewDataStore({
    SQL,
    datasetName: parameters.get('dataset'),
    shouldPersist: parameters.get('persist') !== 'false',
  });
  const services = injectFaults(
    {dataStore, fileService: browserFileService},
    parameters.get('fault')?.split(',') ?? [],
  );
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {rootTag, initialProps: services});
};

startPreview(new URLSearchParams(location.search)).catch(error => {
  rootTag.textContent = error.message;
  throw error;
});
