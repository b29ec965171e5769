import type { Feature, Position } from 'geojson';
import { computeDestination } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';
import { unwrapLongitude } from '../bounds';
import { computeMetresPerPixel } from '../camera';
import {
  createCollection,
  createKindFilter,
  createPointFeature,
  createPolygonFeature,
} from './features';
import type { MapOverlay, MapPalette } from './MapOverlay';

const ARC_STEP_DEG = 10;
const HEADING_SECTOR_DEG = 50;
const HEADING_SECTOR_RADIUS_PX = 52;

export interface PositionState {
  fix: LatLon & { accuracyM: number };
  isLive: boolean;
  /** Clockwise from true north. Null when there is no reliable heading. */
  headingDeg: number | null;
  zoom: number;
}

function computeArc(
  center: LatLon,
  radiusM: number,
  startDeg: number,
  sweepDeg: number,
): Position[] {
  return Array.from({ length: sweepDeg / ARC_STEP_DEG + 1 }, (_, index) => {
    const bearingDeg = startDeg + index * ARC_STEP_DEG;
    const { lat, lon } = computeDestination(center, bearingDeg, radiusM);
    return [unwrapLongitude(lon, center.lon), lat];
  });
}

function createFeatures({ fix, headingDeg, zoom }: PositionState): Feature[] {
  const circle = computeArc(fix, fix.accuracyM, 0, 360 - ARC_STEP_DEG);
  const features = [
    createPointFeature(fix, { kind: 'dot' }),
    createPolygonFeature(circle, { kind: 'accuracy' }),
  ];
  if (headingDeg === null) {
    return features;
  }
  const arc = computeArc(
    fix,
    HEADING_SECTOR_RADIUS_PX * computeMetresPerPixel(fix.lat, zoom),
    headingDeg - HEADING_SECTOR_DEG / 2,
    HEADING_SECTOR_DEG,
  );
  return [
    ...features,
    createPolygonFeature([[fix.lon, fix.lat], ...arc], { kind: 'heading' }),
  ];
}

/** A live position is a filled dot, and a stale one is a hollow ring. */
export function buildPositionOverlay(
  state: PositionState | null,
  palette: MapPalette,
): MapOverlay {
  const color = state?.isLive ? palette.position : palette.stalePosition;
  return {
    id: 'position',
    data: createCollection(state ? createFeatures(state) : []),
    layers: [
      {
        id: 'positionAccuracy',
        type: 'fill',
        filter: createKindFilter('accuracy'),
        style: { fillColor: color, fillOpacity: 0.2 },
      },
      {
        id: 'positionHeading',
        type: 'fill',
        filter: createKindFilter('heading'),
        style: { fillColor: color, fillOpacity: 0.38 },
      },
      {
        id: 'positionDot',
        type: 'circle',
        filter: createKindFilter('dot'),
        style: {
          circleRadius: 8,
          circleColor: state?.isLive ? color : palette.casing,
          circleStrokeColor: state?.isLive ? palette.casing : color,
          circleStrokeWidth: 3,
        },
      },
    ],
  };
}
