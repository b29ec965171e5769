import type { LatLon } from '../../geodesy/LatLon';
import {
  createCollection,
  createKindFilter,
  createPointFeature,
} from './features';
import type { MapLayer, MapOverlay, MapPalette } from './MapOverlay';

/** Below this zoom a waypoint is a small dot with no icon or name. */
const ICON_MIN_ZOOM = 11;

function createDiscLayer(
  id: string,
  color: string,
  palette: MapPalette,
): MapLayer {
  return {
    id,
    type: 'circle',
    style: {
      circleRadius: ['step', ['zoom'], 4, ICON_MIN_ZOOM, 15],
      circleColor: color,
      circleStrokeColor: palette.onWaypoint,
      circleStrokeWidth: ['step', ['zoom'], 1, ICON_MIN_ZOOM, 2],
    },
  };
}

export function buildWaypointOverlay<
  Waypoint extends LatLon & { id: string; icon: string },
>(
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
          kind: waypoint.icon,
          icon: getIconName(waypoint),
        }),
      ),
    ),
    layers: [
      createDiscLayer('waypointDisc', palette.waypoint, palette),
      {
        ...createDiscLayer('dangerDisc', palette.dangerWaypoint, palette),
        filter: createKindFilter('danger'),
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

/** The point of a track that its elevation chart has selected. */
export function buildHighlightOverlay(
  position: LatLon | undefined,
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'highlight',
    data: createCollection(position ? [createPointFeature(position, {})] : []),
    layers: [
      {
        id: 'highlightDot',
        type: 'circle',
        style: {
          circleRadius: 7,
          circleColor: palette.track,
          circleStrokeColor: palette.casing,
          circleStrokeWidth: 3,
        },
      },
    ],
  };
}
