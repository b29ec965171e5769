import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getSettings(channelId: string): Promise<{
    volume: number;
    isChannelSilent: boolean;
    isBlockedByDoNotDisturb: boolean;
  }>;
  maximizeVolume(): Promise<void>;
  openChannelSettings(channelId: string): Promise<void>;
  openDoNotDisturbSettings(): Promise<void>;
}

/** Null on iOS, which does not expose these settings. */
export default TurboModuleRegistry.get<Spec>('NativeAlarmAudibility');
