import sharp from 'sharp';
import type { Screenshot } from './captureScenario';
import { STANDARD_DISPLAY } from './variants';

const GAP_PX = 10;
const LABEL_HEIGHT_PX = 32;

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Writes the screenshots side by side, each under its label. */
export async function writeContactSheet(
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const { width, height } = STANDARD_DISPLAY.viewport;
  const layers = screenshots.flatMap(({ label, path }, index) => {
    const left = GAP_PX / 2 + index * (width + GAP_PX);
    const text = {
      text: escapeMarkup(label),
      font: 'Inter 15',
      fontfile: 'assets/fonts/Inter-Regular.ttf',
      rgba: true,
    };
    return [
      { input: { text }, left, top: GAP_PX },
      { input: path, left, top: LABEL_HEIGHT_PX },
    ];
  });
  await sharp({
    create: {
      width: screenshots.length * (width + GAP_PX),
      height: LABEL_HEIGHT_PX + height + GAP_PX,
      channels: 3,
      background: '#c9ccd1',
    },
  })
    .composite(layers)
    .toFile(outputPath);
}
