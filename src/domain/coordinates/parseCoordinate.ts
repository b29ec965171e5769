import { computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import {
  CoordinateParseError,
  type ParseFailureReason,
} from './CoordinateParseError';
import { extractCoordinateTexts } from './parsers/extractCoordinateTexts';
import { findEmbeddedCoordinates } from './parsers/findEmbeddedCoordinates';
import { parseGeoUri } from './parsers/parseGeoUri';
import { parseLatLon } from './parsers/parseLatLon';
import { parseMgrs } from './parsers/parseMgrs';
import { parsePlusCode } from './parsers/parsePlusCode';
import { parseUtm } from './parsers/parseUtm';
import type { RecognizedCoordinate } from './parsers/RecognizedCoordinate';
import { replaceSpokenWords } from './parsers/replaceSpokenWords';

/** These limits bound the time that the regular expressions can take. */
const MAX_TEXT_LENGTH = 5000;
const MAX_VALUE_LENGTH = 300;

/** Covers the rounding of the printed formats. */
const AGREEMENT_TOLERANCE_M = 5;

/** The failures that words in or around a position cause. */
const WORDING_FAILURE_REASONS: ParseFailureReason[] = [
  'unknownFormat',
  'webLink',
  'invalidPlusCode',
];

function recognizeValue(
  text: string,
  reference?: LatLon,
): RecognizedCoordinate {
  if (text.length > MAX_VALUE_LENGTH) {
    throw new CoordinateParseError('tooLong');
  }
  const coordinate =
    parseGeoUri(text) ??
    parseMgrs(text, reference) ??
    parsePlusCode(text, reference) ??
    parseUtm(text, reference) ??
    parseLatLon(text, reference);
  if (coordinate === null) {
    throw new CoordinateParseError(
      /HTTPS?:/.test(text) ? 'webLink' : 'unknownFormat',
    );
  }
  return coordinate;
}

/** Reads `text` as written, then as spoken, then as a message that contains positions. */
function recognizeText(
  text: string,
  reference?: LatLon,
): RecognizedCoordinate[] {
  const symbolText = replaceSpokenWords(text);
  let firstError: CoordinateParseError | undefined;
  for (const value of [text, symbolText]) {
    try {
      return [recognizeValue(value, reference)];
    } catch (error) {
      if (
        !(error instanceof CoordinateParseError) ||
        !WORDING_FAILURE_REASONS.includes(error.reason)
      ) {
        throw error;
      }
      firstError ??= error;
    }
  }
  const values = findEmbeddedCoordinates(symbolText);
  if (values.length === 0 && firstError) {
    throw firstError;
  }
  return values.map((value) => recognizeValue(value, reference));
}

/**
 * As `parseCoordinate`, and also names the format. When `text` holds several
 * labelled values, they must agree, and the most precise is returned.
 */
export function recognizeCoordinate(
  text: string,
  referencePosition?: LatLon,
): RecognizedCoordinate {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new CoordinateParseError('tooLong');
  }
  const [mostPrecise, ...others] = extractCoordinateTexts(text)
    .flatMap((value) => recognizeText(value, referencePosition))
    .sort((first, second) => first.cellSizeM - second.cellSizeM);
  if (mostPrecise === undefined) {
    throw new CoordinateParseError('empty');
  }
  const hasConflict = others.some(
    ({ position, cellSizeM }) =>
      computeDistanceM(mostPrecise.position, position) >
      cellSizeM + AGREEMENT_TOLERANCE_M,
  );
  if (hasConflict) {
    throw new CoordinateParseError('conflictingPositions');
  }
  return mostPrecise;
}

/**
 * Parses a typed or pasted position, or throws `CoordinateParseError`.
 * `referencePosition` completes a short Plus Code, tells UTM band S from
 * "south" and reveals swapped axes.
 */
export function parseCoordinate(
  text: string,
  referencePosition?: LatLon,
): LatLon {
  return recognizeCoordinate(text, referencePosition).position;
}
