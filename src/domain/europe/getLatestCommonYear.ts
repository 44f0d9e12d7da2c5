import { EURO_AREAS, type EuroDebtPoint } from './types';

/** Returns the latest year that has a point for every area, or null without one. */
export function getLatestCommonYear(
  points: readonly EuroDebtPoint[],
): number | null {
  const areasByYear = new Map<number, Set<string>>();
  for (const { year, area } of points) {
    areasByYear.set(
      year,
      (areasByYear.get(year) ?? new Set<string>()).add(area),
    );
  }
  const commonYears = [...areasByYear]
    .filter(([, areas]) => areas.size === EURO_AREAS.length)
    .map(([year]) => year);
  return commonYears.length > 0 ? Math.max(...commonYears) : null;
}
