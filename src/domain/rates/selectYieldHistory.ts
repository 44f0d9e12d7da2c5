import { addMonths, getMonthKey } from '@src/domain/calendar';
import { getLatestPoint, selectSeries } from './rateSeries';
import type { RatePoint } from './types';

export const YIELD_RANGES = ['oneYear', 'fiveYears', 'all'] as const;

export type YieldRange = (typeof YIELD_RANGES)[number];

const MONTH_COUNTS = { oneYear: 12, fiveYears: 60 };

export interface YieldHistory {
  french: RatePoint[];
  /** At the frequency of `french`. */
  german: RatePoint[];
  /** Empty beyond one year. */
  germanDaily: RatePoint[];
}

/** Ranges count back from the latest French yield, so that old data still fills the chart. */
export function selectYieldHistory(
  bondYields: RatePoint[],
  bundYields: RatePoint[],
  range: YieldRange,
): YieldHistory {
  const { date, frequency } = getLatestPoint(bondYields, 'FR10Y');
  const startMonth =
    range === 'all' ? '' : getMonthKey(addMonths(date, -MONTH_COUNTS[range]));
  const isInRange = (point: RatePoint) => point.date >= startMonth;
  return {
    french: selectSeries(bondYields, 'FR10Y', frequency).filter(isInRange),
    german: selectSeries(bondYields, 'DE10Y', frequency).filter(isInRange),
    germanDaily: range === 'oneYear' ? bundYields.filter(isInRange) : [],
  };
}
