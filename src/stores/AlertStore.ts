import { computedStruct, makeObservable, observable, runInAction } from 'mobx';
import { sortAlertsByUrgency, type Alert } from '../domain/alerts/alert';
import { formatCount } from '../utils/numbers';
import type { AppStores } from './AppStores';

/** Derives an alert from observable state. Null when there is nothing to report. */
type AlertSource = () => Alert | null;

/** Collects what the footer reports. Each store adds its sources in `start`. */
export class AlertStore {
  private readonly sources = observable.array<AlertSource>([], { deep: false });

  constructor(private readonly stores: Pick<AppStores, 'database'>) {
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
      detail: 'Free some storage and keep the app open. Saving is retried.',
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
      title: `Could not open ${formatCount(recordCount, 'saved item')}`,
      detail: 'Nothing was deleted, and everything else works.',
    };
  }
}
