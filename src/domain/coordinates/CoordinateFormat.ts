/** In the default display order. */
export const COORDINATE_FORMATS = [
  'plusCode',
  'mgrs',
  'utm',
  'latLon',
] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];
