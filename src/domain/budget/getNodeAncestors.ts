import type { Budget, BudgetNode } from './types';

/** Returns the ancestors of `node`, mission first, without `node` itself. */
export function getNodeAncestors(
  budget: Budget,
  node: BudgetNode,
): BudgetNode[] {
  const parent =
    node.parentId === null ? undefined : budget.nodesById.get(node.parentId);
  return parent ? [...getNodeAncestors(budget, parent), parent] : [];
}
