export interface Motion {
  speedMps: number;
  courseDeg: number;
  /** Rise over run. */
  grade: number;
}

export interface SimulatedRoute {
  name: string;
  durationS: number;
  getMotion(timeS: number): Motion;
}

const NO_MOTION: Motion = { speedMps: 0, courseDeg: 0, grade: 0 };

function computeSineWave(timeS: number, periodS: number): number {
  return Math.sin((2 * Math.PI * timeS) / periodS);
}

const WINDING_WALK: SimulatedRoute = {
  name: 'Winding flat walk',
  durationS: 3600,
  getMotion: (timeS) => ({
    speedMps: 1.3,
    courseDeg:
      60 * computeSineWave(timeS, 300) + 30 * computeSineWave(timeS, 70),
    grade: 0,
  }),
};

const SWITCHBACKS: SimulatedRoute = {
  name: '50 m switchbacks',
  durationS: 3600,
  getMotion: (timeS) => ({
    speedMps: 0.7,
    courseDeg: Math.floor((timeS * 0.7) / 50) % 2 === 0 ? 75 : -75,
    grade: 0.15,
  }),
};

/** Up and down one hill, with a 5-minute rest in every 20 minutes. */
export const HIKE_WITH_RESTS: SimulatedRoute = {
  name: 'Hike with rests',
  durationS: 7200,
  getMotion: (timeS) =>
    timeS % 1200 >= 900
      ? NO_MOTION
      : {
          speedMps: 1.1,
          courseDeg:
            70 * computeSineWave(timeS, 500) + 25 * computeSineWave(timeS, 90),
          grade: timeS < 4800 ? 0.12 : -0.15,
        },
};

export const EIGHT_HOUR_REST: SimulatedRoute = {
  name: '8 hours at rest',
  durationS: 8 * 3600,
  getMotion: () => NO_MOTION,
};

/** Held out from tuning: varying pace, right-angle turns, short stops, hills. */
export const ROLLING_HILLS: SimulatedRoute = {
  name: 'Rolling hills',
  durationS: 10_800,
  getMotion: (timeS) =>
    timeS % 700 >= 620
      ? NO_MOTION
      : {
          speedMps: 1 + 0.4 * computeSineWave(timeS, 830),
          courseDeg:
            90 * (Math.floor(timeS / 170) % 2) +
            35 * computeSineWave(timeS, 110),
          grade: 0.16 * computeSineWave(timeS, 2700),
        },
};

export const TUNING_ROUTES = [WINDING_WALK, SWITCHBACKS, HIKE_WITH_RESTS];

/** Heads east at a constant speed and grade. */
export function createStraightRoute(
  durationS: number,
  speedMps = 1,
  grade = 0,
): SimulatedRoute {
  return {
    name: 'Straight line',
    durationS,
    getMotion: () => ({ speedMps, courseDeg: 90, grade }),
  };
}
