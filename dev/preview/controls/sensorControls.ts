import type { AttitudeAngles } from '../../../src/domain/compass/attitude';
import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createCheckbox,
  createNumberField,
  createReadout,
  type Binding,
  type Control,
} from './controlElements';

export function createSensorControls({
  services: { orientation, pressure },
}: SimulatedPhone): Control[] {
  function bindAngle(key: keyof AttitudeAngles): Binding<number> {
    return {
      get: () => orientation.angles[key],
      set: (angleDeg) => orientation.setAttitude({ [key]: angleDeg }),
    };
  }

  return [
    createNumberField(
      'Magnetic heading',
      { min: 0, max: 359 },
      bindAngle('headingDeg'),
      'range',
    ),
    createNumberField(
      'Pitch',
      { min: -90, max: 180 },
      bindAngle('pitchDeg'),
      'range',
    ),
    createNumberField(
      'Roll',
      { min: -90, max: 90 },
      bindAngle('rollDeg'),
      'range',
    ),
    createReadout('Attitude', () => {
      const { headingDeg, pitchDeg, rollDeg } = orientation.angles;
      return [headingDeg, pitchDeg, rollDeg]
        .map((angleDeg) => `${Math.round(angleDeg)}°`)
        .join(', ');
    }),
    createNumberField(
      'Field (µT)',
      { min: 0, max: 1000 },
      bindProperty(orientation, 'fieldStrengthUt'),
    ),
    createNumberField(
      'Pressure (hPa)',
      { min: 300, max: 1100 },
      {
        get: () => pressure.pressureHpa,
        set: (pressureHpa) => pressure.setPressure(pressureHpa),
      },
    ),
    createCheckbox('Has a compass', bindProperty(orientation, 'isPresent')),
    createCheckbox('Has a barometer', bindProperty(pressure, 'isPresent')),
  ];
}
