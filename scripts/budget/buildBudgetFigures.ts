import type {
  ActionFigures,
  BudgetFigures,
  MissionFigures,
  ProgrammeFigures,
} from '@src/domain/budget/sourceTypes';
import { sumAmountsEur } from '@src/domain/budget/sumAmountsEur';
import { SPENDING_NATURES, type BudgetLevel } from '@src/domain/budget/types';
import type { BudgetRecord, CodedLabel } from './parseBudgetRecords';
import { createRowError } from './readExportRows';

/** "Remboursements et dégrèvements": tax handed back rather than spent. */
const TAX_REFUND_MISSION_ID = 'RD';

interface RecordGroup extends CodedLabel {
  records: BudgetRecord[];
}

/** Returns the value that all `records` share, and throws when they differ. */
function getCommonValue<Value>(
  records: BudgetRecord[],
  description: string,
  getValue: (record: BudgetRecord) => Value,
): Value {
  const [firstRecord] = records;
  const value = getValue(firstRecord);
  const conflict = records.find(record => getValue(record) !== value);
  if (conflict) {
    throw createRowError(
      conflict.rowNumber,
      `${description} is "${getValue(conflict)}", ` +
        `but "${value}" in row ${firstRecord.rowNumber}.`,
    );
  }
  return value;
}

/** Sorted by id, so that the order of the rows does not affect the output. */
function groupRecords(
  records: BudgetRecord[],
  level: BudgetLevel,
): RecordGroup[] {
  const ids = [...new Set(records.map(record => record[level].id))].sort();
  return ids.map(id => {
    const members = records.filter(record => record[level].id === id);
    const label = getCommonValue(
      members,
      `the label of ${level} ${id}`,
      record => record[level].label,
    );
    return { id, label, records: members };
  });
}

function buildAction({ id, label, records }: RecordGroup): ActionFigures {
  const amountsEur = SPENDING_NATURES.map((_nature, natureIndex) =>
    sumAmountsEur(records.filter(record => record.natureIndex === natureIndex)),
  );
  return { id, label, amountsEur };
}

function buildProgramme({ id, label, records }: RecordGroup): ProgrammeFigures {
  const actions = groupRecords(records, 'action').map(buildAction);
  return { id, label, actions };
}

function buildMission({ id, label, records }: RecordGroup): MissionFigures {
  const programmes = groupRecords(records, 'programme').map(buildProgramme);
  return { id, label, programmes };
}

function assertProgrammesHaveOneMission(records: BudgetRecord[]): void {
  for (const programme of groupRecords(records, 'programme')) {
    getCommonValue(
      programme.records,
      `the mission of programme ${programme.id}`,
      record => record.mission.id,
    );
  }
}

function isTaxRefund(record: BudgetRecord): boolean {
  return record.mission.id === TAX_REFUND_MISSION_ID;
}

/** Sums `records` by action and nature, and sets the tax refunds apart. */
export function buildBudgetFigures(records: BudgetRecord[]): BudgetFigures {
  const spendingRecords = records.filter(record => !isTaxRefund(record));
  if (spendingRecords.length === 0) {
    throw new Error('The export has no spending row with typebudget "BG".');
  }
  assertProgrammesHaveOneMission(records);
  return {
    year: getCommonValue(records, 'exercice', record => record.year),
    excludedRefundsEur: sumAmountsEur(records.filter(isTaxRefund)),
    missions: groupRecords(spendingRecords, 'mission').map(buildMission),
  };
}
