/** The position of the coordinate acceptance check, at Big Ben. */
export const LONDON = { lat: 51.5007, lon: -0.1246 };
export const TENNESSEE = { lat: 36.49569, lon: -84.25619 };
