import fc from 'fast-check';
import { buildDebtSegments } from './buildDebtSegments';
import { estimateDebtCents, getRateEurPerSecond } from './estimateDebtCents';

// test/vectors/counter.test.ts checks the exact values.

const BASE_EPOCH_MS = Date.UTC(2026, 9, 1);
const TREND = {
  refQuarter: '2026-Q3',
  baseDebtEur: 3300e9,
  baseTime: BASE_EPOCH_MS / 1000,
  annualRiseEur: 178e9,
  h1Weight: 0.6,
};
const segments = buildDebtSegments(TREND);

it('gives the base before baseTime', () => {
  expect(estimateDebtCents(segments, BASE_EPOCH_MS - 1)).toBe(3300e9 * 100);
});

it('reports a rate of 0 before baseTime', () => {
  expect(getRateEurPerSecond(segments, BASE_EPOCH_MS - 1)).toBe(0);
});

it('stops after five years', () => {
  expect(estimateDebtCents(segments, Date.UTC(2040, 0, 1)) / 100).toBeCloseTo(
    3300e9 + 5 * 178e9,
    1,
  );
});

it('spreads a first half-year over 182 days in a leap year', () => {
  expect(getRateEurPerSecond(segments, Date.UTC(2028, 1, 29))).toBeCloseTo(
    (178e9 * 0.6) / (182 * 86_400),
    6,
  );
});

it('never moves against the yearly change', () => {
  fc.assert(
    fc.property(
      fc
        .integer({ min: -400, max: 400 })
        .filter(riseBillions => riseBillions !== 0),
      fc.integer({ min: 0, max: 6 * 365 * 86_400 }),
      (riseBillions, elapsedSeconds) => {
        const trendSegments = buildDebtSegments({
          ...TREND,
          annualRiseEur: riseBillions * 1e9,
        });
        const epochMs = BASE_EPOCH_MS + elapsedSeconds * 1000;
        const stepCents =
          estimateDebtCents(trendSegments, epochMs + 100) -
          estimateDebtCents(trendSegments, epochMs);

        expect(stepCents * riseBillions >= 0).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
