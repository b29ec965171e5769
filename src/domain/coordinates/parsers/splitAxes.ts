import { CoordinateParseError } from '../CoordinateParseError';

/** Two signed angles with no hemisphere letters. */
export type AxisTexts = [latText: string, lonText: string];

export const HEMISPHERE_PATTERN = /[NSEW]/;

const LETTERS_BEFORE_PATTERN = /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/;
const LETTERS_AFTER_PATTERN = /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/;
/** `51 30.042` could be two angles, or one in degrees and minutes. */
const SINGLE_ANGLE_PATTERN = /^[+-]?\d+ [0-5]?\d\.\d+$/;

function replaceHemisphereWithSign(text: string): string {
  const magnitudeText = text
    .replace(HEMISPHERE_PATTERN, '')
    .replace(/^[ ,;]+|[ ,;]+$/g, '')
    // Marine notices write 51-30.04N.
    .replace(/(\d)-(?=\d)/g, '$1 ');
  if (/[+-]/.test(magnitudeText)) {
    throw new CoordinateParseError('signWithHemisphere');
  }
  return /[SW]/.test(text) ? `-${magnitudeText}` : magnitudeText;
}

function splitAtHemispheres(text: string): AxisTexts {
  const match =
    LETTERS_BEFORE_PATTERN.exec(text) ?? LETTERS_AFTER_PATTERN.exec(text);
  const parts = match?.slice(1) ?? [];
  const latText = parts.find((part) => /[NS]/.test(part));
  const lonText = parts.find((part) => /[EW]/.test(part));
  if (latText === undefined || lonText === undefined) {
    throw new CoordinateParseError('invalidHemispheres');
  }
  return [
    replaceHemisphereWithSign(latText),
    replaceHemisphereWithSign(lonText),
  ];
}

/** The longitude starts at the next sign or degree mark, or else halfway. */
function splitAtSpaces(text: string): AxisTexts {
  const components = text.split(' ');
  const markedIndex = components.findIndex(
    (component, index) => index > 0 && /^[+-]|°$/.test(component),
  );
  if (markedIndex < 0 && (components.length < 2 || text.includes('°'))) {
    throw new CoordinateParseError('missingAxis');
  }
  const lonIndex = markedIndex < 0 ? components.length / 2 : markedIndex;
  if (!Number.isInteger(lonIndex) || SINGLE_ANGLE_PATTERN.test(text)) {
    throw new CoordinateParseError('ambiguousAxes');
  }
  return [
    components.slice(0, lonIndex).join(' '),
    components.slice(lonIndex).join(' '),
  ];
}

/** Every comma in `text` is a separator. */
export function splitAxes(text: string): AxisTexts {
  if (HEMISPHERE_PATTERN.test(text)) {
    return splitAtHemispheres(text);
  }
  if (/\d-|[\d°'"] - /.test(text)) {
    throw new CoordinateParseError('ambiguousDash');
  }
  if (text.startsWith('- ')) {
    throw new CoordinateParseError('ambiguousLeadingDash');
  }
  const [latText = '', lonText, ...extraParts] = text
    .replace(/([+-]) /g, '$1')
    .split(/ ?[,;][ ,;]*/);
  if (extraParts.length > 0) {
    throw new CoordinateParseError('ambiguousAxes');
  }
  return lonText === undefined ? splitAtSpaces(latText) : [latText, lonText];
}
