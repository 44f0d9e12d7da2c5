import { computeHouseholdCents } from './household';

it('multiplies the per-inhabitant figure after rounding it to cents', () => {
  expect(computeHouseholdCents(1004, 10, 20)).toBe(2000);
});
