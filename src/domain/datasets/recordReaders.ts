import { getMonthEndDate, getMonthKey } from '@src/domain/calendar';
import type {
  DebtQuarter,
  PopulationYear,
  PublicFinanceYear,
} from '@src/domain/debt/types';
import { EURO_AREAS, type EuroDebtPoint } from '@src/domain/europe/types';
import type {
  RateFrequency,
  RatePoint,
  RateSeries,
} from '@src/domain/rates/types';
import {
  type Fields,
  type Range,
  readEnum,
  readInteger,
  readIsoDate,
  readNumber,
  readQuarterKey,
} from './fieldReaders';

// Wide enough for any real figure, narrow enough to catch a change of unit.
const YEAR_RANGE: Range = { min: 1950, max: 2100 };
const DEBT_EUR_RANGE: Range = { min: 1e11, max: 5e13 };
const GDP_SHARE_PCT_RANGE: Range = { min: 5, max: 500 };
const POPULATION_RANGE: Range = { min: 3e7, max: 2e8 };
const INTEREST_EUR_RANGE: Range = { min: 1e9, max: 2e12 };
const BALANCE_EUR_RANGE: Range = { min: -2e12, max: 2e12 };
const RATE_PCT_RANGE: Range = { min: -5, max: 50 };

export function readDebtQuarter(fields: Fields): DebtQuarter {
  return {
    quarter: readQuarterKey(fields, 'quarter'),
    debtEur: readNumber(fields, 'debtEur', DEBT_EUR_RANGE),
    gdpSharePct: readNumber(fields, 'gdpSharePct', GDP_SHARE_PCT_RANGE),
    publishedAt:
      fields.publishedAt === null ? null : readIsoDate(fields, 'publishedAt'),
  };
}

export function readPopulationYear(fields: Fields): PopulationYear {
  return {
    year: readInteger(fields, 'year', YEAR_RANGE),
    population: readInteger(fields, 'population', POPULATION_RANGE),
  };
}

export function readPublicFinanceYear(fields: Fields): PublicFinanceYear {
  return {
    year: readInteger(fields, 'year', YEAR_RANGE),
    interestEur: readNumber(fields, 'interestEur', INTEREST_EUR_RANGE),
    balanceEur: readNumber(fields, 'balanceEur', BALANCE_EUR_RANGE),
  };
}

export function readRatePoint(
  fields: Fields,
  allowedSeries: readonly RateSeries[],
  allowedFrequencies: readonly RateFrequency[],
): RatePoint {
  const series = readEnum(fields, 'series', allowedSeries);
  const frequency = readEnum(fields, 'frequency', allowedFrequencies);
  const date = readIsoDate(fields, 'date');
  if (frequency === 'monthly' && date !== getMonthEndDate(getMonthKey(date))) {
    throw new Error(
      `date of a monthly point must be the last day of a month, received "${date}"`,
    );
  }
  const valuePct = readNumber(fields, 'valuePct', RATE_PCT_RANGE);
  return { series, frequency, date, valuePct };
}

export function readEuroDebtPoint(fields: Fields): EuroDebtPoint {
  return {
    area: readEnum(fields, 'area', EURO_AREAS),
    year: readInteger(fields, 'year', YEAR_RANGE),
    debtPctGdp: readNumber(fields, 'debtPctGdp', GDP_SHARE_PCT_RANGE),
  };
}
