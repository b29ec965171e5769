import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** Makes `setMany` reject. Removals still succeed. */
  isDiskFull = false;
  /** A query that includes one of these keys rejects. */
  readonly damagedKeys = new Set<string>();

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const damagedKey = keys.find((key) => this.damagedKeys.has(key));
    if (damagedKey !== undefined) {
      throw new Error(`Cannot read the row of key ${damagedKey}`);
    }
    return Object.fromEntries(
      keys.map((key) => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach((key) => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }
}
