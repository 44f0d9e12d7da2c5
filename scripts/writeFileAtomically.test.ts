import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeFileAtomically } from './writeFileAtomically';

let directory: string;
let path: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'atomic-write-'));
  path = join(directory, 'output.json');
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('writeFileAtomically', () => {
  it('replaces an existing file', () => {
    writeFileSync(path, 'old');
    writeFileAtomically(path, 'new');
    expect(readFileSync(path, 'utf8')).toBe('new');
  });

  it('removes its temporary file when the rename fails', () => {
    mkdirSync(path);
    expect(() => writeFileAtomically(path, 'new')).toThrow('rename');
    expect(readdirSync(directory)).toEqual(['output.json']);
  });
});
