import type { ThemeName } from '../../src/theme/colors';

export interface Display {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

export interface Variant {
  name: string;
  display: Display;
  theme: ThemeName;
}

export const STANDARD_DISPLAY: Display = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
const SMALL_DISPLAY: Display = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  fontScale: 1,
};
const LARGE_TEXT_DISPLAY: Display = { ...STANDARD_DISPLAY, fontScale: 2 };

export const VARIANTS: Variant[] = [
  { name: 'light', display: STANDARD_DISPLAY, theme: 'light' },
  { name: 'dark', display: STANDARD_DISPLAY, theme: 'dark' },
  { name: 'night', display: STANDARD_DISPLAY, theme: 'night' },
  { name: 'small', display: SMALL_DISPLAY, theme: 'light' },
  { name: 'largeText', display: LARGE_TEXT_DISPLAY, theme: 'light' },
];

export function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (!variant) {
    const names = VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new Error(`--variants accepts ${names}, received "${name}"`);
  }
  return variant;
}
