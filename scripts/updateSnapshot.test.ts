import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createSampleRecords } from '@test/providers/createSampleRecords';
import {
  type ProviderServer,
  startProviderServer,
} from '@test/providers/startProviderServer';

const CURRENT_CONTENT = JSON.stringify({
  createdAt: '2024-12-31T12:00:00.000Z',
  records: createSampleRecords(2024),
});
const SERVED_RECORDS = createSampleRecords(2025);

let server: ProviderServer;
let outputDirectory: string;
let outputPath: string;

function runScript(): Promise<unknown> {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/updateSnapshot.ts', outputPath],
    { env: { ...process.env, PROVIDER_PROXY_TARGET: server.origin } },
  );
}

function readOutput(): string {
  return readFileSync(outputPath, 'utf8');
}

beforeEach(async () => {
  server = await startProviderServer(SERVED_RECORDS);
  outputDirectory = mkdtempSync(join(tmpdir(), 'snapshot-'));
  outputPath = join(outputDirectory, 'snapshot.json');
  writeFileSync(outputPath, CURRENT_CONTENT);
});

afterEach(async () => {
  await server.close();
  rmSync(outputDirectory, { recursive: true });
});

describe('npm run data:snapshot', () => {
  it('replaces the file with the fetched records and the current time', async () => {
    const startEpochMs = Date.now();
    await runScript();
    const { createdAt, records } = JSON.parse(readOutput());
    expect(records).toEqual(SERVED_RECORDS);
    expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(startEpochMs);
  });

  it('creates a file that does not exist', async () => {
    rmSync(outputPath);
    await runScript();
    expect(JSON.parse(readOutput()).records).toEqual(SERVED_RECORDS);
  });

  it('leaves the file unchanged and names each source that fails', async () => {
    server.setFault('bundYields', 'status500');
    server.setFault('population', 'wrongMagnitude');
    await expect(runScript()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /bundYields: .*status code 500\npopulation: .*must be a number/,
      ),
    });
    expect(readOutput()).toBe(CURRENT_CONTENT);
  });

  it('leaves the file unchanged when a source returns an older period', async () => {
    server.setRecords('debtQuarters', createSampleRecords(2023).debtQuarters);
    await expect(runScript()).rejects.toThrow(
      "2023-Q3 is older than the snapshot's 2024-Q3",
    );
    expect(readOutput()).toBe(CURRENT_CONTENT);
  });
});
