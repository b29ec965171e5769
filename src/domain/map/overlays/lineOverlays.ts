import type { Polyline } from '../../track/simplifyTrack';
import {
  createCollection,
  createKindFilter,
  createLineFeatures,
  createPointFeature,
} from './features';
import type { MapLayer, MapOverlay, MapPalette } from './MapOverlay';

const LINE_STYLE = { lineWidth: 4, lineJoin: 'round' } as const;

function createCasingLayer(overlayId: string, palette: MapPalette): MapLayer {
  return {
    id: `${overlayId}Casing`,
    type: 'line',
    style: { ...LINE_STYLE, lineColor: palette.casing, lineWidth: 7.5 },
  };
}

/** A live track has two overlays, so that a fix replaces only the short `trackTail`. */
export function buildTrackOverlay(
  id: 'track' | 'trackTail',
  lines: readonly Polyline[],
  palette: MapPalette,
): MapOverlay {
  return {
    id,
    data: createCollection(createLineFeatures(lines)),
    layers: [
      createCasingLayer(id, palette),
      {
        id: `${id}Line`,
        type: 'line',
        style: { ...LINE_STYLE, lineColor: palette.track, lineCap: 'round' },
      },
    ],
  };
}

/** Thinner than the live track. */
export function buildRecentTripOverlay(
  lines: readonly Polyline[],
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'recentTrips',
    data: createCollection(createLineFeatures(lines)),
    layers: [
      {
        id: 'recentTripsLine',
        type: 'line',
        style: { ...LINE_STYLE, lineColor: palette.track, lineWidth: 2 },
      },
    ],
  };
}

/** Dashed, so that a planned route differs from a walked track without colour. */
export function buildRouteOverlay(
  lines: readonly Polyline[],
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'routes',
    data: createCollection(createLineFeatures(lines)),
    layers: [
      createCasingLayer('routes', palette),
      {
        id: 'routesLine',
        type: 'line',
        style: {
          ...LINE_STYLE,
          lineColor: palette.route,
          lineDasharray: [2.5, 1],
        },
      },
    ],
  };
}

/** A ring at the start of a saved track and a disc at its finish. */
export function buildEndpointOverlay(
  lines: readonly Polyline[],
  palette: MapPalette,
): MapOverlay {
  const start = lines[0]?.[0];
  const finish = lines.at(-1)?.at(-1);
  return {
    id: 'endpoints',
    data: createCollection(
      start && finish
        ? [
            createPointFeature(start, { kind: 'start' }),
            createPointFeature(finish, { kind: 'finish' }),
          ]
        : [],
    ),
    layers: [
      {
        id: 'trackFinish',
        type: 'circle',
        filter: createKindFilter('finish'),
        style: {
          circleRadius: 7,
          circleColor: palette.label,
          circleStrokeColor: palette.casing,
          circleStrokeWidth: 2,
        },
      },
      {
        id: 'trackStart',
        type: 'circle',
        filter: createKindFilter('start'),
        style: {
          circleRadius: 4,
          circleColor: palette.onWaypoint,
          circleStrokeColor: palette.waypoint,
          circleStrokeWidth: 4,
        },
      },
    ],
  };
}
