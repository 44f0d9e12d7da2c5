import { splitWords, buildIndexedText, type SearchTerm } from './searchTerms';

/** How well a document matches a query. Higher is better. */
export const MATCH_RANK = {
  none: 0,
  /** Some terms match the document, and the others match its ancestors. */
  path: 1,
  /** Every term is at least the start of a word. */
  prefix: 2,
  /** Every term is a whole word. */
  word: 3,
  /** The terms are a whole label or synonym. */
  phrase: 4,
} as const;

export interface SearchDocument {
  /** Labels and synonyms, each in the form of `buildIndexedText`. */
  phrases: string[];
  /** All of `phrases`, so that one scan covers them. */
  text: string;
  /** The `text` of every ancestor. */
  ancestorText: string;
}

export function createSearchDocument(
  sourcePhrases: string[],
  parent?: SearchDocument,
): SearchDocument {
  const phrases = sourcePhrases.map(buildIndexedText);
  return {
    phrases,
    text: phrases.join(''),
    ancestorText: parent ? parent.ancestorText + parent.text : '',
  };
}

function containsWord(text: string, term: SearchTerm): boolean {
  return term.wordNeedles.some(needle => text.includes(needle));
}

export function containsTerm(text: string, term: SearchTerm): boolean {
  return text.includes(term.prefixNeedle) || containsWord(text, term);
}

function equalsPhrase(phrase: string, terms: SearchTerm[]): boolean {
  return (
    terms.every(term => containsWord(phrase, term)) &&
    new Set(splitWords(phrase)).size === terms.length
  );
}

/** Returns a value of `MATCH_RANK`. */
export function computeMatchRank(
  { phrases, text, ancestorText }: SearchDocument,
  terms: SearchTerm[],
): number {
  const missingTerms = terms.filter(term => !containsTerm(text, term));
  if (missingTerms.length === terms.length) {
    return MATCH_RANK.none;
  }
  if (missingTerms.length > 0) {
    return missingTerms.every(term => containsTerm(ancestorText, term))
      ? MATCH_RANK.path
      : MATCH_RANK.none;
  }
  if (!terms.every(term => containsWord(text, term))) {
    return MATCH_RANK.prefix;
  }
  return phrases.some(phrase => equalsPhrase(phrase, terms))
    ? MATCH_RANK.phrase
    : MATCH_RANK.word;
}
