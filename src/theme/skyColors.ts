import { THEME_COLORS } from './colors';
import { useTheme } from './theme';

const SKY_COLORS = {
  nightSky: '#101B30',
  daySky: '#1F4A73',
  horizonGlow: '#7FA8D9',
  /** Darkens the camera image, so that the overlay is legible against a bright sky. */
  cameraScrim: '#0A1220A6',
  ground: '#14120ED9',
  star: '#FFFBF3',
  line: '#B4CABD',
  target: '#FFC08F',
};

const NIGHT_VISION_SKY_COLORS: typeof SKY_COLORS = {
  nightSky: THEME_COLORS.night.backgroundTop,
  daySky: THEME_COLORS.night.backgroundTop,
  horizonGlow: THEME_COLORS.night.border,
  cameraScrim: '#170202CC',
  ground: '#170202E6',
  star: THEME_COLORS.night.text,
  line: THEME_COLORS.night.textMuted,
  target: THEME_COLORS.night.text,
};

/** The sky is dark in every theme. */
export function useSkyColors(): typeof SKY_COLORS {
  return useTheme().name === 'night' ? NIGHT_VISION_SKY_COLORS : SKY_COLORS;
}
