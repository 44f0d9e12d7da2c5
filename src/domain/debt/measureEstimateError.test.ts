import { PUBLISHED_RECORDS } from '@test/fixtures/publishedRecords';
import { measureEstimateError } from './measureEstimateError';

it('replays 79 quarters from 2007, with errors of €23.4 bn and €27.8 bn', () => {
  const error = measureEstimateError(PUBLISHED_RECORDS.debtQuarters);

  expect(error).toMatchObject({ firstQuarter: '2007-Q1', quarterCount: 79 });
  expect(error.formulaErrorEur / 1e9).toBeCloseTo(23.4, 1);
  expect(error.constantRateErrorEur / 1e9).toBeCloseTo(27.8, 1);
});

it('returns null for five quarters', () => {
  expect(
    measureEstimateError(PUBLISHED_RECORDS.debtQuarters.slice(-5)),
  ).toBeNull();
});
