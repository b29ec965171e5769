/** `y` increases downwards and `depth` towards the viewer. */
export interface RopePoint {
  x: number;
  y: number;
  depth: number;
}

/** Both bounds are inclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export interface Rope {
  /** Spline control points, from the standing part to the working end. */
  points: readonly RopePoint[];
  width: number;
  /** The second rope of a knot has another colour. */
  isSecondary?: boolean;
  /** The control points of the part that the step moves. */
  activeRange?: IndexRange;
  /** A fold in the middle of `activeRange` leads, instead of the working end. */
  isBight?: boolean;
}

/** A cylinder. It is seen end-on when `start` and `end` differ only in depth. */
export interface Pole {
  start: RopePoint;
  end: RopePoint;
  radius: number;
}

/** The visible square. */
export interface Viewport {
  centerX: number;
  centerY: number;
  size: number;
}

export interface KnotDiagram {
  viewport: Viewport;
  ropes: readonly Rope[];
  poles: readonly Pole[];
  /** The control points of each arrow, ending at its head. */
  arrows: readonly (readonly RopePoint[])[];
  labels: readonly { text: string; x: number; y: number }[];
}
