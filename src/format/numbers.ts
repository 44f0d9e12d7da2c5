import type { Language } from '@src/domain/language';
import { scaleToInteger } from '@src/domain/scaleToInteger';

/** Montserrat has no glyph for U+202F, the usual French group separator. */
export const NO_BREAK_SPACE = '\u00A0';
export const MINUS_SIGN = '\u2212';

/** Stands in for a figure that a publisher has not given. */
export const MISSING_VALUE = '–';

/** Formats `scaledValue` / 10^`fractionDigits`. `scaledValue` must be an integer. */
export function formatScaledInteger(
  scaledValue: number,
  fractionDigits: number,
  language: Language,
): string {
  'worklet';
  const groupSeparator = language === 'fr' ? NO_BREAK_SPACE : ',';
  const decimalSeparator = language === 'fr' ? ',' : '.';
  const digits = String(Math.abs(scaledValue)).padStart(
    fractionDigits + 1,
    '0',
  );
  const integerLength = digits.length - fractionDigits;

  const firstGroupLength = integerLength % 3 || 3;
  let text = digits.slice(0, firstGroupLength);
  for (let index = firstGroupLength; index < integerLength; index += 3) {
    text += groupSeparator + digits.slice(index, index + 3);
  }
  if (fractionDigits > 0) {
    text += decimalSeparator + digits.slice(integerLength);
  }
  return scaledValue < 0 ? MINUS_SIGN + text : text;
}

export function formatDecimal(
  value: number,
  fractionDigits: number,
  language: Language,
): string {
  return formatScaledInteger(
    scaleToInteger(value, fractionDigits),
    fractionDigits,
    language,
  );
}

export function formatPercent(
  valuePct: number,
  fractionDigits: number,
  language: Language,
): string {
  const text = formatDecimal(valuePct, fractionDigits, language);
  return language === 'fr' ? `${text}${NO_BREAK_SPACE}%` : `${text}%`;
}

/** `part` as a percentage of `total`, with one decimal. A positive share that would round to zero reads "< 0.1%". */
export function formatShare(
  part: number,
  total: number,
  language: Language,
): string {
  const sharePct = (part / total) * 100;
  if (sharePct > 0 && scaleToInteger(sharePct, 1) === 0) {
    return `<${NO_BREAK_SPACE}${formatPercent(0.1, 1, language)}`;
  }
  return formatPercent(sharePct, 1, language);
}

/** Prefixes `formattedValue` with "+" when `value` is positive. */
export function addPlusSign(value: number, formattedValue: string): string {
  return value > 0 ? `+${formattedValue}` : formattedValue;
}
