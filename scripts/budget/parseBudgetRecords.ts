import {
  createRowError,
  type ColumnName,
  type ExportRow,
} from './readExportRows';

/** The only budget type in the app's scope. */
const GENERAL_BUDGET = 'BG';

/**
 * Whole euros, optionally with space-separated thousands and a zero fraction.
 * `62,000` and `62.000` do not match, since each has two readings.
 */
const AMOUNT_PATTERN = /^(\d{1,15}|\d{1,3}(?:\s\d{3}){1,4})(?:[.,]0{1,2})?$/;

export interface CodedLabel {
  id: string;
  label: string;
}

/** One action or sub-action of the general budget, for one spending category. */
export interface BudgetRecord {
  rowNumber: number;
  year: number;
  mission: CodedLabel;
  programme: CodedLabel;
  action: CodedLabel;
  /** Index in `SPENDING_NATURES`. */
  natureIndex: number;
  amountEur: number;
}

function matchField(
  row: ExportRow,
  column: ColumnName,
  pattern: RegExp,
  expectedForm: string,
): RegExpMatchArray {
  const value = row.fields[column];
  const match = value.match(pattern);
  if (!match) {
    throw createRowError(
      row.rowNumber,
      `${column} is "${value}"; expected ${expectedForm}.`,
    );
  }
  return match;
}

function parseLabel(row: ExportRow, column: ColumnName): string {
  matchField(row, column, /\S/, 'a label');
  return row.fields[column]
    .normalize('NFC')
    .replace(/'/g, '’')
    .replace(/\s+/g, ' ')
    .replace(/["«“] ?([^"»”]*?) ?["»”]/g, '«\u00a0$1\u00a0»')
    .replace(/ :/g, '\u00a0:');
}

function parseAmountEur(row: ExportRow): number {
  const [, digits] = matchField(
    row,
    'credit_de_paiement',
    AMOUNT_PATTERN,
    'whole euros, such as 62000, 62000.0 or 62000,0',
  );
  return Number(digits.replace(/\s/g, ''));
}

function parseRecord(row: ExportRow): BudgetRecord {
  matchField(row, 'loi', /^PLF$/, 'PLF, a draft finance law');
  const [year] = matchField(row, 'exercice', /^\d{4}$/, 'a year');
  const [missionId] = matchField(row, 'mission', /^[A-Z]{2}$/, '2 capitals');
  const [programmeId] = matchField(row, 'programme', /^\d{3}$/, '3 digits');
  const [actionId] = matchField(
    row,
    'action',
    new RegExp(`^${programmeId}-\\d{2}$`),
    `a code such as ${programmeId}-01`,
  );
  const [natureCode] = matchField(row, 'titre', /^[1-7]$/, '1 to 7');
  return {
    rowNumber: row.rowNumber,
    year: Number(year),
    mission: { id: missionId, label: parseLabel(row, 'libelle_mission') },
    programme: { id: programmeId, label: parseLabel(row, 'libelle_programme') },
    action: { id: actionId, label: parseLabel(row, 'libelle_action') },
    natureIndex: Number(natureCode) - 1,
    amountEur: parseAmountEur(row),
  };
}

function isGeneralBudgetRow(row: ExportRow): boolean {
  const [budgetType] = matchField(
    row,
    'typebudget',
    /^(BG|BA|CAS|CCF)$/,
    'BG, BA, CAS or CCF',
  );
  return budgetType === GENERAL_BUDGET;
}

/** Validates and returns the rows of the general budget. */
export function parseBudgetRecords(rows: ExportRow[]): BudgetRecord[] {
  return rows.filter(isGeneralBudgetRow).map(parseRecord);
}
