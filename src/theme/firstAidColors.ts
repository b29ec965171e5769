import { THEME_COLORS, type ThemeName } from './colors';

function getAnnotationColors(themeName: ThemeName) {
  const { surface, text, textMuted, dangerText } = THEME_COLORS[themeName];
  return { surface, text, textMuted, dangerText };
}

const LIGHT_COLORS = {
  ...getAnnotationColors('light'),
  arrow: '#D9601A',
  outline: '#4A3829',
  backdrop: '#F3EAD8',
  ground: '#E3D3B4',
  lightSkin: '#EDBF9A',
  darkSkin: '#C48A5E',
  lightHair: '#7A5133',
  darkHair: '#35271F',
  greenTop: '#4A836B',
  greenTrousers: '#2F5143',
  yellowTop: '#E3AC4A',
  brownTrousers: '#86735C',
  blueTop: '#5E8CB0',
  boot: '#574436',
  dressing: '#FFFFFF',
  bandage: '#F4E7CE',
  blood: '#C22D25',
  inflammation: '#E8806C',
  water: '#6FB5D9',
  ice: '#D3EBF5',
  metal: '#B7B9B6',
  gear: '#42474B',
  wood: '#A9763F',
  foliage: '#8FB299',
  blanket: '#EE8A47',
  light: '#FAD566',
};

export type IllustrationColor = keyof typeof LIGHT_COLORS;
export type IllustrationColors = Record<IllustrationColor, string>;

const DARK_COLORS: IllustrationColors = {
  ...LIGHT_COLORS,
  ...getAnnotationColors('dark'),
  arrow: '#F5853C',
  outline: '#17120E',
  backdrop: '#41382E',
  ground: '#4C4135',
  darkHair: '#211813',
  greenTrousers: '#386150',
  brownTrousers: '#98846A',
  boot: '#7A5C43',
  dressing: '#F3ECE0',
  bandage: '#E6D6B8',
  water: '#5A9FC4',
  gear: '#646C73',
  foliage: '#6C9179',
};

/** Bright outlines on dim fills, since hue cannot separate the shapes. */
const NIGHT_COLORS: IllustrationColors = {
  ...getAnnotationColors('night'),
  arrow: '#FF5A47',
  outline: '#D8382A',
  backdrop: '#210303',
  ground: '#2E0605',
  lightSkin: '#5A0E0A',
  darkSkin: '#440A07',
  lightHair: '#240404',
  darkHair: '#000000',
  greenTop: '#1C0302',
  greenTrousers: '#0D0101',
  yellowTop: '#3A0806',
  brownTrousers: '#240404',
  blueTop: '#2E0605',
  boot: '#000000',
  dressing: '#8E1B13',
  bandage: '#7A160F',
  blood: '#FF5A47',
  inflammation: '#A82218',
  water: '#7A160F',
  ice: '#4A0A08',
  metal: '#5A0E0A',
  gear: '#000000',
  wood: '#6E130D',
  foliage: '#2E0605',
  blanket: '#6E130D',
  light: '#A82218',
};

export const ILLUSTRATION_COLORS: Record<ThemeName, IllustrationColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  night: NIGHT_COLORS,
};
