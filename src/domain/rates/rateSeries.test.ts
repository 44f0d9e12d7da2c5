import { createRatePoint } from '@test/fixtures/publishedRecords';
import { computeDifferenceBp, computeSpread } from './rateSeries';

it.each([
  [3.4, 2.6, 80],
  [4.81, 3.293, 152],
  [4, 3.185, 82],
  [-0.34, -0.2, -14],
  [3, 3, 0],
])('subtracts %d − %d as %i bp', (minuendPct, subtrahendPct, expectedBp) => {
  expect(computeDifferenceBp(minuendPct, subtrahendPct)).toBe(expectedBp);
});

it('takes the spread on the latest common date', () => {
  const points = [
    createRatePoint('DE10Y', '2026-10-31', 2.5),
    createRatePoint('FR10Y', '2026-10-31', 3.2),
    createRatePoint('FR10Y', '2026-11-30', 3.9),
  ];

  expect(computeSpread(points)).toEqual({
    valueBp: 70,
    frenchPoint: points[1],
  });
});

it('never pairs a monthly average with a daily value', () => {
  const points = [
    createRatePoint('DE10Y', '2026-11-30', 2.5, 'daily'),
    createRatePoint('FR10Y', '2026-11-30', 3.2),
  ];

  expect(computeSpread(points)).toBeNull();
});
