const QUARTER_KEY_PATTERN = /^\d{4}-Q[1-4]$/;

export interface QuarterParts {
  year: number;
  /** From 1 to 4. */
  quarterNumber: number;
}

export function isQuarterKey(text: string): boolean {
  return QUARTER_KEY_PATTERN.test(text);
}

export function parseQuarter(quarter: string): QuarterParts {
  const [year, quarterNumber] = quarter.split('-Q').map(Number);
  return { year, quarterNumber };
}

export function addQuarters(quarter: string, quarterCount: number): string {
  const { year, quarterNumber } = parseQuarter(quarter);
  const index = year * 4 + quarterNumber - 1 + quarterCount;
  return `${Math.floor(index / 4)}-Q${(index % 4) + 1}`;
}

export function getQuarterStartEpochMs(quarter: string): number {
  const { year, quarterNumber } = parseQuarter(quarter);
  return Date.UTC(year, (quarterNumber - 1) * 3, 1);
}

/** 00:00:00 UTC on the day after `quarter` ends. */
export function getQuarterEndEpochMs(quarter: string): number {
  return getQuarterStartEpochMs(addQuarters(quarter, 1));
}
