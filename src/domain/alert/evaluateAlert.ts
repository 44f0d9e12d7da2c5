import type { RatePoint } from '@src/domain/rates/types';
import { scaleToInteger } from '@src/domain/scaleToInteger';

/** What the checks remember from one run to the next. */
export interface AlertHistory {
  /** The device's calendar day of the last notification. */
  lastAlertDate: string | null;
  lastAlertAboveThreshold: boolean;
  /** The date of the observation that the last notification reported. */
  lastAlertObservationDate: string | null;
}

export interface AlertInput {
  thresholdPct: number;
  hasDailyReminder: boolean;
  history: AlertHistory;
  latestYield: RatePoint;
  /** The device's calendar day. */
  today: string;
}

export interface AlertDecision {
  shouldNotify: boolean;
  history: AlertHistory;
}

/** Compares in hundredths, the precision of the threshold and of the figure on screen. */
export function isAboveThreshold(
  yieldPct: number,
  thresholdPct: number,
): boolean {
  return scaleToInteger(yieldPct, 2) > scaleToInteger(thresholdPct, 2);
}

export function evaluateAlert({
  thresholdPct,
  hasDailyReminder,
  history,
  latestYield,
  today,
}: AlertInput): AlertDecision {
  if (!isAboveThreshold(latestYield.valuePct, thresholdPct)) {
    return {
      shouldNotify: false,
      history: { ...history, lastAlertAboveThreshold: false },
    };
  }

  const isAlreadyReported =
    history.lastAlertAboveThreshold &&
    history.lastAlertObservationDate !== null &&
    latestYield.date <= history.lastAlertObservationDate;
  if (
    history.lastAlertDate === today ||
    (isAlreadyReported && !hasDailyReminder)
  ) {
    return { shouldNotify: false, history };
  }

  return {
    shouldNotify: true,
    history: {
      lastAlertDate: today,
      lastAlertAboveThreshold: true,
      lastAlertObservationDate: latestYield.date,
    },
  };
}
