import { getMonthEndDate } from '@src/domain/calendar';
import {
  POLICY_RATE_SERIES,
  type RatePoint,
  type RateSeries,
} from '@src/domain/rates/types';
import {
  assertFieldCounts,
  type CsvTable,
  getColumnIndex,
  parseCsv,
} from '@src/sources/csv';
import {
  assertUnit,
  type Observations,
  parseObservations,
} from '@src/sources/observations';

const SERIES: Record<RateSeries, { key: string; unit: string }> = {
  FR10Y: { key: 'IRS.M.FR.L.L40.CI.0000.EUR.N.Z', unit: 'PC' },
  DE10Y: { key: 'IRS.M.DE.L.L40.CI.0000.EUR.N.Z', unit: 'PC' },
  ECB_DFR: { key: 'FM.D.U2.EUR.4F.KR.DFR.LEV', unit: 'PCPA' },
  ECB_MRO: { key: 'FM.D.U2.EUR.4F.KR.MRR_FR.LEV', unit: 'PCPA' },
  ECB_MLF: { key: 'FM.D.U2.EUR.4F.KR.MLFR.LEV', unit: 'PCPA' },
};

const BOND_SERIES = ['FR10Y', 'DE10Y'] as const;
const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

function selectSeries(
  { header, rows }: CsvTable,
  series: RateSeries,
): Observations {
  const { key, unit } = SERIES[series];
  const keyIndex = getColumnIndex(header, 'KEY');
  const periodIndex = getColumnIndex(header, 'TIME_PERIOD');
  const valueIndex = getColumnIndex(header, 'OBS_VALUE');
  assertFieldCounts({ header, rows });

  const seriesRows = rows.filter(row => row[keyIndex] === key);
  if (seriesRows.length === 0) {
    throw new Error(`ECB response has no series ${key}`);
  }
  // The unit is an attribute of the series, which `detail=dataonly` can omit.
  assertUnit(key, seriesRows[0][header.indexOf('UNIT')], unit);
  assertUnit(key, seriesRows[0][header.indexOf('UNIT_MULT')], '0');
  return parseObservations(
    seriesRows.map(row => [row[periodIndex], row[valueIndex]]),
  );
}

function convertMonthToDate(month: string): string {
  if (!MONTH_PATTERN.test(month)) {
    throw new Error(`ECB period must be a month, received "${month}"`);
  }
  return getMonthEndDate(month);
}

/** Parses SDMX-CSV with the monthly French and German yields. */
export function parseBondYields(body: string): RatePoint[] {
  const table = parseCsv(body);
  return BOND_SERIES.flatMap(series =>
    [...selectSeries(table, series)].map(
      ([month, valuePct]): RatePoint => ({
        series,
        frequency: 'monthly',
        date: convertMonthToDate(month),
        valuePct,
      }),
    ),
  );
}

/**
 * Parses SDMX-CSV and returns each policy rate in force on the ISO date `today`.
 * A later observation is a rate that is announced but not yet in force.
 */
export function parsePolicyRates(body: string, today: string): RatePoint[] {
  const table = parseCsv(body);
  return POLICY_RATE_SERIES.map(series => {
    const effectiveRates = [...selectSeries(table, series)].filter(
      ([date]) => date <= today,
    );
    if (effectiveRates.length === 0) {
      throw new Error(
        `Series ${SERIES[series].key} has no observation by ${today}`,
      );
    }
    const [date, valuePct] = effectiveRates.reduce((newest, rate) =>
      rate[0] > newest[0] ? rate : newest,
    );
    return { series, frequency: 'daily', date, valuePct };
  });
}
