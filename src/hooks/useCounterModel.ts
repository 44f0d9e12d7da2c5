import { useMemo } from 'react';
import type { DatasetId } from '@src/domain/datasets/types';
import { buildDebtSegments } from '@src/domain/debt/buildDebtSegments';
import { deriveCounterParams } from '@src/domain/debt/deriveCounterParams';
import type {
  CounterParams,
  DebtQuarter,
  DebtSegment,
  PublicFinanceYear,
} from '@src/domain/debt/types';
import { getLastItem } from '@src/domain/getLastItem';
import { useDataset } from './useDataset';

export const COUNTER_DATASET_IDS: DatasetId[] = [
  'debtQuarters',
  'population',
  'publicFinances',
];

export interface CounterModel {
  params: CounterParams;
  segments: DebtSegment[];
  latestQuarter: DebtQuarter;
  populationYear: number;
  latestFinances: PublicFinanceYear;
}

export function useCounterModel(): CounterModel {
  const quarters = useDataset('debtQuarters').records;
  const populationYears = useDataset('population').records;
  const financeYears = useDataset('publicFinances').records;

  return useMemo(() => {
    const params = deriveCounterParams(quarters, populationYears, financeYears);
    return {
      params,
      segments: buildDebtSegments(params),
      latestQuarter: getLastItem(quarters),
      populationYear: getLastItem(populationYears).year,
      latestFinances: getLastItem(financeYears),
    };
  }, [quarters, populationYears, financeYears]);
}
