import type { CounterParamsFile } from '@src/domain/debt/types';
import type { CounterParamsWriter } from '@src/services/device';

export interface FakeCounterParamsWriter extends CounterParamsWriter {
  writtenFiles: CounterParamsFile[];
}

export function createFakeCounterParamsWriter(): FakeCounterParamsWriter {
  const writtenFiles: CounterParamsFile[] = [];
  return {
    writtenFiles,
    async writeCounterParams(file) {
      writtenFiles.push(file);
    },
  };
}
