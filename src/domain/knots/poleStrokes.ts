import { getElement } from '../../utils/arrays';
import type { Pole } from './KnotDiagram';
import { computeDistance } from './ropePoints';
import {
  createLocalFormatter,
  formatPolyline,
  formatVertex,
  PATH_SCALE,
  type Shade,
  type Stroke,
} from './Stroke';

/** In pole radii. The irregular order makes the grain look natural. */
const GRAIN_OFFSETS = [-0.62, 0.3, -0.15, 0.68, -0.4, 0.1, 0.52];
const GRAIN_SPACING = 0.7;
const GROWTH_RING_RADII = [0.12, 0.32, 0.5, 0.68];

function createWoodStroke(path: string, shade: Shade, width: number): Stroke {
  return { path, material: 'wood', shade, width: width * PATH_SCALE };
}

function createEndStrokes({ start: { x, y }, radius }: Pole): Stroke[] {
  function formatCircle(radiusRatio: number): string {
    const circleRadius = radius * radiusRatio;
    const arc = `A${formatVertex(circleRadius, circleRadius)} 0 0 0 `;
    const top = formatVertex(x, y - circleRadius);
    return `M${top}${arc}${formatVertex(x, y + circleRadius)}${arc}${top}Z`;
  }

  return [
    createWoodStroke(formatCircle(0.45), 'light', radius * 0.9),
    createWoodStroke(formatCircle(0.92), 'outline', radius * 0.18),
    createWoodStroke(formatCircle(0.9), 'dark', radius * 0.15),
    createWoodStroke(
      GROWTH_RING_RADII.map(formatCircle).join(''),
      'base',
      radius * 0.04,
    ),
  ];
}

function createSideStrokes({ start, end, radius }: Pole): Stroke[] {
  const format = createLocalFormatter([start, end], 0, radius);
  const length = computeDistance(start, end) / radius;
  const formatBand = (offset: number) =>
    `M${format(0.06, offset)}L${format(length - 0.06, offset)}`;
  let grain = '';
  for (let index = 0; index * GRAIN_SPACING < length - 2.6; index++) {
    const along = index * GRAIN_SPACING + 0.2;
    const across = getElement(GRAIN_OFFSETS, index % GRAIN_OFFSETS.length);
    grain += `M${format(along, across)}C${format(along + 0.8, across + 0.12)} ${format(along + 1.4, across - 0.12)} ${format(along + 2.2, across)}`;
  }
  return [
    createWoodStroke(formatPolyline([start, end]), 'outline', radius * 2),
    createWoodStroke(formatBand(0), 'dark', radius * 1.88),
    createWoodStroke(formatBand(-0.1), 'base', radius * 1.4),
    {
      ...createWoodStroke(formatBand(-0.3), 'light', radius * 0.5),
      opacity: 0.35,
    },
    {
      ...createWoodStroke(grain, 'outline', radius * 0.035),
      opacity: 0.4,
      isRounded: true,
    },
  ];
}

export function createPoleStrokes(pole: Pole): Stroke[] {
  const isEndOn = pole.start.x === pole.end.x && pole.start.y === pole.end.y;
  return isEndOn ? createEndStrokes(pole) : createSideStrokes(pole);
}
