import type { LatLon } from '../geodesy/LatLon';
import { formatHemisphereDegrees } from './degrees';
import type { FormattedCoordinate, Notation } from './notations';

const LETTER_WORDS =
  'Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu';
const DIGIT_WORDS = 'Zero Wun Too Tree Fower Fife Six Seven Ait Niner';

export const GRID_WORDS: Record<string, string> = {
  ...Object.fromEntries(
    LETTER_WORDS.split(' ').map((word) => [word.charAt(0), word]),
  ),
  ...Object.fromEntries(DIGIT_WORDS.split(' ').entries()),
  '+': 'Plus',
};

const ANGLE_WORDS: Record<string, string> = {
  ...GRID_WORDS,
  '.': 'Decimal',
  '°': 'Degrees',
  "'": 'Minutes',
  N: 'North',
  S: 'South',
  E: 'East',
  W: 'West',
};

interface SpellingRule {
  groupPattern: RegExp;
  groupLabels: string[];
  words: Record<string, string>;
}

const ANGLE_RULE: SpellingRule = {
  groupPattern: /\S+/g,
  groupLabels: ['Latitude', 'Longitude'],
  words: ANGLE_WORDS,
};

const SPELLING_RULES: Record<Notation, SpellingRule> = {
  plusCode: {
    groupPattern: /.{3,4}/g,
    groupLabels: ['First four', 'Next four', 'Ending'],
    words: GRID_WORDS,
  },
  mgrs: {
    groupPattern: /^\S+ \S+|\d+/g,
    groupLabels: ['Zone and square', 'Easting', 'Northing'],
    words: GRID_WORDS,
  },
  utm: {
    groupPattern: /\S+/g,
    groupLabels: ['Zone and band', 'Easting', 'Northing'],
    words: GRID_WORDS,
  },
  latLon: ANGLE_RULE,
  decimalMinutes: ANGLE_RULE,
};

interface SpokenCharacter {
  symbol: string;
  word: string;
}

export interface SpokenGroup {
  label: string;
  /** An angle continues on a second line after its decimal point. */
  lines: SpokenCharacter[][];
}

function spellLines(
  text: string,
  words: Record<string, string>,
): SpokenCharacter[][] {
  const lines = text.replace(' ', '').replace('.', '.\n').split('\n');
  return lines.map((line) =>
    [...line].map((symbol) => ({ symbol, word: words[symbol] ?? symbol })),
  );
}

/** Splits `coordinate` into the groups that are read between pauses. */
export function spellCoordinate(
  { notation, value }: Pick<FormattedCoordinate, 'notation' | 'value'>,
  position: LatLon,
): SpokenGroup[] {
  const { groupPattern, groupLabels, words } = SPELLING_RULES[notation];
  const spokenText =
    notation === 'latLon' ? formatHemisphereDegrees(position) : value;
  const groupTexts = spokenText.match(groupPattern) ?? [];
  return groupLabels.map((label, index) => ({
    label,
    lines: spellLines(groupTexts[index] ?? '', words),
  }));
}
