import type { LayerSpecification } from 'maplibre-gl';
import type { MapLayer } from '../../../src/domain/map/overlays/MapOverlay';
import { FONT_FAMILIES } from '../../../src/theme/typography';

/** The others are paint properties. */
const LAYOUT_PROPERTY_PATTERN =
  /^(line-(cap|join)|icon-.+|text-(field|font|size|anchor|offset))$/;

/** Converts an overlay's layer to the form of the style specification. */
export function toStyleLayer(
  { id, type, filter, minZoom = 0, style }: MapLayer,
  source: string,
): LayerSpecification {
  const font = type === 'text' && { textFont: [FONT_FAMILIES.bodyStrong] };
  const layout: Record<string, unknown> = {};
  const paint: Record<string, unknown> = {};
  for (const [key, value] of Object.entries({ ...style, ...font })) {
    const name = key.replace(/[A-Z]/g, '-$&').toLowerCase();
    (LAYOUT_PROPERTY_PATTERN.test(name) ? layout : paint)[name] = value;
  }
  return {
    id,
    source,
    type: type === 'icon' || type === 'text' ? 'symbol' : type,
    minzoom: minZoom,
    filter: filter ?? true,
    layout,
    paint,
  };
}
