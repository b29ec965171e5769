import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { getGeoidHeightM } from '../domain/geodesy/geoid';
import { isValidFix, type LocationFix } from '../domain/geodesy/LocationFix';
import type {
  LocationAccuracy,
  LocationError,
  LocationSource,
} from '../services/LocationSource';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const CONTINUOUS_INTERVAL_MS = 1000;
/** An event that precedes the end of the idle interval is ignored. */
const WAKE_MARGIN_MS = 2000;

/** Relies on the geolocation patch in `patches/`. */
export function createLocationSource(): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'android',
  });
  return {
    watchPosition(accuracy, onFix, onError, idleIntervalMs) {
      let watchId: number | null = Geolocation.watchPosition(
        (position) => onFix(convertPosition(position)),
        (error) => {
          const locationError = convertError(error);
          if (locationError !== null) {
            onError(locationError);
          }
        },
        buildWatchOptions(accuracy, idleIntervalMs),
      );
      return () => {
        // The library reuses ids, so a second call would clear the next watch.
        if (watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      };
    },
  };
}

function buildWatchOptions(
  accuracy: LocationAccuracy,
  idleIntervalMs: number,
): GeolocationOptions {
  const isHighAccuracy = accuracy === 'high';
  if (Platform.OS === 'ios') {
    return { enableHighAccuracy: isHighAccuracy, distanceFilter: 0 };
  }
  // Android's low-accuracy provider sends nothing offline, and timers stop while
  // the CPU sleeps. A slow GPS request idles the receiver and still wakes the app.
  const interval = isHighAccuracy
    ? CONTINUOUS_INTERVAL_MS
    : idleIntervalMs + WAKE_MARGIN_MS;
  return { enableHighAccuracy: true, distanceFilter: 0, interval };
}

function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): LocationFix {
  const fix = {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timeMs: Math.round(timestamp),
    altM: null,
    altAccuracyM: null,
    speedMps: discardNegative(coords.speed),
    courseDeg: discardNegative(coords.heading),
  };
  const { altitude, altitudeAccuracy } = coords;
  const isAltitudeInvalid = altitudeAccuracy !== null && altitudeAccuracy <= 0;
  if (altitude === null || isAltitudeInvalid || !isValidFix(fix)) {
    return fix;
  }
  // Android measures from the WGS84 ellipsoid, and iOS from sea level.
  const geoidHeightM = Platform.OS === 'android' ? getGeoidHeightM(fix) : 0;
  return {
    ...fix,
    altM: altitude - geoidHeightM,
    altAccuracyM: altitudeAccuracy,
  };
}

/** Core Location reports an unknown speed or course as a negative number. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertError({ code }: GeolocationError): LocationError | null {
  if (code === PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  // On iOS this code is a temporary lack of signal, and the watch continues.
  if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return 'servicesOff';
  }
  return null;
}
