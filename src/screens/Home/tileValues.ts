import { formatForecastDay } from '../../components/conditions/formatForecastDay';
import { PRESSURE_TRENDS } from '../../components/conditions/pressureTrends';
import { getWeatherCondition } from '../../components/conditions/weatherConditions';
import type { IconName } from '../../components/Icon';
import { getBackByMs, getOverdueAtMs } from '../../domain/checkIn/checkIn';
import {
  formatDeadline,
  formatMinutesLeft,
} from '../../domain/checkIn/checkInText';
import { isRegionUncertain } from '../../domain/geodesy/isRegionUncertain';
import type { RouteName } from '../../navigation/routes';
import type { AppStores } from '../../stores/AppStores';
import { formatCount, formatNumber } from '../../utils/numbers';

export interface TileValue {
  text: string;
  caption?: string;
  captionIcon?: IconName;
  /** Replaces the tool's icon. */
  toolIcon?: IconName;
  /** Replaces `text` and `caption` for screen readers when an icon carries meaning. */
  accessibilityText?: string;
}

function getSosValue({ sos }: AppStores): TileValue | null {
  return sos.isRunning ? { text: 'On' } : null;
}

function getCheckInValue({
  checkIn,
  preferences,
  time,
}: AppStores): TileValue | null {
  const record = checkIn.running;
  if (record === null) {
    return null;
  }
  const nowMs = time.coarseNowMs;
  const backByMs = getBackByMs(record);
  const deadline = formatDeadline(backByMs, nowMs, preferences.formatter);
  if (checkIn.state === 'overdue') {
    return {
      text: 'Overdue',
      caption: `Due back ${deadline}`,
      toolIcon: 'timer-alert-outline',
    };
  }
  if (nowMs >= backByMs) {
    return {
      text: formatMinutesLeft(getOverdueAtMs(record) - nowMs),
      caption: 'Until the alarm',
      toolIcon: 'timer-alert-outline',
    };
  }
  return {
    text: formatMinutesLeft(backByMs - nowMs),
    caption: `Back by ${deadline}`,
  };
}

function getMedicalIdValue({ medicalId }: AppStores): TileValue | null {
  if (medicalId.status !== 'loaded') {
    return null;
  }
  return { text: medicalId.isAbsent ? 'Not set' : 'Saved' };
}

function getMapValue({ regions }: AppStores): TileValue | null {
  const regionCount = regions.readyRegions.length;
  return regionCount === 0
    ? null
    : { text: formatCount(regionCount, 'map'), caption: 'Ready offline' };
}

/** A distance from a stale fix would look current, so it is omitted. */
function getAnchorValue({
  anchors,
  location,
  preferences,
}: AppStores): TileValue | null {
  const distanceM = anchors.activeDistanceM;
  return distanceM === null || location.status !== 'live'
    ? null
    : { text: preferences.formatter.formatDistance(distanceM).text };
}

function getOdometerValue({
  preferences,
  recording,
}: AppStores): TileValue | null {
  return (
    recording.trip && {
      text: preferences.formatter.formatDistance(recording.trip.distanceM).text,
      caption: recording.isRecording ? 'Recording' : 'Paused',
    }
  );
}

function getTripsValue({ trips }: AppStores): TileValue | null {
  const tripCount = trips.savedTrips.length;
  return tripCount === 0
    ? null
    : { text: formatNumber(tripCount), caption: 'saved' };
}

function getWeatherValue({
  forecast,
  preferences,
}: AppStores): TileValue | null {
  if (forecast.today === null || forecast.isFarAway) {
    return null;
  }
  const { high, low, precipitation } = formatForecastDay(
    forecast.today,
    preferences.formatter,
  );
  const condition = getWeatherCondition(forecast.today.code);
  const summary = `${condition.label}, high ${high}, low ${low}`;
  const value = { text: `${high}/${low}`, toolIcon: condition.icon };
  return forecast.isStale
    ? {
        ...value,
        caption: 'Outdated',
        accessibilityText: `${summary}, outdated`,
      }
    : {
        ...value,
        caption: precipitation,
        captionIcon: 'water-outline',
        accessibilityText: `${summary}, precipitation ${precipitation}`,
      };
}

function getPressureValue({
  preferences,
  pressure,
}: AppStores): TileValue | null {
  if (pressure.recentPressureHpa === null) {
    return null;
  }
  const { value, unit, text } = preferences.formatter.formatPressure(
    pressure.recentPressureHpa,
  );
  const { storm, trend } = pressure.assessment;
  if (storm) {
    return {
      text: value,
      caption: 'Storm',
      captionIcon: 'alert-outline',
      accessibilityText: `${text}, storm warning`,
    };
  }
  if (trend === null) {
    return { text: value, caption: unit };
  }
  const { icon, label } = PRESSURE_TRENDS[trend];
  return {
    text: value,
    caption: unit,
    captionIcon: icon,
    accessibilityText: `${text}, ${label}`,
  };
}

function getSunValue({
  daylight,
  location,
  preferences,
  time,
}: AppStores): TileValue | null {
  const nowMs = time.coarseNowMs;
  const events = daylight.getDaylight(nowMs);
  if (
    !events ||
    !location.lastFix ||
    isRegionUncertain(location.lastFix, nowMs)
  ) {
    return null;
  }
  const isDay = events.phase === 'day';
  const eventMs = isDay ? events.nextSunsetMs : events.nextSunriseMs;
  return eventMs === null
    ? { text: 'No', caption: isDay ? 'sunset' : 'sunrise' }
    : {
        text: preferences.formatter.formatTime(eventMs),
        caption: isDay ? 'Sunset' : 'Sunrise',
      };
}

const VALUE_GETTERS: Partial<
  Record<RouteName, (stores: AppStores) => TileValue | null>
> = {
  Sos: getSosValue,
  CheckIn: getCheckInValue,
  MedicalId: getMedicalIdValue,
  Map: getMapValue,
  AnchorCompass: getAnchorValue,
  Odometer: getOdometerValue,
  Trips: getTripsValue,
  Weather: getWeatherValue,
  Barometer: getPressureValue,
  SunMoon: getSunValue,
};

/** Reads state that is already in memory. It starts no sensor, storage read or request. */
export function getTileValue(
  route: RouteName,
  stores: AppStores,
): TileValue | null {
  return VALUE_GETTERS[route]?.(stores) ?? null;
}

export function getAccessibilityText({
  accessibilityText,
  text,
  caption,
}: TileValue): string {
  return accessibilityText ?? (caption ? `${text} ${caption}` : text);
}
