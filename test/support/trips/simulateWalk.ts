import { launchStores } from '../launchStores';
import { getPositionAt } from './createWalkPoints';

export function emitWalkingFix({ clock, location }) {
  location.emitFix({
    ...getPositionAt(clock.getNowMs()),
    speedMps: 1,
    courseDeg: 0,
  });
}

/** Emits one fix per second, each 1 m after the last. */
export async function simulateWalk(services, durationS: number) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    emitWalkingFix(services);
    await services.clock.advanceBy(1000);
  }
}

/** Launches the app, starts a trip and walks. The trip is still recording afterwards. */
export async function recordWalk(
  durationS: number,
  existingServices = undefined,
) {
  const { services, stores } = await launchStores(existingServices);
  stores.recording.startTrip();
  await simulateWalk(services, durationS);
  return { services, stores, tripId: stores.recording.tripId };
}

/** Emits each fix at its own time. The clock must not be later than the first. */
export async function replayFixes({ clock, location }, fixes) {
  for (const fix of fixes) {
    await clock.skipBy(fix.timeMs - clock.getNowMs());
    location.emitFix(fix);
  }
}
