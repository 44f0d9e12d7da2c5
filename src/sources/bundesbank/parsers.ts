import type { RatePoint } from '@src/domain/rates/types';
import { assertFieldCounts, getColumnIndex, parseCsv } from '@src/sources/csv';
import { assertUnit, parseObservations } from '@src/sources/observations';

/** The yield of the current 10-year federal bond, in the dataflow `BBSSY`. */
export const BUND_SERIES_KEY = 'D.REN.EUR.A630.000000WT1010.A';

/** The number of metadata rows varies, so a data row is recognised by its first field. */
const DATA_ROW_PATTERN = /^\d/;

/** Parses the Bundesbank's English CSV. */
export function parseBundYields(body: string): RatePoint[] {
  const { header, rows } = parseCsv(body);
  const valueIndex = getColumnIndex(header, `BBSSY.${BUND_SERIES_KEY}`);
  const getMetadata = (label: string): string | undefined =>
    rows.find(row => row[0] === label)?.[valueIndex];
  assertUnit(BUND_SERIES_KEY, getMetadata('unit'), 'PROZENT');
  assertUnit(BUND_SERIES_KEY, getMetadata('unit multiplier'), 'One');

  const dataRows = rows.filter(row => DATA_ROW_PATTERN.test(row[0]));
  assertFieldCounts({ header, rows: dataRows });
  const observations = parseObservations(
    dataRows.map(row => [row[0], row[valueIndex]]),
  );
  return [...observations].map(([date, valuePct]) => ({
    series: 'DE10Y',
    frequency: 'daily',
    date,
    valuePct,
  }));
}
