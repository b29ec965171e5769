import type { Candidate } from './Identification';

export type Label = Pick<Candidate, 'commonName' | 'scientificName'>;

export const BACKGROUND_LINE = 'background';
export const BACKGROUND_LABEL: Label = {
  commonName: 'Not recognised',
  scientificName: null,
};

/** Parses `Latin name (Common name)` or `background`. The common name may be empty. */
export function parseLabel(line: string): Label {
  if (line === BACKGROUND_LINE) {
    return BACKGROUND_LABEL;
  }
  // The upstream files write the hybrid sign as an escape sequence.
  const [, scientificName, commonName = ''] =
    /^([^(]+) \((.*)\)$/.exec(line.replaceAll('\\xd7', '×')) ?? [];
  if (scientificName === undefined) {
    throw new SyntaxError(
      `line must be "Latin name (Common name)", received "${line}"`,
    );
  }
  const name = commonName || scientificName;
  return {
    commonName: name.charAt(0).toUpperCase() + name.slice(1),
    scientificName,
  };
}

export function getGenus({
  scientificName,
}: Pick<Label, 'scientificName'>): string | null {
  return scientificName?.split(' ')[0] ?? null;
}
