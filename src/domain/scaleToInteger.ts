/** Significant digits that a double holds without binary representation error. */
const EXACT_DIGIT_COUNT = 15;

/**
 * Returns `value` × 10^`fractionDigits`, rounded half away from zero as a
 * decimal number: 1.005 with 2 digits gives 101, although 1.005 × 100 is
 * 100.49999999999999.
 */
export function scaleToInteger(value: number, fractionDigits: number): number {
  const scaled = Math.abs(value) * 10 ** fractionDigits;
  const magnitude = Math.round(Number(scaled.toPrecision(EXACT_DIGIT_COUNT)));
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
