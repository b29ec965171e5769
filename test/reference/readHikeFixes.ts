import { parseGpxFixes } from '../support/trips/parseGpxFixes';
import { readReferenceText } from './referenceData';

/** Resolves with the fixes of each timed segment of a reference file. */
export function readHikeFixes(fileName, accuracyM) {
  return parseGpxFixes(readReferenceText(`gpx/${fileName}`), accuracyM);
}
