import { parseGpx } from '../../../src/domain/gpx/parseGpx';

/** Returns the fixes of each timed segment. GPX has no accuracy or velocity. */
export async function parseGpxFixes(xml, accuracyM = 5) {
  const { tracks } = await parseGpx(xml);
  return tracks
    .flatMap((track) => track.segments)
    .map((points) =>
      points
        .filter((point) => point.timeMs !== null)
        .map(({ lat, lon, altM, timeMs }) => ({
          lat,
          lon,
          altM,
          timeMs,
          accuracyM,
          altAccuracyM: null,
          speedMps: null,
          courseDeg: null,
        })),
    )
    .filter((fixes) => fixes.length > 0);
}
