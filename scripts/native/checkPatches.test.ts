import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkPatches } from './checkPatches';

const PATCH = '--- a/source.txt\n+++ b/source.txt\n@@ -1 +1 @@\n-old\n+new\n';
const directory = mkdtempSync(join(tmpdir(), 'patches-'));

beforeAll(() => {
  mkdirSync(join(directory, 'patches'));
  writeFileSync(join(directory, 'patches/example.patch'), PATCH);
});

afterAll(() => rmSync(directory, { recursive: true }));

it('accepts an applied patch', () => {
  writeFileSync(join(directory, 'source.txt'), 'new\n');

  expect(checkPatches(directory)).toEqual([]);
});

it.each([
  ['is not applied', 'old\n'],
  ['does not match the source', 'upgraded\n'],
])('reports a patch that %s', (_fault, source) => {
  writeFileSync(join(directory, 'source.txt'), source);

  expect(checkPatches(directory)).toEqual([
    expect.stringContaining('example.patch'),
  ]);
});
