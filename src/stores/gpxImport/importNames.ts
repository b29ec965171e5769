import { MAX_NAME_LENGTH } from '../../storage/records/fields';

/** Cuts `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // A code point is at most two UTF-16 code units.
  const codePoints = [...text.slice(0, 2 * maxLength + 1)];
  if (codePoints.length <= maxLength) {
    return text;
  }
  const keptText = codePoints.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}

/** One line, with each accent composed so that it counts as one character. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Fits `name` and `suffix` into `MAX_NAME_LENGTH` by cutting `name`. */
export function truncateName(name: string, suffix = ''): string {
  return truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}
