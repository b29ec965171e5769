// Usage: npx tsx scripts/renderKnotSheet.ts [--finished] [KNOT_ID…]
import { parseArgs } from 'node:util';
import { KNOT_STEPS } from '../src/data/knots/knotSteps';
import type { KnotDiagram } from '../src/domain/knots/KnotDiagram';
import { createKnotDrawing } from '../src/domain/knots/knotDrawing';
import { THEME_COLORS } from '../src/theme/colors';
import { KNOT_COLORS } from '../src/theme/knotColors';
import { writeContactSheet } from './images/writeContactSheet';

const OUTPUT_DIRECTORY = 'build/knots';
const IMAGE_SIZE_PX = 372;
const SHEET_LAYOUT = {
  imageSizePx: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
  maxColumnCount: 5,
};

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
  const background = `<rect width="100%" height="100%" fill="${THEME_COLORS.light.surface}"/>`;
  const diagramSvg = `<svg viewBox="${viewBox}">${[...paths, ...texts].join('')}</svg>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">${background}${diagramSvg}</svg>`,
  );
}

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
  const images = Object.entries(KNOT_STEPS)
    .filter(([knotId]) => knotIds.length === 0 || knotIds.includes(knotId))
    .flatMap(([knotId, steps]) =>
      steps
        .map(({ diagram }, index) => ({
          label: `${knotId} ${index + 1}`,
          input: renderDiagram(diagram),
        }))
        .slice(values.finished ? -1 : 0),
    );
  const outputPath = `${OUTPUT_DIRECTORY}/${knotIds[0] ?? 'all'}.png`;
  await writeContactSheet(images, SHEET_LAYOUT, outputPath);
  console.log(outputPath);
}

void renderKnotSheet();
