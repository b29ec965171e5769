import dayjs from 'dayjs';
import type { Trip } from '../../storage/records/trip';
import { createRecordId } from '../../utils/createRecordId';
import { toIsoString } from '../../utils/timeFormat';

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** An empty recording, with a name such as "Saturday afternoon". */
export function createRecordingTrip(nowMs: number): Trip {
  const now = dayjs(nowMs);
  return {
    id: createRecordId(nowMs),
    name: `${now.format('dddd')} ${getDayPeriod(now.hour())}`,
    startedAt: toIsoString(nowMs),
    endedAt: null,
    state: 'recording',
    distanceM: 0,
    gainM: 0,
    lossM: 0,
    pointCount: 0,
    durationMs: 0,
    movingTimeMs: 0,
    segmentCount: 0,
    chunkCount: 0,
    thumbnailPath: '',
  };
}
