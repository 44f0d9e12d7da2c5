import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '@src/services/device';

export function createStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
  };
}
