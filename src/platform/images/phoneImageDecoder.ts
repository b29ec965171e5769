import { Images, type Image } from 'react-native-nitro-image';
import {
  computeDecodedSize,
  type ImageSize,
  type PixelImage,
} from '../../domain/identifier/packInputTensor';
import type { ImageDecoder } from '../../services/ImageDecoder';
import { runAndDispose } from './runAndDispose';

/** Android's bilinear filter aliases beyond a factor of 2, so each step at most halves the image. */
async function readScaledPixels(
  image: Image,
  size: ImageSize,
): Promise<PixelImage> {
  if (image.width === size.width && image.height === size.height) {
    const { buffer, width, height, pixelFormat } =
      await image.toRawPixelDataAsync();
    return { bytes: new Uint8Array(buffer), width, height, pixelFormat };
  }
  const resizedImage = await image.resizeAsync(
    Math.max(size.width, Math.ceil(image.width / 2)),
    Math.max(size.height, Math.ceil(image.height / 2)),
  );
  return runAndDispose(resizedImage, () =>
    readScaledPixels(resizedImage, size),
  );
}

export const phoneImageDecoder: ImageDecoder = {
  async decodeImage(uri) {
    const image = await Images.loadFromFileAsync(uri);
    return runAndDispose(image, () =>
      readScaledPixels(image, computeDecodedSize(image)),
    );
  },
};
