import type { CameraPhotoOutput } from 'react-native-vision-camera';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY_PERCENT = 85;

/** Frees the native memory of `resource` without waiting for garbage collection. */
async function runAndDispose<Result>(
  resource: { dispose(): void },
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } finally {
    resource.dispose();
  }
}

/**
 * Returns the path of a temporary file with no EXIF rotation or location. The
 * pixels are rotated by `toImageAsync` on Android and by `resizeAsync` on iOS,
 * so a photo that is already small is resized too.
 */
export async function captureUprightJpeg(
  output: CameraPhotoOutput,
): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  const image = await runAndDispose(photo, () => photo.toImageAsync());
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const resizedImage = await runAndDispose(image, () =>
    image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    ),
  );
  return runAndDispose(resizedImage, () =>
    resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT),
  );
}
