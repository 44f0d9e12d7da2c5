import { useCallback, useState } from 'react';
import {
  getPathToNode,
  ROOT_STEP,
  type BudgetPathStep,
} from '@src/domain/budget/listing';
import { MAX_SLICE_COUNT } from '@src/domain/budget/slices';
import type { Budget, BudgetNode } from '@src/domain/budget/types';
import { getLastItem } from '@src/domain/getLastItem';
import type { BudgetTarget } from '@src/hooks/routes';

export type BudgetScope = BudgetTarget['scope'];

interface BudgetPosition {
  scope: BudgetScope;
  /** The drill-down in the State budget, which is kept while the social scope shows. */
  path: BudgetPathStep[];
  selectedId: string | null;
  /** Counts the user's moves, so that selecting the same item again also scrolls to it. */
  moveCount: number;
}

export interface BudgetNavigation extends BudgetPosition {
  selectScope(scope: BudgetScope): void;
  selectItem(id: string | null): void;
  openChildren(parent: BudgetNode): void;
  openOthers(): void;
  goToStep(stepIndex: number): void;
  openTarget(target: BudgetTarget): void;
}

export function useBudgetNavigation(budget: Budget): BudgetNavigation {
  const [position, setPosition] = useState<BudgetPosition>({
    scope: 'state',
    path: [ROOT_STEP],
    selectedId: null,
    moveCount: 0,
  });
  const { path } = position;

  const move = useCallback((changes: Partial<BudgetPosition>) => {
    setPosition(current => ({
      ...current,
      selectedId: null,
      ...changes,
      moveCount: current.moveCount + 1,
    }));
  }, []);

  return {
    ...position,
    selectScope: scope => move({ scope }),
    selectItem: useCallback(selectedId => move({ selectedId }), [move]),
    openChildren: parent => move({ path: [...path, { parent, offset: 0 }] }),
    openOthers() {
      const { parent, offset } = getLastItem(path);
      move({ path: [...path, { parent, offset: offset + MAX_SLICE_COUNT }] });
    },
    goToStep: stepIndex => move({ path: path.slice(0, stepIndex + 1) }),
    openTarget({ scope, id }) {
      const node = budget.nodesById.get(id);
      move({
        scope,
        selectedId: id,
        path: node ? getPathToNode(budget, node) : path,
      });
    },
  };
}
