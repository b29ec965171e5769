import type { Ref } from 'react';

export interface CameraHandle {
  /**
   * Resolves to the path, without `file://`, of a temporary JPEG whose pixels
   * are upright. The caller moves or deletes the file. Rejects when the camera
   * is not running.
   */
  capturePhoto(): Promise<string>;
}

/** The rear camera. It fills its parent and crops the image to fit. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** The session failed, as when the camera is absent or another app is using it. */
  onError(error: Error): void;
}
