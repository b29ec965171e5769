export function createGpx(body) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${body}
</gpx>
`;
}

export function createWaypointElement(name, children = '') {
  return `<wpt lat="36.5" lon="-84.25"><name>${name}</name>${children}</wpt>`;
}

/** A track due north, with 11.1 m between points. */
export function createTrackElement(name, pointCount = 3, lon = -84.25) {
  const points = Array.from(
    { length: pointCount },
    (_, index) =>
      `<trkpt lat="${(36.5 + index / 10_000).toFixed(4)}" lon="${lon}"/>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('\n')}</trkseg></trk>`;
}
