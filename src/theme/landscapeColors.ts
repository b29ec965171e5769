import type { ThemeName } from './colors';

const MORNING_COLORS = {
  skyTop: '#9FC3C4',
  skyBottom: '#FCE9B8',
  light: '#FFFBF3',
  farRidge: '#B4C4BC',
  peak: '#8AA5A3',
  peakShade: '#6C8C8E',
  snow: '#FFFBF3',
  hill: '#6F9B7E',
  meadow: '#A3B879',
  foreground: '#3F7058',
  tree: '#2C5A48',
  treeShade: '#1F4537',
  trail: '#F3CE98',
  wood: '#7A5230',
  accent: '#F5853C',
  accentShade: '#B9531A',
  skin: '#C98F66',
  outline: '#211C16',
};

export type LandscapeColors = typeof MORNING_COLORS;

const COLORS_BY_TIME = {
  morning: MORNING_COLORS,
  dawn: {
    ...MORNING_COLORS,
    skyTop: '#EE9A62',
    skyBottom: '#FDE7B4',
    farRidge: '#E7B58C',
    peak: '#B98672',
    peakShade: '#96695F',
    snow: '#FFEBD2',
    hill: '#7C8C68',
    meadow: '#B4AE6C',
    foreground: '#55704C',
  },
  dusk: {
    ...MORNING_COLORS,
    skyTop: '#141E33',
    skyBottom: '#7A5F70',
    light: '#FFF1C9',
    farRidge: '#54506A',
    peak: '#3F4763',
    peakShade: '#2F3752',
    snow: '#9AA0BA',
    hill: '#28414B',
    meadow: '#3C5B58',
    foreground: '#1F3836',
    tree: '#172E2E',
    treeShade: '#102223',
    trail: '#7C8072',
    outline: '#0C1416',
  },
} satisfies Record<string, LandscapeColors>;

export type TimeOfDay = keyof typeof COLORS_BY_TIME;

const NIGHT_THEME_COLORS: LandscapeColors = {
  skyTop: '#0C0101',
  skyBottom: '#330605',
  light: '#EE4030',
  farRidge: '#3A0706',
  peak: '#5A0A06',
  peakShade: '#420806',
  snow: '#8A1A12',
  hill: '#2C0504',
  meadow: '#3A0706',
  foreground: '#240404',
  tree: '#170202',
  treeShade: '#000000',
  trail: '#6A0F0A',
  wood: '#7A140E',
  accent: '#CC3324',
  accentShade: '#8A1A12',
  skin: '#B0271B',
  outline: '#000000',
};

export function getLandscapeColors(
  themeName: ThemeName,
  timeOfDay: TimeOfDay,
): LandscapeColors {
  return themeName === 'night' ? NIGHT_THEME_COLORS : COLORS_BY_TIME[timeOfDay];
}
