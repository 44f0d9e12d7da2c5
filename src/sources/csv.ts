import Papa from 'papaparse';

export interface CsvTable {
  header: string[];
  rows: string[][];
}

/** Splits comma-separated `body`. Drops its BOM and its empty lines. */
export function parseCsv(body: string): CsvTable {
  const { data, errors } = Papa.parse<string[]>(body, {
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    throw new Error(`Invalid CSV: ${errors[0].message}`);
  }
  return { header: data[0] ?? [], rows: data.slice(1) };
}

export function getColumnIndex(header: string[], name: string): number {
  const index = header.indexOf(name);
  if (index === -1) {
    throw new Error(`CSV has no column ${name}`);
  }
  return index;
}

/** A short row is a truncated body; a long one has its values in the wrong columns. */
export function assertFieldCounts({ header, rows }: CsvTable): void {
  const invalidRow = rows.find(row => row.length !== header.length);
  if (invalidRow) {
    throw new Error(
      `CSV row has ${invalidRow.length} fields, expected ${header.length}`,
    );
  }
}
