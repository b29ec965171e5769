import type { FeatureCollection } from 'geojson';

// The subset of the Mapbox style specification that the overlays use, with the
// property names of @rnmapbox/maps.
type FeatureProperty = ['get', string];
export type ZoomStep = ['step', ['zoom'], number, number, number];
export type KindFilter = ['==', ['get', 'kind'], string];

interface LayerStyles {
  fill: { fillColor: string; fillOpacity: number };
  line: {
    lineColor: string;
    lineWidth: number;
    lineCap?: 'round';
    lineJoin?: 'round';
    lineDasharray?: number[];
  };
  circle: {
    circleRadius: number | ZoomStep;
    circleColor: string;
    circleOpacity?: number;
    circleStrokeColor: string;
    circleStrokeWidth: number | ZoomStep;
  };
  icon: { iconImage: FeatureProperty; iconPadding: number };
  text: {
    textField: FeatureProperty;
    textSize: number;
    textAnchor: 'top';
    textOffset: [number, number];
    textColor: string;
    textHaloColor: string;
    textHaloWidth: number;
  };
}

export type MapLayer = {
  [Type in keyof LayerStyles]: {
    id: string;
    type: Type;
    minZoom?: number;
    filter?: KindFilter;
    style: LayerStyles[Type];
  };
}[keyof LayerStyles];

/** One GeoJSON source and the layers that draw it, bottom first. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: MapLayer[];
  /** A press reports the `id` property of the feature. */
  isPressable?: boolean;
}

export interface MapPalette {
  /** The background while the base map is disabled. */
  blank: string;
  dimmer: string;
  dimmerOpacity: number;
  casing: string;
  track: string;
  route: string;
  position: string;
  stalePosition: string;
  waypoint: string;
  dangerWaypoint: string;
  onWaypoint: string;
  marker: string;
  label: string;
  labelHalo: string;
  labelSize: number;
}
