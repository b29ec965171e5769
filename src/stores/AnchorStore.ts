import { computed, makeObservable } from 'mobx';
import { computeDistanceM } from '../domain/geodesy/greatCircle';
import { CollectionRepository } from '../storage/CollectionRepository';
import { ANCHOR_COLLECTION, type Anchor } from '../storage/records/anchor';
import { nameSchema } from '../storage/records/fields';
import { createRecordId } from '../utils/createRecordId';
import { toIsoString } from '../utils/timeFormat';
import type { AppStores } from './AppStores';
import { sortNewestFirst } from './sortNewestFirst';

export type AnchorDraft = Omit<Anchor, 'id' | 'active' | 'createdAt'>;

export class AnchorStore {
  readonly repository: CollectionRepository<Anchor>;

  constructor(
    private readonly stores: Pick<
      AppStores,
      'services' | 'database' | 'location'
    >,
  ) {
    this.repository = new CollectionRepository(
      stores.database,
      ANCHOR_COLLECTION,
    );
    makeObservable(this, { sortedAnchors: computed, activeAnchor: computed });
  }

  /** Newest first, once `repository` has loaded. */
  get sortedAnchors(): Anchor[] {
    return sortNewestFirst(this.repository.items, (anchor) => anchor.createdAt);
  }

  /** If a restore leaves several anchors active, the newest applies. */
  get activeAnchor(): Anchor | null {
    return this.sortedAnchors.find((anchor) => anchor.active) ?? null;
  }

  /** From the last fix, whatever its age. Null without a fix or an active anchor. */
  get activeDistanceM(): number | null {
    const { lastFix } = this.stores.location;
    return lastFix === null || this.activeAnchor === null
      ? null
      : computeDistanceM(lastFix, this.activeAnchor);
  }

  /** Returns `baseName`, with a number if an anchor already has that name. */
  suggestName(baseName: string): string {
    const usedNames = new Set(this.repository.items.map(({ name }) => name));
    let name = baseName;
    for (let suffix = 2; usedNames.has(name); suffix++) {
      name = `${baseName} ${suffix}`;
    }
    return name;
  }

  /** Saves and activates `draft`, or activates the anchor with the same name and position. */
  async addAnchor(draft: AnchorDraft): Promise<boolean> {
    const nowMs = this.stores.services.clock.getNowMs();
    const anchor = ANCHOR_COLLECTION.schema.parse({
      ...draft,
      id: createRecordId(nowMs),
      active: true,
      createdAt: toIsoString(nowMs),
    });
    await this.repository.load();
    const duplicate = this.repository.items.find(
      ({ name, lat, lon }) =>
        name === anchor.name && lat === anchor.lat && lon === anchor.lon,
    );
    return this.activateAnchor(duplicate ?? anchor);
  }

  /** Deactivates the other anchors in the same transaction. */
  activateAnchor(anchor: Anchor): Promise<boolean> {
    const deactivatedAnchors = this.repository.items
      .filter((other) => other.active && other.id !== anchor.id)
      .map((other) => ({ ...other, active: false }));
    return this.repository.save(...deactivatedAnchors, {
      ...anchor,
      active: true,
    });
  }

  renameAnchor(anchor: Anchor, name: string): Promise<boolean> {
    return this.repository.save({ ...anchor, name: nameSchema.parse(name) });
  }

  /** No other anchor becomes active, so the needle never changes target by itself. */
  deleteAnchor(anchor: Anchor): Promise<boolean> {
    return this.repository.remove(anchor.id);
  }
}
