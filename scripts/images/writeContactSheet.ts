import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const GAP_PX = 10;
const LABEL_HEIGHT_PX = 32;

export interface LabeledImage {
  label: string;
  /** A path or the contents of an image file. */
  input: string | Buffer;
}

interface SheetLayout {
  /** No image may be larger. */
  imageSizePx: { width: number; height: number };
  maxColumnCount: number;
}

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Writes the images in a grid, each under its label. */
export async function writeContactSheet(
  images: LabeledImage[],
  { imageSizePx, maxColumnCount }: SheetLayout,
  outputPath: string,
): Promise<void> {
  const columnCount = Math.min(images.length, maxColumnCount);
  const cellWidthPx = imageSizePx.width + GAP_PX;
  const cellHeightPx = LABEL_HEIGHT_PX + imageSizePx.height + GAP_PX;
  const layers = images.flatMap(({ label, input }, index) => {
    const left = GAP_PX / 2 + (index % columnCount) * cellWidthPx;
    const top = Math.floor(index / columnCount) * cellHeightPx;
    const text = {
      text: escapeMarkup(label),
      font: 'Inter 15',
      fontfile: 'assets/fonts/Inter-Regular.ttf',
      rgba: true,
    };
    return [
      { input: { text }, left, top: top + GAP_PX },
      { input, left, top: top + LABEL_HEIGHT_PX },
    ];
  });
  mkdirSync(dirname(outputPath), { recursive: true });
  await sharp({
    create: {
      width: columnCount * cellWidthPx,
      height: Math.ceil(images.length / columnCount) * cellHeightPx,
      channels: 3,
      background: '#c9ccd1',
    },
  })
    .composite(layers)
    .toFile(outputPath);
}
