import { getBudget } from '@src/data/budget';
import { LANGUAGES } from '@src/domain/language';
import { createBudgetSearch } from './createBudgetSearch';
import type { BudgetSearchResult } from './types';

const budget = getBudget();
const { searchExact, searchFuzzy } = createBudgetSearch(budget);

const EMPTY_RESULT: BudgetSearchResult = { nodes: [], socialBranches: [] };

function listNodeIds(result: BudgetSearchResult): string[] {
  return result.nodes.map(node => node.id);
}

function listBranchIds(result: BudgetSearchResult): string[] {
  return result.socialBranches.map(branch => branch.id);
}

describe('searchExact', () => {
  it.each([
    ['prison', '107'],
    ['prisons', '107'],
    ['jail', '107'],
    ['pompiers', '161'],
    ['APL', '109'],
    ['AAH', '157'],
    ['profs', 'EC'],
    ['schools', 'EC'],
    ['armée', 'DA'],
    ['intérêts', '117'],
    ['police', '176'],
    ['universités', '150'],
  ])('ranks the node for the common word "%s" first', (query, expectedId) => {
    expect(listNodeIds(searchExact(query))[0]).toBe(expectedId);
  });

  it.each([
    ['accents and case', 'défense', 'DEFENSE'],
    ['ligatures', 'mise en œuvre', 'mise en oeuvre'],
    ['apostrophe style', 'Conseil d’État', "Conseil d'État"],
    ['extra spaces', 'aide alimentaire', '  aide   alimentaire '],
    ['word order', 'police nationale', 'nationale police'],
    ['plurals in -aux', 'hôpital', 'hôpitaux'],
    ['plurals in -ies', 'embassy', 'embassies'],
    ['question words', 'prisons', 'Combien coûtent les prisons ?'],
    ['regular-expression characters', 'prison', '^(prison[.*+?\\'],
  ])('ignores %s', (_name, query, equivalentQuery) => {
    const expectedIds = listNodeIds(searchExact(query));

    expect(expectedIds).not.toEqual([]);
    expect(listNodeIds(searchExact(equivalentQuery))).toEqual(expectedIds);
  });

  it.each([
    ['pris', '107'],
    ['gendarm', '152'],
    ['voies navi', '203-42'],
    ['de', 'DA'],
  ])('matches the unfinished query "%s"', (query, expectedId) => {
    expect(listNodeIds(searchExact(query))[0]).toBe(expectedId);
  });

  it('does not match the middle of a word', () => {
    expect(searchExact('endarmerie')).toEqual(EMPTY_RESULT);
  });

  it('finds a programme by its number', () => {
    expect(listNodeIds(searchExact('107'))).toEqual(['107']);
  });

  it('ranks a whole label above a larger node that contains the word', () => {
    const ids = listNodeIds(searchExact('numérique'));

    expect(ids.slice(0, 2)).toEqual(['216-03', '134-04']);
  });

  it('ranks equal matches largest first', () => {
    const ids = listNodeIds(searchExact('remplacement'));

    expect(ids).toEqual(['140-05', '141-11', '139-11']);
  });

  it('narrows a repeated label with a word of its path', () => {
    const ids = listNodeIds(searchExact('remplacement privé'));

    expect(ids).toEqual(['139-11']);
  });

  it.each(LANGUAGES)('finds every node by its label in %s', language => {
    const missedNodes = [...budget.nodesById.values()].filter(
      node => !searchExact(node.label[language]).nodes.includes(node),
    );

    expect(missedNodes.map(node => node.id)).toEqual([]);
  });

  it('returns at most 50 nodes', () => {
    expect(searchExact('p').nodes).toHaveLength(50);
  });

  it.each([
    ['hôpital', 'health'],
    ['doctors', 'health'],
    ['retraite', 'pensions'],
    ['réforme des retraites', 'pensions'],
    ['chômage', 'unemployment'],
    ['allocations familiales', 'family'],
  ])('offers a social branch for "%s"', (query, expectedId) => {
    expect(listBranchIds(searchExact(query))).toEqual([expectedId]);
  });

  it.each(['prison', 'p'])('offers no social branch for "%s"', query => {
    expect(listBranchIds(searchExact(query))).toEqual([]);
  });
});

describe('searchFuzzy', () => {
  it.each([
    ['swapped letters', 'polcie', '176'],
    ['a missing letter', 'gendarmrie', '152'],
    ['a wrong letter', 'prizon', '107'],
    ['an error in one of several words', 'aide au logemnt', '109'],
    ['an error in English', 'teechers', 'EC'],
    ['words that no node has together', 'armée française', 'DA'],
  ])('tolerates %s', (_name, query, expectedId) => {
    expect(searchExact(query)).toEqual(EMPTY_RESULT);
    expect(listNodeIds(searchFuzzy(query))[0]).toBe(expectedId);
  });

  it('offers a social branch despite a typing error', () => {
    expect(listBranchIds(searchFuzzy('retriate'))).toEqual(['pensions']);
  });

  it.each(['cinéma', 'vélo', 'pizza'])(
    'does not turn "%s" into an unrelated word',
    query => {
      expect(searchFuzzy(query)).toEqual(EMPTY_RESULT);
    },
  );
});

describe.each([
  ['searchExact', searchExact],
  ['searchFuzzy', searchFuzzy],
])('%s with unusual input', (_functionName, search) => {
  it.each([
    ['an empty query', ''],
    ['punctuation only', ' .*(?[\\ '],
    ['one word of 10,000 letters', 'z'.repeat(10_000)],
    [
      '10,000 characters of unknown words',
      'zork quux blorp xyzzy '.repeat(455),
    ],
  ])('finds nothing for %s', (_name, query) => {
    expect(search(query)).toEqual(EMPTY_RESULT);
  });
});
