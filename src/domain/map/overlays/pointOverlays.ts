import type { LatLon } from '../../geodesy/LatLon';
import { createCollection, createPointFeature } from './features';
import type { MapOverlay, MapPalette } from './MapOverlay';

/** Below this zoom a waypoint is a small dot with no icon or name. */
const ICON_MIN_ZOOM = 11;

export function buildWaypointOverlay<Waypoint extends LatLon & { id: string }>(
  waypoints: readonly Waypoint[],
  getIconName: (waypoint: Waypoint) => string,
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'waypoints',
    isPressable: true,
    data: createCollection(
      waypoints.map((waypoint) =>
        createPointFeature(waypoint, {
          id: waypoint.id,
          icon: getIconName(waypoint),
        }),
      ),
    ),
    layers: [
      {
        id: 'waypointDisc',
        type: 'circle',
        style: {
          circleRadius: ['step', ['zoom'], 4, ICON_MIN_ZOOM, 15],
          circleColor: palette.waypoint,
          circleStrokeColor: palette.onWaypoint,
          circleStrokeWidth: ['step', ['zoom'], 1, ICON_MIN_ZOOM, 2],
        },
      },
      {
        id: 'waypointIcon',
        type: 'icon',
        minZoom: ICON_MIN_ZOOM,
        style: { iconImage: ['get', 'icon'], iconPadding: 0 },
      },
    ],
  };
}

/**
 * Names have their own source, because a source with text waits for its fonts,
 * and those are absent offline until a region has been downloaded.
 */
export function buildLabelOverlay(
  id: 'waypointLabels' | 'markerLabel',
  positions: readonly (LatLon & { name: string })[],
  palette: MapPalette,
): MapOverlay {
  return {
    id,
    data: createCollection(
      positions.map((position) =>
        createPointFeature(position, { name: position.name }),
      ),
    ),
    layers: [
      {
        id: `${id}Text`,
        type: 'text',
        minZoom: ICON_MIN_ZOOM,
        style: {
          textField: ['get', 'name'],
          textSize: palette.labelSize,
          textAnchor: 'top',
          textOffset: [0, 19 / palette.labelSize],
          textColor: palette.label,
          textHaloColor: palette.labelHalo,
          textHaloWidth: 1.5,
        },
      },
    ],
  };
}

/** Highlights one position. Its ring is wider than a waypoint's disc. */
export function buildMarkerOverlay(
  position: LatLon | undefined,
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'marker',
    data: createCollection(position ? [createPointFeature(position, {})] : []),
    layers: [
      {
        id: 'markerRing',
        type: 'circle',
        style: {
          circleRadius: 19,
          circleColor: palette.marker,
          circleOpacity: 0.15,
          circleStrokeColor: palette.marker,
          circleStrokeWidth: 2,
        },
      },
      {
        id: 'markerDot',
        type: 'circle',
        style: {
          circleRadius: 6,
          circleColor: palette.marker,
          circleStrokeColor: palette.casing,
          circleStrokeWidth: 2,
        },
      },
    ],
  };
}
