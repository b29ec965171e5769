import { SaxesParser } from 'saxes';
import { serializeSvg } from '../../../domain/illustration/serializeSvg';
import { ILLUSTRATION_COLORS } from '../../../theme/firstAidColors';
import { drawIllustration, ILLUSTRATION_IDS } from './illustrations';

const FONT = { fontFamily: 'Inter', fontSize: 13 };

function serializeIllustration(id, themeName = 'light') {
  return serializeSvg(drawIllustration(id), {
    colors: ILLUSTRATION_COLORS[themeName],
    fonts: { heading: FONT, caption: FONT },
  });
}

describe('illustrations', () => {
  it('are well-formed XML', () => {
    const xml = `<all>${ILLUSTRATION_IDS.map((id) => serializeIllustration(id)).join('')}</all>`;

    expect(() => new SaxesParser().write(xml).close()).not.toThrow();
  });

  it('contain only finite coordinates and defined colours', () => {
    const invalidIds = ILLUSTRATION_IDS.filter((id) =>
      /NaN|Infinity|undefined/.test(serializeIllustration(id)),
    );

    expect(invalidIds).toEqual([]);
  });

  it('all differ', () => {
    const documents = new Set(
      ILLUSTRATION_IDS.map((id) => serializeIllustration(id)),
    );

    expect(documents.size).toBe(ILLUSTRATION_IDS.length);
  });

  it('use only red and black in the night theme', () => {
    const colors = new Set(
      ILLUSTRATION_IDS.flatMap((id) =>
        serializeIllustration(id, 'night').match(/#\w{6}/g),
      ),
    );

    const nonRedColors = [...colors].filter((color) => {
      const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
      return Math.max(green, blue) > 0.4 * red;
    });

    expect(nonRedColors).toEqual([]);
  });
});
