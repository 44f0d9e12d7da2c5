import Papa from 'papaparse';

const REQUIRED_COLUMNS = [
  'exercice',
  'loi',
  'typebudget',
  'mission',
  'libelle_mission',
  'programme',
  'libelle_programme',
  'action',
  'libelle_action',
  'titre',
  'credit_de_paiement',
] as const;

export type ColumnName = (typeof REQUIRED_COLUMNS)[number];

export interface ExportRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  fields: Record<ColumnName, string>;
}

interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export function createRowError(rowNumber: number, cause: string): Error {
  return new Error(`Row ${rowNumber}: ${cause}`);
}

function parseCsvRows(csv: string): CsvRow[] {
  // Papa Parse expects the same line ending throughout a file.
  const { data, errors } = Papa.parse<string[]>(csv.replace(/\r\n?/g, '\n'), {
    transform: value => value.trim(),
  });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw createRowError((quoteError.row ?? 0) + 1, `${quoteError.message}.`);
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(row => row.cells.some(cell => cell !== ''));
}

function getColumnIndex(header: CsvRow, column: ColumnName): number {
  const names = header.cells.map(cell => cell.toLowerCase());
  const index = names.indexOf(column);
  if (index === -1) {
    throw createRowError(
      header.rowNumber,
      `the header, which starts with "${header.cells[0]}", has no column "${column}".`,
    );
  }
  if (index !== names.lastIndexOf(column)) {
    throw createRowError(
      header.rowNumber,
      `the header has the column "${column}" more than once.`,
    );
  }
  return index;
}

/** A repeated row would be summed twice. */
function assertRowsAreUnique(rows: CsvRow[]): void {
  const rowNumbersByContent = new Map<string, number>();
  for (const { rowNumber, cells } of rows) {
    const content = JSON.stringify(cells);
    const firstRowNumber = rowNumbersByContent.get(content);
    if (firstRowNumber !== undefined) {
      throw createRowError(rowNumber, `it duplicates row ${firstRowNumber}.`);
    }
    rowNumbersByContent.set(content, rowNumber);
  }
}

/** Returns the required fields of each non-empty data row of `csv`. */
export function readExportRows(csv: string): ExportRow[] {
  const csvRows = parseCsvRows(csv);
  if (csvRows.length === 0) {
    throw new Error('The export is empty.');
  }
  const [header, ...dataRows] = csvRows;
  const columnIndexes = REQUIRED_COLUMNS.map(
    column => [column, getColumnIndex(header, column)] as const,
  );
  assertRowsAreUnique(csvRows);

  return dataRows.map(({ rowNumber, cells }) => {
    if (cells.length !== header.cells.length) {
      throw createRowError(
        rowNumber,
        `it has ${cells.length} fields and the header has ${header.cells.length}.`,
      );
    }
    const fields = Object.fromEntries(
      columnIndexes.map(([column, index]) => [column, cells[index]]),
    ) as ExportRow['fields'];
    return { rowNumber, fields };
  });
}
