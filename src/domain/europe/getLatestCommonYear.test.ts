import { getLatestCommonYear } from './getLatestCommonYear';
import { EURO_AREAS, type EuroArea, type EuroDebtPoint } from './types';

function createPoints(
  year: number,
  areas: readonly EuroArea[] = EURO_AREAS,
): EuroDebtPoint[] {
  return areas.map(area => ({ area, year, debtPctGdp: 90 }));
}

describe('getLatestCommonYear', () => {
  it('returns the latest complete year in any order', () => {
    expect(
      getLatestCommonYear([...createPoints(2025), ...createPoints(2024)]),
    ).toBe(2025);
  });

  it('ignores a year that one area has not published', () => {
    const points = [
      ...createPoints(2024),
      ...createPoints(2025, ['FR', 'DE', 'IT', 'ES']),
    ];
    expect(getLatestCommonYear(points)).toBe(2024);
  });

  it('returns null without a complete year', () => {
    expect(getLatestCommonYear(createPoints(2025, ['FR']))).toBeNull();
  });
});
