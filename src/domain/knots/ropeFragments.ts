import { getElement } from '../../utils/arrays';
import type { SamplePlacement } from './drawOrder';
import type { RopePoint } from './KnotDiagram';
import { computeDistance } from './ropePoints';
import { createLocalFormatter, formatVertex } from './Stroke';

const SAMPLES_PER_GROOVE = 3;
const SAMPLES_PER_CHEVRON = 16;
/** The sine of the steepest angle to the picture plane at which marks are drawn. */
const MAX_MARKED_SLOPE = 0.85;

/** Path data for each sample of a rope. A sample without a mark has an empty string. */
export type Fragments = Record<
  'vertices' | 'grooves' | 'highlights' | 'chevrons' | 'shadows',
  string[]
>;

function isForeshortened(
  samples: readonly RopePoint[],
  index: number,
): boolean {
  const previous = getElement(samples, index - 1);
  const next = getElement(samples, index + 1);
  return (
    Math.abs(next.depth - previous.depth) >
    MAX_MARKED_SLOPE * computeDistance(previous, next)
  );
}

/** Chevrons point towards `leadIndex`. */
export function formatFragments(
  samples: readonly RopePoint[],
  placements: readonly SamplePlacement[],
  width: number,
  leadIndex: number,
): Fragments {
  const grooves = samples.map(() => '');
  const highlights = [...grooves];
  const chevrons = [...grooves];
  for (let index = 2; index < samples.length - 2; index += SAMPLES_PER_GROOVE) {
    if (isForeshortened(samples, index)) {
      continue;
    }
    const formatPrevious = createLocalFormatter(samples, index - 1, width);
    const formatNext = createLocalFormatter(samples, index + 1, width);
    grooves[index] =
      `M${formatPrevious(-0.1, -0.44)}C${formatPrevious(0.2, -0.3)} ${formatNext(-0.2, 0.3)} ${formatNext(0.1, 0.44)}`;
    highlights[index + 1] =
      `M${formatNext(0.02, -0.16)}L${formatNext(0.22, 0.16)}`;
  }
  for (let index = 1; index < samples.length - 1; index++) {
    if (
      Math.abs(leadIndex - index) % SAMPLES_PER_CHEVRON ===
        SAMPLES_PER_CHEVRON / 2 &&
      !isForeshortened(samples, index)
    ) {
      const format = createLocalFormatter(
        samples,
        index,
        width * Math.sign(leadIndex - index),
      );
      chevrons[index] =
        `M${format(-0.18, -0.28)}L${format(0.18, 0)}L${format(-0.18, 0.28)}`;
    }
  }
  const formatCut = createLocalFormatter(samples, 0, width);
  grooves[0] = `M${formatCut(0, -0.48)}L${formatCut(0, 0.48)}`;
  const vertices = samples.map(({ x, y }) => formatVertex(x, y));
  const shadows = vertices.map((vertex, index) =>
    placements[index]?.isShadowed && placements[index + 1]?.isShadowed
      ? `M${vertex}L${vertices[index + 1]}`
      : '',
  );
  return { vertices, grooves, highlights, chevrons, shadows };
}
