import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

/** Returns the fixes of each timed segment. GPX has no accuracy or velocity. */
export function parseGpxFixes(xml, accuracyM = 5) {
  const { features } = gpx(new DOMParser().parseFromString(xml, 'text/xml'));
  return features.flatMap(({ geometry, properties }) => {
    const times = properties.coordinateProperties?.times;
    if (!times) {
      return [];
    }
    const isSingleSegment = geometry.type === 'LineString';
    const segments = isSingleSegment
      ? [geometry.coordinates]
      : geometry.coordinates;
    const segmentTimes = isSingleSegment ? [times] : times;
    return segments.map((coordinates, segmentIndex) =>
      coordinates.map(([lon, lat, altM], index) => ({
        lat,
        lon,
        altM,
        accuracyM,
        timeMs: Date.parse(segmentTimes[segmentIndex][index]),
        altAccuracyM: null,
        speedMps: null,
        courseDeg: null,
      })),
    );
  });
}
