import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createCheckbox,
  createNumberField,
  createReadout,
  type Binding,
  type Control,
} from './controlElements';

export function createPositionControls({
  receiver,
  services: { location },
}: SimulatedPhone): Control[] {
  function bindFixField(
    key: 'lat' | 'lon' | 'altM' | 'accuracyM',
  ): Binding<number> {
    return {
      get: () => receiver.fix[key] ?? 0,
      set: (value) => {
        receiver.fix[key] = value;
      },
    };
  }

  return [
    createNumberField('Latitude', { min: -90, max: 90 }, bindFixField('lat')),
    createNumberField(
      'Longitude',
      { min: -180, max: 180 },
      bindFixField('lon'),
    ),
    createNumberField(
      'Elevation (m)',
      { min: -500, max: 9000 },
      bindFixField('altM'),
    ),
    createNumberField(
      'Accuracy (m)',
      { min: 1, max: 5000 },
      bindFixField('accuracyM'),
    ),
    createCheckbox('GPS signal', bindProperty(receiver, 'hasSignal')),
    createCheckbox('Location services', {
      get: () => location.areServicesEnabled,
      set: (isEnabled) => location.setServicesEnabled(isEnabled),
    }),
    createReadout('Requested accuracy', () => location.activeAccuracy),
  ];
}
