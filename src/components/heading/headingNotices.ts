import type { CalibrationState } from '../../domain/compass/CalibrationMonitor';
import type { HeadingStatus } from '../../stores/heading/HeadingStore';
import type { Notice } from '../Banner';

export const STATUS_NOTICES: Record<HeadingStatus, Notice | null> = {
  idle: null,
  compass: null,
  stalled: {
    icon: 'compass-off-outline',
    title: 'Compass is not responding',
    message:
      'Leave this screen and open it again. If that fails, restart your phone.',
  },
  gpsCourse: {
    icon: 'walk',
    title: 'Using your direction of travel',
    message:
      'This phone has no compass, so GPS is used. Point the phone the way you are walking.',
  },
  noCourse: {
    icon: 'compass-off-outline',
    title: 'Walk to get a direction',
    message:
      'This phone has no compass. Walk in a straight line under open sky and GPS will find your direction.',
  },
};

export const CALIBRATION_NOTICES: Record<CalibrationState, Notice> = {
  good: {
    icon: 'check-circle-outline',
    title: 'Compass is calibrated',
    message: 'No interference found.',
  },
  lowAccuracy: {
    icon: 'compass-outline',
    title: 'Compass needs calibrating',
    message:
      'It may point the wrong way. Sweep the phone in a figure of eight.',
  },
  interference: {
    icon: 'magnet',
    title: 'Magnetic interference',
    message: 'Metal or a magnet nearby may be pulling the compass off.',
  },
};

export const MAGNETIC_NORTH_NOTICE: Notice = {
  icon: 'compass-outline',
  title: 'Showing magnetic north',
};

export const OLD_POSITION_NOTICE: Notice = {
  icon: 'compass-outline',
  title: 'True north may be off',
  message:
    'It is set for your last position. If you have travelled far since, wait for GPS.',
};

export const MAGNETIC_POLE_NOTICE: Notice = {
  icon: 'compass-off-outline',
  title: 'Close to the magnetic pole',
  message:
    'No compass is reliable here. Check your direction against the sun, the stars or your track.',
};
