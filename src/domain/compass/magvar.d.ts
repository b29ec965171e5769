declare module 'magvar' {
  /** `when` is a date or a decimal year. `h` and `f` are in nanoteslas. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date | number,
  ): { declination: number; h: number; f: number };
}
