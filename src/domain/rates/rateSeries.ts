import { getMonthKey } from '@src/domain/calendar';
import { getLastItem } from '@src/domain/getLastItem';
import { scaleToInteger } from '@src/domain/scaleToInteger';
import type { RateFrequency, RatePoint, RateSeries } from './types';

// Every `points` parameter is sorted oldest first.

/** Yields are subtracted in millionths of a percent: (3.4 − 2.6) × 100 is 79.99999999999999. */
const YIELD_FRACTION_DIGITS = 6;
const SCALED_UNITS_PER_BP = 10 ** (YIELD_FRACTION_DIGITS - 2);

export interface Spread {
  valueBp: number;
  /** The French point of the latest common date. */
  frenchPoint: RatePoint;
}

export interface YieldChange {
  valueBp: number;
  previousPoint: RatePoint;
}

export function selectSeries(
  points: RatePoint[],
  series: RateSeries,
  frequency?: RateFrequency,
): RatePoint[] {
  return points.filter(
    point =>
      point.series === series &&
      (frequency === undefined || point.frequency === frequency),
  );
}

/** `points` must hold at least one point of `series`. */
export function getLatestPoint(
  points: RatePoint[],
  series: RateSeries,
): RatePoint {
  return getLastItem(selectSeries(points, series));
}

/** `2026-11` for a monthly average, `2026-11-30` for a daily value. */
export function getPointPeriod({ date, frequency }: RatePoint): string {
  return frequency === 'monthly' ? getMonthKey(date) : date;
}

/** `minuendPct` − `subtrahendPct`, in whole basis points. */
export function computeDifferenceBp(
  minuendPct: number,
  subtrahendPct: number,
): number {
  const scaledDifference =
    scaleToInteger(minuendPct, YIELD_FRACTION_DIGITS) -
    scaleToInteger(subtrahendPct, YIELD_FRACTION_DIGITS);
  return scaleToInteger(scaledDifference / SCALED_UNITS_PER_BP, 0);
}

/** Returns null when the two series share no date at the same frequency. */
export function computeSpread(points: RatePoint[]): Spread | null {
  const germanYieldsByPeriod = new Map(
    selectSeries(points, 'DE10Y').map(point => [
      getPointPeriod(point),
      point.valuePct,
    ]),
  );
  for (const frenchPoint of selectSeries(points, 'FR10Y').reverse()) {
    const germanYieldPct = germanYieldsByPeriod.get(
      getPointPeriod(frenchPoint),
    );
    if (germanYieldPct !== undefined) {
      return {
        valueBp: computeDifferenceBp(frenchPoint.valuePct, germanYieldPct),
        frenchPoint,
      };
    }
  }
  return null;
}

/** The change of `latestPoint` from the observation before it, or null without one. */
export function computeYieldChange(
  points: RatePoint[],
  latestPoint: RatePoint,
): YieldChange | null {
  const previousPoint = selectSeries(
    points,
    latestPoint.series,
    latestPoint.frequency,
  ).at(-2);
  if (previousPoint === undefined) {
    return null;
  }
  return {
    valueBp: computeDifferenceBp(latestPoint.valuePct, previousPoint.valuePct),
    previousPoint,
  };
}
