import type { Material, Shade } from '../domain/knots/Stroke';
import type { ThemeName } from './colors';

export type KnotColors = Record<Material, Record<Shade, string>>;

function createShades(
  outline: string,
  dark: string,
  base: string,
  light: string,
): Record<Shade, string> {
  return { outline, dark, base, light };
}

const LIGHT_COLORS: KnotColors = {
  rope: createShades('#4A3418', '#C29A5C', '#E3C28A', '#F6E3BA'),
  activeRope: createShades('#5E2404', '#D5621A', '#F5853C', '#FFBC86'),
  secondaryRope: createShades('#1C3444', '#5F8BA6', '#86B0C8', '#BCD9E8'),
  activeSecondaryRope: createShades('#0A2850', '#1763B8', '#2F88E6', '#86C0FA'),
  wood: createShades('#33200F', '#6E4828', '#8F6239', '#C99C68'),
  marker: createShades('#211C16', '#211C16', '#2C5A48', '#FFFFFF'),
};

/** The night theme tells the materials apart by brightness alone. */
const NIGHT_COLORS: KnotColors = {
  rope: createShades('#000000', '#8A1A12', '#B0271B', '#CC3324'),
  activeRope: createShades('#170202', '#D83626', '#FF4A38', '#FF5A47'),
  secondaryRope: createShades('#C42E20', '#240404', '#3A0706', '#4A0A08'),
  activeSecondaryRope: createShades('#FF5A47', '#4A0A08', '#5A0A06', '#7A140E'),
  wood: createShades('#7A140E', '#240404', '#330605', '#4A0A08'),
  marker: createShades('#000000', '#6A0F0A', '#FF5A47', '#FF5A47'),
};

export const KNOT_COLORS: Record<ThemeName, KnotColors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    marker: { ...LIGHT_COLORS.marker, dark: '#FFFFFF', base: '#A5CDB9' },
  },
  night: NIGHT_COLORS,
};
