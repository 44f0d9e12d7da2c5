export const POLICY_RATE_SERIES = ['ECB_DFR', 'ECB_MRO', 'ECB_MLF'] as const;

export type PolicyRateSeries = (typeof POLICY_RATE_SERIES)[number];

export type RateSeries = 'FR10Y' | 'DE10Y' | PolicyRateSeries;

export type RateFrequency = 'daily' | 'monthly';

export interface RatePoint {
  series: RateSeries;
  frequency: RateFrequency;
  /** ISO date. A monthly average is dated on the last day of its month. */
  date: string;
  valuePct: number;
}
