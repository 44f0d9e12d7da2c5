export const MIN_HOUSEHOLD_SIZE = 1;
export const MAX_HOUSEHOLD_SIZE = 20;

export function computePerInhabitantCents(
  debtCents: number,
  population: number,
): number {
  return Math.round(debtCents / population);
}

/** Multiplies the rounded figure, so that both figures on screen agree to the cent. */
export function computeHouseholdCents(
  debtCents: number,
  population: number,
  householdSize: number,
): number {
  return computePerInhabitantCents(debtCents, population) * householdSize;
}
