import type { Colors } from './colors';

/** The `boxShadow` of a control over a map or a camera. Its outline shows where the background is dark. */
export function getFloatingShadow({ border, shadow }: Colors): string {
  return `0 0 0 1px ${border}, 0 2px 6px ${shadow}`;
}
