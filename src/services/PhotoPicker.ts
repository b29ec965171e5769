export interface PhotoPicker {
  /**
   * Resolves to the path of a temporary JPEG with upright pixels and no
   * location tag, or to null when the user cancels.
   */
  pickPhoto(): Promise<string | null>;
}
