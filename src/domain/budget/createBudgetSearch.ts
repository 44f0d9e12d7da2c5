import { LANGUAGES } from '@src/domain/language';
import { createTermCorrector, type TermCorrector } from './createTermCorrector';
import {
  computeMatchRank,
  createSearchDocument,
  MATCH_RANK,
  type SearchDocument,
} from './searchDocument';
import { parseSearchTerms, type SearchTerm } from './searchTerms';
import type {
  Budget,
  BudgetNode,
  BudgetSearch,
  BudgetSearchResult,
  SocialBranch,
} from './types';

const MAX_RESULT_NODE_COUNT = 50;

/** A shorter prefix would offer every social branch. */
const MIN_BRANCH_TERM_LENGTH = 3;

interface IndexEntry<Item> {
  item: Item;
  document: SearchDocument;
}

function listPhrases({ label, keywords }: BudgetNode | SocialBranch): string[] {
  return LANGUAGES.flatMap(language => [
    label[language],
    ...(keywords?.[language].split(',') ?? []),
  ]);
}

function indexNodes(
  nodes: BudgetNode[],
  parent?: SearchDocument,
): IndexEntry<BudgetNode>[] {
  return nodes.flatMap(node => {
    // Official documents cite a programme by its number.
    const codes = node.level === 'programme' ? [node.id] : [];
    const document = createSearchDocument(
      [...listPhrases(node), ...codes],
      parent,
    );
    return [{ item: node, document }, ...indexNodes(node.children, document)];
  });
}

/** Within a rank, the result keeps the order of `entries`. */
function findNodes(
  entries: IndexEntry<BudgetNode>[],
  terms: SearchTerm[],
): BudgetNode[] {
  const nodesByRank = Object.values(MATCH_RANK).map((): BudgetNode[] => []);
  for (const { item, document } of entries) {
    nodesByRank[computeMatchRank(document, terms)].push(item);
  }
  return nodesByRank
    .slice(MATCH_RANK.path)
    .reverse()
    .flat()
    .slice(0, MAX_RESULT_NODE_COUNT);
}

/** True when one term is a whole label or synonym, as in "salaire des profs". */
function isNamedByOneTerm(
  document: SearchDocument,
  terms: SearchTerm[],
): boolean {
  return terms.some(
    term => computeMatchRank(document, [term]) === MATCH_RANK.phrase,
  );
}

function findNodesNamedByOneTerm(
  entries: IndexEntry<BudgetNode>[],
  terms: SearchTerm[],
): BudgetNode[] {
  return entries
    .filter(entry => isNamedByOneTerm(entry.document, terms))
    .slice(0, MAX_RESULT_NODE_COUNT)
    .map(entry => entry.item);
}

function matchesBranch(document: SearchDocument, terms: SearchTerm[]): boolean {
  return (
    terms.some(term => term.word.length >= MIN_BRANCH_TERM_LENGTH) &&
    (computeMatchRank(document, terms) !== MATCH_RANK.none ||
      isNamedByOneTerm(document, terms))
  );
}

/** Indexes `budget`. The fuzzy index is built by the first `searchFuzzy` call. */
export function createBudgetSearch(budget: Budget): BudgetSearch {
  const nodeEntries = indexNodes(budget.missions).sort(
    (left, right) => right.item.amountEur - left.item.amountEur,
  );
  const branchEntries = budget.socialBranches.map(branch => ({
    item: branch,
    document: createSearchDocument(listPhrases(branch)),
  }));
  let correctTerms: TermCorrector | undefined;

  function searchTerms(terms: SearchTerm[]): BudgetSearchResult {
    return {
      nodes: findNodes(nodeEntries, terms),
      socialBranches: branchEntries
        .filter(entry => matchesBranch(entry.document, terms))
        .map(entry => entry.item),
    };
  }

  return {
    searchExact: query => searchTerms(parseSearchTerms(query)),
    searchFuzzy: query => {
      correctTerms ??= createTermCorrector(
        [...branchEntries, ...nodeEntries]
          .map(entry => entry.document.text)
          .join(''),
      );
      const terms = correctTerms(parseSearchTerms(query));
      const result = searchTerms(terms);
      return result.nodes.length > 0
        ? result
        : { ...result, nodes: findNodesNamedByOneTerm(nodeEntries, terms) };
    },
  };
}
