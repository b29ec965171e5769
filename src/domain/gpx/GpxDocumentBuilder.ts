import type { PathPoint } from '../track/PathPoint';
import type { GpxDocument, GpxWaypoint } from './GpxDocument';
import { GpxParseError } from './GpxParseError';
import {
  parseElevationM,
  parseLatitude,
  parseLongitude,
  parseText,
  parseTimeMs,
} from './gpxValues';

type Attributes = Record<string, string | undefined>;

const MAX_IGNORED_DEPTH = 100;

/** The children that are read, by parent. Any other element is ignored with its content. */
const CHILD_NAMES: Record<string, readonly string[] | undefined> = {
  gpx: ['wpt', 'rte', 'trk', 'metadata', 'name'],
  metadata: ['name'],
  wpt: ['ele', 'time', 'name', 'cmt', 'desc', 'sym'],
  rte: ['rtept', 'name'],
  rtept: ['ele', 'time'],
  trk: ['trkseg', 'name'],
  trkseg: ['trkpt'],
  trkpt: ['ele', 'time'],
};

/** Ignoring one of these under the wrong parent would lose part of the file. */
const GEOMETRY_NAMES = ['wpt', 'rte', 'rtept', 'trk', 'trkseg', 'trkpt'];

/** Builds a `GpxDocument` from the SAX events of a GPX 1.0 or 1.1 file. */
export class GpxDocumentBuilder {
  readonly document: GpxDocument = {
    name: '',
    waypoints: [],
    routes: [],
    tracks: [],
  };
  hasRoot = false;
  /** The line of the latest start tag. */
  line = 1;
  private readonly openNames: string[] = [];
  private ignoredDepth = 0;
  private text = '';
  /** The objects that the open elements write to. */
  private nameOwner: { name: string } = this.document;
  private waypoint: GpxWaypoint | null = null;
  private point: GpxWaypoint | PathPoint | null = null;
  private points: PathPoint[] = [];
  private segments: PathPoint[][] = [];

  openElement(tagName: string, attributes: Attributes, line: number): void {
    this.line = line;
    if (this.ignoredDepth > 0) {
      this.ignoreElement(tagName);
      return;
    }
    const name = tagName.slice(tagName.indexOf(':') + 1);
    const parentName = this.openNames[this.openNames.length - 1];
    if (parentName === undefined) {
      this.openRoot(name);
    } else if (CHILD_NAMES[parentName]?.includes(name)) {
      this.openChild(name, attributes);
    } else if (GEOMETRY_NAMES.includes(tagName)) {
      throw new GpxParseError('malformed', line, `${name} in ${parentName}`);
    } else {
      this.ignoreElement(tagName);
    }
  }

  addText(text: string): void {
    this.text += text;
  }

  closeElement(): void {
    if (this.ignoredDepth > 0) {
      this.ignoredDepth -= 1;
      return;
    }
    const { text, line, point, waypoint } = this;
    const name = this.openNames.pop();
    // The first value is kept: GPX 1.0 allows foreign elements of the same name after it.
    if (name === 'ele' && point) {
      point.altM ??= parseElevationM(text, line);
    } else if (name === 'time' && point) {
      point.timeMs ??= parseTimeMs(text);
    } else if (name === 'name') {
      this.nameOwner.name ||= parseText(text, line);
    } else if (name === 'sym' && waypoint) {
      waypoint.symbol ||= text.trim();
    } else if ((name === 'cmt' || name === 'desc') && waypoint) {
      addDescription(waypoint, parseText(text, line));
    } else if (name === 'wpt' || name === 'rte' || name === 'trk') {
      this.nameOwner = this.document;
    }
  }

  private ignoreElement(tagName: string): void {
    this.ignoredDepth += 1;
    if (this.ignoredDepth > MAX_IGNORED_DEPTH) {
      throw new GpxParseError('malformed', this.line, `depth of ${tagName}`);
    }
  }

  private openRoot(name: string): void {
    if (name !== 'gpx') {
      throw new GpxParseError('notGpx', this.line, name);
    }
    this.hasRoot = true;
    this.openNames.push(name);
  }

  private openChild(name: string, attributes: Attributes): void {
    this.openNames.push(name);
    this.text = '';
    if (name === 'trkpt' || name === 'rtept') {
      this.addPathPoint(attributes);
    } else if (name === 'wpt') {
      this.addWaypoint(attributes);
    } else if (name === 'trkseg') {
      this.addSegment();
    } else if (name === 'trk') {
      this.segments = [];
      const track = { name: '', segments: this.segments };
      this.document.tracks.push(track);
      this.nameOwner = track;
    } else if (name === 'rte') {
      this.segments = [];
      this.addSegment();
      const route = { name: '', points: this.points };
      this.document.routes.push(route);
      this.nameOwner = route;
    }
  }

  private addSegment(): void {
    this.points = [];
    this.segments.push(this.points);
  }

  private addPathPoint({ lat = '', lon = '' }: Attributes): void {
    const point = {
      lat: parseLatitude(lat, this.line),
      lon: parseLongitude(lon, this.line),
      altM: null,
      timeMs: null,
      accuracyM: null,
      segmentIndex: this.segments.length - 1,
    };
    this.points.push(point);
    this.point = point;
  }

  private addWaypoint({ lat = '', lon = '' }: Attributes): void {
    const waypoint = {
      lat: parseLatitude(lat, this.line),
      lon: parseLongitude(lon, this.line),
      altM: null,
      timeMs: null,
      name: '',
      description: '',
      symbol: '',
    };
    this.document.waypoints.push(waypoint);
    this.waypoint = waypoint;
    this.point = waypoint;
    this.nameOwner = waypoint;
  }
}

/** Many exporters write the same text to `cmt` and `desc`. */
function addDescription(waypoint: GpxWaypoint, text: string): void {
  if (!waypoint.description.includes(text)) {
    waypoint.description = `${waypoint.description}\n${text}`.trim();
  }
}
