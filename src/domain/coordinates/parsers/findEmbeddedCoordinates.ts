import { CoordinateParseError } from '../CoordinateParseError';

const URL_PATTERN = /HTTPS?:\S+/g;
/** A map link's marker. The pair after `@` is only the centre of the view. */
const MARKER_PARAMETER_PATTERN =
  /[?&](?:Q|QUERY|LL|COORDINATE)=(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/g;

const GRID_PATTERNS = [
  /\b\d{1,2} ?[C-X] ?[A-Z] ?[A-Z] ?\d[\d ]{4,}\d\b/g,
  /\b\d{1,2} ?[C-X] \d{6,7}E? ?\d{7}N?\b/g,
  /\b[2-9CFGHJMPQRVWX]{8}\+[2-9CFGHJMPQRVWX]{2,3}\b/g,
];

/** Greedy, so that a neighbouring number is a parse error and is never dropped. */
const ANGLE_SEQUENCE_PATTERN =
  /(?:[+-]?\d|\.\d|[°º'"′″’”,; ]|(?<![A-Z]['’]?)(?:NORTH|SOUTH|EAST|WEST|[NSEW]|DEGREES|MINUTES|SECONDS|LAT(?:ITUDE)?:?|LON(?:G|GITUDE)?:?)(?![A-Z]))+/g;
/** Two decimal numbers or degree marks distinguish a position from a time or a count. */
const ANGLE_PAIR_PATTERN = /\d[.,]\d\d.*\d[.,]\d\d|[°º].*[°º]/;

const LONGITUDE_FIRST_PATTERN = /\bLON[A-Z]*\W+LAT/;
const OTHER_DATUM_PATTERN = /\b(?:NAD ?-?27|OSGB|ED ?-?50|AGD ?-?\d\d)/;

/** Throws when a letter beside a pair makes its sign or one of its digits uncertain. */
function findAnglePairs(prose: string): string[] {
  return [...prose.matchAll(ANGLE_SEQUENCE_PATTERN)]
    .filter(([sequence]) => ANGLE_PAIR_PATTERN.test(sequence))
    .map(({ 0: sequence, index }) => {
      const prefix = prose.slice(0, index);
      const suffix = prose.slice(index + sequence.length);
      if (/\p{L}$/u.test(prefix) && sequence.startsWith('-')) {
        throw new CoordinateParseError('ambiguousLeadingDash');
      }
      if (
        (/\b[A-Z]$/.test(prefix) && /^\d/.test(sequence)) ||
        (/\d$/.test(sequence) && /^[A-Z]\d/.test(suffix))
      ) {
        throw new CoordinateParseError('letterInNumber');
      }
      return sequence.replace(/^[,; ]+/, '');
    });
}

/** Returns the coordinates within an upper-case sentence or map link. */
export function findEmbeddedCoordinates(text: string): string[] {
  const prose = text.replace(URL_PATTERN, '|');
  if (OTHER_DATUM_PATTERN.test(prose)) {
    throw new CoordinateParseError('unsupportedDatum');
  }
  if (LONGITUDE_FIRST_PATTERN.test(prose)) {
    throw new CoordinateParseError('swappedAxes');
  }
  const markers = [...text.matchAll(MARKER_PARAMETER_PATTERN)].map(
    ([, lat, lon]) => `${lat}, ${lon}`,
  );
  const grids = GRID_PATTERNS.flatMap((pattern) => prose.match(pattern) ?? []);
  return [...markers, ...grids, ...findAnglePairs(prose)];
}
