import Fuse from 'fuse.js';
import { normalizeSearchText } from '@src/domain/normalizeSearchText';
import type { TermId } from './termIds';

/** Longer than any term or alias. The cost of a fuzzy match grows with the query's length. */
const MAX_QUERY_LENGTH = 64;

export interface GlossaryTerm {
  id: TermId;
  term: string;
  aliases: string[];
  definition: string;
}

export type GlossarySearch = (query: string) => GlossaryTerm[];

/** Searches terms and aliases, not definitions. A blank query gives every term, in alphabetical order. */
export function createGlossarySearch(terms: GlossaryTerm[]): GlossarySearch {
  const entries = terms
    .map(term => ({
      term,
      name: normalizeSearchText(term.term),
      aliases: term.aliases.map(normalizeSearchText),
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
  const fuse = new Fuse(entries, {
    keys: [{ name: 'name', weight: 2 }, 'aliases'],
    threshold: 0.3,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });

  return query => {
    if (query.trim() === '') {
      return entries.map(entry => entry.term);
    }
    const text = normalizeSearchText(query.trim().slice(0, MAX_QUERY_LENGTH));
    return text === '' ? [] : fuse.search(text).map(result => result.item.term);
  };
}
