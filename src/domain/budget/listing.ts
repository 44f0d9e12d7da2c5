import { getNodeAncestors } from './getNodeAncestors';
import type { Budget, BudgetLevel, BudgetNode, SocialBranch } from './types';

export type BudgetItem = BudgetNode | SocialBranch;

/** What one donut and its ranked list show. */
export interface BudgetListing {
  kind: BudgetLevel | 'branch';
  /** Largest first. */
  items: BudgetItem[];
  /** The total of the whole level, which is the denominator of each share. */
  totalEur: number;
}

/** One step of a drill-down. */
export interface BudgetPathStep {
  /** Null for the missions. */
  parent: BudgetNode | null;
  /** How many of the largest children are left out: above 0 inside an "others" slice. */
  offset: number;
}

export const ROOT_STEP: BudgetPathStep = { parent: null, offset: 0 };

export function isSocialBranch(item: BudgetItem): item is SocialBranch {
  return !('level' in item);
}

export function getStateListing(
  budget: Budget,
  { parent, offset }: BudgetPathStep,
): BudgetListing {
  const nodes = parent?.children ?? budget.missions;
  return {
    kind: nodes[0].level,
    items: nodes.slice(offset),
    totalEur: parent?.amountEur ?? budget.totalEur,
  };
}

export function getSocialListing(budget: Budget): BudgetListing {
  return {
    kind: 'branch',
    items: budget.socialBranches,
    totalEur: budget.socialTotalEur,
  };
}

/** The steps from the missions down to the listing that holds `node`. */
export function getPathToNode(
  budget: Budget,
  node: BudgetNode,
): BudgetPathStep[] {
  return [
    ROOT_STEP,
    ...getNodeAncestors(budget, node).map(parent => ({ parent, offset: 0 })),
  ];
}
