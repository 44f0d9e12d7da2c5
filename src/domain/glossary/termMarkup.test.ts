import { parseTermMarkup } from './termMarkup';

it('splits text around a term', () => {
  expect(parseTermMarkup('Share of [GDP](gdp), in %')).toEqual([
    { text: 'Share of ', termId: null },
    { text: 'GDP', termId: 'gdp' },
    { text: ', in %', termId: null },
  ]);
});

it('leaves the text of an unknown term plain', () => {
  expect(parseTermMarkup('[word](unknown)')).toEqual([
    { text: 'word', termId: null },
  ]);
});
