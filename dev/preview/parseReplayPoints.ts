import type { ReplayPoint } from './SimulatedReceiver';

function parseTrackPoint(element: Element): ReplayPoint {
  const elevation = element.querySelector('ele')?.textContent;
  return {
    lat: parseFloat(element.getAttribute('lat') ?? ''),
    lon: parseFloat(element.getAttribute('lon') ?? ''),
    altM: elevation ? Number(elevation) : null,
    timeMs: Date.parse(element.querySelector('time')?.textContent.trim() ?? ''),
  };
}

/** Returns the timed track points of a GPX file, in file order. */
export function parseReplayPoints(xml: string): ReplayPoint[] {
  const gpx = new DOMParser().parseFromString(xml, 'application/xml');
  if (gpx.querySelector('parsererror')) {
    throw new Error('The file is not well-formed XML');
  }
  const points = [...gpx.querySelectorAll('trkpt')]
    .map(parseTrackPoint)
    .filter(({ lat, lon, timeMs }) =>
      [lat, lon, timeMs].every(Number.isFinite),
    );
  if (points.length === 0) {
    throw new Error('The file has no trkpt with lat, lon and time');
  }
  return points;
}
