// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name } from './app.json';
import { getApiBaseUrl } from './src/config/api';
import { createDevice } from './src/device';
import { reportUncaughtErrors } from './src/device/uncaughtErrors';

reportUncaughtErrors();

const connection = { baseUrl: getApiBaseUrl() };
const device = createDevice();

function Root() {
  return <App device={device} connection={connection} />;
}

AppRegistry.registerComponent(name, () => Root);
