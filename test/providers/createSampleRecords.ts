import type { DatasetRecords } from '@src/domain/datasets/types';
import type { RatePoint } from '@src/domain/rates/types';

/**
 * Returns a few valid, made-up records of each dataset, in validated order.
 * A later `year` gives every dataset a newer reference period.
 */
export function createSampleRecords(year: number): DatasetRecords {
  const createRatePoint = (
    series: RatePoint['series'],
    frequency: RatePoint['frequency'],
    monthDay: string,
    valuePct: number,
  ): RatePoint => ({
    series,
    frequency,
    date: `${year}-${monthDay}`,
    valuePct,
  });

  return {
    debtQuarters: [
      {
        quarter: `${year - 1}-Q3`,
        debtEur: 3100e9,
        gdpSharePct: 110.5,
        publishedAt: null,
      },
      {
        quarter: `${year}-Q3`,
        debtEur: 3278.4e9,
        gdpSharePct: 113,
        publishedAt: `${year}-12-19`,
      },
    ],
    population: [
      { year: year - 1, population: 67_800_000 },
      { year, population: 68_000_000 },
    ],
    publicFinances: [
      { year: year - 1, interestEur: 50e9, balanceEur: -140e9 },
      { year, interestEur: 55.5e9, balanceEur: -150e9 },
    ],
    bondYields: [
      createRatePoint('DE10Y', 'monthly', '10-31', 2.5),
      createRatePoint('FR10Y', 'monthly', '10-31', 3.25),
      createRatePoint('DE10Y', 'monthly', '11-30', 2.6),
      createRatePoint('FR10Y', 'monthly', '11-30', 3.4),
    ],
    bundYields: [
      createRatePoint('DE10Y', 'daily', '12-01', 2.61),
      createRatePoint('DE10Y', 'daily', '12-02', 2.58),
    ],
    policyRates: [
      createRatePoint('ECB_DFR', 'daily', '12-02', 2),
      createRatePoint('ECB_MLF', 'daily', '12-02', 2.4),
      createRatePoint('ECB_MRO', 'daily', '12-02', 2.15),
    ],
    euroDebt: [
      { area: 'DE', year, debtPctGdp: 62 },
      { area: 'EA', year, debtPctGdp: 87.5 },
      { area: 'ES', year, debtPctGdp: 102 },
      { area: 'FR', year, debtPctGdp: 112 },
      { area: 'IT', year, debtPctGdp: 135 },
    ],
  };
}
