import { screen } from '@testing-library/react-native';
import { SAMPLE_ROUTE_ID } from '../../dev/sampleData/seedRoutes';
import { SAMPLE_TRIP_ID } from '../../dev/sampleData/seedTrips';
import { SCREENS } from '../../src/navigation/screens';
import { TEXT_UPDATE_INTERVAL_MS } from '../../src/stores/ForegroundServiceStore';
import { createPopulatedServices } from '../support/backup';
import { renderApp, runInAct } from '../support/renderApp';

const PARAMS_BY_ROUTE = {
  FirstAidGuide: { guideId: 'severeBleeding' },
  FollowRoute: { routeId: SAMPLE_ROUTE_ID },
  KnotGuide: { knotId: 'bowline' },
  Retrace: { tripId: SAMPLE_TRIP_ID },
  RouteDetail: { routeId: SAMPLE_ROUTE_ID },
  SightingDetail: { sightingId: 'foxglove' },
  TripDetail: { tripId: SAMPLE_TRIP_ID },
};

/** Guidance continues on a locked phone for as long as its screen is open. */
const GUIDANCE_ROUTES = ['FollowRoute', 'Retrace'];

function listSubscriptions(services) {
  const isHeldByName = {
    audio: services.audio.playingSound !== null,
    camera: services.CameraView.hardware.isRunning,
    foregroundService: services.foregroundService.isRunning,
    keepAwake: services.device.isKeptAwake,
    location: services.location.activeAccuracy !== null,
    orientation: services.orientation.watchCount > 0,
    pressure: services.pressure.watchCount > 0,
    timer: services.clock.pendingTimerCount > 0,
    torch: services.torch.isOn,
  };
  return Object.keys(isHeldByName).filter((name) => isHeldByName[name]);
}

/** Lets the timers that run once expire first. */
async function listBackgroundSubscriptions(services) {
  await runInAct(() => services.lifecycle.setForeground(false));
  await runInAct(() => services.clock.advanceBy(TEXT_UPDATE_INTERVAL_MS));
  const subscriptions = listSubscriptions(services);
  await runInAct(() => services.lifecycle.setForeground(true));
  return subscriptions;
}

it('holds no subscription in the background, on any screen or after visiting all', async () => {
  const { services, navigation } = await renderApp({
    services: await createPopulatedServices(),
  });
  const foregroundSubscriptions = [];
  const leaks = [];

  for (const route of [...Object.keys(SCREENS), 'Home']) {
    await runInAct(() => navigation.navigate(route, PARAMS_BY_ROUTE[route]));
    await runInAct(() => services.location.emitFix());
    expect(screen.queryByText('Something went wrong')).toBeNull();
    foregroundSubscriptions.push(...listSubscriptions(services));
    if (!GUIDANCE_ROUTES.includes(route)) {
      const names = await listBackgroundSubscriptions(services);
      leaks.push(...names.map((name) => `${name} on ${route}`));
    }
    await runInAct(() => navigation.canGoBack() && navigation.goBack());
  }

  expect(leaks).toEqual([]);
  expect(foregroundSubscriptions).toEqual(
    expect.arrayContaining(['camera', 'location', 'orientation', 'pressure']),
  );
});
