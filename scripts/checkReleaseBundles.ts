// Builds the release bundle of each platform, compiles it with hermesc, and checks its size and modules.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const MAX_BUNDLE_BYTES = 4_500_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|e2e|scripts)\/|^src\/.*\.test\./;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listModulePaths(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => relative('.', source));
}

function checkPlatform(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const modulePaths = listModulePaths(bundlePath);
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${
      modulePaths.length
    } modules`,
  );

  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx, so its paths cannot be checked`,
    );
  }
  const forbiddenPaths = modulePaths.filter(path =>
    FORBIDDEN_MODULE_PATTERN.test(path),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
    );
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'dettoscope-bundles-'));
try {
  checkPlatform('ios', temporaryDirectory);
  checkPlatform('android', temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
