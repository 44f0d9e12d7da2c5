export const EURO_AREAS = ['FR', 'DE', 'IT', 'ES', 'EA'] as const;

export type EuroArea = (typeof EURO_AREAS)[number];

/** Year-end debt as a percentage of GDP. */
export interface EuroDebtPoint {
  area: EuroArea;
  year: number;
  debtPctGdp: number;
}
