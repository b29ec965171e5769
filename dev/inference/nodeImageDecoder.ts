import sharp from 'sharp';
import { computeDecodedSize } from '../../src/domain/identifier/packInputTensor';
import type { ImageDecoder } from '../../src/services/ImageDecoder';

/** Takes a file path as the URI. */
export const nodeImageDecoder: ImageDecoder = {
  async decodeImage(path) {
    const image = sharp(path, { autoOrient: true });
    const size = computeDecodedSize((await image.metadata()).autoOrient);
    const bytes = await image
      .resize({ ...size, fit: 'fill' })
      .toColourspace('srgb')
      .removeAlpha()
      .raw()
      .toBuffer();
    return { ...size, bytes, pixelFormat: 'RGB' };
  },
};
