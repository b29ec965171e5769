import {
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import type { z } from 'zod';
import { logError } from '../utils/logError';
import type { Database, RecordsByKey } from './Database';

interface Identified {
  id: string;
}

export interface CollectionDefinition<Item extends Identified> {
  keyPrefix: string;
  schema: z.ZodType<Item>;
}

export function toRecordsByKey<Item extends Identified>(
  { keyPrefix }: CollectionDefinition<Item>,
  items: readonly Item[],
): RecordsByKey {
  return Object.fromEntries(items.map((item) => [keyPrefix + item.id, item]));
}

/**
 * An observable collection with one storage key per item, so that a damaged
 * item affects no other. It loads on first use, not at start-up.
 */
export class CollectionRepository<Item extends Identified> {
  status: 'loading' | 'ready' | 'failed' = 'loading';
  private itemsById: ReadonlyMap<string, Item> = new Map();
  private loading: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly definition: CollectionDefinition<Item>,
  ) {
    makeObservable<this, 'itemsById'>(this, {
      status: observable,
      itemsById: observableRef,
      items: computed,
    });
    database.registerRepository(() => this.reload());
  }

  /** In no particular order. */
  get items(): readonly Item[] {
    return [...this.itemsById.values()];
  }

  findById(id: string): Item | null {
    return this.itemsById.get(id) ?? null;
  }

  /** Reads storage once, or again after a failure. Never rejects. */
  load(): Promise<void> {
    this.loading ??= this.readItems();
    return this.loading;
  }

  /** Inserts or replaces. Resolves with false if the write is being retried. */
  async save(...items: Item[]): Promise<boolean> {
    await this.load();
    const didSave = this.database.saveRecords(
      toRecordsByKey(this.definition, items),
    );
    this.updateItems((itemsById) =>
      items.forEach((item) => itemsById.set(item.id, item)),
    );
    return didSave;
  }

  remove(id: string): Promise<boolean> {
    return this.removeMany([id]);
  }

  async removeMany(ids: readonly string[]): Promise<boolean> {
    await this.load();
    const didRemove = this.database.removeRecords(
      ids.map((id) => this.definition.keyPrefix + id),
    );
    this.updateItems((itemsById) => ids.forEach((id) => itemsById.delete(id)));
    return didRemove;
  }

  private updateItems(update: (itemsById: Map<string, Item>) => void): void {
    const itemsById = new Map(this.itemsById);
    update(itemsById);
    runInAction(() => {
      this.itemsById = itemsById;
    });
  }

  private async reload(): Promise<void> {
    if (this.loading !== null) {
      this.loading = this.loading.then(() => this.readItems());
      await this.loading;
    }
  }

  private async readItems(): Promise<void> {
    const { keyPrefix, schema } = this.definition;
    try {
      const keys = await this.database.listKeys(keyPrefix);
      const items = await this.database.readRecords(keys, schema);
      runInAction(() => {
        this.itemsById = new Map(items.map((item) => [item.id, item]));
        this.status = 'ready';
      });
    } catch (error) {
      logError(`Listing storage keys with prefix ${keyPrefix}`, error);
      this.loading = null;
      runInAction(() => {
        this.status = 'failed';
      });
    }
  }
}
