// ISO dates (`2026-11-30`) are calendar days with no time zone. They are
// converted through UTC only, so that no device zone shifts them by a day.

export const MS_PER_DAY = 86_400_000;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export interface DateParts {
  year: number;
  /** 0 for January. */
  monthIndex: number;
  day: number;
}

/** Also accepts a month key such as `2026-11`, read as its first day. */
export function parseIsoDate(isoDate: string): DateParts {
  const [year, month, day = 1] = isoDate.split('-').map(Number);
  return { year, monthIndex: month - 1, day };
}

export function convertIsoDateToEpochMs(isoDate: string): number {
  const { year, monthIndex, day } = parseIsoDate(isoDate);
  return Date.UTC(year, monthIndex, day);
}

export function getUtcIsoDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** The calendar day of `epochMs` in the device's time zone. */
export function getLocalIsoDate(epochMs: number): string {
  const offsetMs = new Date(epochMs).getTimezoneOffset() * 60_000;
  return getUtcIsoDate(epochMs - offsetMs);
}

function getDayCount(year: number, monthIndex: number): number {
  return new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
}

export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) {
    return false;
  }
  const { year, monthIndex, day } = parseIsoDate(text);
  const isMonthValid = monthIndex >= 0 && monthIndex <= 11;
  return isMonthValid && day >= 1 && day <= getDayCount(year, monthIndex);
}

/** `2026-11-30` gives `2026-11`. */
export function getMonthKey(isoDate: string): string {
  return isoDate.slice(0, 7);
}

/** `2026-11` gives `2026-11-30`. */
export function getMonthEndDate(monthKey: string): string {
  const { year, monthIndex } = parseIsoDate(monthKey);
  return getUtcIsoDate(Date.UTC(year, monthIndex + 1, 0));
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(isoDate: string, monthCount: number): string {
  const { year, monthIndex, day } = parseIsoDate(isoDate);
  const targetMonthIndex = monthIndex + monthCount;
  const targetDay = Math.min(day, getDayCount(year, targetMonthIndex));
  return getUtcIsoDate(Date.UTC(year, targetMonthIndex, targetDay));
}
