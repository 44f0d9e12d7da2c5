import {
  addMonthsToBaseTime,
  MAX_EXTRAPOLATION_MONTHS,
} from './buildDebtSegments';
import type { DebtTrend } from './types';

/** A quarter is published about 3 months after it ends; at 9, a release was missed. */
const OLD_DATA_MONTHS = 9;

export type EstimateStatus = 'current' | 'clockBeforeBase' | 'old' | 'stopped';

export function getEstimateStatus(
  trend: DebtTrend,
  nowEpochMs: number,
): EstimateStatus {
  const nowEpochSeconds = nowEpochMs / 1000;
  if (nowEpochSeconds < trend.baseTime) {
    return 'clockBeforeBase';
  }
  if (nowEpochSeconds >= addMonthsToBaseTime(trend, MAX_EXTRAPOLATION_MONTHS)) {
    return 'stopped';
  }
  if (nowEpochSeconds >= addMonthsToBaseTime(trend, OLD_DATA_MONTHS)) {
    return 'old';
  }
  return 'current';
}
