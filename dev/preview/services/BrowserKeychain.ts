import { FakeKeychain } from '../../fakes/FakeKeychain';

/** Copies each item to `localStorage`, unencrypted, so that a page reload keeps it. */
export class BrowserKeychain extends FakeKeychain {
  override async readItem(key: string): Promise<string | null> {
    return (await super.readItem(key)) ?? localStorage.getItem(key);
  }

  override async writeItem(key: string, value: string): Promise<void> {
    await super.writeItem(key, value);
    localStorage.setItem(key, value);
  }

  override async removeItem(key: string): Promise<void> {
    await super.removeItem(key);
    localStorage.removeItem(key);
  }
}
