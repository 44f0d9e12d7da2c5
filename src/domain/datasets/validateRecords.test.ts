import { createSampleRecords } from '@test/providers/createSampleRecords';
import type { DatasetId } from './types';
import { validateRecords } from './validateRecords';

const records = createSampleRecords(2025);
const datasetIds = Object.keys(records) as DatasetId[];

function overrideFirstRecord(id: DatasetId, fields: object): object[] {
  const [first, ...rest] = records[id];
  return [{ ...first, ...fields }, ...rest];
}

describe('validateRecords', () => {
  it.each(datasetIds)('sorts %s oldest first', id => {
    expect(validateRecords(id, [...records[id]].reverse())).toEqual(
      records[id],
    );
  });

  it.each(datasetIds)('drops an unknown field of %s', id => {
    expect(validateRecords(id, overrideFirstRecord(id, { note: 'x' }))).toEqual(
      records[id],
    );
  });

  it.each(datasetIds)('rejects a duplicate key in %s', id => {
    expect(() => validateRecords(id, [...records[id], records[id][0]])).toThrow(
      'duplicate key',
    );
  });

  it.each([[null], [undefined], ['text'], [{}], [[]]])(
    'rejects %j as a dataset',
    value => {
      expect(() => validateRecords('population', value)).toThrow(
        'expected a non-empty array',
      );
    },
  );

  it('rejects a record that is not an object', () => {
    expect(() => validateRecords('population', [null])).toThrow(
      'a record must be an object',
    );
  });

  it.each<[DatasetId, string, unknown]>([
    ['debtQuarters', 'debtEur', 3.6],
    ['debtQuarters', 'debtEur', 3.6e15],
    ['debtQuarters', 'debtEur', '3600000000000'],
    ['debtQuarters', 'gdpSharePct', 1.19],
    ['debtQuarters', 'quarter', '2024-Q5'],
    ['debtQuarters', 'publishedAt', '2025-02-30'],
    ['population', 'population', 68_000],
    ['population', 'population', 68_000_000.5],
    ['population', 'year', 20240],
    ['publicFinances', 'interestEur', 65_721],
    ['publicFinances', 'balanceEur', NaN],
    ['bondYields', 'valuePct', 481],
    ['bondYields', 'valuePct', null],
    ['bondYields', 'series', 'ECB_DFR'],
    ['bundYields', 'frequency', 'monthly'],
    ['bundYields', 'date', '2025-02-29'],
    ['policyRates', 'valuePct', Infinity],
    ['euroDebt', 'area', 'BE'],
    ['euroDebt', 'debtPctGdp', 0],
  ])('rejects %s with %s %p', (id, name, value) => {
    expect(() =>
      validateRecords(id, overrideFirstRecord(id, { [name]: value })),
    ).toThrow(`Invalid ${id} records: ${name} must be`);
  });

  it('accepts a negative yield', () => {
    const points = overrideFirstRecord('bundYields', { valuePct: -0.65 });
    expect(validateRecords('bundYields', points)[0].valuePct).toBe(-0.65);
  });

  it('rejects a monthly point that is not dated on the last day of its month', () => {
    const points = overrideFirstRecord('bondYields', { date: '2025-10-01' });
    expect(() => validateRecords('bondYields', points)).toThrow(
      'last day of a month',
    );
  });

  it('rejects quarters without the year-earlier quarter', () => {
    const quarters = overrideFirstRecord('debtQuarters', {
      quarter: '2024-Q4',
    });
    expect(() => validateRecords('debtQuarters', quarters)).toThrow(
      '2024-Q3 is missing',
    );
  });

  it.each([
    ['bondYields', 'FR10Y'],
    ['bondYields', 'DE10Y'],
    ['policyRates', 'ECB_MRO'],
  ] as const)('rejects %s without %s', (id, series) => {
    const points = records[id].filter(point => point.series !== series);
    expect(() => validateRecords(id, points)).toThrow(
      `series ${series} is missing`,
    );
  });

  it('rejects areas with no year in common', () => {
    const points = overrideFirstRecord('euroDebt', { year: 2024 });
    expect(() => validateRecords('euroDebt', points)).toThrow(
      'no year has all of',
    );
  });
});
