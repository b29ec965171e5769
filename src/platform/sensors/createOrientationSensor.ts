import { Platform } from 'react-native';
import type { OrientationSensor } from '../../services/OrientationSensor';
import { AndroidOrientationSensor } from './AndroidOrientationSensor';
import { IosOrientationSensor } from './IosOrientationSensor';

export function createOrientationSensor(): OrientationSensor {
  return Platform.OS === 'ios'
    ? new IosOrientationSensor()
    : new AndroidOrientationSensor();
}
