import { computed, makeObservable } from 'mobx';
import {
  hasProAccess,
  type Entitlement,
} from '../domain/entitlement/entitlement';
import { RecordRepository } from '../storage/RecordRepository';
import { ENTITLEMENT_RECORD } from '../storage/records/entitlement';
import type { AppStores } from './AppStores';

/** The last verified entitlement. It decides access with no network. */
export class EntitlementStore {
  private readonly repository: RecordRepository<Entitlement>;

  constructor(private readonly stores: Pick<AppStores, 'database' | 'time'>) {
    this.repository = new RecordRepository(stores.database, ENTITLEMENT_RECORD);
    makeObservable(this, { hasPro: computed });
  }

  get entitlement(): Entitlement | null {
    return this.repository.value;
  }

  get hasPro(): boolean {
    return (
      this.entitlement !== null &&
      hasProAccess(this.entitlement, this.stores.time.nowMs)
    );
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  saveEntitlement(entitlement: Entitlement): Promise<boolean> {
    return this.repository.save(entitlement);
  }
}
