import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { DatasetId, Snapshot } from '@src/domain/datasets/types';
import { validateRecords } from '@src/domain/datasets/validateRecords';
import type { KeyValueStorage } from '@src/services/device';
import type { Sources } from '@src/services/sources';
import { readDataset, saveFetchedRecords, type Dataset } from './datasetCache';
import { DATASET_IDS, DATASETS } from './datasetDeclarations';

const MAX_CACHE_AGE_MS = 6 * 60 * 60 * 1000;

/** With a `staleTime` of 0, data dated in the future would stay fresh until that date. */
const ALWAYS_STALE = -Infinity;

export interface DatasetQueryOptions<Id extends DatasetId> {
  queryKey: QueryKey;
  queryFn(): Promise<Dataset<Id>>;
  initialData(): Dataset<Id>;
  initialDataUpdatedAt(): number;
}

export interface DatasetStore {
  queryClient: QueryClient;
  getQueryOptions<Id extends DatasetId>(id: Id): DatasetQueryOptions<Id>;
  getDataset<Id extends DatasetId>(id: Id): Dataset<Id>;
  /** Fetches the datasets older than 6 h. Never rejects. */
  refreshStaleDatasets(): Promise<void>;
  /** Fetches whatever the age, and resolves to the ids that failed. */
  refreshDatasets(ids: DatasetId[]): Promise<DatasetId[]>;
}

interface DatasetStoreOptions {
  sources: Sources;
  storage: KeyValueStorage;
  snapshot: Snapshot;
  /** Called after each successful fetch, once `getDataset` returns its result. */
  onFetched?(id: DatasetId): void;
}

function createQueryClient(onFetched?: (id: DatasetId) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, { queryKey: [scope, id] }) => {
        if (scope === 'dataset') {
          onFetched?.(id as DatasetId);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // A failed source waits for the next foreground, pull or reconnection.
        retry: false,
        // The default mode pauses a query offline, so a pull would never end.
        networkMode: 'always',
        // `networkMode: 'always'` turns this off.
        refetchOnReconnect: true,
        // Opening a screen must not retry a failed source.
        refetchOnMount: false,
        gcTime: Infinity,
        // A fetch date in the future comes from a wrong clock, and counts as stale.
        staleTime: query =>
          query.state.dataUpdatedAt > Date.now()
            ? ALWAYS_STALE
            : MAX_CACHE_AGE_MS,
      },
    },
  });
}

export function createDatasetStore({
  sources,
  storage,
  snapshot,
  onFetched,
}: DatasetStoreOptions): DatasetStore {
  const queryClient = createQueryClient(onFetched);

  function getQueryKey(id: DatasetId): QueryKey {
    return ['dataset', id];
  }

  function getDataset<Id extends DatasetId>(id: Id): Dataset<Id> {
    return (
      queryClient.getQueryData<Dataset<Id>>(getQueryKey(id)) ??
      readDataset(storage, snapshot, id)
    );
  }

  function getQueryOptions<Id extends DatasetId>(
    id: Id,
  ): DatasetQueryOptions<Id> {
    let initialDataset: Dataset<Id> | undefined;
    const getInitialDataset = () => (initialDataset ??= getDataset(id));
    return {
      queryKey: getQueryKey(id),
      async queryFn() {
        const records = validateRecords(
          id,
          await DATASETS[id].fetchRecords(sources),
        );
        return saveFetchedRecords(storage, snapshot, id, records);
      },
      initialData: getInitialDataset,
      // The default is now, with which a fresh install would fetch nothing.
      initialDataUpdatedAt() {
        const { lastFetchedAt } = getInitialDataset();
        return lastFetchedAt === null ? 0 : Date.parse(lastFetchedAt);
      },
    };
  }

  return {
    queryClient,
    getQueryOptions,
    getDataset,
    async refreshStaleDatasets() {
      await Promise.all(
        DATASET_IDS.map(id => queryClient.prefetchQuery(getQueryOptions(id))),
      );
    },
    async refreshDatasets(ids) {
      const results = await Promise.allSettled(
        ids.map(id =>
          queryClient.fetchQuery({
            ...getQueryOptions(id),
            staleTime: ALWAYS_STALE,
          }),
        ),
      );
      return ids.filter((_id, index) => results[index].status === 'rejected');
    },
  };
}
