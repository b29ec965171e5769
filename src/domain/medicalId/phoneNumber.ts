import { removeFormatCharacters } from '../../utils/removeFormatCharacters';

const SEPARATORS = /[\s().\-\u2010-\u2015\u2212]/g;

/** "+44 (0)20 …": the trunk prefix is not dialled after a country code. */
const TRUNK_PREFIX = /^\(?((?:\+|00)\s*\d{1,3})\W*\(0\)/;

/** "030/123456". A slash after more digits separates two numbers. */
const AREA_CODE_SLASH = /^(\+?\d{2,6})\//;

const NUMBER_WITH_EXTENSION =
  /^(\+?\d{3,15})(?:,?(?:extension|ext|x|#|,)(\d{1,6}))?$/i;

/** Returns the `tel:` URL of `phone`, or null unless it is exactly one number. */
export function createDialUrl(phone: string): string | null {
  const [, number, extension] =
    removeFormatCharacters(phone.normalize('NFKC'))
      .trim()
      .replace(TRUNK_PREFIX, '$1')
      .replace(SEPARATORS, '')
      .replace(AREA_CODE_SLASH, '$1')
      .match(NUMBER_WITH_EXTENSION) ?? [];
  if (number === undefined) {
    return null;
  }
  return extension === undefined
    ? `tel:${number}`
    : `tel:${number},${extension}`;
}
