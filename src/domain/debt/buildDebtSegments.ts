import {
  addMonths,
  convertIsoDateToEpochMs,
  getUtcIsoDate,
} from '@src/domain/calendar';
import type { DebtSegment, DebtTrend } from './types';

export const MAX_EXTRAPOLATION_MONTHS = 60;

interface HalfYear {
  isFirstHalf: boolean;
  startEpochSeconds: number;
  endEpochSeconds: number;
}

function getHalfYear(epochSeconds: number): HalfYear {
  const date = new Date(epochSeconds * 1000);
  const year = date.getUTCFullYear();
  const isFirstHalf = date.getUTCMonth() < 6;
  const startMonthIndex = isFirstHalf ? 0 : 6;
  return {
    isFirstHalf,
    startEpochSeconds: Date.UTC(year, startMonthIndex, 1) / 1000,
    endEpochSeconds: Date.UTC(year, startMonthIndex + 6, 1) / 1000,
  };
}

/** The instant `monthCount` calendar months after `trend.baseTime`. */
export function addMonthsToBaseTime(
  trend: DebtTrend,
  monthCount: number,
): number {
  const baseDate = getUtcIsoDate(trend.baseTime * 1000);
  return convertIsoDateToEpochMs(addMonths(baseDate, monthCount)) / 1000;
}

/**
 * Returns one segment per half-year for five years, then one with rate 0.
 * This is all the calendar logic: the app and the widgets only look a segment up.
 */
export function buildDebtSegments(trend: DebtTrend): DebtSegment[] {
  const stopEpochSeconds = addMonthsToBaseTime(trend, MAX_EXTRAPOLATION_MONTHS);
  const segments: DebtSegment[] = [];
  let startEpochSeconds = trend.baseTime;
  // Summed apart from the base, whose magnitude would cost precision at each step.
  let riseEur = 0;

  while (startEpochSeconds < stopEpochSeconds) {
    const halfYear = getHalfYear(startEpochSeconds);
    const weight = halfYear.isFirstHalf ? trend.h1Weight : 1 - trend.h1Weight;
    const halfYearSeconds =
      halfYear.endEpochSeconds - halfYear.startEpochSeconds;
    const rateEurPerSecond = (trend.annualRiseEur * weight) / halfYearSeconds;
    segments.push({
      startEpochSeconds,
      startDebtEur: trend.baseDebtEur + riseEur,
      rateEurPerSecond,
    });

    const endEpochSeconds = Math.min(
      halfYear.endEpochSeconds,
      stopEpochSeconds,
    );
    riseEur += rateEurPerSecond * (endEpochSeconds - startEpochSeconds);
    startEpochSeconds = endEpochSeconds;
  }

  segments.push({
    startEpochSeconds,
    startDebtEur: trend.baseDebtEur + riseEur,
    rateEurPerSecond: 0,
  });
  return segments;
}
