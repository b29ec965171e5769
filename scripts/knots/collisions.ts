import type { Pole, RopePoint } from '../../src/domain/knots/KnotDiagram';
import {
  computeDistance,
  findNearestAxisPoint,
  translatePoint,
} from '../../src/domain/knots/ropePoints';
import { getElement } from '../../src/utils/arrays';

export const PARTICLES_PER_WIDTH = 3;
/** Particles this close along one rope do not collide. */
const SAME_STRAND_PARTICLE_COUNT = 2 * PARTICLES_PER_WIDTH;
/** A pair within this multiple of its minimum distance may collide before the next search. */
const CONTACT_MARGIN = 1.4;

/** The length of rope between two anchors. */
export interface Span {
  particles: RopePoint[];
  width: number;
  isRigid: boolean;
}

interface Particle {
  position: RopePoint;
  ropeIndex: number;
  width: number;
  isFixed: boolean;
}

export interface Contact {
  first: Particle;
  second: Particle;
  minDistance: number;
}

export function findContacts(
  spansByRope: readonly (readonly Span[])[],
): Contact[] {
  const particles = spansByRope.flatMap((spans, ropeIndex) =>
    spans.flatMap(({ particles: positions, width, isRigid }) =>
      positions.map((position, index) => ({
        position,
        ropeIndex,
        width,
        isFixed: isRigid || index === 0 || index === positions.length - 1,
      })),
    ),
  );
  const contacts: Contact[] = [];
  particles.forEach((first, firstIndex) => {
    for (let index = firstIndex + 1; index < particles.length; index++) {
      const second = getElement(particles, index);
      const minDistance = (first.width + second.width) / 2;
      const isSameStrand =
        first.ropeIndex === second.ropeIndex &&
        index - firstIndex <= SAME_STRAND_PARTICLE_COUNT;
      if (
        !isSameStrand &&
        computeDistance(first.position, second.position) <
          CONTACT_MARGIN * minDistance
      ) {
        contacts.push({ first, second, minDistance });
      }
    }
  });
  return contacts;
}

function separateParticles({ first, second, minDistance }: Contact): void {
  const overlapRatio =
    minDistance / computeDistance(first.position, second.position) - 1;
  if (overlapRatio <= 0) {
    return;
  }
  const firstPosition = translatePoint(
    first.position,
    second.position,
    first.position,
    overlapRatio / 2,
  );
  const secondPosition = translatePoint(
    second.position,
    first.position,
    second.position,
    overlapRatio / 2,
  );
  if (!first.isFixed) {
    Object.assign(first.position, firstPosition);
  }
  if (!second.isFixed) {
    Object.assign(second.position, secondPosition);
  }
}

export function resolveCollisions(
  spans: readonly Span[],
  contacts: readonly Contact[],
  poles: readonly Pole[],
): void {
  contacts.forEach(separateParticles);
  for (const pole of poles) {
    for (const { particles, width } of spans) {
      for (const particle of particles) {
        const axisPoint = findNearestAxisPoint(pole, particle);
        const overlapRatio =
          (pole.radius + width / 2) / computeDistance(axisPoint, particle) - 1;
        if (overlapRatio > 0) {
          Object.assign(
            particle,
            translatePoint(particle, axisPoint, particle, overlapRatio),
          );
        }
      }
    }
  }
}
