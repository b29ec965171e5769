import { parseGpx } from '../../src/domain/gpx/parseGpx';
import type { ReplayPoint } from './SimulatedReceiver';

/** Returns the timed track points of a GPX file, in file order. */
export async function parseReplayPoints(xml: string): Promise<ReplayPoint[]> {
  const { tracks } = await parseGpx(xml);
  const points = tracks
    .flatMap((track) => track.segments.flat())
    .flatMap(({ lat, lon, altM, timeMs }) =>
      timeMs === null ? [] : { lat, lon, altM, timeMs },
    );
  if (points.length === 0) {
    throw new Error('The file has no trkpt with a time');
  }
  return points;
}
