import {
  getAngleDeg,
  interpolatePoint,
  movePoint,
  type Point,
} from './geometry';

// Closed paths run clockwise, so that concatenated ones fill as a union.

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

export function getLinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join(' ')}`;
}

export function getEllipsePath(
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 1 `;
  const left = formatPoint([x - radiusX, y]);
  return `M${left}${arc}${formatPoint([x + radiusX, y])}${arc}${left}Z`;
}

/** A rounded rectangle around its centre. */
export function getBoxPath(
  [x, y]: Point,
  width: number,
  height: number,
  radius = 3,
): string {
  const arc = `a${radius},${radius} 0 0 1 `;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${formatPoint([x - innerWidth / 2, y - height / 2])}` +
    `h${innerWidth}${arc}${radius},${radius}` +
    `v${innerHeight}${arc}${-radius},${radius}` +
    `h${-innerWidth}${arc}${-radius},${-radius}` +
    `v${-innerHeight}${arc}${radius},${-radius}Z`
  );
}

/** A limb segment with flat ends and slightly convex sides. */
export function getTaperPath(
  start: Point,
  startRadius: number,
  end: Point,
  endRadius: number,
): string {
  const normalDeg = getAngleDeg(start, end) - 90;
  const middle = interpolatePoint(start, end, 0.5);
  const middleRadius = (startRadius + endRadius) * 0.54;

  function formatEdge(centre: Point, offset: number): string {
    return formatPoint(movePoint(centre, normalDeg, offset));
  }

  return (
    `M${formatEdge(start, startRadius)}` +
    `Q${formatEdge(middle, middleRadius)} ${formatEdge(end, endRadius)}` +
    `L${formatEdge(end, -endRadius)}` +
    `Q${formatEdge(middle, -middleRadius)} ${formatEdge(start, -startRadius)}Z`
  );
}
