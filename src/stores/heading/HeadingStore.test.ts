import { reaction } from 'mobx';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { toMagneticBearing } from '../../domain/compass/geomagneticField';
import { normalizeSignedAngle } from '../../domain/geodesy/angles';
import { COMPASS_TIMEOUT_MS, COURSE_TIMEOUT_MS } from './HeadingStore';

/** Declination is 15° east. */
const SEATTLE = { lat: 47.6, lon: -122.3 };
const WALKING_FIX = { speedMps: 1.2, courseDeg: 80 };

async function startHeading(sensorState = {}) {
  const services = createTestServices();
  Object.assign(services.orientation, sensorState);
  const { stores } = await launchStores(services);
  const samples = [];
  stores.heading.subscribeToSamples((sample) => samples.push(sample));
  const release = stores.heading.watch.acquire();
  await services.clock.advanceBy(0);
  return { ...services, heading: stores.heading, samples, release };
}

async function emitHeadings({ clock, orientation }, headingsDeg) {
  for (const headingDeg of headingsDeg) {
    await clock.advanceBy(33);
    orientation.setAttitude({ headingDeg });
  }
}

describe('compass heading', () => {
  it('is magnetic, with no true attitude, until a position is known', async () => {
    const { samples } = await startHeading();

    expect(samples.at(-1)).toEqual({
      headingDeg: 0,
      north: 'magnetic',
      trueAttitude: null,
    });
  });

  it('adds the declination at the last fix', async () => {
    const { heading, location, clock } = await startHeading();

    location.emitFix(SEATTLE);
    await clock.advanceBy(1000);

    expect(heading.reading).toEqual({ headingDeg: 15, north: 'true' });
  });

  it('gives the declination that converts a true bearing back to magnetic', async () => {
    const { heading, location } = await startHeading();

    location.emitFix(SEATTLE);

    expect(
      toMagneticBearing(10, heading.geomagneticField.declinationDeg),
    ).toBeCloseTo(355, 0);
  });

  it('smooths jitter across 359° to 0°', async () => {
    const context = await startHeading();

    await emitHeadings(context, [357, 3, 357, 3, 357, 3, 357]);

    const errorsDeg = context.samples
      .slice(1)
      .map((sample) => Math.abs(normalizeSignedAngle(sample.headingDeg)));
    expect(Math.max(...errorsDeg)).toBeLessThan(1);
  });

  it('settles within 1 s of a turn', async () => {
    const { heading, orientation, clock } = await startHeading();

    orientation.setAttitude({ headingDeg: 190, pitchDeg: 70 });
    await clock.advanceBy(1000);

    expect(heading.reading.headingDeg).toBe(190);
  });

  it('updates the reading at most 4 times a second', async () => {
    const context = await startHeading();
    const onReading = jest.fn();
    reaction(() => context.heading.reading, onReading);

    await emitHeadings(
      context,
      Array.from({ length: 31 }, (_, index) => index * 5),
    );

    expect(onReading).toHaveBeenCalledTimes(4);
  });

  it('is withdrawn when samples stop', async () => {
    const { heading, orientation, clock, samples } = await startHeading();

    orientation.isStalled = true;
    await clock.advanceBy(COMPASS_TIMEOUT_MS);

    expect([heading.status, heading.reading, samples.at(-1)]).toEqual([
      'stalled',
      null,
      null,
    ]);
  });

  it('resumes at the new heading after a stall', async () => {
    const { orientation, clock, samples } = await startHeading();
    orientation.isStalled = true;
    await clock.advanceBy(COMPASS_TIMEOUT_MS);

    orientation.isStalled = false;
    orientation.setAttitude({ headingDeg: 120 });

    expect(samples.at(-1).headingDeg).toBeCloseTo(120);
  });
});

describe('watch', () => {
  it('keeps one sensor subscription while a consumer remains', async () => {
    const { heading, orientation, release } = await startHeading();
    heading.watch.acquire();
    heading.watch.acquire();

    release();

    expect(orientation.watchCount).toBe(1);
  });

  it('stops the sensor and clears the reading after the last consumer', async () => {
    const { heading, orientation, clock, release } = await startHeading();

    release();
    await clock.advanceBy(COMPASS_TIMEOUT_MS);

    expect([orientation.watchCount, heading.status, heading.reading]).toEqual([
      0,
      'idle',
      null,
    ]);
  });
});

describe('calibration', () => {
  it.each([
    [{ accuracy: 'medium' }, 'good'],
    [{ accuracy: 'low' }, 'lowAccuracy'],
    [{ accuracy: 'unreliable', fieldStrengthUt: 0 }, 'lowAccuracy'],
    [{ fieldStrengthUt: 30 }, 'good'],
    [{ fieldStrengthUt: 10 }, 'interference'],
    [{ fieldStrengthUt: 120 }, 'interference'],
  ])('classifies %j as %s with no position', async (sensorState, expected) => {
    const { heading } = await startHeading(sensorState);

    expect(heading.calibration).toBe(expected);
  });

  it('compares the field with the model once a position is known', async () => {
    const { heading, location, clock } = await startHeading({
      fieldStrengthUt: 30,
    });

    location.emitFix(SEATTLE);
    await clock.advanceBy(250);

    expect(heading.calibration).toBe('interference');
  });

  it.each([
    [750, 'lowAccuracy'],
    [1000, 'good'],
  ])('after %d ms of good samples is %s', async (durationMs, expected) => {
    const { heading, orientation, clock } = await startHeading({
      accuracy: 'low',
    });

    orientation.accuracy = 'high';
    await clock.advanceBy(durationMs);

    expect(heading.calibration).toBe(expected);
  });
});

describe('GPS course', () => {
  it('is the true heading when there is no magnetometer', async () => {
    const { heading, location } = await startHeading({ isPresent: false });

    location.emitFix(WALKING_FIX);

    expect([heading.status, heading.reading]).toEqual([
      'gpsCourse',
      { headingDeg: 80, north: 'true' },
    ]);
  });

  it('is ignored when there is a magnetometer', async () => {
    const { heading, location } = await startHeading();

    location.emitFix(WALKING_FIX);

    expect(heading.status).toBe('compass');
  });

  it.each([
    { speedMps: 0.1 },
    { speedMps: null },
    { courseDeg: null },
    { accuracyM: 80 },
  ])('is withdrawn by a fix with %j', async (overrides) => {
    const { heading, location, clock } = await startHeading({
      isPresent: false,
    });
    location.emitFix(WALKING_FIX);

    await clock.advanceBy(1000);
    location.emitFix({ ...WALKING_FIX, ...overrides });

    expect([heading.status, heading.reading]).toEqual(['noCourse', null]);
  });

  it('is withdrawn when fixes stop', async () => {
    const { heading, location, clock } = await startHeading({
      isPresent: false,
    });
    location.emitFix(WALKING_FIX);

    await clock.advanceBy(COURSE_TIMEOUT_MS);

    expect([heading.status, heading.reading]).toEqual(['noCourse', null]);
  });
});

describe('lastCalibration', () => {
  it.each([
    ['good', {}],
    ['lowAccuracy', { accuracy: 'low' }],
    ['noCompass', { isPresent: false }],
  ])('stays %s after the sensor stops', async (expectedState, sensorState) => {
    const { heading, release } = await startHeading(sensorState);

    release();

    expect(heading.lastCalibration).toBe(expectedState);
  });
});

describe('cameraDirection', () => {
  it('is the true azimuth and the altitude of the rear camera', async () => {
    const { heading, location, clock } = await startHeading({
      angles: { headingDeg: 30, pitchDeg: 130, rollDeg: 0 },
    });

    location.emitFix(SEATTLE);
    await clock.advanceBy(1000);

    expect(heading.cameraDirection).toEqual({
      azimuthDeg: 45,
      altitudeDeg: 40,
    });
  });
});
