import { renameSync, rmSync, writeFileSync } from 'node:fs';

/** Replaces the file at `path` through a rename, so that it is never left half written. */
export function writeFileAtomically(path: string, content: string): void {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, content);
    renameSync(temporaryPath, path);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
