import {
  computeDecodedSize,
  type PixelImage,
} from '../../src/domain/identifier/packInputTensor';
import type { ImageDecoder } from '../../src/services/ImageDecoder';

/** Decodes every photo as a black square. */
export class FakeImageDecoder implements ImageDecoder {
  async decodeImage(_uri: string): Promise<PixelImage> {
    const { width, height } = computeDecodedSize({ width: 1, height: 1 });
    return {
      width,
      height,
      bytes: new Uint8Array(width * height * 3),
      pixelFormat: 'RGB',
    };
  }
}
