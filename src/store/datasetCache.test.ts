import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { TEST_NOW, TEST_SNAPSHOT } from '@test/fixtures/testSnapshot';
import { getDatasetKey, readDataset, saveFetchedRecords } from './datasetCache';

let storage;

function createSnapshot(year, createdAt = '2026-12-31T12:00:00.000Z') {
  return {
    createdAt,
    records: {
      ...TEST_SNAPSHOT.records,
      population: [{ year, population: 60e6 }],
    },
  };
}

function savePopulation(year, population) {
  return saveFetchedRecords(storage, TEST_SNAPSHOT, 'population', [
    { year, population },
  ]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  storage = createFakeStorage();
});

it('opens a record of format version 1', () => {
  storage.setString(
    'dataset.population',
    '{"version":1,"value":{"records":[{"year":2026,"population":69081996}],"lastFetchedAt":"2027-01-10T12:00:00.000Z"}}',
  );

  expect(readDataset(storage, TEST_SNAPSHOT, 'population')).toMatchObject({
    origin: 'fetched',
    records: [{ year: 2026, population: 69_081_996 }],
  });
});

it('never stores the snapshot', () => {
  readDataset(storage, TEST_SNAPSHOT, 'population');

  expect(storage.getString(getDatasetKey('population'))).toBeUndefined();
});

it.each([
  [
    'an older period',
    createSnapshot(2025, '2027-06-01T00:00:00.000Z'),
    'fetched',
  ],
  ['a newer period', createSnapshot(2027), 'bundled'],
  ['the same period and an earlier date', createSnapshot(2026), 'fetched'],
  [
    'the same period and a later date',
    createSnapshot(2026, '2027-06-01T00:00:00.000Z'),
    'bundled',
  ],
])(
  'selects the newer of the cache and a snapshot with %s',
  (_name, snapshot, expectedOrigin) => {
    savePopulation(2026, 69e6);

    expect(readDataset(storage, snapshot, 'population').origin).toBe(
      expectedOrigin,
    );
  },
);

it('takes a revision of the same period', () => {
  savePopulation(2026, 69e6);

  expect(savePopulation(2026, 68e6).records[0].population).toBe(68e6);
});

it('never replaces a newer period with an older one', () => {
  savePopulation(2026, 69e6);

  expect(savePopulation(2025, 68e6).refPeriod).toBe('2026');
});

it('replaces a period of a future year', () => {
  savePopulation(2062, 69e6);

  expect(savePopulation(2026, 69e6).refPeriod).toBe('2026');
});
