import { CONSTELLATIONS } from '../../data/sky/constellations';
import { FIELD_STARS } from '../../data/sky/fieldStars';
import {
  NAMED_STARS,
  type Star,
  type StarName,
} from '../../data/sky/namedStars';
import { findMinBy, getElement } from '../../utils/arrays';
import { computeMagnitude, type Vector3 } from '../compass/vector';
import type { LatLon } from '../geodesy/LatLon';
import { toWorldVector } from './skyDirection';
import {
  computePoleTarget,
  computeSkyTargets,
  type SkyTarget,
} from './skyTargets';
import { createStarLocator } from './starPositions';

export interface SceneStar extends Vector3 {
  magnitude: number;
}

export interface SceneLine {
  from: Vector3;
  to: Vector3;
}

/** The sky at one position and time, as unit vectors in the axes east, true north, up. */
export interface SkyScene {
  targets: SkyTarget[];
  isDay: boolean;
  constellationStars: SceneStar[];
  /** Empty by day. */
  fieldStars: SceneStar[];
  constellationLines: SceneLine[];
  pointerLines: SceneLine[];
  /** At the highest star of each constellation that has risen. */
  labels: { name: string; vector: Vector3 }[];
}

function computeMeanDirection(vectors: readonly Vector3[]): Vector3 {
  const sum = vectors.reduce((total, { x, y, z }) => ({
    x: total.x + x,
    y: total.y + y,
    z: total.z + z,
  }));
  const length = computeMagnitude(sum);
  return { x: sum.x / length, y: sum.y / length, z: sum.z / length };
}

export function buildSkyScene(position: LatLon, timeMs: number): SkyScene {
  const locateStar = createStarLocator(position, timeMs);
  const toSceneStar = (star: Star): SceneStar => {
    const [, , magnitude] = star;
    return { ...toWorldVector(locateStar(star)), magnitude };
  };
  const toVectors = (names: readonly StarName[]) =>
    names.map((name) => toSceneStar(NAMED_STARS[name]));
  const hemisphere = position.lat < 0 ? 'south' : 'north';
  const pole = toWorldVector(computePoleTarget(position, timeMs));
  const targets = computeSkyTargets(position, timeMs);
  const isDay = targets.some(({ id }) => id === 'sun');

  return {
    targets,
    isDay,
    constellationStars: Object.values<Star>(NAMED_STARS).map(toSceneStar),
    fieldStars: isDay
      ? []
      : FIELD_STARS.map(toSceneStar).filter((star) => star.z > 0),
    constellationLines: CONSTELLATIONS.flatMap(({ lines }) => lines)
      .map(toVectors)
      .flatMap((vectors) =>
        vectors
          .slice(1)
          .map((to, index) => ({ from: getElement(vectors, index), to })),
      ),
    pointerLines: CONSTELLATIONS.flatMap(({ pointer }) =>
      pointer?.hemisphere === hemisphere
        ? { from: computeMeanDirection(toVectors(pointer.stars)), to: pole }
        : [],
    ),
    labels: CONSTELLATIONS.filter(({ isLabelHidden }) => !isLabelHidden)
      .map(({ name, lines }) => ({
        name,
        vector: findMinBy(toVectors(lines.flat()), (star) => -star.z),
      }))
      .filter(({ vector }) => vector.z > 0),
  };
}
