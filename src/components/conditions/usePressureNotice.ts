import { useStores } from '../../hooks/useStores';
import type { PressureError } from '../../services/PressureSensor';
import type { Notice } from '../Banner';
import { usePermissionNotice } from '../permissions/usePermissionNotice';

const SENSOR_NOTICES: Record<PressureError, Notice> = {
  absent: {
    icon: 'gauge-empty',
    title: 'Not available on this device',
    message:
      'This phone has no pressure sensor to warn of storms. Altitude comes from GPS.',
  },
  timeout: {
    icon: 'gauge-empty',
    title: 'The pressure sensor is not responding',
    message: 'Storm warnings are off until it does. Try restarting the phone.',
  },
};

/** Explains why the pressure sensor cannot run, or returns null. Call it from an observer. */
export function usePressureNotice(): Notice | null {
  const { pressure } = useStores();
  const motionNotice = usePermissionNotice(
    'motion',
    'Your phone counts its pressure sensor as a motion sensor. Storm warnings need it.',
  );
  const { error } = pressure.watch;
  return motionNotice ?? (error && SENSOR_NOTICES[error]);
}
