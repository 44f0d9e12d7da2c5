import type { DatasetRecords } from '@src/domain/datasets/types';
import type { Services } from '@src/services';
import {
  createFakeCounterParamsWriter,
  type FakeCounterParamsWriter,
} from './createFakeCounterParamsWriter';
import {
  createFakeDeepLinkSource,
  type FakeDeepLinkSource,
} from './createFakeDeepLinkSource';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './createFakeNetworkMonitor';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakeSources, type FakeSources } from './createFakeSources';
import { createFakeStorage } from './createFakeStorage';
import {
  createFakeSystemActions,
  type FakeSystemActions,
} from './createFakeSystemActions';

export interface FakeServices extends Services, FakeSources {
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  counterParamsWriter: FakeCounterParamsWriter;
  systemActions: FakeSystemActions;
  deepLinkSource: FakeDeepLinkSource;
}

/** An online phone with empty storage, whose sources return `records`. */
export function createFakeServices(
  records: DatasetRecords,
  languageCode = 'en',
): FakeServices {
  return {
    ...createFakeSources(records),
    storage: createFakeStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    notifier: createFakeNotifier(),
    counterParamsWriter: createFakeCounterParamsWriter(),
    systemActions: createFakeSystemActions(),
    deviceLocale: { getLanguageCode: () => languageCode },
    deepLinkSource: createFakeDeepLinkSource(),
  };
}
