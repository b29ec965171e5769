import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import { seedRoute } from '../../../dev/sampleData/seedRoutes';
import { seedRecording } from '../../../dev/sampleData/seedTrips';
import { seedSampleWaypoints } from '../../../dev/sampleData/seedWaypoints';
import {
  findGeometry,
  measureSectorBearingDeg,
} from '../../../test/support/map/mapFeatures';
import { renderMapScreen } from '../../../test/support/map/renderMapScreen';
import { LONDON } from '../../../test/support/positions';
import { pressButton, runInAct } from '../../../test/support/renderApp';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

/** Magnetic north is 15° east of true north here. */
const SEATTLE = { lat: 47.6, lon: -122.3 };

function moveToPosition({ clock, location }, position) {
  return runInAct(async () => {
    location.emitFix(position);
    await clock.advanceBy(1000);
  });
}

describe('camera', () => {
  it('follows the position', async () => {
    const { services, map } = await renderMapScreen();

    await moveToPosition(services, LONDON);

    expect(map.camera).toMatchObject({ center: LONDON, zoom: 13.5 });
  });

  it('stays where the user panned', async () => {
    const { services, map } = await renderMapScreen();
    await runInAct(() => map.simulateGesture({ center: LONDON }));

    await moveToPosition(services, DEFAULT_POSITION);

    expect(screen.getByText('9C3XGV2G+75')).toBeVisible();
  });

  it('returns to the position on request', async () => {
    const { map } = await renderMapScreen();
    await runInAct(() => map.simulateGesture({ center: LONDON }));

    await pressButton('Follow my position');

    expect(map.camera.center).toEqual(DEFAULT_POSITION);
  });

  it('returns a rotated map to north up', async () => {
    const { map } = await renderMapScreen();
    await runInAct(() => map.simulateGesture({ bearingDeg: 70 }));

    await pressButton('North up');

    expect(map.camera.bearingDeg).toBe(0);
  });

  it('turns to the true heading', async () => {
    const { services, map } = await renderMapScreen();
    await moveToPosition(services, SEATTLE);

    await pressButton('Turn map as I turn');

    expect(map.camera.bearingDeg).toBe(15);
  });

  it('stays on a marker that arrives while the map is open', async () => {
    const { services, navigation, map } = await renderMapScreen();
    const marker = { ...LONDON, name: 'Clock', elevationM: null };

    await runInAct(() => navigation.navigate('Map', { marker }));
    await moveToPosition(services, DEFAULT_POSITION);

    expect(map.camera.center).toEqual(LONDON);
  });

  it('centres on a requested route and draws it', async () => {
    const points = createWalkPoints(500, () => ({ lon: 10 }));
    const { navigation, map } = await renderMapScreen((services) =>
      seedRoute(services, { id: 'route', name: 'Route' }, points),
    );

    await runInAct(() => navigation.navigate('Map', { routeIds: ['route'] }));

    await waitFor(() => expect(map.camera.center.lon).toBeCloseTo(10));
    expect(map.getFeatures('routes')).toHaveLength(1);
  });
});

describe('position', () => {
  it('points the heading sector by true north', async () => {
    const { services, map } = await renderMapScreen();

    await moveToPosition(services, SEATTLE);

    expect(measureSectorBearingDeg(map.getFeatures('position'))).toBeCloseTo(
      15,
      1,
    );
  });

  it('draws no heading from an uncalibrated compass', async () => {
    const { services, map } = await renderMapScreen(({ orientation }) => {
      orientation.accuracy = 'unreliable';
    });

    await runInAct(() => services.clock.advanceBy(5000));

    expect(
      findGeometry(map.getFeatures('position'), 'heading'),
    ).toBeUndefined();
  });

  it('flags a stale fix and changes its dot', async () => {
    const { services, map } = await renderMapScreen();
    const liveLayers = map.getOverlay('position').layers;

    await runInAct(() => services.clock.skipBy(3 * MS_PER_MINUTE));

    expect(screen.getByText('Stale position')).toBeVisible();
    expect(map.getOverlay('position').layers).not.toEqual(liveLayers);
  });

  it('centres on a region without a dot when location is denied', async () => {
    const { map } = await renderMapScreen((services) => {
      services.permissions.statuses.location = 'denied';
      seedRegion(services);
    });

    expect(map.getFeatures('position')).toEqual([]);
    expect(map.camera.center.lat).toBeCloseTo(36.515);
  });
});

describe('offline coverage', () => {
  it('draws the position, track and waypoints with no tiles', async () => {
    const { map } = await renderMapScreen((services) => {
      seedSampleWaypoints(services);
      return seedRecording(services);
    });

    expect(screen.getByText('No offline map here')).toBeVisible();
    expect(map.props.isBaseMapEnabled).toBe(false);
    expect(findGeometry(map.getFeatures('position'), 'dot')).toBeDefined();
    expect(map.getFeatures('waypoints')).toHaveLength(6);
    await waitFor(() => expect(map.getFeatures('track')).toHaveLength(1));
  });

  it('shows the banner after panning out of a region', async () => {
    const { map } = await renderMapScreen(seedRegion);
    expect(screen.queryByText('No offline map here')).toBeNull();

    await runInAct(() => map.simulateGesture({ center: LONDON }));

    expect(screen.getByText('No offline map here')).toBeVisible();
  });

  it('does not count a partly downloaded region', async () => {
    await renderMapScreen((services) =>
      seedRegion(services, { state: 'queued', progress: 0.9 }),
    );

    expect(screen.getByText('No offline map here')).toBeVisible();
  });

  it('changes to the blank map when a connection does not deliver the style', async () => {
    const { map } = await renderMapScreen(({ network }) =>
      network.setOnline(true),
    );

    await runInAct(() => map.props.onBaseMapError());

    expect(map.props.isBaseMapEnabled).toBe(false);
    expect(screen.getByText('No offline map here')).toBeVisible();
  });

  it('never abandons a downloaded map after a loading error', async () => {
    const { map } = await renderMapScreen(seedRegion);

    await runInAct(() => map.props.onBaseMapError());

    expect(map.props.isBaseMapEnabled).toBe(true);
  });

  it('explains a build with no token and creates no map view', async () => {
    const { map } = await renderMapScreen(({ tiles }) => {
      tiles.isConfigured = false;
    });

    expect(screen.getByText('Maps are not set up')).toBeVisible();
    expect(map).toBeUndefined();
  });
});

describe('waypoints and menu', () => {
  it('saves a waypoint at a long press', async () => {
    const { map } = await renderMapScreen();

    await runInAct(() => map.props.onLongPress(LONDON));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Clock');
    await pressButton('Save waypoint');

    expect(map.getFeatures('waypointLabels')).toMatchObject([
      {
        properties: { name: 'Clock' },
        geometry: { coordinates: [LONDON.lon, LONDON.lat] },
      },
    ]);
  });

  it('opens a pressed waypoint', async () => {
    const { map } = await renderMapScreen(seedSampleWaypoints);

    await runInAct(() => map.props.onFeaturePress('spring'));

    expect(
      await screen.findByRole('heading', { name: 'Spring' }),
    ).toBeOnTheScreen();
  });

  it.each([
    [/^Offline maps/, 'Regions'],
    [/^Waypoints/, 'Waypoints'],
    [/^Routes,/, 'Routes'],
    [/^Import GPX/, 'GpxImport'],
  ])('leads from %s to %s', async (name, expectedRoute) => {
    const { navigation } = await renderMapScreen();

    await pressButton('Map menu');
    await pressButton(name);

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });
});
