import { mkdirSync } from 'node:fs';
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

const OUTPUT_DIRECTORY = 'build/illustrations';
const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
const ZOOM = 1.2;
const LABEL_HEIGHT_PX = 20;
const CELL_WIDTH_PX = CANVAS_WIDTH * ZOOM + 8;
const CELL_HEIGHT_PX = CANVAS_HEIGHT * ZOOM + LABEL_HEIGHT_PX;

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

function rasterizeIllustration(
  id: IllustrationId,
  themeName: ThemeName,
): Promise<Buffer> {
  const colors = ILLUSTRATION_COLORS[themeName];
  const svg = serializeSvg(drawIllustration(id), {
    colors,
    fonts: FONTS,
  });
  return sharp(Buffer.from(svg), { density: 72 * ZOOM })
    .flatten({ background: colors.surface })
    .png()
    .toBuffer();
}

async function writeSheet(
  ids: IllustrationId[],
  themeName: ThemeName,
  outputPath: string,
): Promise<void> {
  const cells = await Promise.all(
    ids.map(async (id, index) => {
      const left = (index % COLUMN_COUNT) * CELL_WIDTH_PX;
      const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_PX;
      return [
        {
          input: { text: { text: id, font: 'Inter 13', rgba: true } },
          left,
          top: top + 4,
        },
        {
          input: await rasterizeIllustration(id, themeName),
          left,
          top: top + LABEL_HEIGHT_PX,
        },
      ];
    }),
  );
  await sharp({
    create: {
      width: COLUMN_COUNT * CELL_WIDTH_PX,
      height: Math.ceil(ids.length / COLUMN_COUNT) * CELL_HEIGHT_PX,
      channels: 3,
      background: '#c9ccd1',
    },
  })
    .composite(cells.flat())
    .toFile(outputPath);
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
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, sheetIds] of splitIntoBatches(
    ids,
    COLUMN_COUNT * ROW_COUNT,
  ).entries()) {
    const outputPath = `${OUTPUT_DIRECTORY}/${themeName}-${index + 1}.png`;
    await writeSheet(sheetIds, themeName, outputPath);
    console.log(outputPath);
  }
}

void renderIllustrations();
