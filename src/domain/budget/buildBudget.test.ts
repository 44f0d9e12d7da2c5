import { buildBudget } from './buildBudget';
import type { BudgetFigures, BudgetTexts } from './sourceTypes';

const FIGURES: BudgetFigures = {
  year: 2025,
  excludedRefundsEur: 0,
  missions: [
    {
      id: 'JA',
      label: 'Justice',
      programmes: [
        {
          id: '107',
          label: 'Administration pénitentiaire',
          actions: [
            { id: '107-01', label: 'Garde', amountsEur: [0, 5, 0, 0, 7, 0, 0] },
          ],
        },
      ],
    },
  ],
};

const EXPLANATION = { fr: 'Explication.', en: 'Explanation.' };

const TEXTS: BudgetTexts = {
  missions: { JA: { englishLabel: 'Justice', explanation: EXPLANATION } },
  programmes: { 107: { englishLabel: 'Prisons', explanation: EXPLANATION } },
  englishActionLabels: { '107-01': 'Custody' },
};

const SOCIAL_SPENDING = { year: 2024, branches: [] };

describe('buildBudget', () => {
  it('joins the figures and the English label of an action', () => {
    const budget = buildBudget(FIGURES, TEXTS, SOCIAL_SPENDING);

    expect(budget.nodesById.get('107-01')).toEqual({
      id: '107-01',
      level: 'action',
      parentId: '107',
      label: { fr: 'Garde', en: 'Custody' },
      amountEur: 12,
      amountsByNature: [
        { nature: 'investment', amountEur: 7 },
        { nature: 'staff', amountEur: 5 },
      ],
      explanation: null,
      scopeNote: null,
      keywords: null,
      children: [],
    });
  });

  it('names the node that has no text', () => {
    const texts = { ...TEXTS, englishActionLabels: {} };

    expect(() => buildBudget(FIGURES, texts, SOCIAL_SPENDING)).toThrow(
      'Budget node "107-01" has no entry in the budget texts.',
    );
  });
});
