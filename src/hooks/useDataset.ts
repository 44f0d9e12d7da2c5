import {
  useQueries,
  useQuery,
  type DefinedUseQueryResult,
} from '@tanstack/react-query';
import type { DatasetId } from '@src/domain/datasets/types';
import type { Dataset } from '@src/store/datasetCache';
import { useAppStore } from './useAppStore';

/** Always has data: the cache, or the bundled snapshot. */
export function useDataset<Id extends DatasetId>(id: Id): Dataset<Id> {
  const { datasetStore } = useAppStore();
  return useQuery(datasetStore.getQueryOptions(id)).data;
}

export function useDatasetQueries(
  ids: DatasetId[],
): DefinedUseQueryResult<Dataset>[] {
  const { datasetStore } = useAppStore();
  return useQueries({
    queries: ids.map(id => datasetStore.getQueryOptions(id)),
  });
}
