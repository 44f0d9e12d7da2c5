import { createRatePoint } from '@test/fixtures/publishedRecords';
import { selectYieldHistory } from './selectYieldHistory';

const DATES = [
  '2007-01-31',
  '2021-10-31',
  '2021-11-30',
  '2025-10-31',
  '2025-11-30',
  '2026-11-30',
];

it.each([
  ['oneYear', '2025-11-30'],
  ['fiveYears', '2021-11-30'],
  ['all', '2007-01-31'],
])('starts the range %s on %s', (range, expectedDate) => {
  const bondYields = DATES.map(date => createRatePoint('FR10Y', date, 3));

  expect(selectYieldHistory(bondYields, [], range).french[0].date).toBe(
    expectedDate,
  );
});
