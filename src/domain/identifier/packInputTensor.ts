const INPUT_SIDE_PX = 224;
export const INPUT_SHAPE = [1, INPUT_SIDE_PX, INPUT_SIDE_PX, 3];

/** At this size the input tensor is an 87.5 % centre crop. */
const DECODED_SHORT_SIDE_PX = 256;

/** Bounds the memory that a decoded panorama or thin strip needs. */
const MAX_ASPECT_RATIO = 10;

export interface ImageSize {
  width: number;
  height: number;
}

export interface PixelImage extends ImageSize {
  /** Rows from the top, without padding. */
  bytes: Uint8Array;
  /** The order of a pixel's channels in memory, such as `BGRA`. */
  pixelFormat: string;
}

/** The size to which a decoder scales a photo. It keeps the aspect ratio. */
export function computeDecodedSize({ width, height }: ImageSize): ImageSize {
  if (Math.max(width, height) > MAX_ASPECT_RATIO * Math.min(width, height)) {
    throw new RangeError(
      `The aspect ratio must be at most ${MAX_ASPECT_RATIO}, received ${width} × ${height}`,
    );
  }
  const scale = DECODED_SHORT_SIDE_PX / Math.min(width, height);
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

function getChannelOffset(pixelFormat: string, channel: string): number {
  const offset = pixelFormat.indexOf(channel);
  if (offset === -1) {
    throw new RangeError(
      `pixelFormat must contain channel ${channel}, received ${pixelFormat}`,
    );
  }
  return offset;
}

/** Crops the centre of `image` and packs it as uint8 RGB. */
export function packInputTensor(
  image: PixelImage,
  { isMirrored = false } = {},
): Uint8Array<ArrayBuffer> {
  const { width, height, bytes, pixelFormat } = image;
  // iOS can report `RGB` for four-byte pixels, so the format does not give the stride.
  const bytesPerPixel = bytes.length / (width * height);
  if (
    Math.min(width, height) < INPUT_SIDE_PX ||
    ![3, 4].includes(bytesPerPixel)
  ) {
    throw new RangeError(
      `image must have sides of at least ${INPUT_SIDE_PX} and 3 or 4 bytes per pixel, received ${width} × ${height} in ${bytes.length} bytes`,
    );
  }
  const redOffset = getChannelOffset(pixelFormat, 'R');
  const greenOffset = getChannelOffset(pixelFormat, 'G');
  const blueOffset = getChannelOffset(pixelFormat, 'B');
  const left = Math.floor((width - INPUT_SIDE_PX) / 2);
  const top = Math.floor((height - INPUT_SIDE_PX) / 2);
  const firstColumn = isMirrored ? left + INPUT_SIDE_PX - 1 : left;
  const stepBytes = isMirrored ? -bytesPerPixel : bytesPerPixel;

  const tensor = new Uint8Array(INPUT_SIDE_PX * INPUT_SIDE_PX * 3);
  let tensorIndex = 0;
  for (let row = top; row < top + INPUT_SIDE_PX; row++) {
    const rowStart = (row * width + firstColumn) * bytesPerPixel;
    const rowEnd = rowStart + INPUT_SIDE_PX * stepBytes;
    for (let index = rowStart; index !== rowEnd; index += stepBytes) {
      tensor[tensorIndex++] = bytes[index + redOffset] ?? 0;
      tensor[tensorIndex++] = bytes[index + greenOffset] ?? 0;
      tensor[tensorIndex++] = bytes[index + blueOffset] ?? 0;
    }
  }
  return tensor;
}
