import { readFileSync } from 'node:fs';
import { z } from 'zod';

const rowSchema = z.object({
  file: z.string().min(1),
  /** A species, a genus, or alternatives such as `Conium or Cicuta`. */
  scientific_name: z.string(),
  hazardous: z.stringbool(),
  group: z.string().toLowerCase(),
});

export type ManifestRow = z.infer<typeof rowSchema>;

/** A quoted or plain RFC 4180 field, and the delimiter after it. */
const FIELD_PATTERN = /(?:"((?:[^"]|"")*)"|([^,\r\n]*))(,|\r?\n)/g;

function parseCsv(text: string): string[][] {
  const rows: string[][] = [];
  let fields: string[] = [];
  // `trim` also removes a byte order mark.
  for (const [, quoted, plain = '', delimiter] of `${text.trim()}\n`.matchAll(
    FIELD_PATTERN,
  )) {
    fields.push(quoted?.replaceAll('""', '"') ?? plain.trim());
    if (delimiter !== ',') {
      rows.push(fields);
      fields = [];
    }
  }
  return rows.filter((row) => row.some((field) => field !== ''));
}

export function parseManifest(text: string): ManifestRow[] {
  const [columns = [], ...rows] = parseCsv(text);
  return rows.map((fields, rowIndex) => {
    const result = rowSchema.safeParse(
      Object.fromEntries(
        columns.map((column, index) => [column, fields[index]]),
      ),
    );
    if (!result.success) {
      throw new Error(
        `Manifest row ${rowIndex + 1} is invalid:\n${z.prettifyError(result.error)}`,
      );
    }
    return result.data;
  });
}

export function readManifest(path: string): ManifestRow[] {
  return parseManifest(readFileSync(path, 'utf8'));
}
