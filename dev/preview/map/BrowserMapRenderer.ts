import glyphCodes from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  MapLibreMap,
  type GeoJSONSource,
  type LngLat,
  type MapMouseEvent,
} from 'maplibre-gl';
import type { IconName } from '../../../src/components/Icon';
import type { LatLon } from '../../../src/domain/geodesy/LatLon';
import {
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type Camera,
} from '../../../src/domain/map/camera';
import { findNearestFeatureId } from '../../../src/domain/map/overlays/findNearestFeatureId';
import type { MapOverlay } from '../../../src/domain/map/overlays/MapOverlay';
import {
  MAP_ICON_SIZE_PX,
  type MapHandle,
  type MapViewProps,
} from '../../../src/services/MapViewProps';
import {
  createTerrainStyle,
  LAND_COLOR,
  TERRAIN_SOURCE_IDS,
} from './terrainStyle';
import { toStyleLayer } from './toStyleLayer';

const LONG_PRESS_DELAY_MS = 500;
const ICON_PIXEL_RATIO = 2;

function toLatLon(position: LngLat): LatLon {
  return { lat: position.lat, lon: position.wrap().lng };
}

function drawIcon(name: IconName, color: string): ImageData {
  const sizePx = MAP_ICON_SIZE_PX * ICON_PIXEL_RATIO;
  const context = new OffscreenCanvas(sizePx, sizePx).getContext('2d');
  if (context === null) {
    throw new Error(`No 2D canvas context is available for icon ${name}`);
  }
  context.font = `${sizePx}px MaterialDesignIcons`;
  context.textBaseline = 'top';
  context.fillStyle = color;
  context.fillText(String.fromCodePoint(glyphCodes[name]), 0, 0);
  return context.getImageData(0, 0, sizePx, sizePx);
}

/** Draws `MapViewProps` with MapLibre. The container has `data-rendering` until the picture is complete. */
export class BrowserMapRenderer implements MapHandle {
  private readonly map: MapLibreMap;
  private readonly drawnOverlays = new Map<string, MapOverlay>();
  private drawnIconColor: string | null = null;
  private isStyleLoaded = false;
  private longPressTimerId: number | undefined;

  constructor(
    private readonly container: HTMLElement,
    private props: MapViewProps,
  ) {
    const { center, zoom, bearingDeg } = props.initialCamera;
    this.map = new MapLibreMap({
      container,
      style: createTerrainStyle(),
      center,
      zoom,
      bearing: bearingDeg,
      minZoom: MIN_CAMERA_ZOOM,
      maxZoom: MAX_CAMERA_ZOOM,
      maxPitch: 0,
      dragRotate: props.isRotationEnabled,
      keyboard: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    if (!props.isRotationEnabled) {
      this.map.touchZoomRotate.disableRotation();
    }
    this.setRendering(true);
    this.addListeners();
  }

  moveCamera(changes: Partial<Camera>, durationMs: number): void {
    const { center, zoom, bearingDeg } = { ...this.getCamera(), ...changes };
    this.map.easeTo({
      center,
      zoom,
      bearing: bearingDeg,
      duration: durationMs,
    });
  }

  updateProps(props: MapViewProps): void {
    this.props = props;
    if (this.isStyleLoaded) {
      this.map.setPaintProperty(
        'background',
        'background-color',
        props.isBaseMapEnabled ? LAND_COLOR : props.palette.blank,
      );
      this.drawIcons();
      props.overlays.forEach((overlay, index) =>
        this.drawOverlay(overlay, props.overlays[index + 1]),
      );
    }
  }

  reloadTiles(): void {
    if (this.isStyleLoaded) {
      this.setRendering(true);
      TERRAIN_SOURCE_IDS.forEach((id) => this.map.refreshTiles(id));
    }
  }

  removeMap(): void {
    clearTimeout(this.longPressTimerId);
    this.map.remove();
  }

  private addListeners(): void {
    const { map } = this;
    map.on('style.load', () => {
      this.isStyleLoaded = true;
      this.updateProps(this.props);
    });
    map.on('error', ({ error }) => reportError(error));
    map.on('idle', () => this.setRendering(false));
    map.on('move', ({ originalEvent }) => {
      this.setRendering(true);
      this.props.onCameraChange(this.getCamera(), originalEvent !== undefined);
    });
    map.on('click', (event) => this.handleClick(event));
    map.on('mousedown', ({ lngLat }) => {
      this.longPressTimerId = window.setTimeout(
        () => this.props.onLongPress?.(toLatLon(lngLat)),
        LONG_PRESS_DELAY_MS,
      );
    });
    for (const type of ['mouseup', 'dragstart', 'rotatestart'] as const) {
      map.on(type, () => clearTimeout(this.longPressTimerId));
    }
  }

  private getCamera(): Camera {
    return {
      center: toLatLon(this.map.getCenter()),
      zoom: this.map.getZoom(),
      bearingDeg: this.map.getBearing(),
    };
  }

  private handleClick({ point, lngLat }: MapMouseEvent): void {
    const features = this.map
      .queryRenderedFeatures(point)
      .filter(({ source }) => this.drawnOverlays.get(source)?.isPressable);
    const featureId = findNearestFeatureId(features, toLatLon(lngLat));
    if (featureId !== null) {
      this.props.onFeaturePress?.(featureId);
    }
  }

  private drawIcons(): void {
    const color = this.props.palette.onWaypoint;
    if (color === this.drawnIconColor) {
      return;
    }
    this.drawnIconColor = color;
    for (const name of this.props.iconNames) {
      const image = drawIcon(name, color);
      if (this.map.hasImage(name)) {
        this.map.updateImage(name, image);
      } else {
        this.map.addImage(name, image, { pixelRatio: ICON_PIXEL_RATIO });
      }
    }
  }

  private drawOverlay(overlay: MapOverlay, nextOverlay?: MapOverlay): void {
    const { id, data, layers } = overlay;
    const drawnOverlay = this.drawnOverlays.get(id);
    if (overlay === drawnOverlay) {
      return;
    }
    this.drawnOverlays.set(id, overlay);
    this.setRendering(true);
    if (drawnOverlay === undefined) {
      this.map.addSource(id, { type: 'geojson', data });
      layers.forEach((layer) => this.map.addLayer(toStyleLayer(layer, id)));
      return;
    }
    void this.map.getSource<GeoJSONSource>(id)?.setData(data);
    if (JSON.stringify(layers) !== JSON.stringify(drawnOverlay.layers)) {
      for (const layer of layers) {
        this.map.removeLayer(layer.id);
        this.map.addLayer(toStyleLayer(layer, id), nextOverlay?.layers[0]?.id);
      }
    }
  }

  private setRendering(isRendering: boolean): void {
    this.container.toggleAttribute('data-rendering', isRendering);
  }
}
