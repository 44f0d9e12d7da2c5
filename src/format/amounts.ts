import type { Language } from '@src/domain/language';
import { scaleToInteger } from '@src/domain/scaleToInteger';
import {
  addPlusSign,
  formatDecimal,
  formatScaledInteger,
  MINUS_SIGN,
  NO_BREAK_SPACE,
} from './numbers';

const MILLION = 1e6;
export const BILLION = 1e9;

type Magnitude = 'unit' | 'million' | 'billion';

const SUFFIXES: Record<Language, Record<Magnitude, string>> = {
  fr: {
    unit: `${NO_BREAK_SPACE}€`,
    million: `${NO_BREAK_SPACE}M€`,
    billion: `${NO_BREAK_SPACE}Md€`,
  },
  en: {
    unit: '',
    million: `${NO_BREAK_SPACE}m`,
    billion: `${NO_BREAK_SPACE}bn`,
  },
};

function addCurrency(
  numberText: string,
  magnitude: Magnitude,
  language: Language,
): string {
  'worklet';
  const suffix = SUFFIXES[language][magnitude];
  if (language === 'fr') {
    return numberText + suffix;
  }
  return numberText[0] === MINUS_SIGN
    ? `${MINUS_SIGN}€${numberText.slice(1)}${suffix}`
    : `€${numberText}${suffix}`;
}

/** "52 769,21 €", "€52,769.21". `amountCents` must be an integer. */
export function formatEuroCents(
  amountCents: number,
  language: Language,
): string {
  'worklet';
  return addCurrency(
    formatScaledInteger(amountCents, 2, language),
    'unit',
    language,
  );
}

/** "8 466 €", "€8,466". */
function formatEuros(amountEur: number, language: Language): string {
  return addCurrency(formatDecimal(amountEur, 0, language), 'unit', language);
}

/** "3 645 504 M€", "€3,645,504 m". */
export function formatEuroMillions(
  amountEur: number,
  language: Language,
  fractionDigits = 0,
): string {
  const text = formatDecimal(amountEur / MILLION, fractionDigits, language);
  return addCurrency(text, 'million', language);
}

/** "3 631,2 Md€", "€3,631.2 bn". */
export function formatEuroBillions(
  amountEur: number,
  language: Language,
  fractionDigits = 1,
): string {
  const text = formatDecimal(amountEur / BILLION, fractionDigits, language);
  return addCurrency(text, 'billion', language);
}

/** Picks the unit that suits the amount: "€88.8 bn", "€5.24 bn", "€169.0 m", "€62,000". */
export function formatEuroCompact(
  amountEur: number,
  language: Language,
): string {
  // Each bound applies to the rounded value, so that none reads "€1,000.0 m".
  const magnitudeEur = Math.abs(amountEur);
  if (scaleToInteger(magnitudeEur / BILLION, 2) >= 1000) {
    return formatEuroBillions(amountEur, language, 1);
  }
  if (scaleToInteger(magnitudeEur / MILLION, 1) >= 10_000) {
    return formatEuroBillions(amountEur, language, 2);
  }
  if (Math.round(magnitudeEur) >= MILLION) {
    return formatEuroMillions(amountEur, language, 1);
  }
  return formatEuros(amountEur, language);
}

/** Whole euros from €10, cents below. A positive cost under half a cent reads "< €0.01". */
export function formatCostPerInhabitant(
  costEur: number,
  language: Language,
): string {
  const costCents = scaleToInteger(costEur, 2);
  if (costEur > 0 && costCents === 0) {
    return `<${NO_BREAK_SPACE}${formatEuroCents(1, language)}`;
  }
  return costCents >= 1000
    ? formatEuros(costEur, language)
    : formatEuroCents(costCents, language);
}

/** "environ 3 646 milliards d’euros", "about 3,646 billion euros". */
export function formatBillionsInWords(
  amountEur: number,
  language: Language,
): string {
  const billions = formatDecimal(amountEur / BILLION, 0, language);
  return language === 'fr'
    ? `environ ${billions} milliards d’euros`
    : `about ${billions} billion euros`;
}

/** "+8 466 €", "−€120". */
export function formatSignedEuros(
  amountEur: number,
  language: Language,
): string {
  return addPlusSign(amountEur, formatEuros(amountEur, language));
}

/** "+147,1 Md€", "−€24.0 bn". */
export function formatSignedEuroBillions(
  amountEur: number,
  language: Language,
): string {
  return addPlusSign(amountEur, formatEuroBillions(amountEur, language));
}
