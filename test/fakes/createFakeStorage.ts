import type { KeyValueStorage } from '@src/services/device';

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => {
      values.set(key, value);
    },
  };
}
