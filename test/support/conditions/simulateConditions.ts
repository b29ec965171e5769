import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { MS_PER_HOUR } from '../../../src/utils/timeConstants';

const STEP_MS = 30_000;

/**
 * Feeds both sensors every 30 s. `getState(elapsedH)` returns `hPa`, and
 * optionally `altM`, `northM` and `hasSignal`.
 */
export async function simulateConditions(services, durationH, getState) {
  const stepCount = (durationH * MS_PER_HOUR) / STEP_MS;
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const {
      hPa,
      altM = 812,
      northM = 0,
      hasSignal = true,
    } = getState((stepIndex * STEP_MS) / MS_PER_HOUR);
    services.pressure.setPressure(hPa);
    await services.clock.skipBy(STEP_MS);
    if (hasSignal) {
      services.location.emitFix({
        ...computeDestination(DEFAULT_POSITION, 0, northM),
        altM,
      });
    }
  }
}
