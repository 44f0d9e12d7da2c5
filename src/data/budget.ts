import { buildBudget } from '@src/domain/budget/buildBudget';
import type { Budget } from '@src/domain/budget/types';
// Metro's inlineRequires evaluates a named import at its first use, but a
// default import at startup. Import the JSON files through budgetSources only.
import { BUDGET_FIGURES, BUDGET_TEXTS } from './budgetSources';
import { SOCIAL_SPENDING } from './socialBranches';

let budget: Budget | undefined;

/** Builds the bundled budget on the first call, then returns the same object. */
export function getBudget(): Budget {
  budget ??= buildBudget(BUDGET_FIGURES, BUDGET_TEXTS, SOCIAL_SPENDING);
  return budget;
}
