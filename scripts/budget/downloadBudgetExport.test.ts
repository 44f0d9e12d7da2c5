import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { downloadBudgetExport } from './downloadBudgetExport';

const CSV = '\ufefflibelle_mission\nSécurités\n';

const server = createServer((request, response) => {
  response.statusCode = request.url === '/exports/csv' ? 200 : 404;
  response.end(CSV);
});

function getUrl(path: string): string {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(async () => {
  await once(server.close(), 'close');
});

describe('downloadBudgetExport', () => {
  it('returns the bytes of the response', async () => {
    const bytes = await downloadBudgetExport(getUrl('/exports/csv'));

    expect(bytes).toEqual(Buffer.from(CSV));
  });

  it('rejects an error status', async () => {
    await expect(downloadBudgetExport(getUrl('/missing'))).rejects.toThrow(
      '404',
    );
  });
});
