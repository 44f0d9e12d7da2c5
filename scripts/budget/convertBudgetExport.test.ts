import Papa from 'papaparse';
import type { BudgetFigures } from '@src/domain/budget/sourceTypes';
import { convertBudgetExport } from './convertBudgetExport';

const BASE_ROW = {
  exercice: '2025',
  loi: 'PLF',
  typebudget: 'BG',
  mission: 'JA',
  libelle_mission: 'Justice',
  programme: '107',
  libelle_programme: 'Administration pénitentiaire',
  action: '107-01',
  libelle_action: 'Garde, contrôle',
  categorie: '21',
  titre: '2',
  autorisation_engagement: '9.0',
  credit_de_paiement: '3000000000.0',
};

type Row = Partial<typeof BASE_ROW>;

const ROWS: Row[] = [
  {},
  { categorie: '22', credit_de_paiement: '500.0' },
  { categorie: '51', titre: '5', credit_de_paiement: '70.0' },
  { action: '107-04', libelle_action: 'Soutien', credit_de_paiement: '8.0' },
  {
    mission: 'RD',
    programme: '200',
    action: '200-11',
    credit_de_paiement: '40.0',
  },
  { typebudget: 'CAS', mission: 'YD', programme: '741', action: '741-01' },
];

const EXPECTED_FIGURES: BudgetFigures = {
  year: 2025,
  excludedRefundsEur: 40,
  missions: [
    {
      id: 'JA',
      label: 'Justice',
      programmes: [
        {
          id: '107',
          label: 'Administration pénitentiaire',
          actions: [
            {
              id: '107-01',
              label: 'Garde, contrôle',
              amountsEur: [0, 3_000_000_500, 0, 0, 70, 0, 0],
            },
            {
              id: '107-04',
              label: 'Soutien',
              amountsEur: [0, 8, 0, 0, 0, 0, 0],
            },
          ],
        },
      ],
    },
  ],
};

function createCsv(rows: Row[], config: Papa.UnparseConfig = {}): string {
  return Papa.unparse(
    rows.map(row => ({ ...BASE_ROW, ...row })),
    { delimiter: ';', newline: '\n', ...config },
  );
}

function convertCsv(csv: string): BudgetFigures {
  return convertBudgetExport(Buffer.from(csv));
}

describe('convertBudgetExport', () => {
  const csv = createCsv(ROWS);

  it('sums the general budget by action and nature, without tax refunds', () => {
    expect(convertCsv(csv)).toEqual(EXPECTED_FIGURES);
  });

  it.each([
    ['a byte order mark', `\ufeff${csv}`],
    ['commas', createCsv(ROWS, { delimiter: ',' })],
    ['tabs', createCsv(ROWS, { delimiter: '\t' })],
    ['CRLF', createCsv(ROWS, { newline: '\r\n' })],
    ['mixed line endings', csv.replace('\n', '\r\n')],
    ['decimal commas', csv.replace(/\.0/g, ',0')],
    ['no decimals', csv.replace(/\.0/g, '')],
    ['spaced thousands', csv.replace(/3000000000/g, '3 000\u00a0000\u202f000')],
    ['empty rows', `\n${csv}\n;;;\n\n`],
    ['rows in another order', createCsv([...ROWS].reverse())],
    [
      'columns in another order',
      createCsv(ROWS, { columns: Object.keys(BASE_ROW).reverse() }),
    ],
  ])('gives the same figures with %s', (_name, variant) => {
    expect(convertCsv(variant)).toEqual(EXPECTED_FIGURES);
  });

  it('normalizes the typography of a label', () => {
    const figures = convertCsv(
      createCsv([{ libelle_mission: `Rôle :  l'action " Pilotage"` }]),
    );

    expect(figures.missions[0].label).toBe(
      'Rôle\u00a0: l’action «\u00a0Pilotage\u00a0»',
    );
  });

  it.each(['n/a', '', '-5', '12.5', '62,000', '62.000', '3E+09', '0x10'])(
    'rejects the amount "%s" with its row',
    amount => {
      expect(() =>
        convertCsv(createCsv([{}, { credit_de_paiement: amount }])),
      ).toThrow(`Row 3: credit_de_paiement is "${amount}"; expected whole`);
    },
  );

  it.each<[Row, string]>([
    [{ typebudget: 'GB' }, 'typebudget is "GB"'],
    [{ loi: 'LFI' }, 'loi is "LFI"'],
    [{ titre: '8' }, 'titre is "8"'],
    [
      { action: '166-01' },
      'action is "166-01"; expected a code such as 107-01',
    ],
    [{ libelle_action: '' }, 'libelle_action is ""'],
    [{ exercice: '2024' }, 'exercice is "2024", but "2025" in row 2'],
    [{ libelle_action: 'Autre' }, 'the label of action 107-01 is "Autre"'],
    [{ mission: 'SB' }, 'the mission of programme 107 is "SB"'],
    [{}, 'it duplicates row 2'],
  ])('rejects a second row with %j', (row, expectedCause) => {
    expect(() => convertCsv(createCsv([{}, row]))).toThrow(
      `Row 3: ${expectedCause}`,
    );
  });

  it('counts empty rows in a row number', () => {
    const spacedCsv = createCsv([{ titre: '8' }]).replace('\n', '\n\n');

    expect(() => convertCsv(spacedCsv)).toThrow('Row 3: titre is "8"');
  });

  it.each([
    [
      'a missing column',
      csv.replace('credit_de_paiement', 'cp'),
      /^Row 1: .* has no column "credit_de_paiement"/,
    ],
    [
      'a repeated column',
      csv.replace('categorie', 'titre'),
      /^Row 1: .* "titre" more than once/,
    ],
    [
      'a truncated row',
      `${csv}\n2025;PLF`,
      'Row 8: it has 2 fields and the header has 13.',
    ],
    [
      'an unclosed quote',
      csv.replace('Soutien', '"Soutien'),
      'Row 5: Quoted field unterminated.',
    ],
    ['a header without rows', csv.split('\n')[0], 'no spending row'],
    ['an empty file', '', 'The export is empty.'],
  ])('rejects %s', (_name, invalidCsv, expectedMessage) => {
    expect(() => convertCsv(invalidCsv)).toThrow(expectedMessage);
  });

  it('rejects an encoding other than UTF-8', () => {
    expect(() => convertBudgetExport(Buffer.from(csv, 'latin1'))).toThrow(
      'not valid for encoding utf-8',
    );
  });
});
