import { normalizeSearchText } from '@src/domain/normalizeSearchText';

/** Longer than any label. Bounds the work for a large pasted text. */
const MAX_QUERY_LENGTH = 250;

/** Each term costs one scan of the index. */
const MAX_TERM_COUNT = 12;

/** Shorter words, mostly acronyms, have no plural. */
const MIN_INFLECTED_WORD_LENGTH = 3;

/** French and English function words, left out of the index and of queries. */
const STOP_WORD_PATTERN =
  /\b(?:a|au|aux|d|dans|de|des|du|en|et|l|la|le|les|par|pour|s|sur|un|une|and|for|in|of|on|the|to) /g;

/** Words that phrase a question about any node, as in "cost of prisons". */
const FILLER_WORD_PATTERN =
  /^(?:budgets?|combien|cout(?:s|e|ent)?|depenses?|ministeres?|prix|costs?|does|do|how|ministry|much|spending)$/;

/** Regular French and English endings: singular, then plural. */
const NUMBER_ENDINGS = [
  ['', 's'],
  ['u', 'ux'],
  ['al', 'aux'],
  ['y', 'ies'],
  ['x', 'xes'],
  ['ch', 'ches'],
  ['ss', 'sses'],
];

/** A query word, with needles to look for in the output of `buildIndexedText`. */
export interface SearchTerm {
  word: string;
  prefixNeedle: string;
  /** The word and its singular and plural forms. */
  wordNeedles: string[];
}

/**
 * Returns the significant words of `text`, with a space before and after each,
 * so that `includes` can test word boundaries.
 */
export function buildIndexedText(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(STOP_WORD_PATTERN, '');
}

export function splitWords(text: string): string[] {
  return text.split(' ').filter(word => word !== '');
}

function replaceEnding(word: string, from: string, to: string): string[] {
  return word.endsWith(from)
    ? [word.slice(0, word.length - from.length) + to]
    : [];
}

function listNumberForms(word: string): string[] {
  if (word.length < MIN_INFLECTED_WORD_LENGTH) {
    return [];
  }
  return NUMBER_ENDINGS.flatMap(([singular, plural]) => [
    ...replaceEnding(word, singular, plural),
    ...replaceEnding(word, plural, singular),
  ]).filter(form => form.length >= MIN_INFLECTED_WORD_LENGTH);
}

export function createSearchTerm(word: string): SearchTerm {
  return {
    word,
    prefixNeedle: ` ${word}`,
    wordNeedles: [word, ...listNumberForms(word)].map(form => ` ${form} `),
  };
}

function selectQueryWords(query: string): string[] {
  const significantWords = splitWords(buildIndexedText(query));
  if (significantWords.length === 0) {
    // The last stop word may be the start of another word: "de" for "défense".
    return splitWords(normalizeSearchText(query)).slice(-1);
  }
  const subjectWords = significantWords.filter(
    word => !FILLER_WORD_PATTERN.test(word),
  );
  return subjectWords.length > 0 ? subjectWords : significantWords;
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const words = selectQueryWords(query.trim().slice(0, MAX_QUERY_LENGTH));
  return [...new Set(words)].slice(0, MAX_TERM_COUNT).map(createSearchTerm);
}
