import '@rnmapbox/maps/setup-jest';
import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { SAMPLE_WAYPOINTS } from '../../../dev/sampleData/seedWaypoints';
import { createCamera } from '../../domain/map/camera';
import { buildDimmerOverlay } from '../../domain/map/overlays/areaOverlays';
import { buildRouteOverlay } from '../../domain/map/overlays/lineOverlays';
import {
  buildLabelOverlay,
  buildWaypointOverlay,
} from '../../domain/map/overlays/pointOverlays';
import { buildPositionOverlay } from '../../domain/map/overlays/positionOverlay';
import { MAP_PALETTES } from '../../theme/mapPalettes';
import { MapboxMapView } from './MapboxMapView';
import { STYLE_TIMEOUT_MS } from './useBaseMapLoading';

jest.mock('react-native-config', () => ({ MAPBOX_ACCESS_TOKEN: 'pk.test' }));
jest.useFakeTimers();

const { RNMBXModule } = NativeModules;
const palette = MAP_PALETTES.light;
const WAYPOINT_OVERLAY = buildWaypointOverlay(
  SAMPLE_WAYPOINTS,
  () => 'tent',
  palette,
);

beforeAll(() => {
  RNMBXModule.setAccessToken.mockResolvedValue(null);
  RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
});

function createProps(overrides = {}) {
  return {
    initialCamera: createCamera(DEFAULT_POSITION),
    isBaseMapEnabled: true,
    isRotationEnabled: true,
    overlays: [WAYPOINT_OVERLAY],
    iconNames: ['tent'],
    palette,
    attributionBottomPx: 80,
    onCameraChange: jest.fn(),
    onBaseMapError: jest.fn(),
    onLongPress: jest.fn(),
    onFeaturePress: jest.fn(),
    ...overrides,
  };
}

async function renderMap(overrides = {}) {
  const props = createProps(overrides);
  render(<MapboxMapView {...props} />);
  await act(flushMicrotasks);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return props;
}

function emitNativeEvent(componentName, handlerName, nativeEvent) {
  act(() =>
    screen.UNSAFE_getByType(componentName).props[handlerName]({ nativeEvent }),
  );
}

function emitMapChange(type) {
  emitNativeEvent('RNMBXMapView', 'onMapChange', { type, payload: {} });
}

describe('MapboxMapView', () => {
  it('sets the token and turns telemetry off before it creates the map', async () => {
    render(<MapboxMapView {...createProps()} />);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();

    await act(flushMicrotasks);

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(screen.UNSAFE_queryByType(MapView)).not.toBeNull();
  });

  it('starts at the initial camera, longitude first', async () => {
    await renderMap();

    const { defaultStop } = screen.UNSAFE_getByType('RNMBXCamera').props;
    expect(
      JSON.parse(defaultStop.centerCoordinate).geometry.coordinates,
    ).toEqual([DEFAULT_POSITION.lon, DEFAULT_POSITION.lat]);
  });

  it('uses a style with no sources when the base map is disabled', async () => {
    await renderMap({ isBaseMapEnabled: false });

    const { styleURL } = screen.UNSAFE_getByType('RNMBXMapView').props;
    expect(JSON.parse(styleURL).sources).toEqual({});
  });

  it.each([
    ['RNMBXFillLayer', 'fillOpacity', buildDimmerOverlay(palette)],
    ['RNMBXLineLayer', 'lineDasharray', buildRouteOverlay([], palette)],
    ['RNMBXCircleLayer', 'circleRadius', buildPositionOverlay(null, palette)],
    ['RNMBXSymbolLayer', 'iconImage', WAYPOINT_OVERLAY],
    [
      'RNMBXSymbolLayer',
      'textFont',
      buildLabelOverlay('markerLabel', [], palette),
    ],
  ])(
    'creates a native %s with %s',
    async (componentName, property, overlay) => {
      await renderMap({ overlays: [overlay] });

      const { sourceID, reactStyle } = screen
        .UNSAFE_getAllByType(componentName)
        .at(-1).props;
      expect(sourceID).toBe(overlay.id);
      expect(reactStyle).toHaveProperty(property);
    },
  );

  it('does not serialize an unchanged overlay again', async () => {
    const toJSON = jest.fn(() => WAYPOINT_OVERLAY.data);
    const overlay = { ...WAYPOINT_OVERLAY, data: { toJSON } };
    await renderMap({ overlays: [overlay] });

    screen.rerender(
      <MapboxMapView {...createProps({ overlays: [overlay] })} />,
    );

    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  it('reports a gesture with the longitude wrapped', async () => {
    const { onCameraChange } = await renderMap();

    emitNativeEvent('RNMBXMapView', 'onCameraChanged', {
      payload: JSON.stringify({
        properties: { center: [190, -16], zoom: 12, heading: 30, pitch: 0 },
        gestures: { isGestureActive: true },
      }),
    });

    expect(onCameraChange).toHaveBeenCalledWith(
      { center: { lat: -16, lon: -170 }, zoom: 12, bearingDeg: 30 },
      true,
    );
  });

  it('reports the position of a long press', async () => {
    const { onLongPress } = await renderMap();

    emitNativeEvent('RNMBXMapView', 'onLongPress', {
      payload: {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [-84.25, 36.5] },
      },
    });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 36.5, lon: -84.25 });
  });

  it('reports the nearest of the pressed features', async () => {
    const { onFeaturePress } = await renderMap();
    const { id, lat, lon } = SAMPLE_WAYPOINTS[2];

    emitNativeEvent('RNMBXShapeSource', 'onMapboxShapeSourcePress', {
      payload: {
        features: WAYPOINT_OVERLAY.data.features,
        coordinates: { latitude: lat, longitude: lon },
        point: { x: 10, y: 10 },
      },
    });

    expect(onFeaturePress).toHaveBeenCalledWith(id);
  });

  it('reports an error that precedes the style', async () => {
    const { onBaseMapError } = await renderMap();

    emitMapChange('MapLoadingError');

    expect(onBaseMapError).toHaveBeenCalled();
  });

  it('reports a style that does not load in time', async () => {
    const { onBaseMapError } = await renderMap();

    jest.advanceTimersByTime(STYLE_TIMEOUT_MS);

    expect(onBaseMapError).toHaveBeenCalled();
  });

  it('ignores a tile error once the style has loaded', async () => {
    const { onBaseMapError } = await renderMap();
    emitMapChange('DidFinishLoadingStyle');

    emitMapChange('MapLoadingError');
    jest.advanceTimersByTime(STYLE_TIMEOUT_MS);

    expect(onBaseMapError).not.toHaveBeenCalled();
  });
});
