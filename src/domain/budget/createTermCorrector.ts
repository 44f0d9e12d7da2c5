import Fuse, { type FuseResult } from 'fuse.js';
import { containsTerm } from './searchDocument';
import { createSearchTerm, splitWords, type SearchTerm } from './searchTerms';

/** Fuse counts swapped letters as two edits: 0.4 admits a swap in five letters. */
const CANDIDATE_THRESHOLD = 0.4;

/** One edit in five letters. Above it, "cinéma" would become "minima". */
const MAX_EDIT_SCORE = 0.2;

/** Adds 0.2 to the score for each letter between a word's start and the match. */
const FUSE_DISTANCE = 5;

/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_WORD_LENGTH = 4;

/** Longer than any indexed word. */
const MAX_CORRECTED_WORD_LENGTH = 24;

/** More unknown terms suggest a pasted text, and each one costs a Fuse scan. */
const MAX_UNKNOWN_TERM_COUNT = 2;

export type TermCorrector = (terms: SearchTerm[]) => SearchTerm[];

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Prefers the same letters in another order, then the closest length. */
function selectCorrection(
  word: string,
  candidates: FuseResult<string>[],
): string | undefined {
  const letters = sortLetters(word);
  const anagram = candidates.find(({ item }) => sortLetters(item) === letters);
  if (anagram) {
    return anagram.item;
  }
  return candidates
    .filter(({ score = 0 }) => score <= MAX_EDIT_SCORE)
    .map(({ item }) => item)
    .sort(
      (left, right) =>
        Math.abs(left.length - word.length) -
        Math.abs(right.length - word.length),
    )[0];
}

function hasCorrectableLength({ word }: SearchTerm): boolean {
  return (
    word.length >= MIN_CORRECTED_WORD_LENGTH &&
    word.length <= MAX_CORRECTED_WORD_LENGTH
  );
}

/**
 * Returns a function that replaces each term absent from `indexedText` with the
 * closest word of that text, and drops a term that has no close word.
 */
export function createTermCorrector(indexedText: string): TermCorrector {
  const fuse = new Fuse([...new Set(splitWords(indexedText))], {
    threshold: CANDIDATE_THRESHOLD,
    distance: FUSE_DISTANCE,
    includeScore: true,
  });

  return terms => {
    const knownTerms = terms.filter(term => containsTerm(indexedText, term));
    const unknownTerms = terms.filter(term => !knownTerms.includes(term));
    if (unknownTerms.length > MAX_UNKNOWN_TERM_COUNT) {
      return knownTerms;
    }
    const correctedTerms = unknownTerms
      .filter(hasCorrectableLength)
      .flatMap(({ word }) => selectCorrection(word, fuse.search(word)) ?? [])
      .map(createSearchTerm);
    return [...knownTerms, ...correctedTerms];
  };
}
