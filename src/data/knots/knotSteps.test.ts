import { sampleRope } from '../../../test/support/knots/analyzeCrossings';
import { findCrossings } from '../../../test/support/knots/crossings';
import { computeDrawOrder } from '../../domain/knots/drawOrder';
import { createKnotDrawing } from '../../domain/knots/knotDrawing';
import { tracePath } from '../../domain/knots/tracePath';
import { KNOTS } from './knots';
import { KNOT_STEPS } from './knotSteps';

/** Spreading the legs presses adjacent strands to the same depth. */
const OBLIQUE_STEP_TITLES = ['Spread the legs', 'Stand it up'];

it('lists every knot that has steps, once', () => {
  expect(KNOTS.map((knot) => knot.id).sort()).toEqual(
    Object.keys(KNOT_STEPS).sort(),
  );
});

describe.each(Object.entries(KNOT_STEPS))('%s', (_, steps) => {
  it('has a distinct diagram for each step', () => {
    const pathData = steps.map(({ diagram }) =>
      createKnotDrawing(diagram)
        .strokes.map(({ path }) => path)
        .join(),
    );

    expect(new Set(pathData).size).toBe(steps.length);
  });

  it('has only finite coordinates in its path data', () => {
    const strokes = steps.flatMap(
      ({ diagram }) => createKnotDrawing(diagram).strokes,
    );

    expect(strokes.filter(({ path }) => !/^M[-\d MLCAZ]+$/.test(path))).toEqual(
      [],
    );
  });

  it('animates each step', () => {
    const stillSteps = steps.filter(({ diagram }) =>
      createKnotDrawing(diagram).strokes.every(
        ({ source, path }) => !source || tracePath(source, 0) === path,
      ),
    );

    expect(stillSteps.map((step) => step.title)).toEqual([]);
  });

  it('paints the nearer strand on top at every crossing', () => {
    const tyingSteps = steps.filter(
      ({ title }) => !OBLIQUE_STEP_TITLES.includes(title),
    );

    const misorderedCrossings = tyingSteps.flatMap(({ title, diagram }) => {
      const ropes = diagram.ropes.map((rope) => ({
        ...rope,
        samples: sampleRope(rope),
      }));
      const { ropePlacements } = computeDrawOrder(ropes, diagram.poles);
      const getLayer = ({ lineIndex, fractionalIndex }) =>
        ropePlacements[lineIndex][Math.round(fractionalIndex)].layer;
      return findCrossings(ropes.map((rope) => rope.samples))
        .filter(({ over, under }) => getLayer(over) <= getLayer(under))
        .map((crossing) => ({ title, ...crossing }));
    });

    expect(misorderedCrossings).toEqual([]);
  });

  it('has text that is also true of the mirrored diagram', () => {
    const text = steps.map((step) => `${step.title} ${step.text}`).join(' ');

    expect(text).not.toMatch(/\b(left|right)\b|clockwise/i);
  });
});
