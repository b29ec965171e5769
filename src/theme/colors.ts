const LIGHT_COLORS = {
  backgroundTop: '#F6F0E4',
  backgroundBottom: '#EBDDC4',
  surface: '#FFFBF3',
  surfaceMuted: '#EFE5D2',
  border: '#DCCBAE',
  text: '#211C16',
  textMuted: '#63574A',
  tileTop: '#F3CE98',
  tileBottom: '#DDB47C',
  accent: '#F5853C',
  onAccent: '#211C16',
  accentText: '#9A4208',
  successText: '#2C5A48',
  successSurface: '#B4CABD',
  warningText: '#7A4E00',
  warningSurface: '#FCE9B8',
  dangerText: '#B9281F',
  dangerSurface: '#FBE0DA',
  danger: '#C22D25',
  onDanger: '#FFFFFF',
  shadow: '#5A3C1433',
  backdrop: '#211C1680',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  backgroundTop: '#1B1815',
  backgroundBottom: '#28221C',
  surface: '#302922',
  surfaceMuted: '#3B332A',
  border: '#4C4135',
  text: '#F3ECE0',
  textMuted: '#BCAF9C',
  tileTop: '#5C4830',
  tileBottom: '#483826',
  accent: '#F5853C',
  onAccent: '#211C16',
  accentText: '#FFA769',
  successText: '#A5CDB9',
  successSurface: '#35493F',
  warningText: '#F5CC70',
  warningSurface: '#433516',
  dangerText: '#FF9186',
  dangerSurface: '#4A2521',
  danger: '#C22D25',
  onDanger: '#FFFFFF',
  shadow: '#00000066',
  backdrop: '#000000A6',
};

/** Red on black preserves dark adaptation. */
const NIGHT_COLORS: Colors = {
  backgroundTop: '#000000',
  backgroundBottom: '#000000',
  surface: '#170202',
  surfaceMuted: '#240404',
  border: '#4A0A08',
  text: '#FF5A47',
  textMuted: '#EE4030',
  tileTop: '#240404',
  tileBottom: '#170202',
  accent: '#EE4030',
  onAccent: '#000000',
  accentText: '#FF5A47',
  successText: '#FF5A47',
  successSurface: '#240404',
  warningText: '#FF5A47',
  warningSurface: '#240404',
  dangerText: '#FF5A47',
  dangerSurface: '#240404',
  danger: '#5A0A06',
  onDanger: '#FF5A47',
  shadow: '#00000000',
  backdrop: '#000000CC',
};

export const THEME_COLORS = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  night: NIGHT_COLORS,
};

export type ThemeName = keyof typeof THEME_COLORS;

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  success: { foreground: 'successText', background: 'successSurface' },
  warning: { foreground: 'warningText', background: 'warningSurface' },
  danger: { foreground: 'dangerText', background: 'dangerSurface' },
};

/** The logo's colours in the light and dark themes. */
export const BRAND_COLORS = {
  dial: '#2C5A48',
  bezel: '#DDB47C',
  northNeedle: '#FFFBF3',
  southNeedle: '#F5853C',
};
