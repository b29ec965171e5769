import type { AlarmAudibility } from '../../services/AlarmAudibility';
import NativeAlarmAudibility from '../specs/NativeAlarmAudibility';
import { NOTIFICATION_KINDS } from './notificationKinds';

export function createAlarmAudibility(): AlarmAudibility | null {
  const nativeModule = NativeAlarmAudibility;
  if (!nativeModule) {
    return null;
  }
  const channelId = NOTIFICATION_KINDS.alarm.channel.id;
  return {
    getSettings: () => nativeModule.getSettings(channelId),
    maximizeVolume: () => nativeModule.maximizeVolume(),
    openChannelSettings: () => nativeModule.openChannelSettings(channelId),
    openDoNotDisturbSettings: () => nativeModule.openDoNotDisturbSettings(),
  };
}
