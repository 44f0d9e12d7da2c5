import { buildDebtSegments } from '@src/domain/debt/buildDebtSegments';
import { deriveCounterParams } from '@src/domain/debt/deriveCounterParams';
import type { CounterParamsFile } from '@src/domain/debt/types';
import type { Language } from '@src/domain/language';
import type { DatasetStore } from './createDatasetStore';

export function createCounterParamsFile(
  { getDataset }: DatasetStore,
  language: Language,
): CounterParamsFile {
  const params = deriveCounterParams(
    getDataset('debtQuarters').records,
    getDataset('population').records,
    getDataset('publicFinances').records,
  );
  return {
    schemaVersion: 1,
    refQuarter: params.refQuarter,
    language,
    segments: buildDebtSegments(params),
  };
}
