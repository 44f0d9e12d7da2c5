import type { RatePoint, RateSeries } from '@src/domain/rates/types';

const SERIES_KEYS: Record<RateSeries, string> = {
  FR10Y: 'IRS.M.FR.L.L40.CI.0000.EUR.N.Z',
  DE10Y: 'IRS.M.DE.L.L40.CI.0000.EUR.N.Z',
  ECB_DFR: 'FM.D.U2.EUR.4F.KR.DFR.LEV',
  ECB_MRO: 'FM.D.U2.EUR.4F.KR.MRR_FR.LEV',
  ECB_MLF: 'FM.D.U2.EUR.4F.KR.MLFR.LEV',
};

const IRS_DIMENSIONS =
  'FREQ,REF_AREA,IR_TYPE,TR_TYPE,MATURITY_CAT,BS_COUNT_SECTOR,CURRENCY_TRANS,IR_BUS_COV,IR_FV_TYPE';
const FM_DIMENSIONS =
  'FREQ,REF_AREA,CURRENCY,PROVIDER_FM,INSTRUMENT_FM,PROVIDER_FM_ID,DATA_TYPE_FM';

/** Without `unit`, the table has no UNIT column, as with `detail=dataonly`. */
function buildTable(
  dimensions: string,
  points: RatePoint[],
  unit?: string,
): string {
  const header = `KEY,${dimensions},TIME_PERIOD,OBS_VALUE${
    unit ? ',UNIT' : ''
  }`;
  const rows = points.map(({ series, frequency, date, valuePct }) => {
    const key = SERIES_KEYS[series];
    const codes = key.split('.').slice(1);
    const period = frequency === 'monthly' ? date.slice(0, 7) : date;
    return [key, ...codes, period, valuePct, ...(unit ? [unit] : [])].join(',');
  });
  return [header, ...rows.sort(), ''].join('\r\n');
}

export function buildBondYieldsBody(
  points: RatePoint[],
  unit?: string,
): string {
  return buildTable(IRS_DIMENSIONS, points, unit);
}

export function buildPolicyRatesBody(
  points: RatePoint[],
  unit?: string,
): string {
  return buildTable(FM_DIMENSIONS, points, unit);
}
