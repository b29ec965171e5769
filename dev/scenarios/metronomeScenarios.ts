import type { Scenario, ScenarioContext } from './Scenario';

function runMetronomeFor(durationMs: number) {
  return async ({ services, stores }: ScenarioContext) => {
    stores.metronome.startBeat();
    await services.clock.advanceBy(durationMs);
  };
}

export const METRONOME_SCENARIOS: Scenario[] = [
  { name: 'metronome/ready', route: 'CprMetronome' },
  {
    name: 'metronome/compressions',
    route: 'CprMetronome',
    run: runMetronomeFor(73_000),
  },
  {
    name: 'metronome/breaths',
    route: 'CprMetronome',
    run: runMetronomeFor(17_500),
  },
];
