import { CoordinateParseError } from '../CoordinateParseError';

const NUMBER = '(\\d+(?:\\.\\d+)?|\\.\\d+)';
/** Indexed by the number of components minus one. */
const ANGLE_PATTERNS = [
  new RegExp(`^${NUMBER}°?$`),
  new RegExp(`^(\\d+)[° ]+${NUMBER}'?$`),
  new RegExp(`^(\\d+)[° ]+(\\d+)[' ]+${NUMBER}"?$`),
];

export interface ParsedAngle {
  valueDeg: number;
  /** 1 for degrees, 2 with minutes and 3 with seconds. */
  componentCount: number;
}

/** Parses one signed angle that has no hemisphere letter. */
export function parseAngle(text: string): ParsedAngle {
  const magnitudeText = text.replace(/^[+-]/, '');
  const match = ANGLE_PATTERNS.map((pattern) =>
    pattern.exec(magnitudeText),
  ).find((result) => result !== null);
  if (match === undefined) {
    throw new CoordinateParseError('invalidAngle');
  }
  const components = match.slice(1).map(Number);
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  if (minutes >= 60 || seconds >= 60) {
    throw new CoordinateParseError('minutesOutOfRange');
  }
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return {
    valueDeg: text.startsWith('-') ? -magnitudeDeg : magnitudeDeg,
    componentCount: components.length,
  };
}
