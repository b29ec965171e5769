import { DEFAULT_TIME_MS } from '../../../dev/fakes/FakeClock';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';

/** The simulated user walks north at 1 m/s from `DEFAULT_TIME_MS`, whether or not the app runs. */
export function getPositionAt(timeMs: number) {
  return computeDestination(
    DEFAULT_POSITION,
    0,
    (timeMs - DEFAULT_TIME_MS) / 1000,
  );
}

export function createWalkPoints(
  pointCount: number,
  getOverrides = (_index: number) => ({}),
) {
  return Array.from({ length: pointCount }, (_, index) => {
    const timeMs = DEFAULT_TIME_MS + index * 1000;
    return {
      ...getPositionAt(timeMs),
      timeMs,
      altM: 800,
      accuracyM: 4,
      segmentIndex: 0,
      ...getOverrides(index),
    };
  });
}
