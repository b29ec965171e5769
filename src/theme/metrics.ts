export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { small: 8, card: 14, sheet: 24, round: 999 } as const;
export const ICON_SIZE = {
  small: 16,
  medium: 22,
  large: 26,
  huge: 48,
} as const;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
