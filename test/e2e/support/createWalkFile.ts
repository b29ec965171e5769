import { DEFAULT_TIME_MS } from '../../../dev/fakes/FakeClock';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { toGpxFile } from './actions';

const METRES_PER_DEGREE_OF_LATITUDE = 111_000;
const POINT_SPACING_M = 2.5;
const POINT_INTERVAL_MS = 2000;

/** A GPX file of a steady walk due north from the default position. */
export function createWalkFile(distanceM: number) {
  const pointCount = Math.round(distanceM / POINT_SPACING_M) + 1;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const lat =
      DEFAULT_POSITION.lat +
      (index * POINT_SPACING_M) / METRES_PER_DEGREE_OF_LATITUDE;
    const time = new Date(DEFAULT_TIME_MS + index * POINT_INTERVAL_MS);
    return `<trkpt lat="${lat}" lon="${DEFAULT_POSITION.lon}"><ele>812</ele><time>${time.toISOString()}</time></trkpt>`;
  });
  const xml = `<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
  return { file: toGpxFile(xml), pointCount };
}
