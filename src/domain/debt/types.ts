import type { Language } from '@src/domain/language';

/** The official debt at the end of a quarter. */
export interface DebtQuarter {
  /** Quarter key, such as `2026-Q3`. */
  quarter: string;
  debtEur: number;
  gdpSharePct: number;
  /** ISO date. INSEE states it for the newest quarter only; otherwise null. */
  publishedAt: string | null;
}

/** The population on 1 January. */
export interface PopulationYear {
  year: number;
  population: number;
}

/** Interest paid and budget balance of general government. */
export interface PublicFinanceYear {
  year: number;
  interestEur: number;
  /** Negative for a deficit. */
  balanceEur: number;
}

/** The inputs of the counter formula. */
export interface DebtTrend {
  refQuarter: string;
  baseDebtEur: number;
  /** Epoch seconds of 00:00:00 UTC on the day after `refQuarter` ends. */
  baseTime: number;
  /** Negative when the debt fell over 12 months. */
  annualRiseEur: number;
  /** Share of `annualRiseEur` assigned to January–June, from 0 to 1. */
  h1Weight: number;
}

export interface CounterParams extends DebtTrend {
  population: number;
  annualInterestEur: number;
}

/** An interval at a constant rate. It lasts until the next segment starts. */
export interface DebtSegment {
  startEpochSeconds: number;
  startDebtEur: number;
  rateEurPerSecond: number;
}

/** The content of `counter-params.json`, read by the widgets and the voice shortcut. */
export interface CounterParamsFile {
  schemaVersion: 1;
  refQuarter: string;
  language: Language;
  segments: DebtSegment[];
}
