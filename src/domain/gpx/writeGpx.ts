import { splitIntoBatches } from '../../utils/arrays';
import { toIsoString } from '../../utils/timeFormat';
import { TimeSlicer } from '../../utils/TimeSlicer';
import type { LatLon } from '../geodesy/LatLon';
import type { PathPoint } from '../track/PathPoint';
import { escapeXmlText } from './escapeXmlText';

export const GPX_FILE_TYPE = {
  extension: 'gpx',
  mimeType: 'application/gpx+xml',
};

const WAYPOINT_BATCH_SIZE = 200;

const GPX_HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Backbearing" xmlns="http://www.topografix.com/GPX/1/1">\n';

interface ExportedPoint extends LatLon {
  altM: number | null;
  timeMs: number | null;
}

export interface ExportedWaypoint extends ExportedPoint {
  name: string;
  description?: string;
  symbol?: string;
}

export interface ExportedPath {
  name: string;
  /** Batches of a few hundred points, so that a long path is never all in memory. */
  pointBatches:
    AsyncIterable<readonly PathPoint[]> | Iterable<readonly PathPoint[]>;
}

export interface GpxContent {
  waypoints?: readonly ExportedWaypoint[];
  routes?: readonly ExportedPath[];
  tracks?: readonly ExportedPath[];
}

function formatTextElement(tag: string, text: string): string {
  return `<${tag}>${escapeXmlText(text)}</${tag}>`;
}

function formatPoint(
  tag: string,
  { lat, lon, altM, timeMs }: ExportedPoint,
  trailingElements = '',
): string {
  // The schema's longitude range excludes +180.
  const lonText = lon.toFixed(7).replace(/^180/, '-180');
  const elevation = altM === null ? '' : `<ele>${altM.toFixed(1)}</ele>`;
  const time = timeMs === null ? '' : `<time>${toIsoString(timeMs)}</time>`;
  return `<${tag} lat="${lat.toFixed(7)}" lon="${lonText}">${elevation}${time}${trailingElements}</${tag}>\n`;
}

function formatWaypoint(waypoint: ExportedWaypoint): string {
  const description = waypoint.description
    ? formatTextElement('desc', waypoint.description)
    : '';
  const symbol = waypoint.symbol
    ? formatTextElement('sym', waypoint.symbol)
    : '';
  return formatPoint(
    'wpt',
    waypoint,
    formatTextElement('name', waypoint.name) + description + symbol,
  );
}

async function* writeRoute(route: ExportedPath): AsyncGenerator<string> {
  yield `<rte>${formatTextElement('name', route.name)}\n`;
  for await (const points of route.pointBatches) {
    yield points.map((point) => formatPoint('rtept', point)).join('');
  }
  yield '</rte>\n';
}

async function* writeTrack(track: ExportedPath): AsyncGenerator<string> {
  yield `<trk>${formatTextElement('name', track.name)}\n<trkseg>\n`;
  let segmentIndex: number | null = null;
  for await (const points of track.pointBatches) {
    const elements: string[] = [];
    for (const point of points) {
      if (segmentIndex !== null && segmentIndex !== point.segmentIndex) {
        elements.push('</trkseg>\n<trkseg>\n');
      }
      segmentIndex = point.segmentIndex;
      elements.push(formatPoint('trkpt', point));
    }
    yield elements.join('');
  }
  yield '</trkseg>\n</trk>\n';
}

async function* writeDocument({
  waypoints = [],
  routes = [],
  tracks = [],
}: GpxContent): AsyncGenerator<string> {
  yield GPX_HEADER;
  for (const batch of splitIntoBatches(waypoints, WAYPOINT_BATCH_SIZE)) {
    yield batch.map(formatWaypoint).join('');
  }
  for (const route of routes) {
    yield* writeRoute(route);
  }
  for (const track of tracks) {
    yield* writeTrack(track);
  }
  yield '</gpx>\n';
}

/** Yields a GPX 1.1 document in pieces, without blocking the JS thread. */
export async function* writeGpx(content: GpxContent): AsyncGenerator<string> {
  const timeSlicer = new TimeSlicer();
  for await (const text of writeDocument(content)) {
    yield text;
    await timeSlicer.yieldIfDue();
  }
}
