import type { MapPalette } from '../domain/map/overlays/MapOverlay';
import { THEME_COLORS, type ThemeName } from './colors';
import { getTextStyle } from './typography';

const { light, dark, night } = THEME_COLORS;

const LIGHT_PALETTE: MapPalette = {
  blank: light.surfaceMuted,
  dimmer: dark.backgroundTop,
  dimmerOpacity: 0,
  casing: light.surface,
  track: '#E85D0C',
  route: '#8A2BA8',
  position: '#1C6BD9',
  stalePosition: light.textMuted,
  waypoint: light.successText,
  dangerWaypoint: light.danger,
  onWaypoint: light.surface,
  marker: light.danger,
  label: light.text,
  labelHalo: light.surface,
  labelSize: getTextStyle('captionStrong', 1).fontSize,
};

export const MAP_PALETTES: Record<ThemeName, MapPalette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...LIGHT_PALETTE,
    blank: dark.backgroundTop,
    dimmerOpacity: 0.48,
    casing: dark.backgroundTop,
    track: dark.accent,
    route: '#E3A9F7',
    position: '#6FB1FF',
    stalePosition: dark.text,
    marker: dark.dangerText,
    label: dark.text,
    labelHalo: dark.backgroundTop,
  },
  night: {
    ...LIGHT_PALETTE,
    blank: night.backgroundTop,
    dimmer: '#2A0000',
    dimmerOpacity: 0.78,
    casing: night.backgroundTop,
    track: night.text,
    route: night.textMuted,
    position: night.text,
    stalePosition: night.textMuted,
    waypoint: night.surface,
    dangerWaypoint: night.danger,
    onWaypoint: night.text,
    marker: night.text,
    label: night.text,
    labelHalo: night.backgroundTop,
  },
};
