import type { DatasetId } from '@src/domain/datasets/types';
import type { KeyValueStorage } from '@src/services/device';
import type { Sources } from '@src/services/sources';
import { createSources } from '@src/sources/createSources';
import { REQUEST_TIMEOUT_MS } from '@src/sources/fetchText';
import type { DatasetStore } from '@src/store/createDatasetStore';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { PROVIDER_FAULTS, type ProviderFault } from '@test/providers/faults';
import {
  type ProviderServer,
  startProviderServer,
} from '@test/providers/startProviderServer';
import { createFakeSources } from '@test/fakes/createFakeSources';
import {
  BUNDLED_RECORDS,
  CACHED_RECORDS,
  createTestStore,
  getAllRecords,
  getFailedIds,
  LATEST_RECORDS,
} from './datasetStores';

const STALLING_FAULTS: ProviderFault[] = ['timeout', 'endlessBody'];

let server: ProviderServer;
let sources: Sources;
let storage: KeyValueStorage;

/** Refreshes every dataset at once, and lets the request for `faultyId` time out if it stalls. */
async function refreshWithFault(
  store: DatasetStore,
  faultyId: DatasetId,
  fault: ProviderFault,
): Promise<void> {
  server.setFault(faultyId, fault);
  const faultyRefresh = store.refreshDatasets([faultyId]);
  await store.refreshDatasets(DATASET_IDS.filter(id => id !== faultyId));
  if (STALLING_FAULTS.includes(fault)) {
    await server.waitForRequest(faultyId);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  }
  await faultyRefresh;
}

beforeEach(async () => {
  // Sockets need these two; only the request timeout runs on the fake clock.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = await startProviderServer(LATEST_RECORDS);
  sources = createSources(() => server.origin);
  storage = createFakeStorage();
});

afterEach(async () => {
  await server.close();
  jest.useRealTimers();
});

it('refreshes every dataset without a fault', async () => {
  const store = createTestStore(sources, storage);
  await store.refreshStaleDatasets();
  expect(getAllRecords(store)).toEqual(LATEST_RECORDS);
});

it('keeps the bundled records when every provider fails on the first launch', async () => {
  server.setFault('all', 'status500');
  const store = createTestStore(sources, storage);
  await store.refreshStaleDatasets();
  expect(getAllRecords(store)).toEqual(BUNDLED_RECORDS);
  expect(getFailedIds(store)).toEqual(DATASET_IDS);
});

it('clears the failure once the provider recovers', async () => {
  const store = createTestStore(sources, storage);
  await refreshWithFault(store, 'population', 'html');
  server.setFault('population', null);
  await store.refreshDatasets(['population']);
  expect(getFailedIds(store)).toEqual([]);
});

describe.each(DATASET_IDS)('%s', id => {
  it.each(PROVIDER_FAULTS)(
    'alone fails and keeps its last good records on %s',
    async fault => {
      await createTestStore(
        createFakeSources(CACHED_RECORDS),
        storage,
      ).refreshStaleDatasets();
      const store = createTestStore(sources, storage);

      await refreshWithFault(store, id, fault);

      const expectedRecords = { ...LATEST_RECORDS, [id]: CACHED_RECORDS[id] };
      expect(getFailedIds(store)).toEqual([id]);
      expect(getAllRecords(store)).toEqual(expectedRecords);
      expect(getAllRecords(createTestStore(sources, storage))).toEqual(
        expectedRecords,
      );
    },
  );
});
