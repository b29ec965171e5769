import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { KNOT_STEPS } from '../src/data/knots/knotSteps';
import type { KnotDiagram } from '../src/domain/knots/KnotDiagram';
import { createKnotDrawing } from '../src/domain/knots/knotDrawing';
import { THEME_COLORS } from '../src/theme/colors';
import { KNOT_COLORS } from '../src/theme/knotColors';

const OUTPUT_DIRECTORY = 'build/knots';
const CELL_SIZE_PX = 380;
const COLUMN_COUNT = 5;

function renderDiagram(diagram: KnotDiagram): Buffer {
  const { viewBox, strokes, labels, labelSize } = createKnotDrawing(diagram);
  const paths = strokes.map(
    ({ path, material, shade, width, isRounded, opacity = 1 }) =>
      `<path d="${path}" fill="none" stroke="${KNOT_COLORS.light[material][shade]}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="${isRounded ? 'round' : 'butt'}" stroke-linejoin="round"/>`,
  );
  const texts = labels.map(
    ({ text, x, y }) =>
      `<text x="${x}" y="${y}" font-size="${labelSize}" text-anchor="middle">${text}</text>`,
  );
  const sizePx = CELL_SIZE_PX - 8;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${[...paths, ...texts].join('')}</svg>`,
  );
}

/** Usage: `renderKnotSheet.ts [--finished] [knotId…]`. Without ids it renders every knot. */
async function renderKnotSheet(): Promise<void> {
  const { values, positionals: knotIds } = parseArgs({
    allowPositionals: true,
    options: { finished: { type: 'boolean' } },
  });
  const unknownId = knotIds.find((knotId) => !(knotId in KNOT_STEPS));
  if (unknownId !== undefined) {
    throw new RangeError(
      `knotId must be one of ${Object.keys(KNOT_STEPS).join(', ')}, received ${unknownId}`,
    );
  }
  const cells = Object.entries(KNOT_STEPS)
    .filter(([knotId]) => knotIds.length === 0 || knotIds.includes(knotId))
    .flatMap(([, steps]) => (values.finished ? steps.slice(-1) : steps))
    .map(({ diagram }, index) => ({
      input: renderDiagram(diagram),
      left: (index % COLUMN_COUNT) * CELL_SIZE_PX,
      top: Math.floor(index / COLUMN_COUNT) * CELL_SIZE_PX,
    }));
  const outputPath = `${OUTPUT_DIRECTORY}/${knotIds[0] ?? 'all'}.png`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({
    create: {
      width: COLUMN_COUNT * CELL_SIZE_PX,
      height: Math.ceil(cells.length / COLUMN_COUNT) * CELL_SIZE_PX,
      channels: 3,
      background: THEME_COLORS.light.surface,
    },
  })
    .composite(cells)
    .toFile(outputPath);
  console.log(outputPath);
}

void renderKnotSheet();
