import type { Language } from '@src/domain/language';
import { formatPeriod } from '@src/format/dates';
import type { ChartTable } from '@src/hooks/routes';
import type { ChartPoint, ValueFormatter } from './types';

export interface TableColumn {
  label: string;
  points: ChartPoint[];
  formatValue: ValueFormatter;
}

/** Months before days, then newest first. */
function comparePeriods(first: string, second: string): number {
  return first.length - second.length || (first < second ? 1 : -1);
}

export function buildChartTable(
  title: string,
  columns: TableColumn[],
  language: Language,
): ChartTable {
  const cellsByColumn = columns.map(
    ({ points, formatValue }) =>
      new Map(points.map(({ period, value }) => [period, formatValue(value)])),
  );
  const periods = new Set(cellsByColumn.flatMap(cells => [...cells.keys()]));
  return {
    title,
    columnLabels: columns.map(column => column.label),
    rows: [...periods].sort(comparePeriods).map(period => ({
      periodLabel: formatPeriod(period, language),
      cells: cellsByColumn.map(cells => cells.get(period) ?? null),
    })),
  };
}
