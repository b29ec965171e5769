import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { CameraViewProps } from './CameraViewProps';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { Device } from './Device';
import type { DocumentPicker } from './DocumentPicker';
import type { ForecastSource } from './ForecastSource';
import type { ForegroundService } from './ForegroundService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { LocationSource } from './LocationSource';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { OrientationSensor } from './OrientationSensor';
import type { Permissions } from './Permissions';
import type { PressureSensor } from './PressureSensor';
import type { Sharing } from './Sharing';
import type { Torch } from './Torch';

/** Everything that reaches the hardware or the OS. The entry point builds it. */
export interface Services {
  audio: AudioPlayer;
  clock: Clock;
  device: Device;
  documentPicker: DocumentPicker;
  forecast: ForecastSource;
  foregroundService: ForegroundService;
  lifecycle: AppLifecycle;
  links: Links;
  location: LocationSource;
  network: Network;
  notifications: Notifications;
  orientation: OrientationSensor;
  permissions: Permissions;
  pressure: PressureSensor;
  sharing: Sharing;
  storage: KeyValueStorage;
  torch: Torch;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
