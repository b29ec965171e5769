import type { Image } from 'react-native-nitro-image';
import { runAndDispose } from './runAndDispose';

export const MAX_PHOTO_SIDE_PX = 1280;
const JPEG_QUALITY_PERCENT = 85;

/**
 * Returns the path of a temporary file with no EXIF rotation or location. On
 * iOS `resizeAsync` applies the orientation, so a small image is resized too.
 */
export async function saveTemporaryJpeg(image: Image): Promise<string> {
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height),
  );
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return runAndDispose(resizedImage, () =>
    resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT),
  );
}
