import fc from 'fast-check';
import type { DatasetId } from '@src/domain/datasets/types';
import { validateRecords } from '@src/domain/datasets/validateRecords';
import type { KeyValueStorage } from '@src/services/device';
import { createSources } from '@src/sources/createSources';
import { fetchText } from '@src/sources/fetchText';
import type { DatasetStore } from '@src/store/createDatasetStore';
import { getDatasetKey } from '@src/store/datasetCache';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { createFakeSources } from '@test/fakes/createFakeSources';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { buildResponseBody } from '@test/providers/buildResponseBody';
import {
  BUNDLED_RECORDS,
  CACHED_RECORDS,
  createTestStore,
  getAllRecords,
  LATEST_RECORDS,
} from './datasetStores';
import { generateMutations } from './generateMutations';

jest.mock('@src/sources/fetchText');

/** A fixed seed makes a failure reproducible. */
const PROPERTY_PARAMETERS = { seed: 2027, numRuns: 200 };

const cachedSources = createFakeSources(CACHED_RECORDS);

async function createFilledStorage(): Promise<KeyValueStorage> {
  const storage = createFakeStorage();
  await createTestStore(cachedSources, storage).refreshStaleDatasets();
  return storage;
}

function expectValidDataset(store: DatasetStore, id: DatasetId): void {
  const { records, refPeriod } = store.getDataset(id);
  expect(validateRecords(id, records)).toEqual(records);
  expect(refPeriod).toMatch(/^\d{4}(-Q[1-4]|-\d\d|-\d\d-\d\d)?$/);
}

describe.each(DATASET_IDS)('%s', id => {
  it('gives valid records for a mutated response, or fails and keeps the last good ones', async () => {
    const bodies = generateMutations(buildResponseBody(id, LATEST_RECORDS[id]));
    await fc.assert(
      fc.asyncProperty(bodies, async body => {
        jest.mocked(fetchText).mockResolvedValue(body);
        const storage = createFakeStorage();
        await createTestStore(cachedSources, storage).refreshDatasets([id]);
        const store = createTestStore(createSources(), storage);

        const failedIds = await store.refreshDatasets([id]);

        if (failedIds.includes(id)) {
          expect(store.getDataset(id).records).toEqual(CACHED_RECORDS[id]);
        } else {
          expectValidDataset(store, id);
        }
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('gives valid records for a mutated stored record, and leaves the other datasets alone', async () => {
    const storage = await createFilledStorage();
    const storedTexts = generateMutations(
      storage.getString(getDatasetKey(id))!,
    );
    fc.assert(
      fc.property(storedTexts, text => {
        storage.setString(getDatasetKey(id), text);
        const store = createTestStore(cachedSources, storage);

        expectValidDataset(store, id);
        expect(getAllRecords(store)).toEqual({
          ...CACHED_RECORDS,
          [id]: expect.any(Array),
        });
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('falls back to the bundled records when the stored ones are arbitrary JSON', async () => {
    const storage = await createFilledStorage();
    const storedRecord = JSON.parse(storage.getString(getDatasetKey(id))!);
    fc.assert(
      fc.property(fc.jsonValue(), records => {
        const value = { ...storedRecord.value, records };
        storage.setString(
          getDatasetKey(id),
          JSON.stringify({ ...storedRecord, value }),
        );

        expect(
          createTestStore(cachedSources, storage).getDataset(id).records,
        ).toEqual(BUNDLED_RECORDS[id]);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
