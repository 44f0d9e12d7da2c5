import fc from 'fast-check';
import {
  formatBillionsInWords,
  formatCostPerInhabitant,
  formatEuroCents,
  formatEuroCompact,
  formatSignedEuroBillions,
} from './amounts';
import { formatLocalDateTime, formatPeriod } from './dates';
import { formatPercent, formatShare } from './numbers';

const originalIntl = globalThis.Intl;

// Hermes has only a part of Intl, so every case runs without it. `_` stands for U+00A0.
beforeAll(() => delete globalThis.Intl);
afterAll(() => {
  globalThis.Intl = originalIntl;
});

const formatShareOf100 = (part, language) => formatShare(part, 100, language);
const formatYield = (valuePct, language) =>
  formatPercent(valuePct, 2, language);

it.each([
  [
    formatEuroCents,
    364550364640884,
    '3_645_503_646_408,84_€',
    '€3,645,503,646,408.84',
  ],
  [formatEuroCents, 5, '0,05_€', '€0.05'],
  [formatEuroCents, -123456, '−1_234,56_€', '−€1,234.56'],
  [formatEuroCompact, 88_817_133_670, '88,8_Md€', '€88.8_bn'],
  [formatEuroCompact, 9_996e6, '10,0_Md€', '€10.0_bn'],
  [formatEuroCompact, 5_242e6, '5,24_Md€', '€5.24_bn'],
  [formatEuroCompact, 999_960_000, '1,00_Md€', '€1.00_bn'],
  [formatEuroCompact, 169e6, '169,0_M€', '€169.0_m'],
  [formatEuroCompact, 62_000, '62_000_€', '€62,000'],
  [formatSignedEuroBillions, 147.1e9, '+147,1_Md€', '+€147.1_bn'],
  [formatSignedEuroBillions, -24e9, '−24,0_Md€', '−€24.0_bn'],
  [
    formatBillionsInWords,
    3645.5e9,
    'environ 3_646 milliards d’euros',
    'about 3,646 billion euros',
  ],
  [formatCostPerInhabitant, 75.88, '76_€', '€76'],
  [formatCostPerInhabitant, 2.446, '2,45_€', '€2.45'],
  [formatCostPerInhabitant, 0.0009, '<_0,01_€', '<_€0.01'],
  [formatShareOf100, 42.08, '42,1_%', '42.1%'],
  [formatShareOf100, 0.04, '<_0,1_%', '<_0.1%'],
  [formatYield, 1.005, '1,01_%', '1.01%'],
  [formatYield, -0.001, '0,00_%', '0.00%'],
  [formatPeriod, '2025', '2025', '2025'],
  [formatPeriod, '2026-Q3', 'T3_2026', 'Q3_2026'],
  [formatPeriod, '2026-08', 'août 2026', 'August 2026'],
  [formatPeriod, '2026-12-01', '1er_décembre 2026', '1_December 2026'],
  [
    formatLocalDateTime,
    Date.UTC(2027, 0, 9, 23, 5),
    '10_janvier 2027 à 00:05',
    '10_January 2027 at 00:05',
  ],
])(
  '%p formats %p as %s and %s',
  (formatValue, value, expectedFrench, expectedEnglish) => {
    const texts = ['fr', 'en'].map(language =>
      formatValue(value, language).replace(/\u00A0/g, '_'),
    );

    expect(texts).toEqual([expectedFrench, expectedEnglish]);
  },
);

it('keeps every digit of an amount in cents', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), amountCents => {
      expect(
        Number(formatEuroCents(amountCents, 'fr').replace(/\D/g, '')),
      ).toBe(amountCents);
    }),
    { seed: 1 },
  );
});
