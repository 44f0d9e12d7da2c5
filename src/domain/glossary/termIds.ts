export const TERM_IDS = [
  'publicDebt',
  'generalGovernment',
  'gdp',
  'deficit',
  'interest',
  'governmentBond',
  'yield',
  'spread',
  'basisPoint',
  'bund',
  'ecb',
  'policyRates',
  'euroArea',
  'maastrichtCriteria',
  'stateBudget',
  'draftFinanceLaw',
  'paymentAppropriations',
  'mission',
  'programme',
  'action',
  'taxRefunds',
  'stateOperator',
  'pensionContributions',
  'socialSecurity',
  'socialProtection',
] as const;

export type TermId = (typeof TERM_IDS)[number];

export function isTermId(value: string): value is TermId {
  return TERM_IDS.some(termId => termId === value);
}
