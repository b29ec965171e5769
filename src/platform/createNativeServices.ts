import Config from 'react-native-config';
import type { Services } from '../services/Services';
import { PhoneCameraView } from './camera/PhoneCameraView';
import { createAudioPlayer } from './createAudioPlayer';
import { createBilling } from './createBilling';
import { createForecastSource } from './createForecastSource';
import { createLinks } from './createLinks';
import { createLocationSource } from './createLocationSource';
import { createNetwork } from './createNetwork';
import { createSharing } from './createSharing';
import { createStorage } from './createStorage';
import { phoneModelRuntime } from './identifier/phoneModelRuntime';
import { phoneImageDecoder } from './images/phoneImageDecoder';
import { phonePhotoFiles } from './images/phonePhotoFiles';
import { phonePhotoPicker } from './images/phonePhotoPicker';
import { MapboxMapView } from './map/MapboxMapView';
import { MapboxTileStore } from './map/MapboxTileStore';
import { createAlarmAudibility } from './notifications/createAlarmAudibility';
import { createForegroundService } from './notifications/createForegroundService';
import { phoneNotifications } from './notifications/phoneNotifications';
import { createPermissions } from './permissions/createPermissions';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { phoneDevice } from './phoneDevice';
import { phoneDocumentPicker } from './phoneDocumentPicker';
import { phoneKeychain } from './phoneKeychain';
import { phoneLifecycle } from './phoneLifecycle';
import { PhoneSheetTextInput } from './PhoneSheetTextInput';
import { phoneWidgets } from './phoneWidgets';
import { createOrientationSensor } from './sensors/createOrientationSensor';
import { NativePressureSensor } from './sensors/NativePressureSensor';
import NativeAlarm from './specs/NativeAlarm';
import NativeTorch from './specs/NativeTorch';
import { systemClock } from './systemClock';

/** Also registers Notifee's background handlers, so call it as the bundle loads. */
export function createNativeServices(): Services {
  return {
    alarmAudibility: createAlarmAudibility(),
    audio: createAudioPlayer(),
    billing: createBilling(systemClock),
    clock: systemClock,
    device: phoneDevice,
    documentPicker: phoneDocumentPicker,
    forecast: createForecastSource({ apiKey: Config.OPEN_METEO_API_KEY }),
    foregroundService: createForegroundService(),
    keychain: phoneKeychain,
    imageDecoder: phoneImageDecoder,
    lifecycle: phoneLifecycle,
    links: createLinks(),
    location: createLocationSource(),
    models: phoneModelRuntime,
    network: createNetwork(),
    notifications: phoneNotifications,
    orientation: createOrientationSensor(),
    permissions: createPermissions(),
    photoFiles: phonePhotoFiles,
    photoPicker: phonePhotoPicker,
    pressure: new NativePressureSensor(systemClock),
    sharing: createSharing(),
    storage: createStorage(),
    systemAlarms: NativeAlarm,
    tiles: new MapboxTileStore(systemClock),
    torch: NativeTorch,
    widgets: phoneWidgets,
    CameraView: PhoneCameraView,
    DateTimePicker: PhoneDateTimePicker,
    MapView: MapboxMapView,
    SheetTextInput: PhoneSheetTextInput,
  };
}
