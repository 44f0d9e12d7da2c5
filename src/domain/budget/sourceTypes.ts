import type { LocalizedText, SocialBranch } from './types';

export interface ActionFigures {
  id: string;
  label: string;
  /** One amount per entry of `SPENDING_NATURES`, in the same order. */
  amountsEur: number[];
}

export interface ProgrammeFigures {
  id: string;
  label: string;
  actions: ActionFigures[];
}

export interface MissionFigures {
  id: string;
  label: string;
  programmes: ProgrammeFigures[];
}

/** The output of the import: official French labels and amounts. */
export interface BudgetFigures {
  year: number;
  excludedRefundsEur: number;
  missions: MissionFigures[];
}

/** The texts of a mission or a programme. */
export interface NodeTexts {
  englishLabel: string;
  explanation: LocalizedText;
  scopeNote?: LocalizedText;
  keywords?: LocalizedText;
}

/** Each record is keyed by node id. */
export interface BudgetTexts {
  missions: Record<string, NodeTexts>;
  programmes: Record<string, NodeTexts>;
  englishActionLabels: Record<string, string>;
}

export interface SocialSpending {
  year: number;
  branches: SocialBranch[];
}
