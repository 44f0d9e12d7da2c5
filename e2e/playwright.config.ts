import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { PREVIEW_PORT, PROVIDER_PORT } from './ports';

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => join(directory, name)),
    );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (path === undefined) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return path;
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // The first page waits for Vite to prebundle the dependencies.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT} --strictPort`,
    cwd: '..',
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
    env: { PROVIDER_PROXY_TARGET: `http://127.0.0.1:${PROVIDER_PORT}` },
    timeout: 120_000,
  },
});
