import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  ForegroundService,
  ForegroundServiceOptions,
} from '../../services/ForegroundService';
import NativeWakeLock from '../specs/NativeWakeLock';
import { buildNotification } from './buildNotification';

/** Reusing the id updates the running service. */
const NOTIFICATION_ID = 'foregroundService';

const CHANNEL = {
  id: 'runningTools',
  name: 'Running tools',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};

const SERVICE_TYPES = {
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  mediaPlayback:
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
};

class AndroidForegroundService implements ForegroundService {
  private isRequested = false;
  private finishHeadlessTask: (() => void) | null = null;

  constructor() {
    // React Native runs background timers only while a headless task is pending.
    notifee.registerForegroundService(
      () =>
        new Promise((resolve) => {
          this.finishHeadlessTask = resolve;
          if (!this.isRequested) {
            resolve();
          }
        }),
    );
  }

  async start({
    notification,
    types,
    holdsWakeLock,
  }: ForegroundServiceOptions): Promise<void> {
    this.isRequested = true;
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification(
      buildNotification(NOTIFICATION_ID, notification, {
        android: {
          channelId: CHANNEL.id,
          asForegroundService: true,
          foregroundServiceTypes: types.map((type) => SERVICE_TYPES[type]),
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      }),
    );
    NativeWakeLock?.setHeld(holdsWakeLock);
  }

  async stop(): Promise<void> {
    this.isRequested = false;
    NativeWakeLock?.setHeld(false);
    // Finishing the task demotes the service, so it must precede any restart.
    this.finishHeadlessTask?.();
    await notifee.stopForegroundService();
  }
}

const IOS_FOREGROUND_SERVICE: ForegroundService = {
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};

export function createForegroundService(): ForegroundService {
  return Platform.OS === 'android'
    ? new AndroidForegroundService()
    : IOS_FOREGROUND_SERVICE;
}
