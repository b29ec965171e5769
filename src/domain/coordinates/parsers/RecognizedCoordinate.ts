import type { LatLon } from '../../geodesy/LatLon';

export interface RecognizedCoordinate {
  /** The centre of the cell, for MGRS and Plus Codes. */
  position: LatLon;
  /** In the user's words. */
  formatName: string;
  /** 0 for a format that names a point. */
  cellSizeM: number;
}
