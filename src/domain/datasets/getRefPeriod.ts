import { getLatestCommonYear } from '@src/domain/europe/getLatestCommonYear';
import type { RatePoint } from '@src/domain/rates/types';
import type { DatasetId, DatasetRecords } from './types';

function getNewest<Row>(records: Row[]): Row {
  return records[records.length - 1];
}

function getRatePeriod(points: RatePoint[]): string {
  const { frequency, date } = getNewest(points);
  return frequency === 'monthly' ? date.slice(0, 7) : date;
}

const PERIOD_GETTERS: {
  [Id in DatasetId]: (records: DatasetRecords[Id]) => string;
} = {
  debtQuarters: quarters => getNewest(quarters).quarter,
  population: years => String(getNewest(years).year),
  publicFinances: years => String(getNewest(years).year),
  bondYields: points =>
    getRatePeriod(points.filter(({ series }) => series === 'FR10Y')),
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
