import { LANGUAGES } from '@src/domain/language';
import { getGlossaryTerm } from '@src/i18n/getGlossaryTerm';
import { createGlossarySearch } from './createGlossarySearch';
import { TERM_IDS } from './termIds';

describe.each(LANGUAGES)('in %s', language => {
  const search = createGlossarySearch(
    TERM_IDS.map(id => getGlossaryTerm(id, language)),
  );

  it.each([
    ['spred', 'spread'],
    ['ECART', 'spread'],
    ['deficit', 'deficit'],
    [' pib ', 'gdp'],
    ['oat', 'governmentBond'],
    ['credits de paiement', 'paymentAppropriations'],
  ])('ranks first, for %j, the term %s', (query, expectedId) => {
    expect(search(query)[0].id).toBe(expectedId);
  });

  it('gives all 25 terms for a blank query', () => {
    expect(search('  ')).toHaveLength(25);
  });

  it.each([
    ['10,000 characters', 'lorem ipsum '.repeat(834)],
    ['regular-expression characters', '(.*)+[\\^$'],
  ])('finds nothing for %s', (_name, query) => {
    expect(search(query)).toEqual([]);
  });
});
