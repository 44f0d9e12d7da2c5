import type { RatePoint } from '@src/domain/rates/types';

const SERIES_KEY = 'BBSSY.D.REN.EUR.A630.000000WT1010.A';

export function buildBundYieldsBody(
  points: RatePoint[],
  unit = 'PROZENT',
): string {
  return [
    `\uFEFF"",${SERIES_KEY},${SERIES_KEY}_FLAGS`,
    '"","Federal bond, 10 years, daily",',
    `unit,${unit},`,
    'unit multiplier,One,',
    ...points.map(({ date, valuePct }) => `${date},${valuePct},`),
    '',
  ].join('\n');
}
