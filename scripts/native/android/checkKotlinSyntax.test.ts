import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkKotlinSyntax } from './checkKotlinSyntax';

// .ci/run installs ktlint and sets this variable.
const ktlintCommand = process.env.KTLINT_COMMAND;
const itWithKtlint = ktlintCommand ? it : it.skip;
const directory = mkdtempSync(join(tmpdir(), 'kotlin-'));

afterAll(() => rmSync(directory, { recursive: true }));

it('reports a command that does not exist', () => {
  expect(checkKotlinSyntax('./missing-ktlint', directory)).toHaveLength(1);
});

itWithKtlint('reports the line of a syntax error', () => {
  writeFileSync(join(directory, 'Invalid.kt'), 'val a = 1\nval b = = 2\n');

  expect(checkKotlinSyntax(ktlintCommand, directory)).toEqual([
    expect.stringMatching(/Invalid\.kt:2:.*Not a valid Kotlin file/),
  ]);
});
