import type { Ref } from 'react';
import type { IconName } from '../components/Icon';
import type { LatLon } from '../domain/geodesy/LatLon';
import type { Camera } from '../domain/map/camera';
import type { MapOverlay, MapPalette } from '../domain/map/overlays/MapOverlay';

export const MAP_ICON_SIZE_PX = 18;

export interface MapHandle {
  /** Replaces the animation in progress. */
  moveCamera(changes: Partial<Camera>, durationMs: number): void;
}

/** The map renderer. It fills its parent. Reported longitudes are within ±180. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  /** When false, the overlays are drawn on a blank ground that needs no download. */
  isBaseMapEnabled: boolean;
  isRotationEnabled: boolean;
  /**
   * Bottom first, with the same ids on every render. An overlay is sent to the
   * renderer only when its identity changes.
   */
  overlays: readonly MapOverlay[];
  /** The icons that the overlays name. */
  iconNames: readonly IconName[];
  palette: MapPalette;
  /** Distance from the bottom edge to the attribution, which is at the left. */
  attributionBottomPx: number;
  onCameraChange(camera: Camera, isGesture: boolean): void;
  /** The base map's style failed to load, or timed out. */
  onBaseMapError(): void;
  onLongPress?(position: LatLon): void;
  onFeaturePress?(featureId: string): void;
}
