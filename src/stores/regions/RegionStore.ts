import {
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
  when,
} from 'mobx';
import type { Alert } from '../../domain/alerts/alert';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { containsPosition } from '../../domain/map/bounds';
import {
  estimateRemainingBytes,
  REDUCED_MAX_ZOOM,
  type RegionExtent,
} from '../../domain/map/regionRules';
import { CollectionRepository } from '../../storage/CollectionRepository';
import {
  MAP_REGION_COLLECTION,
  type MapRegion,
} from '../../storage/records/mapRegion';
import { createRecordId } from '../../utils/createRecordId';
import { SerialQueue } from '../../utils/SerialQueue';
import { toIsoString } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';
import { sortNewestFirst } from '../sortNewestFirst';
import { createFailureAlert, createProgressAlert } from './downloadAlerts';
import { RegionDownload } from './RegionDownload';
import { RegionReconciler } from './RegionReconciler';

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'alerts' | 'device'
>;

/** The offline map regions and their download queue, which runs with no screen mounted. */
export class RegionStore {
  readonly repository: CollectionRepository<MapRegion>;
  /** The region whose failure the footer reports until `acknowledgeFailure`. */
  unacknowledgedFailureId: string | null = null;
  private activeDownload: RegionDownload | null = null;
  private readonly reconciler: RegionReconciler;
  private readonly deletingIds = observable.set<string>();
  /** Orders the changes, so that progress cannot undo a rename or a delete. */
  private readonly writes = new SerialQueue();

  constructor(private readonly stores: Dependencies) {
    this.repository = new CollectionRepository(
      stores.database,
      MAP_REGION_COLLECTION,
    );
    this.reconciler = new RegionReconciler(
      stores,
      this.repository,
      (id, changes) => this.updateRegion(id, changes),
    );
    makeObservable<this, 'activeDownload'>(this, {
      unacknowledgedFailureId: observable,
      activeDownload: observableRef,
      sortedRegions: computed,
      readyRegions: computedStruct,
    });
  }

  /** False until the stored states have been compared with the tile packs. */
  get isReconciled(): boolean {
    return this.reconciler.hasRun;
  }

  /** Newest first, once `repository` has loaded. */
  get sortedRegions(): MapRegion[] {
    return sortNewestFirst(this.repository.items, (region) => region.createdAt);
  }

  /** Newest first. Empty until `loadRegions` has resolved. */
  get readyRegions(): MapRegion[] {
    return this.isReconciled
      ? this.sortedRegions.filter(({ state }) => state === 'ready')
      : [];
  }

  get hasFinishedLoading(): boolean {
    return this.isReconciled || this.repository.status === 'failed';
  }

  get totalSizeBytes(): number {
    return this.sortedRegions.reduce(
      (sum, { sizeBytes }) => sum + sizeBytes,
      0,
    );
  }

  /** The storage that the queued and running downloads are expected to take. */
  get pendingSizeBytes(): number {
    return this.pendingRegions.reduce(
      (sum, region) => sum + estimateRemainingBytes(region),
      0,
    );
  }

  private get pendingRegions(): MapRegion[] {
    return this.sortedRegions.filter(
      ({ id, state }) =>
        (state === 'queued' || state === 'downloading') &&
        !this.deletingIds.has(id),
    );
  }

  start(): void {
    const { alerts, device } = this.stores;
    alerts.addSource(() => this.getAlert());
    this.reconciler.start();
    reaction(
      () => this.findNextRegion(),
      (region) => region && this.startDownload(region),
    );
    reaction(
      () => device.isOnline,
      (isOnline) => !isOnline && void this.activeDownload?.abort(),
    );
  }

  runMaintenance(): Promise<void> {
    return this.loadRegions();
  }

  async loadRegions(): Promise<void> {
    await this.repository.load();
    await when(() => this.hasFinishedLoading);
  }

  findReadyRegion(position: LatLon): MapRegion | null {
    return (
      this.readyRegions.find(({ bounds }) =>
        containsPosition(bounds, position),
      ) ?? null
    );
  }

  /** Queues a download, and resolves with the id of its region. */
  async addRegion(name: string, extent: RegionExtent): Promise<string> {
    const nowMs = this.stores.services.clock.getNowMs();
    const region = MAP_REGION_COLLECTION.schema.parse({
      ...extent,
      id: createRecordId(nowMs),
      name,
      sizeBytes: 0,
      state: 'queued',
      progress: 0,
      createdAt: toIsoString(nowMs),
      failureReason: null,
    } satisfies MapRegion);
    await this.repository.save(region);
    return region.id;
  }

  renameRegion(id: string, name: string): Promise<void> {
    return this.updateRegion(id, { name });
  }

  /** Has no effect unless the download has failed. */
  async resumeRegion(id: string): Promise<void> {
    if (this.repository.findById(id)?.state === 'failed') {
      await this.updateRegion(id, { state: 'queued', failureReason: null });
    }
  }

  /** Starts a failed download again at a zoom that needs far fewer of Mapbox's tile packs. */
  retryWithReducedZoom({ id }: MapRegion): Promise<void> {
    return this.writes.enqueue(async () => {
      const region = this.repository.findById(id);
      if (region?.state !== 'failed') {
        return;
      }
      await this.stores.services.tiles.deletePack(id);
      await this.repository.save({
        ...region,
        minZoom: Math.min(region.minZoom, REDUCED_MAX_ZOOM),
        maxZoom: REDUCED_MAX_ZOOM,
        progress: 0,
        sizeBytes: 0,
        state: 'queued',
        failureReason: null,
      });
    });
  }

  /** Also cancels its download. The record goes last, so that a failure can be retried. */
  async deleteRegion(id: string): Promise<void> {
    runInAction(() => this.deletingIds.add(id));
    try {
      if (this.activeDownload?.region.id === id) {
        await this.activeDownload.abort();
      }
      await this.stores.services.tiles.deletePack(id);
      await this.writes.enqueue(() => this.repository.remove(id));
    } finally {
      runInAction(() => this.deletingIds.delete(id));
    }
  }

  async deleteAllRegions(): Promise<void> {
    await this.loadRegions();
    await Promise.all(
      this.sortedRegions.map(({ id }) => this.deleteRegion(id)),
    );
  }

  acknowledgeFailure(): void {
    runInAction(() => {
      this.unacknowledgedFailureId = null;
    });
  }

  private getAlert(): Alert | null {
    const failedRegion = this.sortedRegions.find(
      ({ id, state }) =>
        id === this.unacknowledgedFailureId && state === 'failed',
    );
    if (failedRegion) {
      return createFailureAlert(failedRegion);
    }
    const activeRegion = this.pendingRegions.find(
      ({ id }) => id === this.activeDownload?.region.id,
    );
    return activeRegion ? createProgressAlert(activeRegion) : null;
  }

  private findNextRegion(): MapRegion | undefined {
    const canStart =
      this.isReconciled &&
      this.stores.device.isOnline &&
      this.activeDownload === null;
    return canStart ? this.pendingRegions.at(-1) : undefined;
  }

  private startDownload(region: MapRegion): void {
    this.activeDownload = new RegionDownload(region, this.stores, (changes) =>
      this.updateRegion(region.id, changes),
    );
    void this.activeDownload.completion.then(() =>
      runInAction(() => {
        this.activeDownload = null;
      }),
    );
  }

  private updateRegion(id: string, changes: Partial<MapRegion>): Promise<void> {
    return this.writes.enqueue(async () => {
      const region = this.repository.findById(id);
      if (region === null || this.deletingIds.has(id)) {
        return;
      }
      if (changes.state === 'failed' && region.state !== 'failed') {
        runInAction(() => {
          this.unacknowledgedFailureId = id;
        });
      }
      await this.repository.save(
        MAP_REGION_COLLECTION.schema.parse({ ...region, ...changes }),
      );
    });
  }
}
