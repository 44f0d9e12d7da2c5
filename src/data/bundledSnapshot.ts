import type { Snapshot } from '@src/domain/datasets/types';
import snapshotJson from './snapshot.json';

/** Written and validated by `npm run data:snapshot`. */
export const snapshot = snapshotJson as Snapshot;
