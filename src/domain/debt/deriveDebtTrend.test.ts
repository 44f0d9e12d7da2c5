import { createQuarters } from '@test/fixtures/publishedRecords';
import { deriveDebtTrend, indexDebtByQuarter } from './deriveDebtTrend';

/** `debtsEur` runs from 2025-Q3 to 2026-Q3; null leaves a quarter out. */
function deriveTrend(debtsEur) {
  const quarters = createQuarters('2026-Q3', debtsEur).filter(
    ({ debtEur }) => debtEur !== null,
  );
  return deriveDebtTrend(indexDebtByQuarter(quarters), '2026-Q3');
}

it('starts at midnight UTC after the quarter, with the change over 12 months', () => {
  expect(deriveTrend([1000, 1010, 1050, 1080, 1100])).toMatchObject({
    baseDebtEur: 1100,
    baseTime: Date.UTC(2026, 9, 1) / 1000,
    annualRiseEur: 100,
  });
});

it.each([
  ['the observed share', [1000, 1010, 1050, 1080, 1100], 0.7],
  ['0.9 at most', [1000, 980, 1050, 1110, 1100], 0.9],
  ['0.1 at least', [1000, 1060, 1050, 1040, 1100], 0.1],
  ['0.6 for a fall', [1000, 990, 980, 970, 960], 0.6],
  ['0.6 without change', [1000, 1010, 1020, 1010, 1000], 0.6],
  ['0.6 when a middle quarter is missing', [1000, 1010, null, 1080, 1100], 0.6],
])('sets h1Weight to %s', (_name, debtsEur, expectedWeight) => {
  expect(deriveTrend(debtsEur).h1Weight).toBeCloseTo(expectedWeight, 10);
});

it('returns null without the quarter a year earlier', () => {
  expect(deriveTrend([null, 1010, 1050, 1080, 1100])).toBeNull();
});
