import { makeObservable, observable, reaction, runInAction } from 'mobx';
import type { Alert } from '../../domain/alerts/alert';
import {
  AUDIBILITY_PROBLEM_TITLES,
  findAudibilityProblem,
  type AudibilityProblem,
} from '../../domain/checkIn/alarmAudibility';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';
import { SharedResource } from '../SharedResource';
import { startPolling } from '../startPolling';

/** The volume keys and quick settings apply while the app stays in the foreground. */
export const SETTINGS_POLL_INTERVAL_MS = 1000;

type Dependencies = Pick<AppStores, 'services' | 'time' | 'alerts' | 'checkIn'>;

/** Detects the system settings that would silence the check-in alarm. */
export class AlarmAudibilityStore {
  /** Current only while a check-in is running or `monitor` is acquired. */
  problem: AudibilityProblem | null = null;
  readonly monitor = new SharedResource(() =>
    startPolling(this.stores.services.clock, SETTINGS_POLL_INTERVAL_MS, () =>
      this.readSettings(),
    ),
  );

  constructor(private readonly stores: Dependencies) {
    makeObservable(this, { problem: observable });
  }

  start(): void {
    const { alerts, checkIn, time } = this.stores;
    alerts.addSource(() => this.getAlert());
    // `coarseNowMs` changes on return to the foreground, and then every minute.
    reaction(
      () => checkIn.running && time.coarseNowMs,
      () => void this.readSettings(),
      { fireImmediately: true },
    );
  }

  /** Raises the volume or opens the settings page. Rejects if the OS refuses. */
  async fixProblem(): Promise<void> {
    const { alarmAudibility } = this.stores.services;
    switch (this.problem) {
      case 'silentChannel':
        return alarmAudibility?.openChannelSettings();
      case 'doNotDisturb':
        return alarmAudibility?.openDoNotDisturbSettings();
      case 'lowVolume':
        return alarmAudibility?.maximizeVolume();
    }
  }

  private getAlert(): Alert | null {
    if (this.stores.checkIn.running === null || this.problem === null) {
      return null;
    }
    return {
      kind: 'alarmAudibility',
      severity: 'danger',
      title: 'Alarm may be silent',
      detail: AUDIBILITY_PROBLEM_TITLES[this.problem],
    };
  }

  private async readSettings(): Promise<void> {
    try {
      const settings =
        await this.stores.services.alarmAudibility?.getSettings();
      runInAction(() => {
        this.problem = settings ? findAudibilityProblem(settings) : null;
      });
    } catch (error) {
      logError('Reading the alarm settings', error);
    }
  }
}
