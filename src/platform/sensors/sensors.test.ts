import { FakeClock, flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { computeHeadingDeg } from '../../domain/compass/attitude';
import { FIRST_PRESSURE_TIMEOUT_MS } from '../../services/PressureSensor';

// Only the native calls are mocked, so the library's patched observables run.
jest.mock('react-native-sensors/src/rnsensors', () => {
  const { NativeModules } = jest.requireActual('react-native');
  for (const name of [
    'Accelerometer',
    'Barometer',
    'Magnetometer',
    'Orientation',
  ]) {
    NativeModules[`RNSensors${name}`] = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    };
  }
  return {
    isAvailable: jest.fn(),
    setUpdateInterval: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  };
});

jest.mock('../specs/NativeDisplay', () => ({
  getRotationDeg: jest.fn(() => 0),
}));

const IDENTITY = { qw: 1, qx: 0, qy: 0, qz: 0, timestamp: 0 };
const FACE_UP_ACCELERATION = { x: 0, y: 0, z: 9.81, timestamp: 0 };
/** North is to the left, so the top edge points east. */
const FIELD = { x: -30, y: 0, z: -40, accuracy: 2, timestamp: 0 };

const WATCHERS = {
  ios: (onValue, onError) =>
    createAdapter('IosOrientationSensor').watchOrientation(onValue, onError),
  android: (onValue, onError) =>
    createAdapter('AndroidOrientationSensor').watchOrientation(
      onValue,
      onError,
    ),
  pressure: (onValue, onError, clock) =>
    createAdapter('NativePressureSensor', clock).watchPressure(
      onValue,
      onError,
    ),
};

let nativeSensors;
let stopWatch;

function createAdapter(className, clock) {
  const Adapter = jest.requireActual(`./${className}`)[className];
  return new Adapter(clock);
}

async function startWatch(adapterName, absentTypes = []) {
  nativeSensors.isAvailable.mockImplementation((type) =>
    absentTypes.includes(type)
      ? Promise.reject(new Error(`No ${type} found`))
      : Promise.resolve(),
  );
  const values = [];
  const onError = jest.fn();
  const clock = new FakeClock();
  stopWatch = WATCHERS[adapterName](
    (value) => values.push(value),
    onError,
    clock,
  );
  await flushMicrotasks();
  return { values, onError, clock };
}

function emitEvent(sensorName, event) {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  DeviceEventEmitter.emit(`RNSensors${sensorName}`, event);
}

// The library's observables are module state, and they retain an error.
beforeEach(() => {
  jest.resetModules();
  nativeSensors = jest.requireMock('react-native-sensors/src/rnsensors');
});

afterEach(() => stopWatch());

describe.each(Object.keys(WATCHERS))('%s adapter', (adapterName) => {
  it('sets the interval before the sensor starts', async () => {
    await startWatch(adapterName);

    expect(
      nativeSensors.setUpdateInterval.mock.invocationCallOrder.at(-1),
    ).toBeLessThan(nativeSensors.start.mock.invocationCallOrder[0]);
  });

  it('stops every sensor that it started', async () => {
    await startWatch(adapterName);

    stopWatch();

    expect(nativeSensors.stop.mock.calls).toEqual(
      nativeSensors.start.mock.calls,
    );
  });

  it('starts no sensor when stopped during the availability check', async () => {
    const pendingStart = startWatch(adapterName);

    stopWatch();
    await pendingStart;

    expect(nativeSensors.start).not.toHaveBeenCalled();
  });

  it('reports absent hardware once', async () => {
    const { onError, clock } = await startWatch(adapterName, [
      'barometer',
      'magnetometer',
      'orientation',
    ]);

    await clock.advanceBy(FIRST_PRESSURE_TIMEOUT_MS);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(nativeSensors.start).not.toHaveBeenCalled();
  });
});

describe('IosOrientationSensor', () => {
  it.each([
    ['flat, right edge north', IDENTITY, 270],
    ['flat, right edge south', { qw: 0, qx: 0, qy: 0, qz: 1 }, 90],
    ['upright, screen north', { qw: 0.5, qx: 0.5, qy: 0.5, qz: 0.5 }, 180],
  ])(
    'converts the axes of a phone held %s',
    async (_, quaternion, expectedDeg) => {
      const { values } = await startWatch('ios');

      emitEvent('Orientation', { ...quaternion, magneticField: FIELD });

      expect(computeHeadingDeg(values[0].attitude)).toBeCloseTo(expectedDeg);
    },
  );

  it.each([
    [-1, 'unreliable'],
    [0, 'low'],
    [2, 'high'],
  ])('reports accuracy %d as %s', async (accuracy, expected) => {
    const { values } = await startWatch('ios');

    emitEvent('Orientation', {
      ...IDENTITY,
      magneticField: { ...FIELD, accuracy },
    });

    expect(values).toMatchObject([{ accuracy: expected, fieldStrengthUt: 50 }]);
  });

  it.each([
    ['no north reference', IDENTITY],
    ['a zero quaternion', { ...IDENTITY, qw: 0, magneticField: FIELD }],
  ])('drops an event with %s', async (_, event) => {
    const { values } = await startWatch('ios');

    emitEvent('Orientation', event);

    expect(values).toEqual([]);
  });
});

describe('AndroidOrientationSensor', () => {
  it.each([
    [-1, 'unreliable'],
    [1, 'low'],
    [3, 'high'],
  ])(
    'combines the rotation vector with magnetometer accuracy %d as %s',
    async (accuracy, expected) => {
      const { values } = await startWatch('android');

      emitEvent('Magnetometer', { ...FIELD, accuracy });
      emitEvent('Orientation', IDENTITY);

      expect(values).toEqual([
        {
          attitude: { w: 1, x: 0, y: 0, z: 0 },
          accuracy: expected,
          fieldStrengthUt: 50,
        },
      ]);
    },
  );

  // At 90°, the top of the content is at the device's right edge.
  it.each([90, 180, 270])(
    'reports the heading of a screen that is rotated by %d°',
    async (rotationDeg) => {
      const display = jest.requireMock('../specs/NativeDisplay');
      display.getRotationDeg.mockReturnValue(rotationDeg);
      const { values } = await startWatch('android');

      emitEvent('Magnetometer', FIELD);
      emitEvent('Orientation', IDENTITY);

      expect(computeHeadingDeg(values[0].attitude)).toBeCloseTo(rotationDeg);
    },
  );

  it('starts the fallback again for a second watch', async () => {
    await startWatch('android', ['orientation']);
    stopWatch();
    nativeSensors.start.mockClear();

    await startWatch('android', ['orientation']);

    expect(nativeSensors.start).toHaveBeenCalledWith('accelerometer');
  });

  it('uses the accelerometer when there is no rotation vector', async () => {
    const { values } = await startWatch('android', ['orientation']);

    emitEvent('Magnetometer', FIELD);
    emitEvent('Accelerometer', FACE_UP_ACCELERATION);

    expect(computeHeadingDeg(values[0].attitude)).toBeCloseTo(90);
  });

  it.each([
    ['Orientation', IDENTITY, []],
    ['Accelerometer', FACE_UP_ACCELERATION, ['orientation']],
  ])(
    'drops %s events once the magnetometer stalls',
    async (sensorName, event, absentTypes) => {
      const { values } = await startWatch('android', absentTypes);

      emitEvent('Magnetometer', FIELD);
      emitEvent(sensorName, { ...event, timestamp: 1500 });

      expect(values).toEqual([]);
    },
  );
});

describe('NativePressureSensor', () => {
  it('delivers only valid pressures', async () => {
    const { values } = await startWatch('pressure');

    [0, NaN, 919.4].forEach((pressure) => emitEvent('Barometer', { pressure }));

    expect(values).toEqual([919.4]);
  });

  it('does not time out after a first sample', async () => {
    const { onError, clock } = await startWatch('pressure');

    emitEvent('Barometer', { pressure: 1000 });
    await clock.advanceBy(FIRST_PRESSURE_TIMEOUT_MS);

    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a first-sample timeout and keeps watching', async () => {
    const { values, onError, clock } = await startWatch('pressure');

    await clock.advanceBy(FIRST_PRESSURE_TIMEOUT_MS);
    emitEvent('Barometer', { pressure: 1000 });

    expect(onError).toHaveBeenCalledWith('timeout');
    expect(values).toEqual([1000]);
  });
});
