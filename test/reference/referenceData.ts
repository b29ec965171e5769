import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function getReferencePath(relativePath: string): string {
  const referenceDirectory = process.env.REFERENCE_DIRECTORY;
  if (!referenceDirectory) {
    throw new Error(
      'REFERENCE_DIRECTORY must name the reference data directory',
    );
  }
  return resolve(referenceDirectory, relativePath);
}

export function readReferenceText(relativePath: string): string {
  return readFileSync(getReferencePath(relativePath), 'utf8');
}

/** Reference CSV files have one header row and no quoted fields. */
export function readReferenceCsv(
  relativePath: string,
): Record<string, string>[] {
  const [columns = [], ...rows] = readReferenceText(relativePath)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((fields) =>
    Object.fromEntries(
      columns.map((column, index) => [column, fields[index] ?? '']),
    ),
  );
}
