import { splitIntoBatches } from '../../utils/arrays';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { computeDistanceM } from '../geodesy/greatCircle';
import { Hysteresis } from './filter/Hysteresis';
import { computeMovingTimeMs } from './movingTime';
import type { PathPoint } from './PathPoint';

export const ELEVATION_HYSTERESIS_M = 3;
const BATCH_POINT_COUNT = 500;

export interface TrackSummary {
  distanceM: number;
  gainM: number;
  lossM: number;
  /** Without the gaps between segments. 0 when the points have no times. */
  durationMs: number;
  movingTimeMs: number;
  segmentCount: number;
}

function addStep(summary: TrackSummary, from: PathPoint, to: PathPoint): void {
  const distanceM = computeDistanceM(from, to);
  summary.distanceM += distanceM;
  if (from.timeMs !== null && to.timeMs !== null && to.timeMs > from.timeMs) {
    const durationMs = to.timeMs - from.timeMs;
    summary.durationMs += durationMs;
    summary.movingTimeMs += computeMovingTimeMs(distanceM, durationMs);
  }
}

/** Totals of a finished track or route. Unlike `TrackAccumulator`, it drops and moves no point. */
export async function summarizeTrack(
  points: readonly PathPoint[],
  timeSlicer = new TimeSlicer(),
): Promise<TrackSummary> {
  const summary = {
    distanceM: 0,
    gainM: 0,
    lossM: 0,
    durationMs: 0,
    movingTimeMs: 0,
    segmentCount: 0,
  };
  let previous: PathPoint | undefined;
  let hysteresis = new Hysteresis();
  for (const batch of splitIntoBatches(points, BATCH_POINT_COUNT)) {
    for (const point of batch) {
      if (previous?.segmentIndex === point.segmentIndex) {
        addStep(summary, previous, point);
      } else {
        summary.segmentCount += 1;
        hysteresis = new Hysteresis();
      }
      previous = point;

      if (point.altM !== null) {
        const changeM = hysteresis.addAltitude(
          point.altM,
          ELEVATION_HYSTERESIS_M,
        );
        summary.gainM += Math.max(0, changeM);
        summary.lossM += Math.max(0, -changeM);
      }
    }
    await timeSlicer.yieldIfDue();
  }
  return summary;
}
