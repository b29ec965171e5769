import type { PixelImage } from '../domain/identifier/packInputTensor';

export interface ImageDecoder {
  /** Resolves to the pixels of an upright photo, scaled to `computeDecodedSize`. */
  decodeImage(uri: string): Promise<PixelImage>;
}
