import { getNodeAncestors } from '@src/domain/budget/getNodeAncestors';
import type {
  BudgetLevel,
  BudgetNode,
  LocalizedText,
} from '@src/domain/budget/types';
import { isTermId } from '@src/domain/glossary/termIds';
import {
  stripTermMarkup,
  TERM_MARKUP_PATTERN,
} from '@src/domain/glossary/termMarkup';
import { LANGUAGES } from '@src/domain/language';
import { getBudget } from './budget';
import { BUDGET_TEXTS } from './budgetSources';

const budget = getBudget();
const nodes = [...budget.nodesById.values()];
const parentNodes = nodes.filter(node => node.level !== 'action');

function getNode(id: string): BudgetNode {
  return budget.nodesById.get(id)!;
}

function listNodeIds(level: BudgetLevel): string[] {
  return nodes.filter(node => node.level === level).map(node => node.id);
}

function sumAmounts(items: { amountEur: number }[]): number {
  return items.reduce((totalEur, item) => totalEur + item.amountEur, 0);
}

function isSortedLargestFirst(items: { amountEur: number }[]): boolean {
  return items
    .slice(1)
    .every((item, index) => item.amountEur <= items[index].amountEur);
}

describe('the State budget figures', () => {
  it('returns the same object on each call', () => {
    expect(getBudget()).toBe(budget);
  });

  it.each([
    ['mission', 33],
    ['programme', 133],
    ['action', 613],
  ] as const)('has the published number of %s nodes', (level, expected) => {
    expect(listNodeIds(level)).toHaveLength(expected);
  });

  it('has the totals of the 2025 draft finance law', () => {
    expect(budget).toMatchObject({
      year: 2025,
      totalEur: 446_895_607_757,
      excludedRefundsEur: 147_140_795_835,
    });
  });

  it.each([
    ['EC', 88_817_133_670],
    ['DA', 60_003_543_448],
    ['JA', 12_459_092_589],
    ['195-07', 62_000],
  ])('has the published amount for %s', (id, expectedEur) => {
    expect(getNode(id).amountEur).toBe(expectedEur);
  });

  it.each([
    ['publicAuthorities', 1_156_506_686],
    ['staff', 157_101_042_332],
    ['operations', 67_798_880_076],
    ['debtCharge', 54_899_000_000],
    ['investment', 23_472_933_755],
    ['transfers', 136_273_585_324],
    ['financialOperations', 6_193_659_584],
  ])('has the published total for the nature %s', (nature, expectedEur) => {
    const amounts = budget.missions
      .flatMap(mission => mission.amountsByNature)
      .filter(amount => amount.nature === nature);
    expect(sumAmounts(amounts)).toBe(expectedEur);
  });

  it('gives every parent the sum of its children', () => {
    expect(parentNodes.map(node => [node.id, node.amountEur])).toEqual(
      parentNodes.map(node => [node.id, sumAmounts(node.children)]),
    );
  });

  it('lists no nature with a zero amount', () => {
    const amounts = nodes.flatMap(node => node.amountsByNature);
    expect(amounts.filter(amount => amount.amountEur <= 0)).toEqual([]);
  });

  it('sorts every list largest first', () => {
    const lists = [
      budget.missions,
      ...nodes.map(node => node.children),
      ...nodes.map(node => node.amountsByNature),
    ];
    expect(lists.filter(list => !isSortedLargestFirst(list))).toEqual([]);
  });

  it.each([
    ['JA', []],
    ['107', ['JA']],
    ['107-01', ['JA', '107']],
  ])('lists the ancestors of %s from the mission down', (id, expectedIds) => {
    const ancestors = getNodeAncestors(budget, getNode(id));
    expect(ancestors.map(node => node.id)).toEqual(expectedIds);
  });
});

describe('the social branches', () => {
  it('has the DREES amounts, largest first', () => {
    expect(
      budget.socialBranches.map(branch => [branch.id, branch.amountEur]),
    ).toEqual([
      ['pensions', 426_665_300_000],
      ['health', 338_880_820_000],
      ['family', 65_806_890_000],
      ['unemployment', 45_568_600_000],
    ]);
  });

  it('has its own year and total', () => {
    expect(budget).toMatchObject({
      socialYear: 2024,
      socialTotalEur: 876_921_610_000,
    });
  });
});

describe('the budget texts', () => {
  const labels = [...nodes, ...budget.socialBranches].map(item => item.label);
  const explanations = [...parentNodes, ...budget.socialBranches].map(
    item => item.explanation!,
  );
  const scopeNotes = nodes.flatMap(node => node.scopeNote ?? []);
  const markupTexts = [...explanations, ...scopeNotes];

  function listStrings(texts: LocalizedText[]): string[] {
    return texts.flatMap(text => LANGUAGES.map(language => text[language]));
  }

  it.each([
    ['mission', BUDGET_TEXTS.missions],
    ['programme', BUDGET_TEXTS.programmes],
    ['action', BUDGET_TEXTS.englishActionLabels],
  ] as const)('has one entry per %s and no other', (level, textsById) => {
    expect(Object.keys(textsById).sort()).toEqual(listNodeIds(level).sort());
  });

  it('has every label, explanation and note in both languages', () => {
    const incompleteTexts = [...labels, ...markupTexts].filter(text =>
      LANGUAGES.some(language => !text[language]),
    );
    expect(incompleteTexts).toEqual([]);
  });

  it('repeats no explanation', () => {
    const strings = listStrings(explanations);
    expect(new Set(strings).size).toBe(strings.length);
  });

  it('keeps each explanation to one or two sentences', () => {
    const invalidStrings = listStrings(explanations).filter(
      text => !/^[^.]+\.(?: [^.]+\.)?$/.test(text),
    );
    expect(invalidStrings).toEqual([]);
  });

  it.each(['SA', 'DA', 'EC', 'EB'])('has a scope note for %s', id => {
    expect(getNode(id).scopeNote).not.toBeNull();
  });

  it('refers only to glossary terms that exist', () => {
    const termIds = listStrings(markupTexts).flatMap(text =>
      [...text.matchAll(TERM_MARKUP_PATTERN)].map(match => match[2]),
    );
    expect(termIds).toContain('pensionContributions');
    expect(termIds.filter(termId => !isTermId(termId))).toEqual([]);
  });

  it('has no malformed term markup', () => {
    const plainStrings = listStrings(markupTexts).map(stripTermMarkup);
    expect(plainStrings.filter(text => /[[\]]/.test(text))).toEqual([]);
  });

  it.each([
    ['a straight quote', /['"]/],
    ['a double space', /\s\s/],
    ['U+202F, which the font lacks', /\u202f/],
    ['a sign without its no-break space', /[^\u00a0][:;%€»]|«[^\u00a0]/],
  ])('has no French text with %s', (_name, pattern) => {
    const frenchStrings = [...labels, ...markupTexts].map(text => text.fr);
    expect(frenchStrings.filter(text => pattern.test(text))).toEqual([]);
  });
});
