import { createSources } from '@src/sources/createSources';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import {
  type ProviderServer,
  type RecordedRequest,
  startProviderServer,
} from '@test/providers/startProviderServer';
import { createTestStore, LATEST_RECORDS } from './datasetStores';

let server: ProviderServer;

/** Refreshes a new installation and returns its requests, sorted by URL. */
async function recordRefresh(): Promise<RecordedRequest[]> {
  const sources = createSources(() => server.origin);
  await createTestStore(sources, createFakeStorage()).refreshStaleDatasets();
  return server.requests.splice(0).sort((a, b) => a.url.localeCompare(b.url));
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = await startProviderServer(LATEST_RECORDS);
});

afterEach(async () => {
  await server.close();
  jest.useRealTimers();
});

describe('a refresh', () => {
  it('sends one request for each dataset and no other', async () => {
    const requests = await recordRefresh();
    expect(requests.map(request => request.datasetId).sort()).toEqual(
      [...DATASET_IDS].sort(),
    );
  });

  it('sends only standard headers, and no cookie after the server has set one', async () => {
    await recordRefresh();
    const requests = await recordRefresh();
    expect(
      new Set(requests.flatMap(({ headers }) => Object.keys(headers))),
    ).toEqual(
      new Set([
        'accept',
        'accept-encoding',
        'accept-language',
        'connection',
        'host',
        'user-agent',
      ]),
    );
  });

  it('sends identical requests from two installations', async () => {
    expect(await recordRefresh()).toEqual(await recordRefresh());
  });
});
