import { makeObservable, observable, runInAction } from 'mobx';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../utils/EventEmitter';
import { logError } from '../utils/logError';
import { SerialQueue } from '../utils/SerialQueue';

export const WRITE_RETRY_DELAY_MS = 5000;

/** Serialized values by key. Null removes the key. */
type Changes = Map<string, string | null>;

interface Writer {
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Keeps each change in memory and retries it until storage accepts it. */
export class WriteQueue {
  hasFailedWrites = false;
  private readonly pending: Changes = new Map();
  private readonly flushes = new SerialQueue();
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly writer: Writer,
    private readonly clock: Clock,
  ) {
    makeObservable(this, { hasFailedWrites: observable });
  }

  get pendingChanges(): ReadonlyMap<string, string | null> {
    return this.pending;
  }

  /** Resolves with false when the first attempt fails. */
  async set(entries: Record<string, string>): Promise<boolean> {
    for (const [key, value] of Object.entries(entries)) {
      this.pending.set(key, value);
    }
    return (await this.flush()).didSet;
  }

  /** Resolves with false when the first attempt fails. */
  async remove(keys: readonly string[]): Promise<boolean> {
    for (const key of keys) {
      this.pending.set(key, null);
    }
    return (await this.flush()).didRemove;
  }

  /** Rejects on failure, with no retry. On success it supersedes the earlier changes to its keys. */
  setOrThrow(entries: Record<string, string>): Promise<void> {
    const supersededChanges = new Map(
      [...this.pending].filter(([key]) => key in entries),
    );
    return this.flushes.enqueue(async () => {
      await this.writer.setMany(entries);
      this.clearPending(supersededChanges);
    });
  }

  private flush(): Promise<{ didSet: boolean; didRemove: boolean }> {
    return this.flushes.enqueue(async () => {
      this.cancelRetry?.();
      const entries: Record<string, string> = {};
      const removedKeys: string[] = [];
      for (const [key, value] of this.pending) {
        if (value === null) {
          removedKeys.push(key);
        } else {
          entries[key] = value;
        }
      }

      const didSet = await this.attemptWrite(
        new Map(Object.entries(entries)),
        () => this.writer.setMany(entries),
      );
      // Removals run even after a failed write, because they free disk space.
      const didRemove = await this.attemptWrite(
        new Map(removedKeys.map((key) => [key, null])),
        () => this.writer.removeMany(removedKeys),
      );

      runInAction(() => {
        this.hasFailedWrites = !didSet || !didRemove;
      });
      if (this.hasFailedWrites) {
        this.cancelRetry = this.clock.setTimeout(
          () => void this.flush(),
          WRITE_RETRY_DELAY_MS,
        );
      }
      return { didSet, didRemove };
    });
  }

  private async attemptWrite(
    changes: Changes,
    write: () => Promise<void>,
  ): Promise<boolean> {
    if (changes.size === 0) {
      return true;
    }
    try {
      await write();
    } catch (error) {
      logError(`Writing ${changes.size} storage keys`, error);
      return false;
    }
    this.clearPending(changes);
    return true;
  }

  private clearPending(changes: Changes): void {
    for (const [key, value] of changes) {
      // A key that changed again during the write stays pending.
      if (this.pending.get(key) === value) {
        this.pending.delete(key);
      }
    }
  }
}
