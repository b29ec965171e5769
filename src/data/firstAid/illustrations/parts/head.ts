import {
  drawHairline,
  drawSolid,
  fillPath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import type { Point } from '../../../../domain/illustration/geometry';
import { getEllipsePath } from '../../../../domain/illustration/paths';
import type { Character } from './characters';

// A head is 28 units tall and centred on the origin. A profile faces +x.

export type Expression = 'calm' | 'unconscious' | 'pained' | 'shouting';

const PROFILE = {
  face: 'M-1-14C6-14 10-10 10.4-4.5Q10-3 10.4-2L12.7 2.4Q13.1 3.7 10.8 4.2L11.2 6.3 10.4 7.2 10.9 8.3 10.1 9.7Q10.8 13.4 7.5 13.8Q2 13.6-2 9L-7 7C-11 4-12.5 0-12.3-3.5C-12-10-8-14-1-14Z',
  hair: 'M9.8-8.5C10-14 4-16-2-15.4C-10-15-13.6-9-13-3C-12.8 2-10.5 6-7.5 8L-4.5 3-3.5-1.5 0-1.5 .6 1 1.8 1 2.2-4.5Q4.8-6 4.8-9Q7.5-8 9.8-8.5Z',
};

const BABY_PROFILE = {
  face: 'M-1-14C7-14 11-9 10.6-3Q10 0 10.3 1Q12.8 3.4 10.4 4.6L10.8 6.4 10.1 7.2 10.3 8.3Q10 12.5 5 12.5Q-1 12.5-6 9C-11 6-12.5 1-12.5-3C-12.5-10-8-14-1-14Z',
  hair: 'M7-11.5C2-16-12-16-12.7-4Q-13 2-9 6Q-8-3-3-7Q2-11 7-11.5Z',
};

function drawEye([x, y]: Point, expression: Expression): Drawing {
  return expression === 'unconscious'
    ? drawHairline(`M${x - 1.6} ${y}q1.6 1.3 3.2 0`)
    : fillPath(getEllipsePath([x, y], 0.85, 1.1), 'outline');
}

export function drawProfileHead(
  { skin, hair, hasHairBun, isBaby }: Character,
  expression: Expression,
): Drawing {
  const paths = isBaby ? BABY_PROFILE : PROFILE;
  return [
    hasHairBun ? drawSolid(getEllipsePath([-13, -8], 4.6), hair) : [],
    drawSolid(paths.face, skin),
    isBaby ? fillPath(paths.hair, hair, 0.55) : drawSolid(paths.hair, hair),
    fillPath(getEllipsePath([-1.9, 1.4], 2.2, 3.2), skin),
    drawHairline('M-.6-1C-4.5-3.5-5.5 3-1.3 4.6M-1.6 .4q-1.4 .6-.3 2'),
    drawEye([7, -1], expression),
    drawHairline(
      expression === 'pained'
        ? 'M5-3.2 9-4.8M10.3 7.2q-1.6-.2-2.8 1'
        : 'M5-4q2-.9 4-.1M10.3 7.2h-2.5',
    ),
    expression === 'shouting'
      ? fillPath('M11.1 6.2 7 7.4 10.6 9.2Z', 'outline')
      : [],
  ];
}

/** The front of a head without eyes or mouth. */
export function drawBlankFace({ skin, hair, hasHairBun }: Character): Drawing {
  return [
    hasHairBun ? drawSolid(getEllipsePath([0, -16], 4.8, 4), hair) : [],
    drawSolid(
      getEllipsePath([-10.2, 1], 1.8, 3) + getEllipsePath([10.2, 1], 1.8, 3),
      skin,
    ),
    drawSolid('M-10-3C-10-18 10-18 10-3C10 8 5.5 14 0 14S-10 8-10-3Z', skin),
    drawSolid(
      'M-10-1C-13-11-7-15.5 0-15.5S13-11 10-1Q9-6 6-8.5Q0-5.5-7.5-7Q-9.5-4-10-1Z',
      hair,
    ),
    drawHairline('M-1.4 4.6q1.4 1.1 2.8 0'),
  ];
}

function drawBabyFace({ skin }: Character): Drawing {
  return [
    drawSolid(
      getEllipsePath([-12, 2], 2, 2.6) + getEllipsePath([12, 2], 2, 2.6),
      skin,
    ),
    drawSolid(getEllipsePath([0, -1], 12, 13.5), skin),
    drawHairline('M-1 4.6q1 .9 2 0M1-14q-5 3-1 5 2.5 0 1.5-2'),
  ];
}

export function drawFrontHead(
  character: Character,
  expression: Expression,
): Drawing {
  return [
    character.isBaby ? drawBabyFace(character) : drawBlankFace(character),
    drawEye([-4.2, 0], expression),
    drawEye([4.2, 0], expression),
    drawHairline(
      expression === 'pained'
        ? 'M-6.4-2.4-2.4-3.8M6.4-2.4 2.4-3.8M-2.6 9.4q2.6-1.8 5.2 0'
        : 'M-6.2-3q2-1 4-.2M6.2-3q-2-1-4-.2M-2.4 8.6q2.4 .8 4.8 0',
    ),
    expression === 'shouting'
      ? fillPath(getEllipsePath([0, 9], 2.4, 1.9), 'outline')
      : [],
  ];
}
