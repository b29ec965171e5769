import { clamp } from '../../utils/numbers';
import type { PlanePoint } from '../track/planeProjection';
import type { Bounds } from './bounds';
import {
  computeMetresPerPixel,
  MIN_CAMERA_ZOOM,
  projectToPixel,
  unprojectBounds,
  type Camera,
} from './camera';

/** Keeps the corner handles from covering each other. */
export const MIN_BOX_SIZE_PX = 48;
/** The side of a square of 20 km², which holds a short day hike. */
const MIN_INITIAL_SIDE_M = 4500;

/** Edges in pixels from the centre of the map, right and down positive. */
export interface PixelBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface BoxCorner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

export function createCenteredBox(width: number, height: number): PixelBox {
  return {
    left: -width / 2,
    top: -height / 2,
    right: width / 2,
    bottom: height / 2,
  };
}

/** Moves `corner` by `offset`, within `limits` and short of the opposite corner. */
export function moveCorner(
  box: PixelBox,
  { xEdge, yEdge }: BoxCorner,
  { x, y }: PlanePoint,
  limits: PixelBox,
): PixelBox {
  const movedEdges = {
    left: clamp(box.left + x, limits.left, box.right - MIN_BOX_SIZE_PX),
    top: clamp(box.top + y, limits.top, box.bottom - MIN_BOX_SIZE_PX),
    right: clamp(box.right + x, box.left + MIN_BOX_SIZE_PX, limits.right),
    bottom: clamp(box.bottom + y, box.top + MIN_BOX_SIZE_PX, limits.bottom),
  };
  return { ...box, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

/** The box that a drag from `start` to `end` draws, in any direction. */
export function drawBox(
  start: PlanePoint,
  end: PlanePoint,
  limits: PixelBox,
): PixelBox {
  const left = clamp(
    Math.min(start.x, end.x),
    limits.left,
    limits.right - MIN_BOX_SIZE_PX,
  );
  const top = clamp(
    Math.min(start.y, end.y),
    limits.top,
    limits.bottom - MIN_BOX_SIZE_PX,
  );
  return {
    left,
    top,
    right: clamp(
      Math.max(start.x, end.x),
      left + MIN_BOX_SIZE_PX,
      limits.right,
    ),
    bottom: clamp(
      Math.max(start.y, end.y),
      top + MIN_BOX_SIZE_PX,
      limits.bottom,
    ),
  };
}

/** The ground under `box`. `camera` must be north-up. */
export function computeBoxBounds(box: PixelBox, camera: Camera): Bounds {
  const { x, y } = projectToPixel(camera.center, camera.zoom);
  return unprojectBounds(
    { x: x + box.left, y: y + box.top },
    { x: x + box.right, y: y + box.bottom },
    camera.zoom,
  );
}

/** The zoom at which a box of `boxSizePx` spans the width of an earlier view, or a day hike if that is wider. */
export function computeInitialZoom(
  { center, zoom }: Pick<Camera, 'center' | 'zoom'>,
  viewWidthPx: number,
  boxSizePx: number,
): number {
  const sidePx = Math.max(
    viewWidthPx,
    MIN_INITIAL_SIDE_M / computeMetresPerPixel(center.lat, zoom),
  );
  return Math.max(MIN_CAMERA_ZOOM, zoom + Math.log2(boxSizePx / sidePx));
}
