import { parseGpxFixes } from '../support/trips/parseGpxFixes';
import { readReferenceText } from './referenceData';

export const HIKE_FILE_NAMES = [
  'hike_garmin_gpsmap64s.gpx',
  'hike_korita_gpx10.gpx',
  'hike_garmin_connect.gpx',
  'hike_garmin_etrex32x.gpx',
];

/** Resolves with the fixes of each timed segment of a reference file. */
export function readHikeFixes(fileName, accuracyM) {
  return parseGpxFixes(readReferenceText(`gpx/${fileName}`), accuracyM);
}
