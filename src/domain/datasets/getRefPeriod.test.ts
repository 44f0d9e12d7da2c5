import { createSampleRecords } from '@test/providers/createSampleRecords';
import { getRefPeriod } from './getRefPeriod';

const records = createSampleRecords(2025);

describe('getRefPeriod', () => {
  it.each([
    ['debtQuarters', '2025-Q3'],
    ['population', '2025'],
    ['publicFinances', '2025'],
    ['bondYields', '2025-11'],
    ['bundYields', '2025-12-02'],
    ['policyRates', '2025-12-02'],
    ['euroDebt', '2025'],
  ] as const)('returns the newest period of %s', (id, expectedPeriod) => {
    expect(getRefPeriod(id, records[id])).toBe(expectedPeriod);
  });

  it('ignores a German yield that is newer than the French one', () => {
    expect(getRefPeriod('bondYields', records.bondYields.slice(0, -1))).toBe(
      '2025-10',
    );
  });

  it('returns the date of a daily French yield', () => {
    const points = records.bondYields.map(point => ({
      ...point,
      frequency: 'daily' as const,
    }));
    expect(getRefPeriod('bondYields', points)).toBe('2025-11-30');
  });

  it('ignores a year that only one area has published', () => {
    const points = [
      ...records.euroDebt,
      { ...records.euroDebt[0], year: 2026 },
    ];
    expect(getRefPeriod('euroDebt', points)).toBe('2025');
  });
});
