import { getRefPeriod } from '@src/domain/datasets/getRefPeriod';
import type {
  DatasetId,
  DatasetRecords,
  Snapshot,
} from '@src/domain/datasets/types';
import { validateRecords } from '@src/domain/datasets/validateRecords';
import type { KeyValueStorage } from '@src/services/device';
import { isIsoDateTime, readRecord, writeRecord } from './storedRecord';

export interface Dataset<Id extends DatasetId = DatasetId> {
  records: DatasetRecords[Id];
  refPeriod: string;
  origin: 'fetched' | 'bundled';
  /** ISO date-time of the last successful fetch, or null before the first. */
  lastFetchedAt: string | null;
  /** ISO date-time at which `records` was obtained: the fetch, or the snapshot's creation. */
  obtainedAt: string;
}

interface CacheEntry<Id extends DatasetId> {
  records: DatasetRecords[Id];
  lastFetchedAt: string;
}

export function getDatasetKey(id: DatasetId): string {
  return `dataset.${id}`;
}

function readCacheEntry<Id extends DatasetId>(
  storage: KeyValueStorage,
  id: Id,
): CacheEntry<Id> | null {
  return readRecord(storage, getDatasetKey(id), value => {
    const { records, lastFetchedAt } = Object(value);
    if (!isIsoDateTime(lastFetchedAt)) {
      throw new Error(`lastFetchedAt of ${id} is not an ISO date-time`);
    }
    return { records: validateRecords(id, records), lastFetchedAt };
  });
}

/** The newer period wins, then the later date. */
function selectDataset<Id extends DatasetId>(
  id: Id,
  entry: CacheEntry<Id> | null,
  snapshot: Snapshot,
): Dataset<Id> {
  const bundled: Dataset<Id> = {
    records: snapshot.records[id],
    refPeriod: getRefPeriod(id, snapshot.records[id]),
    origin: 'bundled',
    lastFetchedAt: entry?.lastFetchedAt ?? null,
    obtainedAt: snapshot.createdAt,
  };
  if (entry === null) {
    return bundled;
  }
  const fetched: Dataset<Id> = {
    ...entry,
    refPeriod: getRefPeriod(id, entry.records),
    origin: 'fetched',
    obtainedAt: entry.lastFetchedAt,
  };
  if (fetched.refPeriod !== bundled.refPeriod) {
    return fetched.refPeriod > bundled.refPeriod ? fetched : bundled;
  }
  return fetched.obtainedAt >= bundled.obtainedAt ? fetched : bundled;
}

export function readDataset<Id extends DatasetId>(
  storage: KeyValueStorage,
  snapshot: Snapshot,
  id: Id,
): Dataset<Id> {
  return selectDataset(id, readCacheEntry(storage, id), snapshot);
}

/** A period of a future year is a publisher's error, which a later response must be able to replace. */
function isNewerPeriod(cachedPeriod: string, fetchedPeriod: string): boolean {
  const cachedYear = Number(cachedPeriod.slice(0, 4));
  return cachedPeriod > fetchedPeriod && cachedYear <= new Date().getFullYear();
}

/**
 * Stores `fetchedRecords`, since past periods get revised, unless the cache
 * already holds a newer period. Returns the dataset to show.
 */
export function saveFetchedRecords<Id extends DatasetId>(
  storage: KeyValueStorage,
  snapshot: Snapshot,
  id: Id,
  fetchedRecords: DatasetRecords[Id],
): Dataset<Id> {
  const cachedRecords = readCacheEntry(storage, id)?.records;
  const isCacheNewer =
    cachedRecords !== undefined &&
    isNewerPeriod(
      getRefPeriod(id, cachedRecords),
      getRefPeriod(id, fetchedRecords),
    );
  const entry: CacheEntry<Id> = {
    records: isCacheNewer ? cachedRecords : fetchedRecords,
    lastFetchedAt: new Date().toISOString(),
  };
  writeRecord(storage, getDatasetKey(id), entry);
  return selectDataset(id, entry, snapshot);
}
