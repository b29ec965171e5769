import type { Keychain } from '../../src/services/Keychain';

export class FakeKeychain implements Keychain {
  readonly items = new Map<string, string>();
  /** When set, `readItem` rejects with it. */
  readError: Error | null = null;
  /** When set, `writeItem` and `removeItem` reject with it. */
  writeError: Error | null = null;

  async readItem(key: string): Promise<string | null> {
    if (this.readError) {
      throw this.readError;
    }
    return this.items.get(key) ?? null;
  }

  async writeItem(key: string, value: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items.delete(key);
  }
}
