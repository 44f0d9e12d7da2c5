import { addQuarters } from '@src/domain/debt/quarter';
import type { DebtQuarter } from '@src/domain/debt/types';
import { getLatestCommonYear } from '@src/domain/europe/getLatestCommonYear';
import { EURO_AREAS, type EuroDebtPoint } from '@src/domain/europe/types';
import { getLastItem } from '@src/domain/getLastItem';
import {
  POLICY_RATE_SERIES,
  type RateFrequency,
  type RatePoint,
  type RateSeries,
} from '@src/domain/rates/types';
import { type Fields, readFields } from './fieldReaders';
import {
  readDebtQuarter,
  readEuroDebtPoint,
  readPopulationYear,
  readPublicFinanceYear,
  readRatePoint,
} from './recordReaders';
import type { DatasetId, DatasetRecords } from './types';

interface Schema<Row> {
  readRecord(fields: Fields): Row;
  /** Unique within the dataset. Keys in string order are oldest first. */
  getKey(record: Row): string;
  /** Throws when the sorted `records` lack something that the app needs. */
  assertComplete?(records: Row[]): void;
}

function assertYearEarlierQuarter(quarters: DebtQuarter[]): void {
  const requiredKey = addQuarters(getLastItem(quarters).quarter, -4);
  if (!quarters.some(({ quarter }) => quarter === requiredKey)) {
    throw new Error(`the year-earlier quarter ${requiredKey} is missing`);
  }
}

function assertCommonYear(points: EuroDebtPoint[]): void {
  if (getLatestCommonYear(points) === null) {
    throw new Error(`no year has all of ${EURO_AREAS.join(', ')}`);
  }
}

function createRateSchema(
  requiredSeries: readonly RateSeries[],
  allowedFrequencies: readonly RateFrequency[],
): Schema<RatePoint> {
  return {
    readRecord: fields =>
      readRatePoint(fields, requiredSeries, allowedFrequencies),
    getKey: ({ date, series, frequency }) => `${date} ${series} ${frequency}`,
    assertComplete: points => {
      for (const series of requiredSeries) {
        if (!points.some(point => point.series === series)) {
          throw new Error(`series ${series} is missing`);
        }
      }
    },
  };
}

const SCHEMAS: { [Id in DatasetId]: Schema<DatasetRecords[Id][number]> } = {
  debtQuarters: {
    readRecord: readDebtQuarter,
    getKey: ({ quarter }) => quarter,
    assertComplete: assertYearEarlierQuarter,
  },
  population: {
    readRecord: readPopulationYear,
    getKey: ({ year }) => String(year),
  },
  publicFinances: {
    readRecord: readPublicFinanceYear,
    getKey: ({ year }) => String(year),
  },
  bondYields: createRateSchema(['FR10Y', 'DE10Y'], ['monthly', 'daily']),
  bundYields: createRateSchema(['DE10Y'], ['daily']),
  policyRates: createRateSchema(POLICY_RATE_SERIES, ['daily']),
  euroDebt: {
    readRecord: readEuroDebtPoint,
    getKey: ({ year, area }) => `${year} ${area}`,
    assertComplete: assertCommonYear,
  },
};

function applySchema<Row>(schema: Schema<Row>, value: unknown): Row[] {
  if (!Array.isArray(value) || value.length === 0) {
    throw new Error('expected a non-empty array');
  }
  const recordsByKey = new Map<string, Row>();
  for (const element of value) {
    const record = schema.readRecord(readFields(element));
    const key = schema.getKey(record);
    if (recordsByKey.has(key)) {
      throw new Error(`duplicate key ${key}`);
    }
    recordsByKey.set(key, record);
  }
  const records = [...recordsByKey.keys()]
    .sort()
    .map(key => recordsByKey.get(key) as Row);
  schema.assertComplete?.(records);
  return records;
}

/**
 * Checks fetched or stored records of dataset `id`.
 *
 * @returns New records with the known fields only, sorted oldest first.
 * @throws When `value` is malformed. The message names the dataset and the cause.
 */
export function validateRecords<Id extends DatasetId>(
  id: Id,
  value: unknown,
): DatasetRecords[Id] {
  try {
    return applySchema(SCHEMAS[id], value) as DatasetRecords[Id];
  } catch (error) {
    throw new Error(`Invalid ${id} records: ${(error as Error).message}`);
  }
}
