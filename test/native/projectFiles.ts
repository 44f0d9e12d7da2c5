import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Every path in test/native is relative to the repository root.
const ROOT = resolve(__dirname, '../..');

function readBytes(path: string): Buffer {
  return readFileSync(join(ROOT, path));
}

export function readText(path: string): string {
  return readBytes(path).toString('utf8');
}

export function pathExists(path: string): boolean {
  return statSync(join(ROOT, path), { throwIfNoEntry: false }) !== undefined;
}

/** Lists the files and directories below `directory` whose path matches `pattern`. */
export function listPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(join(ROOT, directory), { recursive: true })
    .map(path => `${directory}/${path}`)
    .filter(path => pattern.test(path))
    .sort();
}

/** Returns the first group of each match. Throws without a match, so no test passes vacuously. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) {
    throw new Error(`The text has no match of ${pattern}.`);
  }
  return captures;
}

export function readPngHeader(path: string): {
  widthPx: number;
  heightPx: number;
  hasAlpha: boolean;
} {
  const bytes = readBytes(path);
  const colorType = bytes.readUInt8(25);
  return {
    widthPx: bytes.readUInt32BE(16),
    heightPx: bytes.readUInt32BE(20),
    hasAlpha: colorType === 4 || colorType === 6,
  };
}
