import { computedStruct, makeObservable, observable, runInAction } from 'mobx';
import { sortAlertsByUrgency, type Alert } from '../domain/alerts/alert';
import { formatCount } from '../utils/numbers';
import type { AppStores } from './AppStores';

const CRITICAL_BATTERY_LEVEL = 0.1;

type Dependencies = Pick<AppStores, 'database' | 'device' | 'preferences'>;

/** Derives an alert from observable state. Null when there is nothing to report. */
type AlertSource = () => Alert | null;

/** Collects what the footer reports. Each store adds its sources in `start`. */
export class AlertStore {
  private readonly sources = observable.array<AlertSource>([], { deep: false });

  constructor(private readonly stores: Dependencies) {
    makeObservable(this, { activeAlerts: computedStruct });
  }

  /** Most urgent first. */
  get activeAlerts(): Alert[] {
    return sortAlertsByUrgency(
      this.sources.flatMap((getAlert) => getAlert() ?? []),
    );
  }

  start(): void {
    this.addSource(() => this.getSaveFailedAlert());
    this.addSource(() => this.getLowBatteryAlert());
    this.addSource(() => this.getUnreadableRecordAlert());
  }

  addSource(source: AlertSource): void {
    runInAction(() => this.sources.push(source));
  }

  private getSaveFailedAlert(): Alert | null {
    if (!this.stores.database.hasFailedWrites) {
      return null;
    }
    return {
      kind: 'saveFailed',
      severity: 'danger',
      title: 'Changes not saved yet',
      detail: 'Free some storage',
    };
  }

  private getLowBatteryAlert(): Alert | null {
    const { device, preferences } = this.stores;
    if (device.battery === null || !device.isBatteryLow) {
      return null;
    }
    const { level } = device.battery;
    return {
      kind: 'lowBattery',
      severity: level <= CRITICAL_BATTERY_LEVEL ? 'danger' : 'warning',
      title: `Battery at ${Math.round(level * 100)} %`,
      detail: preferences.settings.batterySaverOn
        ? 'Battery saver is on'
        : 'Turn on Battery saver',
    };
  }

  private getUnreadableRecordAlert(): Alert | null {
    const recordCount = this.stores.database.unreadableKeys.size;
    if (recordCount === 0) {
      return null;
    }
    return {
      kind: 'unreadableRecord',
      severity: 'warning',
      title: formatCount(recordCount, 'damaged item'),
      detail: 'Nothing was deleted',
    };
  }
}
