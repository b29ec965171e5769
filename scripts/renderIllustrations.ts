// Usage: npx tsx scripts/renderIllustrations.ts [--theme NAME] [ID_PREFIX…]
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { z } from 'zod';
import {
  drawIllustration,
  ILLUSTRATION_IDS,
  type IllustrationId,
} from '../src/data/firstAid/illustrations/illustrations';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
} from '../src/domain/illustration/drawing';
import { serializeSvg } from '../src/domain/illustration/serializeSvg';
import type { ThemeName } from '../src/theme/colors';
import { ILLUSTRATION_COLORS } from '../src/theme/firstAidColors';
import { getTextStyle } from '../src/theme/typography';
import { splitIntoBatches } from '../src/utils/arrays';
import {
  writeContactSheet,
  type LabeledImage,
} from './images/writeContactSheet';

const OUTPUT_DIRECTORY = 'build/illustrations';
const IMAGES_PER_SHEET = 12;
const ZOOM = 1.2;
const SHEET_LAYOUT = {
  imageSizePx: {
    width: Math.ceil(CANVAS_WIDTH * ZOOM),
    height: Math.ceil(CANVAS_HEIGHT * ZOOM),
  },
  maxColumnCount: 3,
};

/** Fontconfig matches family names, where the app uses PostScript names. */
const FONTS = {
  heading: { ...getTextStyle('heading', 1), fontFamily: 'Bitter' },
  caption: { ...getTextStyle('caption', 1), fontFamily: 'Inter' },
};

/** sharp loads a font file when it renders text with it, and keeps it for SVG input. */
async function registerFont(fontfile: string): Promise<void> {
  await sharp({ text: { text: 'A', fontfile } })
    .png()
    .toBuffer();
}

async function rasterizeIllustration(
  id: IllustrationId,
  themeName: ThemeName,
): Promise<LabeledImage> {
  const colors = ILLUSTRATION_COLORS[themeName];
  const svg = serializeSvg(drawIllustration(id), {
    colors,
    fonts: FONTS,
  });
  const input = await sharp(Buffer.from(svg), { density: 72 * ZOOM })
    .flatten({ background: colors.surface })
    .png()
    .toBuffer();
  return { label: id, input };
}

async function renderIllustrations(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { theme: { type: 'string', default: 'light' } },
  });
  const themeName = z.enum(['light', 'dark', 'night']).parse(values.theme);
  const ids = ILLUSTRATION_IDS.filter(
    (id) =>
      prefixes.length === 0 || prefixes.some((prefix) => id.startsWith(prefix)),
  );
  await registerFont('assets/fonts/Bitter-Bold.ttf');
  await registerFont('assets/fonts/Inter-Regular.ttf');
  for (const [index, sheetIds] of splitIntoBatches(
    ids,
    IMAGES_PER_SHEET,
  ).entries()) {
    const outputPath = `${OUTPUT_DIRECTORY}/${themeName}-${index + 1}.png`;
    const images = await Promise.all(
      sheetIds.map((id) => rasterizeIllustration(id, themeName)),
    );
    await writeContactSheet(images, SHEET_LAYOUT, outputPath);
    console.log(outputPath);
  }
}

void renderIllustrations();
