import type { MapPalette } from '../../domain/map/overlays/MapOverlay';
import { MAP_PALETTES } from '../../theme/mapPalettes';
import { useTheme } from '../../theme/theme';

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useTheme().name];
}
