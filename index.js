import {AppRegistry} from 'react-native';
import {createNativeConnection} from 'services/database/nativeConnection';
import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {createNativeFileService} from 'services/files/nativeFileService';
import {name as appName} from './app.json';
import App from './src/App';

const dataStore = createSqliteDataStore({connection: createNativeConnection()});
const fileService = createNativeFileService();

const Root = () => <App dataStore={dataStore} fileService={fileService} />;

AppRegistry.registerComponent(appName, () => Root);
