import type { IllustrationColor } from '../../theme/firstAidColors';
import type { Point, Transform } from './geometry';

export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 240;

export interface Shape {
  type: 'shape';
  path: string;
  color: IllustrationColor;
  /** The path is filled when this is undefined. */
  strokeWidth?: number;
  opacity?: number;
}

export interface Text {
  type: 'text';
  text: string;
  at: Point;
  variant: 'heading' | 'caption';
  anchor: 'start' | 'middle' | 'end';
}

/** A scene graph, painted in order. Outlines and hairlines keep their width at any scale. */
export type Drawing =
  | Shape
  | Text
  | { type: 'outline'; shapes: Shape[] }
  | { type: 'hairline'; path: string }
  | { type: 'group'; transform: Transform; content: Drawing }
  | { type: 'annotation'; content: Drawing }
  | Drawing[];

export function fillPath(
  path: string,
  color: IllustrationColor,
  opacity?: number,
): Shape {
  return { type: 'shape', path, color, opacity };
}

export function strokePath(
  path: string,
  color: IllustrationColor,
  strokeWidth: number,
): Shape {
  return { type: 'shape', path, color, strokeWidth };
}

export function drawHairline(path: string): Drawing {
  return { type: 'hairline', path };
}

/** The outline alone, to be partly covered by what is painted next. */
export function drawOutline(...shapes: Shape[]): Drawing {
  return { type: 'outline', shapes };
}

/** Paints the shapes with one outline around their union. */
export function mergeShapes(...shapes: Shape[]): Drawing {
  return [drawOutline(...shapes), shapes];
}

/** An outlined fill. */
export function drawSolid(path: string, color: IllustrationColor): Drawing {
  return mergeShapes(fillPath(path, color));
}

/** An outlined stroke. */
export function drawRod(
  path: string,
  color: IllustrationColor,
  width: number,
): Drawing {
  return mergeShapes(strokePath(path, color, width));
}

export function applyTransform(
  transform: Transform,
  ...content: Drawing[]
): Drawing {
  return { type: 'group', transform, content };
}

/** Marks content that a thumbnail omits. */
export function markAnnotation(...content: Drawing[]): Drawing {
  return { type: 'annotation', content };
}
