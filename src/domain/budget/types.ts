import type { Language } from '@src/domain/language';

export type LocalizedText = Record<Language, string>;

export type BudgetLevel = 'mission' | 'programme' | 'action';

/** In the order of the budget's `titre` codes, 1 to 7. */
export const SPENDING_NATURES = [
  'publicAuthorities',
  'staff',
  'operations',
  'debtCharge',
  'investment',
  'transfers',
  'financialOperations',
] as const;

export type SpendingNature = (typeof SPENDING_NATURES)[number];

export interface NatureAmount {
  nature: SpendingNature;
  amountEur: number;
}

export interface BudgetNode {
  /** The official code: `JA`, `107` or `107-01`. */
  id: string;
  level: BudgetLevel;
  parentId: string | null;
  /** `fr` is the official label. */
  label: LocalizedText;
  /** Payment appropriations. */
  amountEur: number;
  /** Largest first, without zero amounts. */
  amountsByNature: NatureAmount[];
  /** Term markup. Null for an action. */
  explanation: LocalizedText | null;
  /** Term markup. Null where the label is unlikely to be misread. */
  scopeNote: LocalizedText | null;
  /** Comma-separated search synonyms. Null where the label is enough. */
  keywords: LocalizedText | null;
  /** Largest first. */
  children: BudgetNode[];
}

export type SocialBranchId = 'pensions' | 'health' | 'family' | 'unemployment';

export interface SocialBranch {
  id: SocialBranchId;
  label: LocalizedText;
  amountEur: number;
  /** Term markup. */
  explanation: LocalizedText;
  /** Comma-separated search synonyms. */
  keywords: LocalizedText;
}

export interface Budget {
  year: number;
  totalEur: number;
  /** The tax-refund mission, which `totalEur` leaves out. */
  excludedRefundsEur: number;
  /** Largest first. */
  missions: BudgetNode[];
  nodesById: Map<string, BudgetNode>;
  socialYear: number;
  socialTotalEur: number;
  /** Largest first. */
  socialBranches: SocialBranch[];
}

export interface BudgetSearchResult {
  /** Best match first. */
  nodes: BudgetNode[];
  socialBranches: SocialBranch[];
}

export interface BudgetSearch {
  /** Matches words and word prefixes; fast enough for every keystroke. */
  searchExact(query: string): BudgetSearchResult;
  /** Tolerates typing errors; meant for a query that `searchExact` misses. */
  searchFuzzy(query: string): BudgetSearchResult;
}
