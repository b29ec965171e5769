/** Encrypted storage that stays on this phone and needs no authentication prompt. */
export interface Keychain {
  /** Resolves with null only when the item is absent. A failed read rejects. */
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  /** Ignores an absent item. */
  removeItem(key: string): Promise<void>;
}
