import type { FakeServices } from '../fakes/createFakeServices';
import type { Scenario, ScenarioContext } from './Scenario';

/** Ends inside the second dash of a cycle. */
const SIGNAL_DURATION_MS = 36_450;

async function startSignal({
  services,
  stores,
}: ScenarioContext): Promise<void> {
  stores.sos.startSignal();
  await services.clock.advanceBy(SIGNAL_DURATION_MS);
}

function removeTorch({ torch }: FakeServices): void {
  torch.hasHardware = false;
}

export const SOS_SCENARIOS: Scenario[] = [
  { name: 'sos/ready', route: 'Sos' },
  { name: 'sos/running', route: 'Sos', run: startSignal },
  {
    name: 'sos/lowVolume',
    route: 'Sos',
    setUp: ({ audio, device }) => {
      audio.outputVolume = 0.2;
      device.platform = 'ios';
    },
    run: startSignal,
  },
  {
    name: 'sos/screenFlash',
    route: 'Sos',
    setUp: removeTorch,
    run: startSignal,
  },
  {
    name: 'sos/screenFlashPaused',
    route: 'Sos',
    setUp: removeTorch,
    run: startSignal,
    steps: [{ press: 'Pause the flash' }],
  },
  { name: 'sos/noFix', route: 'Sos', records: 'empty', fix: null },
];
