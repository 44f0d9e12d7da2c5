import { normalizeSearchText } from './normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    ['case and accents', 'ÉCOLE Française', 'ecole francaise'],
    ['decomposed accents', 'de\u0301fense', 'defense'],
    ['ligatures', 'Œuvre ex æquo', 'oeuvre ex aequo'],
    ['apostrophes', "l’État l'État", 'l etat l etat'],
    ['punctuation', '« outre-mer » (2030)', 'outre mer 2030'],
    ['extra spaces', ' dette\u00a0 \n publique ', 'dette publique'],
    ['text without a letter or digit', '.*?', ''],
  ])('normalizes %s', (_name, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
