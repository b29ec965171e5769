/** A WGS 84 position in degrees, north and east positive. */
export interface LatLon {
  lat: number;
  lon: number;
}
