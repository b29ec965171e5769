import type { OrientationData } from 'react-native-sensors';
import type { MagneticAccuracy } from '../../domain/compass/OrientationSample';
import {
  isUnitQuaternion,
  type Quaternion,
} from '../../domain/compass/quaternion';

export const ORIENTATION_INTERVAL_MS = 33;

const ACCURACY_LEVELS = ['unreliable', 'low', 'medium', 'high'] as const;

/** `level` is 0 to 3. Any other value counts as unreliable. */
export function parseAccuracy(level: number | undefined): MagneticAccuracy {
  return ACCURACY_LEVELS[level ?? 0] ?? 'unreliable';
}

/** Returns null when the event does not contain a rotation. */
export function parseQuaternion(event: OrientationData): Quaternion | null {
  const quaternion = { w: event.qw, x: event.qx, y: event.qy, z: event.qz };
  return isUnitQuaternion(quaternion) ? quaternion : null;
}
