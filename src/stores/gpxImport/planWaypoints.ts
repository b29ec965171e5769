import { getIconForGpxSymbol } from '../../data/waypointIcons';
import type { GpxWaypoint } from '../../domain/gpx/GpxDocument';
import {
  WAYPOINT_COLLECTION,
  type Waypoint,
} from '../../storage/records/waypoint';
import { splitIntoBatches } from '../../utils/arrays';
import { createRecordId } from '../../utils/createRecordId';
import { toIsoString } from '../../utils/timeFormat';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { normalizeName, truncateName, truncateText } from './importNames';

const MAX_DESCRIPTION_LENGTH = 4000;
const BATCH_SIZE = 50;

export interface WaypointPlan {
  newWaypoints: Waypoint[];
  duplicateWaypointCount: number;
}

/** Uses the precision of `writeGpx`, so that the app's own export matches. */
function getIdentityKey({ lat, lon, name }: Waypoint): string {
  return `${lat.toFixed(7)} ${lon.toFixed(7)} ${normalizeName(name)}`;
}

function toWaypoint(
  source: GpxWaypoint,
  fallbackName: string,
  nowMs: number,
): Waypoint {
  const fullName = normalizeName(source.name) || fallbackName;
  const name = truncateName(fullName);
  // The description keeps a name that had to be cut, and repeats no other name.
  const description = [...new Set([fullName, source.description])]
    .filter((text) => text !== name && text !== '')
    .join('\n');
  const waypoint: Waypoint = {
    id: createRecordId(nowMs),
    name,
    lat: source.lat,
    lon: source.lon,
    elevationM: source.altM,
    icon: getIconForGpxSymbol(source.symbol).id,
    createdAt: toIsoString(nowMs),
    description: truncateText(description, MAX_DESCRIPTION_LENGTH) || undefined,
  };
  return WAYPOINT_COLLECTION.schema.parse(waypoint);
}

/** A duplicate has the name and position of one of `savedWaypoints`. */
export async function planWaypoints(
  sources: readonly GpxWaypoint[],
  savedWaypoints: readonly Waypoint[],
  nowMs: number,
  timeSlicer: TimeSlicer,
): Promise<WaypointPlan> {
  const savedKeys = new Set<string>();
  for (const batch of splitIntoBatches(savedWaypoints, BATCH_SIZE)) {
    batch.forEach((waypoint) => savedKeys.add(getIdentityKey(waypoint)));
    await timeSlicer.yieldIfDue();
  }

  const newWaypoints: Waypoint[] = [];
  for (const batch of splitIntoBatches([...sources.entries()], BATCH_SIZE)) {
    for (const [index, source] of batch) {
      const waypoint = toWaypoint(source, `Waypoint ${index + 1}`, nowMs);
      if (!savedKeys.has(getIdentityKey(waypoint))) {
        newWaypoints.push(waypoint);
      }
    }
    await timeSlicer.yieldIfDue();
  }
  return {
    newWaypoints,
    duplicateWaypointCount: sources.length - newWaypoints.length,
  };
}
