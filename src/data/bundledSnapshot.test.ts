import type { DatasetId } from '@src/domain/datasets/types';
import { validateRecords } from '@src/domain/datasets/validateRecords';
import { snapshot } from './bundledSnapshot';

describe('snapshot', () => {
  it.each(Object.keys(snapshot.records) as DatasetId[])(
    'has valid, sorted %s',
    id => {
      expect(validateRecords(id, snapshot.records[id])).toEqual(
        snapshot.records[id],
      );
    },
  );

  it('has an ISO creation time', () => {
    expect(new Date(snapshot.createdAt).toISOString()).toBe(snapshot.createdAt);
  });
});
