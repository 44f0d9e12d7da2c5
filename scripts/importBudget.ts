import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { convertBudgetExport } from './budget/convertBudgetExport';
import {
  BUDGET_EXPORT_URL,
  downloadBudgetExport,
} from './budget/downloadBudgetExport';
import { writeFileAtomically } from './writeFileAtomically';

const USAGE = 'Usage: npm run data:budget -- [FILE] [--output PATH]';

const DEFAULT_OUTPUT_PATH = path.resolve(
  __dirname,
  '../src/data/budgetFigures.json',
);

async function importBudget(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  if (positionals.length > 1) {
    throw new Error(`Expected at most one FILE. ${USAGE}`);
  }
  const [inputPath] = positionals;
  const outputPath = values.output ?? DEFAULT_OUTPUT_PATH;

  console.log(`Reading ${inputPath ?? BUDGET_EXPORT_URL}`);
  const figures = convertBudgetExport(
    inputPath === undefined
      ? await downloadBudgetExport(BUDGET_EXPORT_URL)
      : await readFile(inputPath),
  );
  writeFileAtomically(outputPath, `${JSON.stringify(figures)}\n`);

  const programmes = figures.missions.flatMap(mission => mission.programmes);
  const actions = programmes.flatMap(programme => programme.actions);
  console.log(
    `Wrote ${figures.missions.length} missions, ${programmes.length} programmes ` +
      `and ${actions.length} actions for ${figures.year} to ${outputPath}`,
  );
}

importBudget().catch((error: Error) => {
  console.error(`Budget import failed, nothing was written. ${error.message}`);
  process.exitCode = 1;
});
