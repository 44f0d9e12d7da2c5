import type { ServerResponse } from 'node:http';
import type { DatasetId, DatasetRecords } from '@src/domain/datasets/types';
import { buildResponseBody } from './buildResponseBody';

interface FaultContext {
  response: ServerResponse;
  id: DatasetId;
  records: DatasetRecords[DatasetId];
  /** The valid body. A fault sends it where it can, so that only the fault explains a failure. */
  body: string;
}

const HTML_BODY =
  '<!DOCTYPE html><html><head><title>Maintenance</title></head><body><p>Please try again later.</p></body></html>';
const OVERSIZED_PADDING_LENGTH = 2_200_000;

function multiplyValues<Records>(records: Records, factor: number): Records {
  return JSON.parse(JSON.stringify(records), (key, value) =>
    typeof value === 'number' && key !== 'year' ? value * factor : value,
  );
}

/** Keeps about half of `body`, and ends a CSV body inside a row. */
function truncateBody(body: string): string {
  return body.slice(0, body.length / 2).replace(/,[^,]*$/, '');
}

export const FAULT_HANDLERS = {
  /** Never responds. */
  timeout: () => {},
  /** Sends the headers and the body, and never ends the response. */
  endlessBody: ({ response, body }) => response.write(body),
  /** Closes the connection in the middle of the response. */
  disconnect: ({ response, body }) =>
    response.write(body, () => response.destroy()),
  status404: ({ response, body }) => response.writeHead(404).end(body),
  status429: ({ response, body }) => response.writeHead(429).end(body),
  status500: ({ response, body }) => response.writeHead(500).end(body),
  html: ({ response }) =>
    response.setHeader('Content-Type', 'text/html').end(HTML_BODY),
  empty: ({ response }) => response.end(),
  truncated: ({ response, body }) => response.end(truncateBody(body)),
  wrongUnit: ({ response, id, records }) =>
    response.end(buildResponseBody(id, records, 'USD')),
  wrongMagnitude: ({ response, id, records }) =>
    response.end(buildResponseBody(id, multiplyValues(records, 1000))),
  oversized: ({ response, body }) =>
    response.end(body + '\n'.repeat(OVERSIZED_PADDING_LENGTH)),
} satisfies Record<string, (context: FaultContext) => void>;

export type ProviderFault = keyof typeof FAULT_HANDLERS;

export const PROVIDER_FAULTS = Object.keys(FAULT_HANDLERS) as ProviderFault[];
