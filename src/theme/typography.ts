import type { TextStyle } from 'react-native';

/** File names equal PostScript names, so one name works on both platforms. */
export const FONT_FAMILIES = {
  heading: 'Bitter-Bold',
  body: 'Inter-Regular',
  bodyStrong: 'Inter-SemiBold',
  mono: 'AtkinsonHyperlegibleMono-Bold',
} as const;

export const MAX_FONT_SCALE = 2;

interface VariantDefinition {
  font: keyof typeof FONT_FAMILIES;
  size: number;
  lineHeight: number;
  /** Type that is already large grows less, as it does in both systems. */
  maxScale?: number;
  style?: TextStyle;
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };
const UPPERCASE: TextStyle = { textTransform: 'uppercase', letterSpacing: 0.7 };

const VARIANTS = {
  display: {
    font: 'heading',
    size: 48,
    lineHeight: 56,
    maxScale: 1.15,
    style: TABULAR,
  },
  figure: {
    font: 'heading',
    size: 22,
    lineHeight: 28,
    maxScale: 1.6,
    style: TABULAR,
  },
  title: { font: 'heading', size: 22, lineHeight: 28, maxScale: 1.6 },
  heading: { font: 'heading', size: 18, lineHeight: 24, maxScale: 1.8 },
  tile: { font: 'heading', size: 14, lineHeight: 17 },
  step: { font: 'body', size: 18, lineHeight: 26 },
  button: { font: 'bodyStrong', size: 16, lineHeight: 21 },
  body: { font: 'body', size: 15, lineHeight: 21 },
  bodyStrong: { font: 'bodyStrong', size: 15, lineHeight: 21 },
  caption: { font: 'body', size: 13, lineHeight: 18 },
  captionStrong: { font: 'bodyStrong', size: 13, lineHeight: 18 },
  label: { font: 'bodyStrong', size: 12, lineHeight: 16, style: UPPERCASE },
  badge: { font: 'bodyStrong', size: 10, lineHeight: 14, style: UPPERCASE },
  coordinateLarge: { font: 'mono', size: 44, lineHeight: 52, maxScale: 1.2 },
  coordinate: { font: 'mono', size: 21, lineHeight: 28, maxScale: 1.6 },
  coordinateSmall: { font: 'mono', size: 15, lineHeight: 21 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;

export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): TextStyle & { fontFamily: string; fontSize: number; lineHeight: number } {
  const definition: VariantDefinition = VARIANTS[variant];
  const scale = Math.min(fontScale, definition.maxScale ?? MAX_FONT_SCALE);
  return {
    ...definition.style,
    fontFamily: FONT_FAMILIES[definition.font],
    fontSize: definition.size * scale,
    lineHeight: definition.lineHeight * scale,
  };
}
