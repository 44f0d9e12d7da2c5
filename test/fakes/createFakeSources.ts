import type { DatasetId, DatasetRecords } from '@src/domain/datasets/types';
import type { Sources } from '@src/services/sources';

/**
 * - `slow` resolves after `SLOW_DELAY_MS`.
 * - `errorStatus` rejects at once.
 * - `timeout` rejects after `TIMEOUT_DELAY_MS`.
 * - `malformed` resolves with records whose numbers are all NaN.
 */
export type FakeSourceMode =
  | 'ok'
  | 'slow'
  | 'errorStatus'
  | 'timeout'
  | 'malformed';

const SLOW_DELAY_MS = 3_000;
const TIMEOUT_DELAY_MS = 10_000;

export interface FakeSources extends Sources {
  setRecords<Id extends DatasetId>(id: Id, records: DatasetRecords[Id]): void;
  /** Applies to later requests. Every dataset starts in mode `ok`. */
  setMode(id: DatasetId | 'all', mode: FakeSourceMode): void;
  /** Counts the requests for dataset `id`, or for all datasets without it. */
  getRequestCount(id?: DatasetId): number;
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

function corruptNumbers<Records>(records: Records): Records {
  return JSON.parse(JSON.stringify(records), (_key, value) =>
    typeof value === 'number' ? NaN : value,
  );
}

export function createFakeSources(records: DatasetRecords): FakeSources {
  const currentRecords = { ...records };
  const requestedIds: DatasetId[] = [];
  const modeOverrides = new Map<DatasetId, FakeSourceMode>();
  let defaultMode: FakeSourceMode = 'ok';

  async function fetchRecords<Id extends DatasetId>(
    id: Id,
  ): Promise<DatasetRecords[Id]> {
    requestedIds.push(id);
    const result = currentRecords[id];
    switch (modeOverrides.get(id) ?? defaultMode) {
      case 'ok':
        return result;
      case 'slow':
        await waitForDelay(SLOW_DELAY_MS);
        return result;
      case 'errorStatus':
        throw new Error(`Request for ${id} failed with status code 500`);
      case 'timeout':
        await waitForDelay(TIMEOUT_DELAY_MS);
        throw new Error(
          `Request for ${id} timed out after ${TIMEOUT_DELAY_MS} ms`,
        );
      case 'malformed':
        return corruptNumbers(result);
    }
  }

  return {
    debtSource: {
      fetchDebtQuarters: () => fetchRecords('debtQuarters'),
      fetchPopulation: () => fetchRecords('population'),
      fetchPublicFinances: () => fetchRecords('publicFinances'),
    },
    ratesSource: {
      fetchBondYields: () => fetchRecords('bondYields'),
      fetchBundYields: () => fetchRecords('bundYields'),
      fetchPolicyRates: () => fetchRecords('policyRates'),
    },
    euroDebtSource: {
      fetchEuroDebt: () => fetchRecords('euroDebt'),
    },
    setRecords(id, nextRecords) {
      currentRecords[id] = nextRecords;
    },
    setMode(id, mode) {
      if (id === 'all') {
        modeOverrides.clear();
        defaultMode = mode;
      } else {
        modeOverrides.set(id, mode);
      }
    },
    getRequestCount: id =>
      requestedIds.filter(requestedId => id === undefined || requestedId === id)
        .length,
  };
}
