import { existsSync, readFileSync } from 'node:fs';
import { getRefPeriod } from '@src/domain/datasets/getRefPeriod';
import type {
  DatasetId,
  DatasetRecords,
  Snapshot,
} from '@src/domain/datasets/types';
import { validateRecords } from '@src/domain/datasets/validateRecords';
import type { Sources } from '@src/services/sources';
import { DATASET_IDS, DATASETS } from '@src/store/datasetDeclarations';
import { serializeSnapshot } from './serializeSnapshot';
import { writeFileAtomically } from './writeFileAtomically';

/** A new file has no dataset, and an existing one lacks a dataset that was just declared. */
function readCurrentRecords(path: string): Partial<DatasetRecords> {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).records : {};
}

async function fetchDataset<Id extends DatasetId>(
  sources: Sources,
  id: Id,
  currentRecords: DatasetRecords[Id] | undefined,
): Promise<DatasetRecords[Id]> {
  const records = validateRecords(id, await DATASETS[id].fetchRecords(sources));
  const period = getRefPeriod(id, records);
  const currentPeriod = currentRecords && getRefPeriod(id, currentRecords);
  if (currentPeriod && period < currentPeriod) {
    throw new Error(
      `period ${period} is older than the snapshot's ${currentPeriod}`,
    );
  }
  return records;
}

/**
 * Fetches every dataset and replaces the snapshot at `path`. If any dataset fails
 * or has an older period, leaves the file unchanged and rejects with each cause.
 */
export async function updateSnapshotFile(
  path: string,
  sources: Sources,
): Promise<Snapshot> {
  const currentRecords = readCurrentRecords(path);
  const failures: string[] = [];
  const entries = await Promise.all(
    DATASET_IDS.map(async id => [
      id,
      await fetchDataset(sources, id, currentRecords[id]).catch(
        (error: Error) => {
          failures.push(`${id}: ${error.message}`);
        },
      ),
    ]),
  );
  if (failures.length > 0) {
    throw new Error([`${path} is unchanged:`, ...failures.sort()].join('\n'));
  }
  const snapshot: Snapshot = {
    createdAt: new Date().toISOString(),
    records: Object.fromEntries(entries),
  };
  writeFileAtomically(path, serializeSnapshot(snapshot));
  return snapshot;
}
