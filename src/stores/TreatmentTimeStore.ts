import type { Alert } from '../domain/alerts/alert';
import {
  getTreatmentAlert,
  type TreatmentKind,
  type TreatmentTime,
} from '../domain/firstAid/treatmentTime';
import { RecordRepository } from '../storage/RecordRepository';
import { TREATMENT_TIMES_RECORD } from '../storage/records/treatmentTimes';
import { MS_PER_SECOND } from '../utils/timeConstants';
import { toIsoString } from '../utils/timeFormat';
import type { AppStores } from './AppStores';

/** A repeated press within this interval must not read as a second dose. */
const DUPLICATE_INTERVAL_MS = 10 * MS_PER_SECOND;

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'time' | 'alerts' | 'preferences'
>;

/** The times of tourniquets and adrenaline doses, kept until the user deletes them. */
export class TreatmentTimeStore {
  private readonly repository: RecordRepository<TreatmentTime[]>;

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(
      stores.database,
      TREATMENT_TIMES_RECORD,
    );
  }

  /** Oldest first. */
  get treatments(): readonly TreatmentTime[] {
    return this.repository.value ?? [];
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  start(): void {
    this.stores.alerts.addSource(() => this.getAlert());
  }

  recordTreatment(kind: TreatmentKind): void {
    const nowMs = this.stores.services.clock.getNowMs();
    const isDuplicate = this.treatments.some(
      (treatment) =>
        treatment.kind === kind &&
        Math.abs(nowMs - Date.parse(treatment.recordedAt)) <
          DUPLICATE_INTERVAL_MS,
    );
    if (!isDuplicate) {
      void this.repository.save([
        ...this.treatments,
        { kind, recordedAt: toIsoString(nowMs) },
      ]);
    }
  }

  deleteTreatment({ kind, recordedAt }: TreatmentTime): void {
    void this.repository.save(
      this.treatments.filter(
        (treatment) =>
          treatment.kind !== kind || treatment.recordedAt !== recordedAt,
      ),
    );
  }

  private getAlert(): Alert | null {
    // Reading `time.nowMs` would start a timer for nothing.
    if (this.treatments.length === 0) {
      return null;
    }
    const { time, preferences } = this.stores;
    return getTreatmentAlert(
      this.treatments,
      time.nowMs,
      preferences.formatter,
    );
  }
}
