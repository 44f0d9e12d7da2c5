/** The values of one series by period, such as `2026-Q3`. Missing observations have no entry. */
export type Observations = Map<string, number>;

const MISSING_VALUES = ['', '.', 'NaN'];
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Converts `[period, text]` pairs. Throws on a repeated period or on text that is not a decimal. */
export function parseObservations(
  entries: [period: string, text: string | undefined][],
): Observations {
  const observations: Observations = new Map();
  for (const [period, text = ''] of entries) {
    if (MISSING_VALUES.includes(text)) {
      continue;
    }
    if (!DECIMAL_PATTERN.test(text)) {
      throw new Error(`Observation ${period} is not a decimal: "${text}"`);
    }
    if (observations.has(period)) {
      throw new Error(`Observation ${period} appears twice`);
    }
    observations.set(period, Number(text));
  }
  return observations;
}

/** Returns `[period, left value, right value]` for each period that both series have. */
export function joinObservations(
  left: Observations,
  right: Observations,
): [string, number, number][] {
  return [...left].flatMap(
    ([period, leftValue]): [string, number, number][] => {
      const rightValue = right.get(period);
      return rightValue === undefined ? [] : [[period, leftValue, rightValue]];
    },
  );
}

/** Throws when a response states a unit and it is not `expectedUnit`. */
export function assertUnit(
  seriesKey: string,
  statedUnit: string | undefined,
  expectedUnit: string,
): void {
  if (statedUnit && statedUnit !== expectedUnit) {
    throw new Error(
      `Series ${seriesKey} has unit "${statedUnit}", expected "${expectedUnit}"`,
    );
  }
}
