/**
 * Equinox and epoch J2000. The values are from XHIP, the Extended Hipparcos
 * Compilation (Anderson and Francis, 2012), as tabulated by d3-celestial.
 */
export type Star = readonly [
  rightAscensionDeg: number,
  declinationDeg: number,
  magnitude: number,
];

/** The stars of `CONSTELLATIONS`. */
export const NAMED_STARS = {
  Polaris: [37.955, 89.264, 1.97],
  Yildun: [263.054, 86.587, 4.35],
  'Epsilon UMi': [251.493, 82.037, 4.21],
  'Zeta UMi': [236.015, 77.794, 4.29],
  'Eta UMi': [244.376, 75.755, 4.95],
  Pherkad: [230.182, 71.834, 3],
  Kochab: [222.676, 74.156, 2.07],
  Dubhe: [165.932, 61.751, 1.81],
  Merak: [165.46, 56.382, 2.34],
  Phecda: [178.458, 53.695, 2.41],
  Megrez: [183.857, 57.033, 3.32],
  Alioth: [193.507, 55.96, 1.76],
  Mizar: [200.981, 54.925, 2.23],
  Alkaid: [206.885, 49.313, 1.85],
  Caph: [2.295, 59.15, 2.28],
  Schedar: [10.127, 56.537, 2.24],
  Navi: [14.177, 60.717, 2.15],
  Ruchbah: [21.454, 60.235, 2.66],
  Segin: [28.599, 63.67, 3.35],
  Acrux: [186.65, -63.099, 0.77],
  Mimosa: [191.93, -59.689, 1.25],
  Gacrux: [187.792, -57.113, 1.59],
  Imai: [183.786, -58.749, 2.79],
  'Rigil Kentaurus': [219.902, -60.834, -0.01],
  Hadar: [210.956, -60.373, 0.61],
  Betelgeuse: [88.793, 7.407, 0.45],
  Bellatrix: [81.283, 6.35, 1.64],
  Mintaka: [83.002, -0.299, 2.25],
  Alnilam: [84.053, -1.202, 1.69],
  Alnitak: [85.19, -1.943, 1.74],
  Saiph: [86.939, -9.67, 2.07],
  Rigel: [78.635, -8.202, 0.18],
} satisfies Record<string, Star>;

export type StarName = keyof typeof NAMED_STARS;
