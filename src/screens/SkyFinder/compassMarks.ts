import { toWorldVector } from '../../domain/sky/skyDirection';
import type { SceneLine } from '../../domain/sky/skyScene';

/** A dial around the user's feet makes a phone that is held flat a compass. */
const DIAL_ALTITUDE_DEG = -70;
const DIAL_LABEL_ALTITUDE_DEG = -75.5;
const DIAL_STEP_DEG = 10;

function createVector(azimuthDeg: number, altitudeDeg: number) {
  return toWorldVector({ azimuthDeg, altitudeDeg });
}

/** Spaces `names` evenly, clockwise from true north. */
function createLabels(names: string[], altitudeDeg: number) {
  return names.map((name, index) => ({
    name,
    vector: createVector((360 * index) / names.length, altitudeDeg),
  }));
}

/** One tick, and the rim as far as the next. */
function createDialSegment(azimuthDeg: number): SceneLine[] {
  const from = createVector(azimuthDeg, DIAL_ALTITUDE_DEG);
  const tickLengthDeg = azimuthDeg % 30 === 0 ? 2 : 1;
  return [
    { from, to: createVector(azimuthDeg, DIAL_ALTITUDE_DEG - tickLengthDeg) },
    { from, to: createVector(azimuthDeg + DIAL_STEP_DEG, DIAL_ALTITUDE_DEG) },
  ];
}

export const HORIZON_LABELS = createLabels(
  ['True north', 'NE', 'East', 'SE', 'True south', 'SW', 'West', 'NW'],
  0,
);

export const DIAL_LABELS = createLabels(
  ['N', 'E', 'S', 'W'],
  DIAL_LABEL_ALTITUDE_DEG,
);

export const DIAL_LINES = Array.from(
  { length: 360 / DIAL_STEP_DEG },
  (_, index) => createDialSegment(index * DIAL_STEP_DEG),
).flat();

/** From the dial towards the horizon, in parts, because both ends of a line must be in front of the camera. */
export const NORTH_LINES: SceneLine[] = Array.from(
  { length: -DIAL_ALTITUDE_DEG / DIAL_STEP_DEG - 1 },
  (_, index) => ({
    from: createVector(0, DIAL_ALTITUDE_DEG + index * DIAL_STEP_DEG),
    to: createVector(0, DIAL_ALTITUDE_DEG + (index + 1) * DIAL_STEP_DEG),
  }),
);
