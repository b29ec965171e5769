import { FakeForecastSource } from '../../test/fakes/FakeForecastSource';
import { FakeAlarmAudibility } from './FakeAlarmAudibility';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeForegroundService } from './FakeForegroundService';
import { FakeImageDecoder } from './FakeImageDecoder';
import { FakeKeychain } from './FakeKeychain';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeModelRuntime } from './FakeModelRuntime';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakeOrientationSensor } from './FakeOrientationSensor';
import { FakePermissions } from './FakePermissions';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePressureSensor } from './FakePressureSensor';
import { FakeSharing } from './FakeSharing';
import { FakeStorage } from './FakeStorage';
import { FakeSystemAlarms } from './FakeSystemAlarms';
import { FakeTileStore } from './FakeTileStore';
import { FakeTorch } from './FakeTorch';
import { FakeWidgets } from './FakeWidgets';

/** The fakes that are not components, so that the stores can run without React Native. */
export function createHeadlessServices(clock = new FakeClock()) {
  return {
    alarmAudibility: new FakeAlarmAudibility(),
    audio: new FakeAudioPlayer(clock),
    billing: new FakeBilling(clock),
    clock,
    device: new FakeDevice(),
    documentPicker: new FakeDocumentPicker(),
    forecast: new FakeForecastSource(clock),
    foregroundService: new FakeForegroundService(),
    keychain: new FakeKeychain(),
    imageDecoder: new FakeImageDecoder(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    location: new FakeLocationSource(clock),
    models: new FakeModelRuntime(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(clock),
    orientation: new FakeOrientationSensor(clock),
    permissions: new FakePermissions(),
    photoFiles: new FakePhotoFiles(),
    photoPicker: new FakePhotoPicker(),
    pressure: new FakePressureSensor(clock),
    sharing: new FakeSharing(),
    storage: new FakeStorage(),
    systemAlarms: new FakeSystemAlarms(),
    tiles: new FakeTileStore(clock),
    torch: new FakeTorch(clock),
    widgets: new FakeWidgets(),
  };
}
