import { getLatestCommonYear } from '@src/domain/europe/getLatestCommonYear';
import { getLastItem } from '@src/domain/getLastItem';
import { getLatestPoint, getPointPeriod } from '@src/domain/rates/rateSeries';
import type { RatePoint } from '@src/domain/rates/types';
import type { DatasetId, DatasetRecords } from './types';

function getRatePeriod(points: RatePoint[]): string {
  return getPointPeriod(getLastItem(points));
}

const PERIOD_GETTERS: {
  [Id in DatasetId]: (records: DatasetRecords[Id]) => string;
} = {
  debtQuarters: quarters => getLastItem(quarters).quarter,
  population: years => String(getLastItem(years).year),
  publicFinances: years => String(getLastItem(years).year),
  bondYields: points => getPointPeriod(getLatestPoint(points, 'FR10Y')),
  bundYields: getRatePeriod,
  policyRates: getRatePeriod,
  euroDebt: points => String(getLatestCommonYear(points)),
};

/**
 * Returns the newest period of validated `records`: `2026-Q3`, `2026`, `2026-11`
 * or `2026-12-30`. Two periods of one dataset compare as strings.
 */
export function getRefPeriod<Id extends DatasetId>(
  id: Id,
  records: DatasetRecords[Id],
): string {
  return PERIOD_GETTERS[id](records);
}
