import type { DatasetId, DatasetRecords } from '@src/domain/datasets/types';
import type { KeyValueStorage } from '@src/services/device';
import type { Sources } from '@src/services/sources';
import {
  createDatasetStore,
  type DatasetStore,
} from '@src/store/createDatasetStore';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { createSampleRecords } from '@test/providers/createSampleRecords';

// Three generations of records, so that a test can tell which one is in use.
export const BUNDLED_RECORDS = createSampleRecords(2023);
export const CACHED_RECORDS = createSampleRecords(2024);
export const LATEST_RECORDS = createSampleRecords(2025);

/** A second store on the same `storage` is a relaunch. */
export function createTestStore(
  sources: Sources,
  storage: KeyValueStorage,
): DatasetStore {
  const snapshot = {
    createdAt: '2023-12-31T12:00:00.000Z',
    records: BUNDLED_RECORDS,
  };
  return createDatasetStore({ sources, storage, snapshot });
}

export function getAllRecords(
  store: DatasetStore,
): Record<string, DatasetRecords[DatasetId]> {
  return Object.fromEntries(
    DATASET_IDS.map(id => [id, store.getDataset(id).records]),
  );
}

/** Returns the datasets whose query is in the error state, shown as "Update failed". */
export function getFailedIds(store: DatasetStore): DatasetId[] {
  return DATASET_IDS.filter(
    id =>
      store.queryClient.getQueryState(store.getQueryOptions(id).queryKey)
        ?.status === 'error',
  );
}
