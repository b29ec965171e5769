import { THEME_COLORS } from './colors';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(
    (hexColor) => computeLuminance(hexColor) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES = [
  'backgroundTop',
  'backgroundBottom',
  'surface',
  'surfaceMuted',
];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    ...SURFACES,
    'tileTop',
    'tileBottom',
    'successSurface',
    'warningSurface',
    'dangerSurface',
  ],
  textMuted: [...SURFACES, 'warningSurface', 'dangerSurface'],
  accentText: SURFACES,
  successText: [...SURFACES, 'successSurface'],
  warningText: [...SURFACES, 'warningSurface'],
  dangerText: [...SURFACES, 'dangerSurface'],
  onAccent: ['accent'],
  onDanger: ['danger'],
};

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s a contrast of at least 4.5 on its backgrounds',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) =>
          computeContrastRatio(colors[textColor], colors[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
