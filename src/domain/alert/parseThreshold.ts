export const MAX_THRESHOLD_PCT = 15;

const MAX_FRACTION_DIGITS = 2;

/** An optional sign, digits with a decimal comma or point, and an optional percent sign. */
const THRESHOLD_PATTERN = /^([-−]?)(\d*)(?:[.,](\d*))?\s*%?$/;

export type ThresholdError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'tooManyDecimals'
  | 'tooHigh';

export type ThresholdResult =
  | { error: null; thresholdPct: number }
  | { error: ThresholdError; thresholdPct: null };

function createFailure(error: ThresholdError): ThresholdResult {
  return { error, thresholdPct: null };
}

/** Reads the text itself: `Number` rejects "3,5" and accepts "0x0A" and "1e1". */
export function parseThreshold(input: string): ThresholdResult {
  const text = input.trim();
  if (text === '') {
    return createFailure('empty');
  }
  const [, sign, integerDigits = '', fractionDigits = ''] =
    THRESHOLD_PATTERN.exec(text) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return createFailure('notANumber');
  }
  if (sign !== '') {
    return createFailure('negative');
  }
  if (fractionDigits.length > MAX_FRACTION_DIGITS) {
    return createFailure('tooManyDecimals');
  }
  const thresholdPct = Number(`${integerDigits}.${fractionDigits}`);
  if (thresholdPct > MAX_THRESHOLD_PCT) {
    return createFailure('tooHigh');
  }
  return { error: null, thresholdPct };
}
