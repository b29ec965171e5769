import { GpxParseError } from '../../domain/gpx/GpxParseError';
import {
  GpxImportError,
  MAX_FILE_BYTES,
  MAX_ROUTE_COUNT,
  MAX_WAYPOINT_COUNT,
} from '../../stores/gpxImport/GpxImportError';
import { formatBytes, formatNumber } from '../../utils/numbers';

interface ErrorDescription {
  title: string;
  message: string;
}

const FORMATS_BY_ROOT_NAME = new Map([
  ['kml', 'a KML file'],
  ['TrainingCenterDatabase', 'a TCX file'],
  ['html', 'a web page'],
]);

function describeValue(
  { line, value }: GpxParseError,
  fieldName: string,
  expectation: string,
): ErrorDescription {
  const valueDescription =
    value.trim() === '' ? `no ${fieldName}` : `the ${fieldName} “${value}”`;
  return {
    title: `A point’s ${fieldName} is not valid`,
    message: `Line ${formatNumber(line)} has ${valueDescription}. It must be ${expectation}, with a dot for decimals. Correct it, or export the file again.`,
  };
}

function describeParseError(error: GpxParseError): ErrorDescription {
  const line = formatNumber(error.line);
  switch (error.reason) {
    case 'emptyFile':
      return {
        title: 'This file is empty',
        message: 'Download or export it again.',
      };
    case 'notGpx':
      return {
        title: 'This is not a GPX file',
        message: `It is ${FORMATS_BY_ROOT_NAME.get(error.value) ?? 'in another format, or zipped'}. Export your route as GPX, then choose that file.`,
      };
    case 'utf16':
      return {
        title: 'This file is saved as UTF-16',
        message:
          'Backbearing reads UTF-8. Export the file again, or save it as UTF-8 in a text editor.',
      };
    case 'invalidUtf8':
      return {
        title: 'Some letters cannot be read',
        message: `“${error.value.trim()}” on line ${line} was not saved as UTF-8, but in an older encoding such as Latin-1. Export the file again, or save it as UTF-8 in a text editor.`,
      };
    case 'truncated':
      return {
        title: 'This file is cut short',
        message:
          'It stops before its end, so part of your route may be missing. Download or export it again.',
      };
    case 'malformed':
      return {
        title: 'This file is damaged',
        message: `It cannot be read beyond line ${line}. A stray & or < in a name is a common cause. Correct it, or export the file again.`,
      };
    case 'invalidLatitude':
      return describeValue(error, 'latitude', 'a number from −90 to 90');
    case 'invalidLongitude':
      return describeValue(error, 'longitude', 'a number from −180 to 180');
    case 'invalidElevation':
      return describeValue(error, 'elevation', 'a plain number of metres');
  }
}

function describeRefusal({ reason, count }: GpxImportError): ErrorDescription {
  const advice = 'Export just the part that you need.';
  switch (reason) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `It is over the limit of ${formatBytes(MAX_FILE_BYTES)}. ${advice}`,
      };
    case 'tooManyWaypoints':
      return {
        title: 'Too many waypoints',
        message: `This file has ${formatNumber(count)}, and the limit for one file is ${formatNumber(MAX_WAYPOINT_COUNT)}. ${advice}`,
      };
    case 'tooManyRoutes':
      return {
        title: 'Too many routes',
        message: `This file has ${formatNumber(count)}, and the limit for one file is ${formatNumber(MAX_ROUTE_COUNT)}. ${advice}`,
      };
    case 'noContent':
      return {
        title: 'Nothing to import',
        message:
          'This GPX file has no waypoints, and no route or track with points. Export it again.',
      };
    case 'storageUnreadable':
      return {
        title: 'Could not open your waypoints and routes',
        message: 'They are still saved on this phone. Try again.',
      };
  }
}

/** The cause of a failed import and its remedy, in the user's words. */
export function describeImportError(error: unknown): ErrorDescription {
  if (error instanceof GpxParseError) {
    return describeParseError(error);
  }
  if (error instanceof GpxImportError) {
    return describeRefusal(error);
  }
  return {
    title: 'Could not open this file',
    message:
      'If it is in a cloud drive, download it to this phone first. Check that the phone has free storage.',
  };
}
