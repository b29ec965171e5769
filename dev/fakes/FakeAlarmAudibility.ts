import type { AlarmSettings } from '../../src/domain/checkIn/alarmAudibility';
import type { AlarmAudibility } from '../../src/services/AlarmAudibility';

export class FakeAlarmAudibility implements AlarmAudibility {
  readonly settings: AlarmSettings = {
    volume: 1,
    isChannelSilent: false,
    isBlockedByDoNotDisturb: false,
  };
  readonly openedSettingsPages: string[] = [];

  async getSettings(): Promise<AlarmSettings> {
    return { ...this.settings };
  }

  async maximizeVolume(): Promise<void> {
    this.settings.volume = 1;
  }

  async openChannelSettings(): Promise<void> {
    this.openedSettingsPages.push('channel');
  }

  async openDoNotDisturbSettings(): Promise<void> {
    this.openedSettingsPages.push('doNotDisturb');
  }
}
