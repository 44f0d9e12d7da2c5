import type { TermId } from '@src/domain/glossary/termIds';

export type TabName = 'counter' | 'budget' | 'rates' | 'europe' | 'more';

export type TabParamList = Record<TabName, undefined>;

export interface ChartTableRow {
  periodLabel: string;
  /** One per column; null for a missing value. */
  cells: (string | null)[];
}

/** The values of a chart, already formatted. */
export interface ChartTable {
  title: string;
  columnLabels: string[];
  rows: ChartTableRow[];
}

export type BudgetTarget = { scope: 'state' | 'social'; id: string };

export type ModalRoute =
  | { name: 'about' }
  | { name: 'alert' }
  | { name: 'budgetSearch'; onSelect(target: BudgetTarget): void }
  | { name: 'chartTable'; table: ChartTable }
  | { name: 'glossary' }
  | { name: 'household' }
  | { name: 'method' }
  | { name: 'preferences' }
  | { name: 'sources' }
  | { name: 'term'; termId: TermId }
  | { name: 'tutorial' }
  | { name: 'widgetGuide' };

const SHEET_NAMES: ModalRoute['name'][] = ['alert', 'household', 'term'];

/** A page covers the whole screen; a sheet leaves the screen below it visible. */
export function isPageRoute(route: ModalRoute): boolean {
  return !SHEET_NAMES.includes(route.name);
}
