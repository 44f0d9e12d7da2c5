import type { KeyValueStorage } from '@src/services/device';

/** Raise it only together with a migration from the previous version. */
const RECORD_VERSION = 1;

/**
 * Returns null when the record under `key` is absent, corrupt, of another
 * version, or rejected by `validateValue`, which throws on an invalid value.
 */
export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  validateValue: (value: unknown) => Value,
): Value | null {
  try {
    const text = storage.getString(key);
    if (text === undefined) {
      return null;
    }
    const { version, value } = JSON.parse(text);
    return version === RECORD_VERSION ? validateValue(value) : null;
  } catch {
    return null;
  }
}

export function writeRecord(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): void {
  storage.setString(key, JSON.stringify({ version: RECORD_VERSION, value }));
}

export function isIsoDateTime(value: unknown): value is string {
  return typeof value === 'string' && new Date(value).toJSON() === value;
}
