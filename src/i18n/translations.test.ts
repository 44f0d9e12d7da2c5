import { isTermId, TERM_IDS } from '@src/domain/glossary/termIds';
import { TERM_MARKUP_PATTERN } from '@src/domain/glossary/termMarkup';
import { en } from './en';
import { fr } from './fr';

function listTexts(node, key = '') {
  return typeof node === 'string'
    ? [{ key, text: node }]
    : Object.entries(node).flatMap(([name, child]) =>
        listTexts(child, `${key}.${name}`),
      );
}

function mapTextsByKey(translation, mapText) {
  return Object.fromEntries(
    listTexts(translation).map(({ key, text }) => [key, mapText(text)]),
  );
}

function listMatches(text, pattern, groupIndex) {
  return [...text.matchAll(pattern)].map(match => match[groupIndex]).sort();
}

const listTermIds = text => listMatches(text, TERM_MARKUP_PATTERN, 2);

it.each([
  ['keys', () => true],
  ['placeholders', text => listMatches(text, /{{(\w+)}}/g, 1)],
  ['terms', listTermIds],
])('has the same %s in both languages', (_name, mapText) => {
  expect(mapTextsByKey(en, mapText)).toEqual(mapTextsByKey(fr, mapText));
});

it('uses only term ids that exist', () => {
  const termIds = listTexts({ fr, en }).flatMap(({ text }) =>
    listTermIds(text),
  );

  expect(termIds.length).toBeGreaterThan(0);
  expect(termIds.filter(id => !isTermId(id))).toEqual([]);
});

it('defines exactly the 25 terms', () => {
  expect(Object.keys(fr.glossary.terms)).toEqual(TERM_IDS);
  expect(TERM_IDS).toHaveLength(25);
});

it('has no breaking space before French punctuation, and no U+202F, which the font lacks', () => {
  expect(
    listTexts(fr).filter(({ text }) => / [:;?!%»]|« |\u202F/.test(text)),
  ).toEqual([]);
});

it('applies the French plural rule to 0 without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const text = require('./getI18n')
    .getI18n('fr')
    .t('counter.household.people', { count: 0 });
  Intl.PluralRules = PluralRules;

  expect(text).toBe('personne');
});
