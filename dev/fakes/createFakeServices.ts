import { TextInput } from 'react-native';
import type { Services } from '../../src/services/Services';
import { createHeadlessServices } from './createHeadlessServices';
import { createFakeCameraView } from './FakeCameraView';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeMapView } from './FakeMapView';

/** A simulated phone: offline, with every permission granted and no records. */
export function createFakeServices(clock = new FakeClock()) {
  return {
    ...createHeadlessServices(clock),
    CameraView: createFakeCameraView(),
    DateTimePicker: FakeDateTimePicker,
    MapView: createFakeMapView(),
    SheetTextInput: TextInput,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Drops what a process owns, such as timers and listeners, and keeps what the OS owns. */
export function simulateProcessExit(services: FakeServices): void {
  for (const service of Object.values(services)) {
    if ('simulateProcessExit' in service) {
      service.simulateProcessExit();
    }
  }
}
