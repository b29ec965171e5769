import type { PathPoint } from '../../domain/track/PathPoint';
import { simplifyTrack, type Polyline } from '../../domain/track/simplifyTrack';
import { logError } from '../../utils/logError';

/** The store of the trips or of the routes. */
export interface TrackSource {
  loadPoints(id: string): Promise<PathPoint[]>;
}

export interface TrackRecord {
  id: string;
}

const linesByRecord = new WeakMap<TrackRecord, Promise<Polyline[]>>();

function loadRecordLines(
  source: TrackSource,
  record: TrackRecord,
): Promise<Polyline[]> {
  const lines =
    linesByRecord.get(record) ??
    source.loadPoints(record.id).then(simplifyTrack, (error: unknown) => {
      logError(`Loading the points of record ${record.id}`, error);
      linesByRecord.delete(record);
      return [];
    });
  linesByRecord.set(record, lines);
  return lines;
}

/** The simplified lines of `records`, cached while each exists. An unreadable record adds none. */
export async function loadTrackLines(
  source: TrackSource,
  records: readonly TrackRecord[],
): Promise<Polyline[]> {
  const lineGroups: Polyline[][] = [];
  // In sequence, so that only one record's points are in memory.
  for (const record of records) {
    lineGroups.push(await loadRecordLines(source, record));
  }
  return lineGroups.flat();
}
