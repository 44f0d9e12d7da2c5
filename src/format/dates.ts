import { getLocalIsoDate, parseIsoDate } from '@src/domain/calendar';
import { isQuarterKey, parseQuarter } from '@src/domain/debt/quarter';
import type { Language } from '@src/domain/language';
import { NO_BREAK_SPACE } from './numbers';

const MONTH_NAMES: Record<Language, string[]> = {
  fr: [
    'janvier',
    'février',
    'mars',
    'avril',
    'mai',
    'juin',
    'juillet',
    'août',
    'septembre',
    'octobre',
    'novembre',
    'décembre',
  ],
  en: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
};

const SHORT_MONTH_NAMES: Record<Language, string[]> = {
  fr: [
    'janv.',
    'févr.',
    'mars',
    'avr.',
    'mai',
    'juin',
    'juil.',
    'août',
    'sept.',
    'oct.',
    'nov.',
    'déc.',
  ],
  en: MONTH_NAMES.en.map(name => name.slice(0, 3)),
};

/** "T3 2026", "Q3 2026". */
export function formatQuarter(quarter: string, language: Language): string {
  const { year, quarterNumber } = parseQuarter(quarter);
  const prefix = language === 'fr' ? 'T' : 'Q';
  return `${prefix}${quarterNumber}${NO_BREAK_SPACE}${year}`;
}

/** The last month of `quarter`: "septembre 2026", "September 2026". */
export function formatQuarterEndMonth(
  quarter: string,
  language: Language,
): string {
  const { year, quarterNumber } = parseQuarter(quarter);
  return `${MONTH_NAMES[language][quarterNumber * 3 - 1]} ${year}`;
}

/** "novembre 2026", "November 2026", from an ISO date or a month key. */
function formatMonth(isoDate: string, language: Language): string {
  const { year, monthIndex } = parseIsoDate(isoDate);
  return `${MONTH_NAMES[language][monthIndex]} ${year}`;
}

/** "nov.", "Nov". */
export function formatShortMonth(
  monthIndex: number,
  language: Language,
): string {
  return SHORT_MONTH_NAMES[language][monthIndex];
}

/** "1er décembre 2026", "1 December 2026". */
export function formatDate(isoDate: string, language: Language): string {
  const { day } = parseIsoDate(isoDate);
  const dayText = language === 'fr' && day === 1 ? '1er' : String(day);
  return `${dayText}${NO_BREAK_SPACE}${formatMonth(isoDate, language)}`;
}

/** Formats `2026`, `2026-Q3`, `2026-11` or `2026-12-30`. */
export function formatPeriod(period: string, language: Language): string {
  if (isQuarterKey(period)) {
    return formatQuarter(period, language);
  }
  switch (period.split('-').length) {
    case 1:
      return period;
    case 2:
      return formatMonth(period, language);
    default:
      return formatDate(period, language);
  }
}

/** The date of `epochMs` in the device's time zone. */
export function formatLocalDate(epochMs: number, language: Language): string {
  return formatDate(getLocalIsoDate(epochMs), language);
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "09:41", in the device's time zone. */
function formatLocalTime(epochMs: number): string {
  const date = new Date(epochMs);
  return [date.getHours(), date.getMinutes()].map(padToTwoDigits).join(':');
}

/** "09:41:07", in the device's time zone. */
export function formatLocalTimeWithSeconds(epochMs: number): string {
  const seconds = padToTwoDigits(new Date(epochMs).getSeconds());
  return `${formatLocalTime(epochMs)}:${seconds}`;
}

/** "10 janvier 2027 à 09:41", "10 January 2027 at 09:41". */
export function formatLocalDateTime(
  epochMs: number,
  language: Language,
): string {
  const preposition = language === 'fr' ? 'à' : 'at';
  return `${formatLocalDate(
    epochMs,
    language,
  )} ${preposition} ${formatLocalTime(epochMs)}`;
}
