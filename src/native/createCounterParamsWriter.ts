import type { CounterParamsWriter } from '@src/services/device';

import NativeCounterStore from './specs/NativeCounterStore';

/** The writer rejects when the module is not registered or the write fails. */
export function createCounterParamsWriter(): CounterParamsWriter {
  return {
    async writeCounterParams(file) {
      if (!NativeCounterStore) {
        throw new Error('TurboModule NativeCounterStore is not registered.');
      }
      await NativeCounterStore.writeCounterParams(JSON.stringify(file));
    },
  };
}
