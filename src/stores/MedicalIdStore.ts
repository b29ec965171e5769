import {
  action,
  compareStructural,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import {
  summarizeMedicalId,
  type MedicalDetails,
  type MedicalId,
  type MedicalSummary,
} from '../domain/medicalId/medicalId';
import { DEEP_LINKS } from '../navigation/deepLinks';
import type { RecordsByKey } from '../storage/Database';
import { MedicalIdRepository } from '../storage/MedicalIdRepository';
import { medicalDetailsSchema } from '../storage/records/medicalId';
import { logError } from '../utils/logError';
import { SerialQueue } from '../utils/SerialQueue';
import type { AppStores } from './AppStores';

const NOTIFICATION_ID = 'medicalId';

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'device' | 'permissions'
>;

/** A method that writes rejects on failure and leaves `record` unchanged. */
export class MedicalIdStore {
  status: 'loading' | 'loaded' | 'failed' = 'loading';
  /** Null means that there is no Medical ID only when `status` is `loaded`. */
  record: MedicalId | null = null;
  /** True while the notification may differ from `lockScreenSummary`. */
  hasNotificationFailed = false;
  private readonly repository: MedicalIdRepository;
  private readonly queue = new SerialQueue();

  constructor(private readonly stores: Dependencies) {
    this.repository = new MedicalIdRepository(
      stores.database,
      stores.services.keychain,
    );
    stores.database.registerRepository(() => this.readRecord());
    makeObservable<this, 'setRecord'>(this, {
      status: observable,
      record: observableRef,
      hasNotificationFailed: observable,
      lockScreenSummary: computedStruct,
      setRecord: action,
    });
  }

  /**
   * Null when the lock screen must show nothing. Undefined until the keychain has
   * been read, so that a failed read leaves the published copies in place.
   */
  get lockScreenSummary(): MedicalSummary | null | undefined {
    if (this.status !== 'loaded') {
      return undefined;
    }
    return this.record?.showOnLock ? summarizeMedicalId(this.record) : null;
  }

  /** False while the keychain is unread or unreadable. */
  get isAbsent(): boolean {
    return this.status === 'loaded' && this.record === null;
  }

  /** Reads the keychain here, not in `load`, so that it cannot delay Home. */
  start(): void {
    const { device, permissions } = this.stores;
    reaction(
      () => device.isForeground,
      () => {
        if (this.status !== 'loaded') {
          void this.readRecord();
        }
      },
      { fireImmediately: true },
    );
    // A lifecycle change restores a notification that the user has dismissed.
    reaction(
      () => [
        this.lockScreenSummary,
        permissions.getStatus('notifications'),
        device.isForeground,
      ],
      () => void this.updateNotification(),
      { equals: compareStructural },
    );
  }

  readRecord(): Promise<void> {
    return this.queue.enqueue(async () => {
      try {
        this.setRecord(await this.repository.read());
      } catch (error) {
        logError('Reading the Medical ID', error);
        runInAction(() => {
          this.status = 'failed';
        });
      }
    });
  }

  /** Keeps the Lock screen setting, which is off for a new Medical ID. */
  saveDetails(details: MedicalDetails): Promise<void> {
    return this.queue.enqueue(() =>
      this.writeRecord({
        ...medicalDetailsSchema.parse(details),
        showOnLock: this.record?.showOnLock ?? false,
      }),
    );
  }

  /** Saves `details` and `records` atomically. Rejects unless the phone is known to have no Medical ID. */
  restoreDetails(
    details: MedicalDetails,
    records: RecordsByKey,
  ): Promise<void> {
    return this.queue.enqueue(async () => {
      if (!this.isAbsent) {
        throw new Error('restoreDetails must not replace a Medical ID');
      }
      const medicalId = { ...details, showOnLock: false };
      await this.repository.writeWithRecords(medicalId, records);
      this.setRecord(medicalId);
    });
  }

  setShowOnLock(showOnLock: boolean): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.record !== null) {
        await this.writeRecord({ ...this.record, showOnLock });
      }
    });
  }

  deleteRecord(): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.repository.remove();
      this.setRecord(null);
    });
  }

  updateNotification(): Promise<void> {
    return this.queue.enqueue(async () => {
      let hasFailed = false;
      try {
        await this.applyNotification();
      } catch (error) {
        logError('Updating the Medical ID notification', error);
        hasFailed = true;
      }
      runInAction(() => {
        this.hasNotificationFailed = hasFailed;
      });
    });
  }

  private async applyNotification(): Promise<void> {
    const { notifications } = this.stores.services;
    const summary = this.lockScreenSummary;
    if (summary === null) {
      await notifications.cancel([NOTIFICATION_ID]);
    } else if (summary !== undefined) {
      await notifications.display({
        id: NOTIFICATION_ID,
        kind: 'medicalId',
        title: summary.title,
        body: summary.lines.join('\n'),
        url: DEEP_LINKS.MedicalId,
      });
    }
  }

  private async writeRecord(medicalId: MedicalId): Promise<void> {
    await this.repository.write(medicalId);
    this.setRecord(medicalId);
  }

  private setRecord(medicalId: MedicalId | null): void {
    this.record = medicalId;
    this.status = 'loaded';
  }
}
