import { when } from 'mobx';
import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { seedRoute } from '../../../dev/sampleData/seedRoutes';
import {
  createPathPoints,
  toPosition,
} from '../../../test/support/guidance/trailShapes';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { eraseAllData } from '../userData/eraseAllData';
import { MAX_PROGRESS_AGE_MS } from './RouteProgressStore';

const LEG_LENGTH_M = 1000;
const OUTWARD_BEARING_DEG = 90;
const RETURN_BEARING_DEG = 270;
// prettier-ignore
const OUT_AND_BACK = createPathPoints([[0, 0], [LEG_LENGTH_M, 0], [0, 0]]);

function emitFixAt(services, alongM) {
  const eastM = LEG_LENGTH_M - Math.abs(alongM - LEG_LENGTH_M);
  services.location.emitFix(toPosition(eastM, 0));
}

async function launchGuidance(services, routeId = 'summit') {
  const { stores } = await launchStores(services);
  const source = { kind: 'route', id: routeId };
  stores.guidance.startSession(source);
  await when(() => stores.guidance.isGuiding);
  await flushMicrotasks();
  return { stores, session: stores.guidance.findSession(source) };
}

async function walkRoute(distanceM) {
  const services = createTestServices();
  await seedRoute(services, { id: 'summit', name: 'Summit' }, OUT_AND_BACK);
  await seedRoute(services, { id: 'lake', name: 'Lake' }, OUT_AND_BACK);
  const { stores } = await launchGuidance(services);
  for (let alongM = 0; alongM <= distanceM; alongM += 5) {
    emitFixAt(services, alongM);
  }
  await services.clock.skipBy(MS_PER_HOUR);
  return { services, stores };
}

async function getBearingAfterRelaunch(services, alongM, routeId = 'summit') {
  const { session } = await launchGuidance(services, routeId);
  emitFixAt(services, alongM);
  return Math.round(session.guidance.bearingDeg);
}

describe('an out-and-back route after a relaunch', () => {
  it.each([
    [400, 400, OUTWARD_BEARING_DEG],
    [400, 0, OUTWARD_BEARING_DEG],
    [400, 800, OUTWARD_BEARING_DEG],
    [1000, 1300, RETURN_BEARING_DEG],
    [1050, 1050, RETURN_BEARING_DEG],
    [1200, 1700, RETURN_BEARING_DEG],
    [1950, 1950, RETURN_BEARING_DEG],
  ])(
    'closed at %d m and reopened at %d m points to %d°',
    async (closedAtM, reopenedAtM, expectedBearingDeg) => {
      const { services } = await walkRoute(closedAtM);

      expect(await getBearingAfterRelaunch(services, reopenedAtM)).toBe(
        expectedBearingDeg,
      );
    },
  );

  it('starts again after arrival', async () => {
    const { services } = await walkRoute(2 * LEG_LENGTH_M);

    expect(await getBearingAfterRelaunch(services, 50)).toBe(
      OUTWARD_BEARING_DEG,
    );
  });

  it('starts again when its progress has expired', async () => {
    const { services } = await walkRoute(1500);

    await services.clock.skipBy(MAX_PROGRESS_AGE_MS);

    expect(await getBearingAfterRelaunch(services, 500)).toBe(
      OUTWARD_BEARING_DEG,
    );
  });

  it('ignores the progress of another route', async () => {
    const { services } = await walkRoute(1500);

    expect(await getBearingAfterRelaunch(services, 500, 'lake')).toBe(
      OUTWARD_BEARING_DEG,
    );
  });
});

it('stores no progress after an erase during guidance', async () => {
  const { services, stores } = await walkRoute(400);

  await eraseAllData(stores);
  emitFixAt(services, 450);
  await flushMicrotasks();

  expect(services.storage.entries.has('routeProgress')).toBe(false);
});
