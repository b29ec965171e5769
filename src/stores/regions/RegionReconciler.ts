import { makeObservable, observable, runInAction, when } from 'mobx';
import type { CollectionRepository } from '../../storage/CollectionRepository';
import type { MapRegion } from '../../storage/records/mapRegion';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';
import { startPolling } from '../startPolling';
import { subscribeWhile } from '../subscribeWhile';
import { reconcileRegion, reconcileRegions } from './reconcileRegions';

export const VERIFICATION_INTERVAL_MS = 10_000;

/** Corrects the stored regions to match the tile packs that exist. */
export class RegionReconciler {
  /** False until the first comparison has finished or failed. */
  hasRun = false;
  /** True from a failed comparison until the ready regions have been verified. */
  private needsVerification = false;

  constructor(
    private readonly stores: Pick<
      AppStores,
      'services' | 'database' | 'device'
    >,
    private readonly repository: CollectionRepository<MapRegion>,
    private readonly updateRegion: (
      id: string,
      changes: Partial<MapRegion>,
    ) => Promise<void>,
  ) {
    makeObservable<this, 'needsVerification'>(this, {
      hasRun: observable,
      needsVerification: observable,
    });
  }

  start(): void {
    const { device, services } = this.stores;
    when(
      () => this.repository.status === 'ready',
      () => void this.runReconciliation(),
    );
    subscribeWhile(
      () => this.needsVerification && device.isForeground,
      () =>
        startPolling(services.clock, VERIFICATION_INTERVAL_MS, () =>
          this.verifyReadyRegions(),
        ),
    );
  }

  private async runReconciliation(): Promise<void> {
    try {
      const { items } = this.repository;
      for (const region of await reconcileRegions(items, this.stores)) {
        await this.updateRegion(region.id, region);
      }
    } catch (error) {
      logError('Reconciling regions with tile packs', error);
      runInAction(() => {
        this.needsVerification = true;
      });
    }
    runInAction(() => {
      this.hasRun = true;
    });
  }

  /** Leaves the other regions and packs alone, because a download may be changing them. */
  private async verifyReadyRegions(): Promise<void> {
    const readyRegions = this.repository.items.filter(
      ({ state }) => state === 'ready',
    );
    try {
      const packs = await this.stores.services.tiles.listPacks();
      for (const region of readyRegions) {
        await this.updateRegion(region.id, reconcileRegion(region, packs));
      }
      runInAction(() => {
        this.needsVerification = false;
      });
    } catch (error) {
      logError('Verifying the tile packs of ready regions', error);
    }
  }
}
