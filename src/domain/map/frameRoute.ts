import { toRadians } from '../geodesy/angles';
import { METRES_PER_DEGREE_LATITUDE } from '../geodesy/greatCircle';
import { getBoundsCenter, type Bounds } from './bounds';
import { fitCamera, projectToPixel, type Camera } from './camera';
import {
  createCenteredBox,
  MIN_BOX_SIZE_PX,
  type PixelBox,
} from './selectionBox';

/** Room for a detour or a wrong turn on each side of a route. */
export const ROUTE_MARGIN_M = 3000;

function addMargin(bounds: Bounds): Bounds {
  const latMarginDeg = ROUTE_MARGIN_M / METRES_PER_DEGREE_LATITUDE;
  const lonMarginDeg =
    latMarginDeg / Math.cos(toRadians(getBoundsCenter(bounds).lat));
  return {
    minLat: bounds.minLat - latMarginDeg,
    minLon: bounds.minLon - lonMarginDeg,
    maxLat: bounds.maxLat + latMarginDeg,
    maxLon: bounds.maxLon + lonMarginDeg,
  };
}

/** The camera and the box, at most `maxSidePx` each way, that select a route with its margin. */
export function frameRoute(
  routeBounds: Bounds,
  maxSidePx: number,
): { camera: Camera; box: PixelBox } {
  const bounds = addMargin(routeBounds);
  const camera = fitCamera(bounds, { width: maxSidePx, height: maxSidePx });
  const topLeft = projectToPixel(
    { lat: bounds.maxLat, lon: bounds.minLon },
    camera.zoom,
  );
  const bottomRight = projectToPixel(
    { lat: bounds.minLat, lon: bounds.maxLon },
    camera.zoom,
  );
  const box = createCenteredBox(
    Math.max(MIN_BOX_SIZE_PX, bottomRight.x - topLeft.x),
    Math.max(MIN_BOX_SIZE_PX, bottomRight.y - topLeft.y),
  );
  return { camera, box };
}
