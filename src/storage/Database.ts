import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { Clock } from '../services/Clock';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { splitIntoBatches } from '../utils/arrays';
import { logError } from '../utils/logError';
import { WriteQueue } from './WriteQueue';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Prefix of the copy that is kept when an unreadable record is replaced. */
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

/** Older Android versions allow 999 SQL parameters per query. */
const MAX_KEYS_PER_QUERY = 200;

/** Records by storage key. Each value must be JSON-serializable. */
export type RecordsByKey = Record<string, unknown>;

function serializeRecords(records: RecordsByKey): Record<string, string> {
  return Object.fromEntries(
    Object.entries(records).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
}

/** Validated JSON records on key-value storage. Reads include pending writes. */
export class Database {
  readonly unreadableKeys = observable.set<string>();
  private readonly writeQueue: WriteQueue;
  private readonly reloadCallbacks = [() => this.load()];
  private hasFailedReads = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.writeQueue = new WriteQueue(
      {
        setMany: (entries) => this.writeEntries(entries),
        removeMany: (keys) => this.removeKeys(keys),
      },
      clock,
    );
  }

  get hasFailedWrites(): boolean {
    return this.writeQueue.hasFailedWrites;
  }

  async load(): Promise<void> {
    const version = await this.readRecord(SCHEMA_VERSION_KEY, z.int());
    if (version === null && !this.unreadableKeys.has(SCHEMA_VERSION_KEY)) {
      await this.saveRecords({ [SCHEMA_VERSION_KEY]: SCHEMA_VERSION });
    }
  }

  /** Resolves with null when the record is absent or unreadable. */
  async readRecord<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    const [record] = await this.readRecords([key], schema);
    return record ?? null;
  }

  /** Omits absent records, and adds unreadable ones to `unreadableKeys`. */
  async readRecords<Value>(
    keys: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    const records: Value[] = [];
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
      const entries = await this.readEntries(batch);
      for (const key of batch) {
        const json = entries[key];
        // `readEntries` has reported the keys that it omits.
        if (json === undefined) {
          continue;
        }
        try {
          if (json !== null) {
            records.push(schema.parse(JSON.parse(json)));
          }
          this.clearUnreadable([key]);
        } catch (error) {
          this.reportUnreadable(key, error);
        }
      }
    }
    return records;
  }

  /** Scans every key, so start-up must not wait for it. */
  async listKeys(keyPrefix: string): Promise<string[]> {
    const pendingChanges = [...this.writeQueue.pendingChanges];
    const keys = new Set(await this.storage.getAllKeys());
    for (const [key, value] of pendingChanges) {
      if (value === null) {
        keys.delete(key);
      } else {
        keys.add(key);
      }
    }
    return [...keys].filter((key) => key.startsWith(keyPrefix));
  }

  /**
   * Writes in one transaction. On failure it resolves with false, sets
   * `hasFailedWrites` and retries until the write succeeds.
   */
  saveRecords(records: RecordsByKey): Promise<boolean> {
    return this.writeQueue.set(serializeRecords(records));
  }

  /**
   * Retries like `saveRecords`. It does not wait for earlier failed writes, so
   * a removal that depends on a write must first see that write return true.
   */
  removeRecords(keys: readonly string[]): Promise<boolean> {
    return this.writeQueue.remove(keys);
  }

  /** Writes all records or rejects with none written and no retry. */
  saveRecordsOrThrow(records: RecordsByKey): Promise<void> {
    return this.writeQueue.setOrThrow(serializeRecords(records));
  }

  /** Refreshes every repository after an import, a restore or an erase. */
  async reloadRepositories(): Promise<void> {
    await Promise.all(this.reloadCallbacks.map((reload) => reload()));
  }

  /** A read can fail transiently, as in a background launch before the phone's first unlock. */
  async retryFailedReads(): Promise<void> {
    if (this.hasFailedReads) {
      this.hasFailedReads = false;
      await this.reloadRepositories();
    }
  }

  registerRepository(reload: () => Promise<void>): void {
    this.reloadCallbacks.push(reload);
  }

  /** Resolves with false when a removal failed and is being retried. */
  async eraseAllRecords(keptKeys: readonly string[] = []): Promise<boolean> {
    const keys = await this.listKeys('');
    const didRemove = await this.removeRecords(
      keys.filter(
        (key) => key !== SCHEMA_VERSION_KEY && !keptKeys.includes(key),
      ),
    );
    await this.reloadRepositories();
    return didRemove;
  }

  private async readEntries(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    const pendingEntries = Object.fromEntries(this.writeQueue.pendingChanges);
    try {
      return { ...(await this.storage.getMany(keys)), ...pendingEntries };
    } catch {
      return { ...(await this.readEntriesSeparately(keys)), ...pendingEntries };
    }
  }

  /** One damaged row fails a whole query, so this isolates it. */
  private async readEntriesSeparately(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    const entries: Record<string, string | null> = {};
    for (const key of keys) {
      try {
        Object.assign(entries, await this.storage.getMany([key]));
      } catch (error) {
        this.hasFailedReads = true;
        this.reportUnreadable(key, error);
      }
    }
    return entries;
  }

  private async writeEntries(entries: Record<string, string>): Promise<void> {
    const replacedKeys = Object.keys(entries).filter((key) =>
      this.unreadableKeys.has(key),
    );
    const quarantinedEntries: Record<string, string> = {};
    for (const [key, json] of Object.entries(
      await this.readEntriesSeparately(replacedKeys),
    )) {
      if (json !== null) {
        quarantinedEntries[
          `${QUARANTINE_KEY_PREFIX}${this.clock.getNowMs()}:${key}`
        ] = json;
      }
    }
    await this.storage.setMany({ ...quarantinedEntries, ...entries });
    this.clearUnreadable(replacedKeys);
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
      await this.storage.removeMany(batch);
    }
    this.clearUnreadable(keys);
  }

  private reportUnreadable(key: string, error: unknown): void {
    logError(`Reading storage key ${key}`, error);
    runInAction(() => this.unreadableKeys.add(key));
  }

  private clearUnreadable(keys: readonly string[]): void {
    if (this.unreadableKeys.size > 0) {
      runInAction(() => keys.forEach((key) => this.unreadableKeys.delete(key)));
    }
  }
}
