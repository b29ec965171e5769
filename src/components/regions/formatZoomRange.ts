import type { ZoomRange } from '../../domain/map/regionRules';

export function formatZoomRange({ minZoom, maxZoom }: ZoomRange): string {
  return minZoom === maxZoom ? `Zoom ${minZoom}` : `Zoom ${minZoom}–${maxZoom}`;
}
