import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import type { LatLon } from '../../../src/domain/geodesy/LatLon';
import type { PathPoint } from '../../../src/domain/track/PathPoint';
import { getElement } from '../../../src/utils/arrays';

/** Metres east and north of the origin, and altitude. */
type Corner = readonly [eastM: number, northM: number, altM?: number];

const ORIGIN = { lat: 36.5, lon: -84.25 };

export function toPosition(
  eastM: number,
  northM: number,
  origin: LatLon = ORIGIN,
): LatLon {
  return computeDestination(computeDestination(origin, 0, northM), 90, eastM);
}

export function createPathPoints(
  corners: readonly Corner[],
  { spacingM = 8, origin = ORIGIN, segmentIndex = 0 } = {},
): PathPoint[] {
  return corners.flatMap(([eastM, northM, altM = 0], cornerIndex) => {
    const [fromEastM, fromNorthM, fromAltM = 0] = getElement(
      corners,
      Math.max(0, cornerIndex - 1),
    );
    const lengthM = Math.hypot(eastM - fromEastM, northM - fromNorthM);
    const stepCount = Math.max(1, Math.ceil(lengthM / spacingM));
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      return {
        ...toPosition(
          fromEastM + fraction * (eastM - fromEastM),
          fromNorthM + fraction * (northM - fromNorthM),
          origin,
        ),
        altM: fromAltM + fraction * (altM - fromAltM),
        timeMs: null,
        accuracyM: null,
        segmentIndex,
      };
    });
  });
}

function createSwitchbacks(legLengthM: number, riseM: number): Corner[] {
  return Array.from({ length: 13 }, (_, index) => [
    (index % 2) * legLengthM,
    index * riseM,
  ]);
}

// prettier-ignore
export const TRAIL_SHAPES = {
  outAndBack: [[0, 0], [100, 400], [0, 900], [100, 400], [50, 200]],
  lollipop: [[0, 0], [0, 500], [200, 700], [0, 900], [-200, 700], [0, 500], [0, 300]],
  figureEight: [[0, 0], [200, 200], [-200, 600], [0, 800], [200, 600], [-200, 200]],
  closedLoop: [[0, 0], [300, 100], [300, 400], [-100, 300], [0, 0]],
  switchbacks: createSwitchbacks(80, 15),
  tightSwitchbacks: createSwitchbacks(40, 6),
} satisfies Record<string, Corner[]>;
