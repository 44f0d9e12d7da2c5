import { isTermId, type TermId } from './termIds';

/** Matches `[visible text](termId)`. */
export const TERM_MARKUP_PATTERN = /\[([^\]]+)\]\((\w+)\)/g;

export interface TextSpan {
  text: string;
  /** Null for text outside a term. */
  termId: TermId | null;
}

/** Splits `markup` into plain spans and term spans. An unknown id gives a plain span. */
export function parseTermMarkup(markup: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let startIndex = 0;
  for (const match of markup.matchAll(TERM_MARKUP_PATTERN)) {
    const [source, text, termId] = match;
    spans.push({ text: markup.slice(startIndex, match.index), termId: null });
    spans.push({ text, termId: isTermId(termId) ? termId : null });
    startIndex = match.index + source.length;
  }
  spans.push({ text: markup.slice(startIndex), termId: null });
  return spans.filter(span => span.text !== '');
}

export function stripTermMarkup(markup: string): string {
  return markup.replace(TERM_MARKUP_PATTERN, '$1');
}
