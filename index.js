import { AppRegistry } from 'react-native';
import { App } from '@src/App';
import { snapshot } from '@src/data/bundledSnapshot';
import { createCounterParamsWriter } from '@src/native/createCounterParamsWriter';
import { createDeepLinkSource } from '@src/native/createDeepLinkSource';
import { createDeviceLocale } from '@src/native/createDeviceLocale';
import { createNetworkMonitor } from '@src/native/createNetworkMonitor';
import { createNotifier } from '@src/native/createNotifier';
import { createStorage } from '@src/native/createStorage';
import { createSystemActions } from '@src/native/createSystemActions';
import { registerBackgroundRefresh } from '@src/native/registerBackgroundRefresh';
import { createSources } from '@src/sources/createSources';
import { getAppStore } from '@src/store/getAppStore';
import { name as appName } from './app.json';

/** @type {import('@src/services').Services} */
const services = {
  ...createSources(),
  storage: createStorage('dettoscope'),
  networkMonitor: createNetworkMonitor(),
  notifier: createNotifier(),
  counterParamsWriter: createCounterParamsWriter(),
  systemActions: createSystemActions(),
  deviceLocale: createDeviceLocale(),
  deepLinkSource: createDeepLinkSource(),
};

const Root = () => <App services={services} snapshot={snapshot} />;

AppRegistry.registerComponent(appName, () => Root);

registerBackgroundRefresh(() => getAppStore(services, snapshot).synchronize());
