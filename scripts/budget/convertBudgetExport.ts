import type { BudgetFigures } from '@src/domain/budget/sourceTypes';
import { buildBudgetFigures } from './buildBudgetFigures';
import { parseBudgetRecords } from './parseBudgetRecords';
import { readExportRows } from './readExportRows';

/** Converts the ministry's UTF-8 CSV export. Throws on the first invalid row. */
export function convertBudgetExport(csvBytes: Uint8Array): BudgetFigures {
  const csv = new TextDecoder('utf-8', { fatal: true }).decode(csvBytes);
  return buildBudgetFigures(parseBudgetRecords(readExportRows(csv)));
}
