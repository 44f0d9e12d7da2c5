import Fuse, { type FuseResult } from 'fuse.js';
import { containsTerm } from './searchDocument';
import { createSearchTerm, splitWords, type SearchTerm } from './searchTerms';

/** Allows two edits, or one swap of adjacent letters, in six letters. */
const FUSE_THRESHOLD = 0.34;

/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_WORD_LENGTH = 4;

/** Longer than any indexed word. */
const MAX_CORRECTED_WORD_LENGTH = 24;

/** Each correction scans the vocabulary, so a query gets only a few. */
const MAX_CORRECTED_TERM_COUNT = 3;

export type TermCorrector = (terms: SearchTerm[]) => SearchTerm[];

/**
 * Fuse scores the best substring of a candidate, so a long word that contains
 * something like `word` would tie with the intended one. The length difference
 * separates them.
 */
function computeDistance(word: string, candidate: FuseResult<string>): number {
  const lengthDifference = Math.abs(candidate.item.length - word.length);
  return (candidate.score ?? 0) + lengthDifference / (2 * word.length);
}

/**
 * Returns a function that replaces each term absent from `indexedText` with the
 * closest word of that text, and drops a term that has no close word.
 */
export function createTermCorrector(indexedText: string): TermCorrector {
  const fuse = new Fuse([...new Set(splitWords(indexedText))], {
    threshold: FUSE_THRESHOLD,
    includeScore: true,
  });

  function correctTerm({ word }: SearchTerm): SearchTerm[] {
    if (
      word.length < MIN_CORRECTED_WORD_LENGTH ||
      word.length > MAX_CORRECTED_WORD_LENGTH
    ) {
      return [];
    }
    return fuse
      .search(word)
      .sort(
        (left, right) =>
          computeDistance(word, left) - computeDistance(word, right),
      )
      .slice(0, 1)
      .map(candidate => createSearchTerm(candidate.item));
  }

  return terms => {
    const knownTerms = terms.filter(term => containsTerm(indexedText, term));
    const correctedTerms = terms
      .filter(term => !knownTerms.includes(term))
      .slice(0, MAX_CORRECTED_TERM_COUNT)
      .flatMap(correctTerm);
    return [...knownTerms, ...correctedTerms];
  };
}
