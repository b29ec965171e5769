import { removeFormatCharacters } from '../../../utils/removeFormatCharacters';
import { CoordinateParseError } from '../CoordinateParseError';
import { NOTATION_NAMES } from '../notations';
import { DETAIL_LABELS } from '../positionText';

const COORDINATE_LABEL = Object.values(NOTATION_NAMES).join('|').toUpperCase();
const DETAIL_LABEL = Object.values(DETAIL_LABELS).join('|').toUpperCase();

/** A value also ends at the next label, because pasting can drop line breaks. */
const LABELLED_VALUE_PATTERN = new RegExp(
  `(?:${COORDINATE_LABEL}):\\s*(.*?)(?=(?:${COORDINATE_LABEL}|${DETAIL_LABEL}):|$)`,
  'gm',
);
const WARNING_PATTERN = new RegExp(`\\((?:${DETAIL_LABEL}):[^()]*\\)`, 'g');
const OTHER_DATUM_PATTERN = /DATUM:(?!\s*WGS[ -]?84)/;
const FORMAT_PREFIX_PATTERN = /^(?:MGRS|USNG|UTM|PLUS CODE):? ?/;
const DATUM_SUFFIX_PATTERN = /,? \(?WGS[ -]?84\)?$/;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
/** Decimal degrees in quotation marks, as in a CSV file or a message. */
const QUOTED_NUMBERS_PATTERN = /(^|[,; ])["'“‘]([+-]?\d[\d.,; +-]*)["'”’]/g;

function normalizeValue(text: string): string {
  return removeFormatCharacters(text)
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .replace(QUOTED_NUMBERS_PATTERN, '$1$2')
    .trim()
    .replace(FORMAT_PREFIX_PATTERN, '')
    .replace(DATUM_SUFFIX_PATTERN, '');
}

/**
 * Returns the labelled values of a share text, or else the whole text, in the
 * form that the parsers expect: upper case, with single spaces.
 */
export function extractCoordinateTexts(text: string): string[] {
  const upperCaseText = text.toUpperCase().replace(WARNING_PATTERN, '');
  if (OTHER_DATUM_PATTERN.test(upperCaseText)) {
    throw new CoordinateParseError('unsupportedDatum');
  }
  const values = [...upperCaseText.matchAll(LABELLED_VALUE_PATTERN)].map(
    ([, value = '']) => value,
  );
  return (values.length > 0 ? values : [upperCaseText])
    .map(normalizeValue)
    .filter((value) => value !== '');
}
