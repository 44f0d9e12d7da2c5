import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { DatasetId, DatasetRecords } from '@src/domain/datasets/types';
import { buildResponseBody } from './buildResponseBody';
import { FAULT_HANDLERS, type ProviderFault } from './faults';

export interface RecordedRequest {
  /** Null for a URL that matches no dataset. */
  datasetId: DatasetId | null;
  /** Path and query. */
  url: string;
  headers: IncomingHttpHeaders;
}

export interface ProviderServer {
  /** Such as `http://127.0.0.1:4100`. It serves the paths of all four providers. */
  origin: string;
  requests: RecordedRequest[];
  setRecords<Id extends DatasetId>(id: Id, records: DatasetRecords[Id]): void;
  /** Applies to later requests. A `fault` of null restores valid responses. */
  setFault(id: DatasetId | 'all', fault: ProviderFault | null): void;
  /** Resolves once `requests` has a request for dataset `id`. */
  waitForRequest(id: DatasetId): Promise<void>;
  close(): Promise<void>;
}

const EUROSTAT_PREFIX =
  '/eurostat/api/dissemination/statistics/1.0/data/gov_10dd_edpt1?format=JSON&lang=EN';

const URL_PREFIXES: Record<DatasetId, string> = {
  debtQuarters: '/series/sdmx/data/SERIES_BDM/010777616+010777608?',
  population: '/series/sdmx/data/SERIES_BDM/001641586?',
  publicFinances: `${EUROSTAT_PREFIX}&unit=MIO_EUR&`,
  bondYields: '/service/data/IRS/M.FR+DE.L.L40.CI.0000.EUR.N.Z?',
  bundYields: '/rest/data/BBSSY/D.REN.EUR.A630.000000WT1010.A?',
  policyRates: '/service/data/FM/D.U2.EUR.4F.KR.DFR+MRR_FR+MLFR.LEV?',
  euroDebt: `${EUROSTAT_PREFIX}&unit=PC_GDP&`,
};

const SERVED_IDS = Object.keys(URL_PREFIXES) as DatasetId[];

/**
 * Serves `initialRecords` on loopback in the providers' formats. Every response
 * sets a cookie, so that a test can check that none comes back.
 *
 * @param port 0 selects a free port.
 */
export async function startProviderServer(
  initialRecords: DatasetRecords,
  port = 0,
): Promise<ProviderServer> {
  const currentRecords = { ...initialRecords };
  const faults = new Map<DatasetId, ProviderFault | null>();
  const requests: RecordedRequest[] = [];

  const server = createServer(({ url = '', headers }, response) => {
    const id = SERVED_IDS.find(servedId =>
      url.startsWith(URL_PREFIXES[servedId]),
    );
    requests.push({ datasetId: id ?? null, url, headers });
    response.setHeader('Set-Cookie', 'visitor=1; Path=/');
    if (!id) {
      response.writeHead(404).end();
      return;
    }
    const records = currentRecords[id];
    const body = buildResponseBody(id, records);
    const fault = faults.get(id);
    if (fault) {
      FAULT_HANDLERS[fault]({ response, id, records, body });
    } else {
      response.end(body);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setRecords(id, records) {
      currentRecords[id] = records;
    },
    setFault(id, fault) {
      for (const faultyId of id === 'all' ? SERVED_IDS : [id]) {
        faults.set(faultyId, fault);
      }
    },
    async waitForRequest(id) {
      while (!requests.some(({ datasetId }) => datasetId === id)) {
        await once(server, 'request');
      }
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
