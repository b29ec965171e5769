/** Needs no camera session or permission. `TorchStore` is the only caller. */
export interface Torch {
  isAvailable(): Promise<boolean>;
  /** Calls take effect in order. Rejects while the camera is in use or too hot. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
