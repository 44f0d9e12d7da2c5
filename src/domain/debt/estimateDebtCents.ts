import type { DebtSegment } from './types';

/** Returns the first segment when `nowEpochMs` precedes all of them. */
function findSegment(segments: DebtSegment[], nowEpochMs: number): DebtSegment {
  'worklet';
  let index = 0;
  while (
    index + 1 < segments.length &&
    segments[index + 1].startEpochSeconds * 1000 <= nowEpochMs
  ) {
    index += 1;
  }
  return segments[index];
}

/** Computed from the clock on each call: adding a step per tick would drift. */
export function estimateDebtCents(
  segments: DebtSegment[],
  nowEpochMs: number,
): number {
  'worklet';
  const segment = findSegment(segments, nowEpochMs);
  const elapsedMs = Math.max(nowEpochMs - segment.startEpochSeconds * 1000, 0);
  const riseEur = (segment.rateEurPerSecond * elapsedMs) / 1000;
  return Math.round((segment.startDebtEur + riseEur) * 100);
}

/** The rate at which the estimate moves at `nowEpochMs`: 0 before the first segment. */
export function getRateEurPerSecond(
  segments: DebtSegment[],
  nowEpochMs: number,
): number {
  const segment = findSegment(segments, nowEpochMs);
  const hasStarted = segment.startEpochSeconds * 1000 <= nowEpochMs;
  return hasStarted ? segment.rateEurPerSecond : 0;
}
