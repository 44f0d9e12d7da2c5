import type { PublicFinanceYear } from '@src/domain/debt/types';
import {
  EURO_AREAS,
  type EuroArea,
  type EuroDebtPoint,
} from '@src/domain/europe/types';
import { joinObservations } from '@src/sources/observations';
import { parseJsonStat, selectSeries } from './jsonStat';

/** The dataset has no plain `EA`. `EA21` covers today's 21 members for every year. */
export const GEO_CODES: Record<EuroArea, string> = {
  FR: 'FR',
  DE: 'DE',
  IT: 'IT',
  ES: 'ES',
  EA: 'EA21',
};

const ANNUAL_GENERAL_GOVERNMENT = { freq: 'A', sector: 'S13' };
const EUR_PER_MILLION = 1e6;

/** Parses JSON-stat. Skips a year that lacks the interest or the balance. */
export function parsePublicFinances(body: string): PublicFinanceYear[] {
  const dataset = parseJsonStat(body);
  const codes = { ...ANNUAL_GENERAL_GOVERNMENT, unit: 'MIO_EUR', geo: 'FR' };
  return joinObservations(
    selectSeries(dataset, { ...codes, na_item: 'D41PAY' }),
    selectSeries(dataset, { ...codes, na_item: 'B9' }),
  ).map(([year, interestMillionEur, balanceMillionEur]) => ({
    year: Number(year),
    interestEur: Math.round(interestMillionEur * EUR_PER_MILLION),
    balanceEur: Math.round(balanceMillionEur * EUR_PER_MILLION),
  }));
}

/** Parses JSON-stat. */
export function parseEuroDebt(body: string): EuroDebtPoint[] {
  const dataset = parseJsonStat(body);
  const codes = { ...ANNUAL_GENERAL_GOVERNMENT, unit: 'PC_GDP', na_item: 'GD' };
  return EURO_AREAS.flatMap(area =>
    [...selectSeries(dataset, { ...codes, geo: GEO_CODES[area] })].map(
      ([year, debtPctGdp]) => ({ area, year: Number(year), debtPctGdp }),
    ),
  );
}
