import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { FakeStorage } from '../../fakes/FakeStorage';

/**
 * Copies each write to AsyncStorage, which uses IndexedDB in a browser. The copy
 * is not awaited, because minutes of simulated time could pass meanwhile.
 */
export class BrowserStorage extends FakeStorage {
  private readonly asyncStorage = createAsyncStorage('backbearing');

  /** Reads the records that an earlier page load stored. */
  async loadEntries(): Promise<void> {
    const keys = await this.asyncStorage.getAllKeys();
    const values = await this.asyncStorage.getMany(keys);
    for (const [key, value] of Object.entries(values)) {
      if (value !== null) {
        this.entries.set(key, value);
      }
    }
  }

  /** Replaces the browser's records with the seeded `entries`. */
  async saveEntries(): Promise<void> {
    await this.asyncStorage.clear();
    await this.asyncStorage.setMany(Object.fromEntries(this.entries));
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    await super.setMany(entries);
    void this.asyncStorage.setMany(entries);
  }

  override async removeMany(keys: string[]): Promise<void> {
    await super.removeMany(keys);
    void this.asyncStorage.removeMany(keys);
  }
}
