import { useMemo } from 'react';
import { createBudgetSearch } from '@src/domain/budget/createBudgetSearch';
import type { Budget, BudgetSearchResult } from '@src/domain/budget/types';
import { useDebouncedValue } from '@src/hooks/useDebouncedValue';

/** The fuzzy search is slow, so it waits for a pause in typing. */
const FUZZY_DELAY_MS = 300;

export type BudgetSearchState =
  | { status: 'blank' | 'pending' | 'noResult' }
  | { status: 'exact' | 'approximate'; result: BudgetSearchResult };

function isEmpty({ nodes, socialBranches }: BudgetSearchResult): boolean {
  return nodes.length === 0 && socialBranches.length === 0;
}

export function useBudgetSearch(
  budget: Budget,
  query: string,
): BudgetSearchState {
  const search = useMemo(() => createBudgetSearch(budget), [budget]);
  const exactResult = useMemo(() => search.searchExact(query), [search, query]);
  const isSettled = useDebouncedValue(query, FUZZY_DELAY_MS) === query;

  return useMemo(() => {
    if (query.trim() === '') {
      return { status: 'blank' };
    }
    if (!isEmpty(exactResult)) {
      return { status: 'exact', result: exactResult };
    }
    if (!isSettled) {
      return { status: 'pending' };
    }
    const result = search.searchFuzzy(query);
    return isEmpty(result)
      ? { status: 'noResult' }
      : { status: 'approximate', result };
  }, [search, query, exactResult, isSettled]);
}
