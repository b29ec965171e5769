import { useDeferredValue } from 'react';
import type { KnotId } from '../../data/knots/Knot';
import { KNOT_STEPS } from '../../data/knots/knotSteps';
import {
  createKnotDrawing,
  type KnotDrawing,
} from '../../domain/knots/knotDrawing';
import { getElement } from '../../utils/arrays';

/** Unlike `useMemo`, this survives a deferred render that React discards. */
const drawingCache = new Map<KnotId, KnotDrawing>();

function getFinishedDrawing(knotId: KnotId): KnotDrawing {
  const steps = KNOT_STEPS[knotId];
  const { diagram } = getElement(steps, steps.length - 1);
  const drawing =
    drawingCache.get(knotId) ?? createKnotDrawing({ ...diagram, arrows: [] });
  drawingCache.set(knotId, drawing);
  return drawing;
}

/**
 * Returns null until a deferred render has computed the picture. React yields
 * between the rows of such a render, so a list does not block the JS thread.
 */
export function useFinishedDrawing(knotId: KnotId): KnotDrawing | null {
  const isReady = useDeferredValue(true, drawingCache.has(knotId));
  return isReady ? getFinishedDrawing(knotId) : null;
}
