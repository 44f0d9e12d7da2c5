import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HEADER =
  'exercice;loi;typebudget;mission;libelle_mission;programme;libelle_programme;action;libelle_action;titre;credit_de_paiement';

const PREVIOUS_OUTPUT = '{"year":2024}';

let directory: string;
let outputPath: string;

function runImport(amount: string): SpawnSyncReturns<string> {
  const inputPath = path.join(directory, 'export.csv');
  writeFileSync(
    inputPath,
    `${HEADER}\n2025;PLF;BG;JA;Justice;107;Prisons;107-01;Garde;2;${amount}\n`,
  );
  return spawnSync(
    process.execPath,
    [
      require.resolve('tsx/cli'),
      path.join(__dirname, '../importBudget.ts'),
      inputPath,
      '--output',
      outputPath,
    ],
    { encoding: 'utf8' },
  );
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'budget-import-'));
  outputPath = path.join(directory, 'figures.json');
  writeFileSync(outputPath, PREVIOUS_OUTPUT);
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

describe('the budget import command', () => {
  it('replaces the output with the figures of a valid export', () => {
    expect(runImport('12.0').status).toBe(0);
    expect(JSON.parse(readFileSync(outputPath, 'utf8'))).toMatchObject({
      year: 2025,
      missions: [{ id: 'JA' }],
    });
  });

  it('exits with the row and the cause of an invalid amount', () => {
    expect(runImport('n/a')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Row 2: credit_de_paiement is "n/a"'),
    });
  });

  it('keeps the previous output after an error', () => {
    runImport('n/a');

    expect(readFileSync(outputPath, 'utf8')).toBe(PREVIOUS_OUTPUT);
  });
});
