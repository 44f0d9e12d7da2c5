import { isIsoDate } from '@src/domain/calendar';
import { isQuarterKey } from '@src/domain/debt/quarter';

// Plain predicates instead of yup: every stored record passes through them at
// launch, and yup is too slow for that on an engine without a JIT.

export type Fields = Record<string, unknown>;

/** Both bounds are inclusive. */
export interface Range {
  min: number;
  max: number;
}

function createFieldError(
  fields: Fields,
  name: string,
  expected: string,
): Error {
  const value = fields[name];
  const actual = typeof value === 'number' ? value : JSON.stringify(value);
  return new Error(`${name} must be ${expected}, received ${actual}`);
}

export function readFields(value: unknown): Fields {
  if (typeof value !== 'object' || value === null) {
    throw new Error(`a record must be an object, received ${String(value)}`);
  }
  return value as Fields;
}

export function readNumber(
  fields: Fields,
  name: string,
  { min, max }: Range,
): number {
  const value = fields[name];
  if (typeof value === 'number' && value >= min && value <= max) {
    return value;
  }
  throw createFieldError(fields, name, `a number from ${min} to ${max}`);
}

export function readInteger(
  fields: Fields,
  name: string,
  range: Range,
): number {
  const value = readNumber(fields, name, range);
  if (Number.isInteger(value)) {
    return value;
  }
  throw createFieldError(fields, name, 'an integer');
}

export function readEnum<Value extends string>(
  fields: Fields,
  name: string,
  allowedValues: readonly Value[],
): Value {
  const value = fields[name] as Value;
  if (allowedValues.includes(value)) {
    return value;
  }
  throw createFieldError(fields, name, `one of ${allowedValues.join(', ')}`);
}

export function readIsoDate(fields: Fields, name: string): string {
  const value = fields[name];
  if (typeof value === 'string' && isIsoDate(value)) {
    return value;
  }
  throw createFieldError(fields, name, 'an ISO date');
}

export function readQuarterKey(fields: Fields, name: string): string {
  const value = fields[name];
  if (typeof value === 'string' && isQuarterKey(value)) {
    return value;
  }
  throw createFieldError(fields, name, 'a quarter key');
}
