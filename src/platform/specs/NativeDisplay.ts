import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** How far the screen's content is rotated clockwise from the device's natural orientation. */
  getRotationDeg(): number;
}

/** Null on iOS, where portrait is the natural orientation of every device. */
export default TurboModuleRegistry.get<Spec>('NativeDisplay');
