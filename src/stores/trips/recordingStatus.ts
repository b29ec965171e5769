import type { Alert } from '../../domain/alerts/alert';
import { MAX_ACCURACY_M } from '../../domain/geodesy/LocationFix';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import type { ForegroundNotification } from '../../services/ForegroundService';
import type { Trip } from '../../storage/records/trip';
import type { Formatter } from '../../utils/Formatter';
import type { AppStores } from '../AppStores';

/** True when the last fix is recent and accurate enough to extend a track. */
export function hasUsableFix({
  location,
}: Pick<AppStores, 'location'>): boolean {
  return (
    location.status === 'live' &&
    location.lastFix !== null &&
    location.lastFix.accuracyM <= MAX_ACCURACY_M
  );
}

function describeRecording(trip: Trip, formatter: Formatter) {
  const status = trip.state === 'paused' ? 'Paused' : 'Recording';
  return {
    title: `${status} · ${formatter.formatDistance(trip.distanceM).text}`,
    body: `${formatter.formatLength(trip.gainM).text} gain`,
  };
}

export function getRecordingAlert(
  trip: Trip,
  stores: Pick<AppStores, 'foregroundService' | 'location' | 'preferences'>,
): Alert {
  const { title, body } = describeRecording(trip, stores.preferences.formatter);
  const warning = { kind: 'recording', severity: 'warning', title } as const;
  if (trip.state === 'paused') {
    return { ...warning, detail: 'Not recording' };
  }
  if (!hasUsableFix(stores)) {
    return { ...warning, detail: 'Waiting for good GPS' };
  }
  if (stores.foregroundService.hasFailed) {
    return { ...warning, detail: 'Keep the app open' };
  }
  return { kind: 'recording', severity: 'info', title, detail: body };
}

/** Null while paused, which releases the foreground service. */
export function getRecordingNotification(
  trip: Trip,
  { preferences }: Pick<AppStores, 'preferences'>,
): ForegroundNotification | null {
  if (trip.state !== 'recording') {
    return null;
  }
  return {
    ...describeRecording(trip, preferences.formatter),
    url: DEEP_LINKS.Odometer,
  };
}
