import {
  computeDecodedSize,
  type PixelImage,
} from '../../../src/domain/identifier/packInputTensor';
import type { ImageDecoder } from '../../../src/services/ImageDecoder';

export class BrowserImageDecoder implements ImageDecoder {
  async decodeImage(uri: string): Promise<PixelImage> {
    const image = new Image();
    image.src = uri;
    await image.decode();
    const { width, height } = computeDecodedSize(image);
    const context = new OffscreenCanvas(width, height).getContext('2d');
    if (context === null) {
      throw new Error(`No 2D context for a canvas of ${width} × ${height}`);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    return {
      width,
      height,
      bytes: new Uint8Array(data.buffer),
      pixelFormat: 'RGBA',
    };
  }
}
