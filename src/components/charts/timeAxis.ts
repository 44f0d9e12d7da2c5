import { convertIsoDateToEpochMs, MS_PER_DAY } from '@src/domain/calendar';
import { getQuarterStartEpochMs } from '@src/domain/debt/quarter';

const TICK_STEPS_IN_MONTHS = [
  1, 2, 3, 6, 12, 24, 36, 48, 60, 72, 108, 120, 240,
];

export interface PeriodPosition {
  epochMs: number;
  /** A longer step to the next point means that an observation is missing. */
  maxStepMs: number;
}

export interface TimeTick {
  epochMs: number;
  year: number;
  monthIndex: number;
}

export function getPeriodPosition(period: string): PeriodPosition {
  if (period.length === 4) {
    return {
      epochMs: Date.UTC(Number(period), 0, 1),
      maxStepMs: 366 * MS_PER_DAY,
    };
  }
  if (period.includes('Q')) {
    return {
      epochMs: getQuarterStartEpochMs(period),
      maxStepMs: 92 * MS_PER_DAY,
    };
  }
  if (period.length === 7) {
    // Mid-month, so that an average lines up with the daily values that it covers.
    return {
      epochMs: convertIsoDateToEpochMs(`${period}-15`),
      maxStepMs: 31 * MS_PER_DAY,
    };
  }
  // Weekends and holidays have no daily value, and are not gaps.
  return {
    epochMs: convertIsoDateToEpochMs(period),
    maxStepMs: 7 * MS_PER_DAY,
  };
}

/** Months since year 0. */
function getMonthNumber(epochMs: number): number {
  const date = new Date(epochMs);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function createTick(monthNumber: number): TimeTick {
  const year = Math.floor(monthNumber / 12);
  const monthIndex = monthNumber % 12;
  return { epochMs: Date.UTC(year, monthIndex, 1), year, monthIndex };
}

export function getMonthStartEpochMs(epochMs: number): number {
  return createTick(getMonthNumber(epochMs)).epochMs;
}

/** At most `maxTickCount` month starts. Steps of a year or more start at the first January. */
export function computeTimeTicks(
  startEpochMs: number,
  endEpochMs: number,
  maxTickCount: number,
): TimeTick[] {
  const startMonth = getMonthNumber(startEpochMs);
  const endMonth = getMonthNumber(endEpochMs);
  const monthCount = endMonth - startMonth + 1;
  const step =
    TICK_STEPS_IN_MONTHS.find(
      candidate => monthCount / candidate <= maxTickCount,
    ) ?? monthCount;
  const alignment = Math.min(step, 12);

  const ticks: TimeTick[] = [];
  for (
    let month = Math.ceil(startMonth / alignment) * alignment;
    month <= endMonth;
    month += step
  ) {
    ticks.push(createTick(month));
  }
  return ticks;
}
