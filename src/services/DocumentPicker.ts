export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /**
   * Decodes the file as UTF-8, in pieces. Check `sizeBytes` first. An invalid byte
   * becomes U+FFFD, or with `isStrict`, which is much faster, throws a `URIError`.
   */
  readChunks(options?: { isStrict: boolean }): AsyncIterable<string>;
  /** Deletes the app's temporary copy, if there is one. Call it when done. */
  release(): void;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Deletes every temporary copy, including those that a kill left unreleased. */
  deleteCopies(): Promise<void>;
}
