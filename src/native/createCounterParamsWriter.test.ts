import type { CounterParamsFile } from '@src/domain/debt/types';
import type { CounterParamsWriter } from '@src/services/device';

import type { Spec } from './specs/NativeCounterStore';

const FILE: CounterParamsFile = {
  schemaVersion: 1,
  refQuarter: '2026-Q3',
  language: 'fr',
  segments: [
    {
      startEpochSeconds: 1_790_812_800,
      startDebtEur: 3_300_000_000_000,
      rateEurPerSecond: 5650,
    },
  ],
};

/** The spec reads the registry at import, so each test imports the adapter again. */
function loadWriter(nativeModule: Spec | null): CounterParamsWriter {
  jest.resetModules();
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockImplementation(name =>
      name === 'NativeCounterStore' ? nativeModule : null,
    );
  return require('./createCounterParamsWriter').createCounterParamsWriter();
}

describe('createCounterParamsWriter', () => {
  it('passes the file to the native module as JSON', async () => {
    const writeCounterParams = jest.fn().mockResolvedValue(undefined);

    await loadWriter({ writeCounterParams }).writeCounterParams(FILE);

    expect(JSON.parse(writeCounterParams.mock.calls[0][0])).toEqual(FILE);
  });

  it('rejects when the native write fails', async () => {
    const writer = loadWriter({
      writeCounterParams: () => Promise.reject(new Error('Disk full')),
    });

    await expect(writer.writeCounterParams(FILE)).rejects.toThrow('Disk full');
  });

  it('rejects when the native module is not registered', async () => {
    const writer = loadWriter(null);

    await expect(writer.writeCounterParams(FILE)).rejects.toThrow(
      'NativeCounterStore is not registered',
    );
  });
});
