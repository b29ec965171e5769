import { when } from 'mobx';
import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { seedRoute } from '../../../dev/sampleData/seedRoutes';
import { seedTrip } from '../../../dev/sampleData/seedTrips';
import {
  createPathPoints,
  toPosition,
} from '../../../test/support/guidance/trailShapes';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { recordWalk } from '../../../test/support/trips/simulateWalk';
import { getChunkKey } from '../../storage/records/pointChunk';
import { getTripKey } from '../../storage/records/trip';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { OFF_TRAIL_NOTIFICATION_ID } from './OffTrailWarning';

const TRIP = { kind: 'trip', id: 'north' };
const ROUTE = { kind: 'route', id: 'north' };
// prettier-ignore
const POINTS = createPathPoints([[0, 0], [0, 5000]]);

async function launchWithTrail() {
  const services = createTestServices();
  await seedTrip(services, { id: 'north', name: 'North' }, POINTS);
  await seedRoute(services, { id: 'north', name: 'North' }, POINTS);
  const { stores } = await launchStores(services);
  const emitFix = (eastM, northM) =>
    services.location.emitFix(toPosition(eastM, northM));
  return { services, stores, emitFix };
}

async function startSession({ guidance }, source) {
  guidance.startSession(source);
  const session = guidance.findSession(source);
  await when(() => session.loadedTrail !== null || session.hasFailed);
  await flushMicrotasks();
  return session;
}

async function launchGuidance(source = TRIP) {
  const context = await launchWithTrail();
  return { ...context, session: await startSession(context.stores, source) };
}

describe('a guidance session', () => {
  it.each([
    [TRIP, 1000],
    [ROUTE, 4000],
  ])('leads along %j for %d m', async (source, expectedDistanceM) => {
    const { session, emitFix } = await launchGuidance(source);

    emitFix(0, 1000);

    expect(session.guidance.remainingDistanceM).toBeCloseTo(
      expectedDistanceM,
      0,
    );
  });

  it('includes the newest points of the recording', async () => {
    const { stores, tripId } = await recordWalk(100);

    const session = await startSession(stores, { kind: 'trip', id: tripId });

    expect(session.guidance).toMatchObject({
      status: 'onTrail',
      bearingDeg: expect.closeTo(180, 0),
    });
    expect(session.loadedTrail.isIncomplete).toBe(false);
  });

  it('does not start from an old fix', async () => {
    const { services, stores, emitFix } = await launchWithTrail();
    stores.location.acquire('status');
    emitFix(0, 0);
    await services.clock.skipBy(MS_PER_MINUTE);

    const session = await startSession(stores, TRIP);

    expect(session.guidance).toBeNull();
  });

  it('reports a trail with a damaged chunk as incomplete', async () => {
    const { services, stores } = await launchWithTrail();
    services.storage.entries.set(getChunkKey(getTripKey('north'), 0), '{');

    const session = await startSession(stores, TRIP);

    expect(session.loadedTrail.isIncomplete).toBe(true);
  });

  it('fails for an unknown id', async () => {
    const { session } = await launchGuidance({ kind: 'route', id: 'deleted' });

    expect(session.hasFailed).toBe(true);
  });

  it('holds the foreground service', async () => {
    const { stores } = await launchGuidance();

    expect(stores.foregroundService.runningTasks).toEqual(['guidance']);
  });

  it.each([
    ['it is stopped', ({ stores }) => stores.guidance.stopSession(TRIP)],
    ['the user arrives', ({ emitFix }) => emitFix(0, 0)],
  ])(
    'releases the GPS in the background when %s',
    async (_name, endGuidance) => {
      const context = await launchGuidance();
      context.services.lifecycle.setForeground(false);

      endGuidance(context);

      expect(context.services.location.activeAccuracy).toBeNull();
    },
  );

  it('is not stopped by the session that it replaced', async () => {
    const { stores } = await launchGuidance();
    await startSession(stores, ROUTE);

    stores.guidance.stopSession(TRIP);

    expect(stores.guidance.isGuiding).toBe(true);
  });
});

describe('the off-trail warning', () => {
  it.each([
    ['not at all on the trail', [0, 20, 28], 0],
    ['once on leaving the trail', [0, 35, 40, 60], 1],
    ['again when the distance doubles', [35, 75, 100, 160], 3],
    ['again after rejoining the trail', [35, 0, 35], 2],
  ])('vibrates %s', async (_name, offsetsM, expectedCount) => {
    const { services, emitFix } = await launchGuidance();

    offsetsM.forEach((eastM) => emitFix(eastM, 1000));

    expect(services.device.vibrations).toEqual(
      Array(expectedCount).fill('warning'),
    );
  });

  it('notifies a locked phone', async () => {
    const { services, emitFix } = await launchGuidance();
    const display = jest.spyOn(services.notifications, 'display');
    services.lifecycle.setForeground(false);

    emitFix(50, 1000);

    expect(display).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'You have left the trail' }),
    );
  });

  it('cancels the notification back on the trail', async () => {
    const { services, emitFix } = await launchGuidance();
    const cancel = jest.spyOn(services.notifications, 'cancel');
    emitFix(50, 1000);

    emitFix(0, 1000);

    expect(cancel).toHaveBeenCalledWith([OFF_TRAIL_NOTIFICATION_ID]);
  });

  it('stays silent when the user drives away after arriving', async () => {
    const { services, stores, emitFix } = await launchGuidance();
    stores.location.acquire('recording');
    emitFix(0, 0);

    emitFix(0, -500);

    expect(services.device.vibrations).toEqual(['confirmation']);
  });
});
