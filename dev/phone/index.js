/** The entry point of debug builds: the dev server, the fake store and the other real adapters. */
import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';

import { App } from '../../App';
import { name } from '../../app.json';
import { createDevice } from '../../src/device';
import { FakeBilling } from '../standIns/billing';
import { getDevApiBaseUrl } from './apiAddress';

const connection = { baseUrl: getDevApiBaseUrl(NativeModules.SourceCode.getConstants().scriptURL) };
const device = { ...createDevice(), billing: new FakeBilling() };

function Root() {
  return <App device={device} connection={connection} />;
}

AppRegistry.registerComponent(name, () => Root);
