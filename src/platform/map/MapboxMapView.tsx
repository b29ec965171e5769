import { Camera, MapView, type MapState } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { normalizeSignedAngle } from '../../domain/geodesy/angles';
import type { LatLon } from '../../domain/geodesy/LatLon';
import {
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type Camera as CameraState,
} from '../../domain/map/camera';
import type { MapViewProps } from '../../services/MapViewProps';
import { SPACING } from '../../theme/metrics';
import { getElement } from '../../utils/arrays';
import { logError } from '../../utils/logError';
import { MapboxIcons } from './MapboxIcons';
import { MapboxOverlay } from './MapboxOverlay';
import { initializeMapbox, OUTDOORS_STYLE_URL } from './mapboxSetup';
import { useBaseMapLoading } from './useBaseMapLoading';
import { useStableCallback } from './useStableCallback';

const LOGO_WIDTH_PX = 88;

/** Overlays are added only once a style has loaded, and this one loads with no network. */
function createBlankStyle(color: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [
      { id: 'blank', type: 'background', paint: { 'background-color': color } },
    ],
  });
}

function toLatLon(position: Position): LatLon {
  return {
    lat: getElement(position, 1),
    lon: normalizeSignedAngle(getElement(position, 0)),
  };
}

function toCameraStop({ center, zoom, bearingDeg }: Partial<CameraState>) {
  return {
    centerCoordinate: center && [center.lon, center.lat],
    zoomLevel: zoom,
    heading: bearingDeg,
  };
}

/** `MapView` mounts its children after its first layout, so the handle exists only from then. */
function MapboxCamera({
  ref,
  initialCamera,
}: Pick<MapViewProps, 'ref' | 'initialCamera'>) {
  const cameraRef = useRef<Camera>(null);
  const [defaultSettings] = useState(() => toCameraStop(initialCamera));

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (changes, durationMs) =>
        cameraRef.current?.setCamera({
          ...toCameraStop(changes),
          animationMode: durationMs > 0 ? 'easeTo' : 'none',
          animationDuration: durationMs,
        }),
    }),
    [],
  );

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={defaultSettings}
      minZoomLevel={MIN_CAMERA_ZOOM}
      maxZoomLevel={MAX_CAMERA_ZOOM}
    />
  );
}

export function MapboxMapView({
  ref,
  initialCamera,
  isBaseMapEnabled,
  isRotationEnabled,
  overlays,
  iconNames,
  palette,
  attributionBottomPx: bottom,
  onCameraChange,
  onBaseMapError,
  onLongPress,
  onFeaturePress,
}: MapViewProps) {
  const [isInitialized, setIsInitialized] = useState(false);
  const loadingHandlers = useBaseMapLoading({
    isBaseMapEnabled,
    onBaseMapError,
  });
  const handleFeaturePress = useStableCallback(onFeaturePress);

  useEffect(() => {
    initializeMapbox().then(
      () => setIsInitialized(true),
      (error: unknown) => logError('initializeMapbox', error),
    );
  }, []);

  const handleCameraChange = useStableCallback(
    ({ properties, gestures }: MapState) => {
      const { center, zoom, heading } = properties;
      onCameraChange(
        { center: toLatLon(center), zoom, bearingDeg: heading },
        gestures.isGestureActive,
      );
    },
  );

  if (!isInitialized) {
    return null;
  }
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      {...(isBaseMapEnabled
        ? { styleURL: OUTDOORS_STYLE_URL }
        : { styleJSON: createBlankStyle(palette.blank) })}
      projection="mercator"
      // A SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      rotateEnabled={isRotationEnabled}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: SPACING.md }}
      attributionPosition={{ bottom, left: SPACING.md + LOGO_WIDTH_PX }}
      onCameraChanged={handleCameraChange}
      onLongPress={({ geometry }) =>
        onLongPress?.(toLatLon(geometry.coordinates))
      }
      {...loadingHandlers}
    >
      <MapboxCamera ref={ref} initialCamera={initialCamera} />
      <MapboxIcons iconNames={iconNames} color={palette.onWaypoint} />
      {overlays.map((overlay) => (
        <MapboxOverlay
          key={overlay.id}
          overlay={overlay}
          onFeaturePress={handleFeaturePress}
        />
      ))}
    </MapView>
  );
}
