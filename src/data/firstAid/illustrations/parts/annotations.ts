import {
  applyTransform,
  CANVAS_WIDTH,
  drawSolid,
  fillPath,
  markAnnotation,
  strokePath,
  type Drawing,
  type Text,
} from '../../../../domain/illustration/drawing';
import {
  getAngleDeg,
  getDistance,
  interpolatePoint,
  movePoint,
  type Point,
} from '../../../../domain/illustration/geometry';
import {
  formatPoint,
  getBoxPath,
  getEllipsePath,
  getLinePath,
} from '../../../../domain/illustration/paths';

const CAPTION_OFFSET = 17;
const ARROW_HEAD_LENGTH = 11;

/** `at` is on the heading's baseline. */
export function drawLabel(
  at: Point,
  heading: string,
  caption = '',
  anchor: Text['anchor'] = 'start',
): Drawing {
  return markAnnotation(
    { type: 'text', text: heading, at, variant: 'heading', anchor },
    caption
      ? drawCaption([at[0], at[1] + CAPTION_OFFSET], caption, anchor)
      : [],
  );
}

export function drawLeftLabel(heading: string, caption?: string): Drawing {
  return drawLabel([16, 32], heading, caption);
}

export function drawRightLabel(heading: string, caption?: string): Drawing {
  return drawLabel([CANVAS_WIDTH - 16, 32], heading, caption, 'end');
}

export function drawCaption(
  at: Point,
  text: string,
  anchor: Text['anchor'] = 'middle',
): Drawing {
  return markAnnotation({ type: 'text', text, at, variant: 'caption', anchor });
}

/** Joins a label at `start` to its subject at `end`. */
export function drawLeader(start: Point, end: Point): Drawing {
  return markAnnotation(
    strokePath(getLinePath(start, end), 'arrow', 1.6),
    drawSolid(getEllipsePath(end, 2.5), 'arrow'),
  );
}

/** A positive `bend` bows the arrow to the left of its direction. */
export function drawArrow(start: Point, end: Point, bend = 0): Drawing {
  const control = movePoint(
    interpolatePoint(start, end, 0.5),
    getAngleDeg(start, end) - 90,
    bend,
  );
  const backAngleDeg = getAngleDeg(end, control);
  const path =
    `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}` +
    getLinePath(
      movePoint(end, backAngleDeg - 38, ARROW_HEAD_LENGTH),
      end,
      movePoint(end, backAngleDeg + 38, ARROW_HEAD_LENGTH),
    );
  return markAnnotation(
    strokePath(path, 'surface', 7),
    strokePath(path, 'arrow', 4),
  );
}

/** A dimension line with a tick at each end. */
export function drawDimension(start: Point, end: Point): Drawing {
  const normalDeg = getAngleDeg(start, end) + 90;
  const ticks = [start, end].map((point) =>
    getLinePath(
      movePoint(point, normalDeg, -5),
      movePoint(point, normalDeg, 5),
    ),
  );
  return markAnnotation(
    strokePath(getLinePath(start, end) + ticks.join(''), 'arrow', 2.5),
  );
}

/** A line of sight or of alignment. */
export function drawDashedLine(start: Point, end: Point): Drawing {
  const dashCount = Math.round(getDistance(start, end) / 9);
  const dashes = Array.from({ length: dashCount }, (_, index) =>
    getLinePath(
      interpolatePoint(start, end, index / dashCount),
      interpolatePoint(start, end, (index + 0.5) / dashCount),
    ),
  );
  return markAnnotation(strokePath(dashes.join(''), 'arrow', 2));
}

export function drawHighlight(at: Point, radius: number): Drawing {
  const path = getEllipsePath(at, radius);
  return [strokePath(path, 'surface', 5), strokePath(path, 'arrow', 2.5)];
}

/** Three arcs that spread from `at`: sound, breath or a radio signal. */
export function drawWaves(at: Point, angleDeg: number): Drawing {
  return applyTransform(
    { at, angleDeg },
    strokePath('M5-5q4 5 0 10M12-9q7 9 0 18M19-13q10 13 0 26', 'arrow', 2.4),
  );
}

/** Three strokes that radiate from `at`: pain or an impact. */
export function drawImpact(at: Point, angleDeg: number): Drawing {
  return applyTransform(
    { at, angleDeg },
    strokePath('M7-7l7-6M10 0h9M7 7l7 6', 'dangerText', 2.4),
  );
}

/** A stopwatch above its duration. */
export function drawTimer(
  at: Point,
  duration: string,
  caption?: string,
): Drawing {
  return markAnnotation(
    applyTransform(
      { at },
      fillPath(getEllipsePath([0, 0], 15), 'surface'),
      fillPath('M0 0V-11A11 11 0 0 1 9.5 5.5Z', 'arrow'),
      strokePath(`${getEllipsePath([0, 0], 15)}M0-15v-5m-4 0h8`, 'text', 2.4),
    ),
    drawLabel([at[0], at[1] + 36], duration, caption, 'middle'),
  );
}

export function drawProhibition(at: Point, radius: number): Drawing {
  return strokePath(
    getEllipsePath(at, radius) +
      getLinePath(movePoint(at, 45, -radius), movePoint(at, 45, radius)),
    'dangerText',
    4.5,
  );
}

/** A speech bubble around `centre`, with its tail at `speaker`. */
export function drawSpeech(
  centre: Point,
  speaker: Point,
  ...lines: string[]
): Drawing {
  const lineHeight = 22;
  const width = 26 + 9.4 * Math.max(...lines.map((line) => line.length));
  const normalDeg = getAngleDeg(centre, speaker) + 90;
  const path =
    getBoxPath(centre, width, 14 + lineHeight * lines.length, 12) +
    `${getLinePath(movePoint(centre, normalDeg, -14), speaker, movePoint(centre, normalDeg, 14))}Z`;
  const firstBaselineY = centre[1] + 6 - (lineHeight * (lines.length - 1)) / 2;
  return markAnnotation(
    strokePath(path, 'textMuted', 3),
    fillPath(path, 'surface'),
    lines.map((line, index) =>
      drawLabel(
        [centre[0], firstBaselineY + index * lineHeight],
        line,
        '',
        'middle',
      ),
    ),
  );
}
