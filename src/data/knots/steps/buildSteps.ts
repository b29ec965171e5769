import type {
  KnotDiagram,
  Pole,
  Rope,
  RopePoint,
  Viewport,
} from '../../../domain/knots/KnotDiagram';
import { parsePoints } from '../../../domain/knots/ropePoints';
import { getElement } from '../../../utils/arrays';
import type { KnotStep } from '../Knot';

/** Control points, or their text for `parsePoints`. */
type Points = string | readonly RopePoint[];

interface Scene {
  ropeWidth: number;
  secondaryRopeWidth?: number;
  viewport?: Viewport;
  poles?: readonly Pole[];
}

interface StepDefinition
  extends Partial<Omit<KnotDiagram, 'arrows'>>, Omit<KnotStep, 'diagram'> {
  /** Extends the first rope. A step that sets `ropes` has a picture of its own. */
  path?: Points;
  /** Extends the second rope. */
  secondaryPath?: Points;
  arrows?: readonly string[];
}

function resolvePoints(points: Points = []): readonly RopePoint[] {
  return typeof points === 'string' ? parsePoints(points) : points;
}

export function createViewport(
  centerX: number,
  centerY: number,
  size: number,
): Viewport {
  return { centerX, centerY, size };
}

export function createPole(endPoints: string, radius: number): Pole {
  const points = parsePoints(endPoints);
  return { start: getElement(points, 0), end: getElement(points, 1), radius };
}

/** A rope whose `active` part moves. With points `after` that part, it is a bight. */
export function createRope(
  width: number,
  parts: { before?: Points; active?: Points; after?: Points },
): Rope {
  const before = resolvePoints(parts.before);
  const active = resolvePoints(parts.active);
  const after = resolvePoints(parts.after);
  const points = [...before, ...active, ...after];
  const activeRange = {
    startIndex: Math.max(before.length - 1, 0),
    endIndex: Math.min(before.length + active.length, points.length - 1),
  };
  return {
    points,
    width,
    activeRange: active.length > 0 ? activeRange : undefined,
    isBight: after.length > 0,
  };
}

export function buildSteps(
  {
    ropeWidth,
    secondaryRopeWidth = ropeWidth,
    viewport = createViewport(50, 50, 100),
    poles = [],
  }: Scene,
  definitions: readonly StepDefinition[],
): KnotStep[] {
  let rope = createRope(ropeWidth, {});
  let secondaryRope = rope;
  return definitions.map(
    ({
      title,
      text,
      requiredKnotId,
      path,
      secondaryPath,
      arrows = [],
      ...overrides
    }) => {
      rope = createRope(ropeWidth, { before: rope.points, active: path });
      secondaryRope = {
        ...createRope(secondaryRopeWidth, {
          before: secondaryRope.points,
          active: secondaryPath,
        }),
        isSecondary: true,
      };
      const ropes = [rope, secondaryRope].filter(
        ({ points }) => points.length > 0,
      );
      return {
        title,
        text,
        requiredKnotId,
        diagram: {
          viewport,
          poles,
          ropes,
          labels: [],
          arrows: arrows.map(parsePoints),
          ...overrides,
        },
      };
    },
  );
}
