import { ILLUSTRATION_COLORS } from '../../theme/firstAidColors';
import {
  applyTransform,
  drawHairline,
  fillPath,
  markAnnotation,
  mergeShapes,
} from './drawing';
import { serializeSvg } from './serializeSvg';

const OPTIONS = { colors: ILLUSTRATION_COLORS.light };

function getStrokeWidth(drawing) {
  return Number(
    serializeSvg(drawing, OPTIONS).match(/stroke-width="(.+?)"/)[1],
  );
}

describe('serializeSvg', () => {
  it('compensates the width of a hairline for the scale of its group', () => {
    const hairline = drawHairline('M0 0H1');

    const scaledWidth = getStrokeWidth(
      applyTransform({ at: [0, 0], scale: [-2, 2] }, hairline),
    );

    expect(scaledWidth).toBeCloseTo(getStrokeWidth(hairline) / 2);
  });

  it('paints the outlines of merged shapes before their fills', () => {
    const drawing = mergeShapes(
      fillPath('M0 0H1V1Z', 'blood'),
      fillPath('M1 1H2V2Z', 'blood'),
    );

    const fills = serializeSvg(drawing, OPTIONS).match(/(?<=fill=")[^"]+/g);

    expect(fills).toEqual([
      'none',
      'none',
      OPTIONS.colors.blood,
      OPTIONS.colors.blood,
    ]);
  });

  it('draws an annotation at full size', () => {
    const drawing = markAnnotation(drawHairline('M0 0H1'));

    expect(serializeSvg(drawing, OPTIONS)).toContain('<path');
  });

  it('omits an annotation from a thumbnail', () => {
    const drawing = markAnnotation(drawHairline('M0 0H1'));

    expect(
      serializeSvg(drawing, { ...OPTIONS, isThumbnail: true }),
    ).not.toContain('<path');
  });
});
