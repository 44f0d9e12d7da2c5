import { addQuarters, getQuarterEndEpochMs, parseQuarter } from './quarter';
import type { DebtQuarter, DebtTrend } from './types';

export const DEFAULT_H1_WEIGHT = 0.6;

// The observed share exceeds 1 when the debt falls in the second half-year.
// The bounds keep the counter moving in the direction of the yearly change.
export const MIN_H1_WEIGHT = 0.1;
export const MAX_H1_WEIGHT = 0.9;

export type DebtByQuarter = Map<string, number>;

export function indexDebtByQuarter(quarters: DebtQuarter[]): DebtByQuarter {
  return new Map(quarters.map(({ quarter, debtEur }) => [quarter, debtEur]));
}

function computeH1Weight(
  debtByQuarter: DebtByQuarter,
  refQuarter: string,
  annualRiseEur: number,
): number {
  if (annualRiseEur <= 0) {
    return DEFAULT_H1_WEIGHT;
  }
  let h1RiseEur = 0;
  for (const offset of [-3, -2, -1, 0]) {
    const quarter = addQuarters(refQuarter, offset);
    const endDebtEur = debtByQuarter.get(quarter);
    const startDebtEur = debtByQuarter.get(addQuarters(quarter, -1));
    if (endDebtEur === undefined || startDebtEur === undefined) {
      return DEFAULT_H1_WEIGHT;
    }
    if (parseQuarter(quarter).quarterNumber <= 2) {
      h1RiseEur += endDebtEur - startDebtEur;
    }
  }
  const observedWeight = h1RiseEur / annualRiseEur;
  return Math.min(Math.max(observedWeight, MIN_H1_WEIGHT), MAX_H1_WEIGHT);
}

/** Returns null when `refQuarter` or the same quarter a year earlier is absent. */
export function deriveDebtTrend(
  debtByQuarter: DebtByQuarter,
  refQuarter: string,
): DebtTrend | null {
  const baseDebtEur = debtByQuarter.get(refQuarter);
  const yearEarlierDebtEur = debtByQuarter.get(addQuarters(refQuarter, -4));
  if (baseDebtEur === undefined || yearEarlierDebtEur === undefined) {
    return null;
  }
  const annualRiseEur = baseDebtEur - yearEarlierDebtEur;
  return {
    refQuarter,
    baseDebtEur,
    baseTime: getQuarterEndEpochMs(refQuarter) / 1000,
    annualRiseEur,
    h1Weight: computeH1Weight(debtByQuarter, refQuarter, annualRiseEur),
  };
}
