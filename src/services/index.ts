import type {
  CounterParamsWriter,
  DeepLinkSource,
  DeviceLocale,
  KeyValueStorage,
  NetworkMonitor,
  Notifier,
  SystemActions,
} from './device';
import type { Sources } from './sources';

/** Everything that touches the network or a native module. An entry point supplies it. */
export interface Services extends Sources {
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  counterParamsWriter: CounterParamsWriter;
  systemActions: SystemActions;
  deviceLocale: DeviceLocale;
  deepLinkSource: DeepLinkSource;
}
