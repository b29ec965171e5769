import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Config from 'react-native-config';

/** A literal, because the library's `StyleURL.Outdoors` and the SDK's name different versions. */
export const OUTDOORS_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';

let initialization: Promise<void> | null = null;

/** Null unless `.env` has a public token. */
export function getAccessToken(): string | null {
  const token = Config.MAPBOX_ACCESS_TOKEN?.trim();
  return token?.startsWith('pk.') ? token : null;
}

/**
 * Must resolve before any other Mapbox call. It runs on first use, so the SDK
 * never starts for a user who does not open a map.
 */
export async function initializeMapbox(): Promise<void> {
  const token = getAccessToken();
  if (token === null) {
    throw new Error('MAPBOX_ACCESS_TOKEN must be set and start with "pk."');
  }
  initialization ??= setAccessToken(token).then(() =>
    setTelemetryEnabled(false),
  );
  await initialization;
}
