import type {
  BudgetFigures,
  BudgetTexts,
} from '@src/domain/budget/sourceTypes';
import figures from './budgetFigures.json';
import englishActionLabels from './budgetTexts/englishActionLabels.json';
import missions from './budgetTexts/missions.json';
import programmes from './budgetTexts/programmes.json';

export const BUDGET_FIGURES: BudgetFigures = figures;

export const BUDGET_TEXTS: BudgetTexts = {
  missions,
  programmes,
  englishActionLabels,
};
