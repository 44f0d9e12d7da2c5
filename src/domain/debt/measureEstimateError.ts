import { MS_PER_DAY } from '@src/domain/calendar';
import { buildDebtSegments } from './buildDebtSegments';
import { deriveDebtTrend, indexDebtByQuarter } from './deriveDebtTrend';
import { estimateDebtCents } from './estimateDebtCents';
import { addQuarters, getQuarterEndEpochMs } from './quarter';
import type { DebtQuarter, DebtTrend } from './types';

const SECONDS_PER_YEAR = (365 * MS_PER_DAY) / 1000;

export interface EstimateError {
  firstQuarter: string;
  quarterCount: number;
  /** Mean absolute error of the counter's formula, one quarter ahead. */
  formulaErrorEur: number;
  /** The same error for a constant rate per second. */
  constantRateErrorEur: number;
}

export function computeAverageRateEurPerSecond(trend: DebtTrend): number {
  return trend.annualRiseEur / SECONDS_PER_YEAR;
}

/**
 * Estimates each quarter from the quarters before it, and compares the estimate
 * with the official figure. Returns null when no quarter has enough history.
 */
export function measureEstimateError(
  quarters: DebtQuarter[],
): EstimateError | null {
  const debtByQuarter = indexDebtByQuarter(quarters);
  const replayedQuarters: string[] = [];
  let formulaErrorSumEur = 0;
  let constantRateErrorSumEur = 0;

  for (const { quarter, debtEur } of quarters) {
    const trend = deriveDebtTrend(debtByQuarter, addQuarters(quarter, -1));
    if (trend === null) {
      continue;
    }
    const endEpochMs = getQuarterEndEpochMs(quarter);
    const formulaEur =
      estimateDebtCents(buildDebtSegments(trend), endEpochMs) / 100;
    const elapsedSeconds = endEpochMs / 1000 - trend.baseTime;
    const constantRateEur =
      trend.baseDebtEur +
      computeAverageRateEurPerSecond(trend) * elapsedSeconds;
    formulaErrorSumEur += Math.abs(formulaEur - debtEur);
    constantRateErrorSumEur += Math.abs(constantRateEur - debtEur);
    replayedQuarters.push(quarter);
  }

  const quarterCount = replayedQuarters.length;
  if (quarterCount === 0) {
    return null;
  }
  return {
    firstQuarter: replayedQuarters[0],
    quarterCount,
    formulaErrorEur: formulaErrorSumEur / quarterCount,
    constantRateErrorEur: constantRateErrorSumEur / quarterCount,
  };
}
