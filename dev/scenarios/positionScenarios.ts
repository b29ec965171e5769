import { MS_PER_MINUTE } from '../../src/utils/timeConstants';
import type { Scenario, ScenarioOptions } from './Scenario';
import { createPermissionSetUp } from './sharedStates';

const POSITION: ScenarioOptions = { route: 'Position', records: 'empty' };
const NO_FIX: ScenarioOptions = { ...POSITION, fix: null };
const READOUT: ScenarioOptions = { route: 'RadioReadout', records: 'empty' };

const STALE_FIX: ScenarioOptions = {
  fix: null,
  run: ({ services }) =>
    services.location.emitFix({
      timeMs: services.clock.getNowMs() - 14 * MS_PER_MINUTE,
    }),
};

export const POSITION_SCENARIOS: Scenario[] = [
  { name: 'position/live', ...POSITION },
  { name: 'position/stale', ...POSITION, ...STALE_FIX },
  {
    name: 'position/longestValues',
    ...POSITION,
    fix: { lat: -43.95588, lon: -176.55973, accuracyM: 85, altM: null },
  },
  { name: 'position/polar', ...POSITION, fix: { lat: 86.2, lon: 31.7 } },
  {
    name: 'position/approximate',
    ...POSITION,
    fix: { accuracyM: 2000, altM: null },
    setUp: createPermissionSetUp({ location: 'approximate' }),
  },
  { name: 'position/waiting', ...NO_FIX },
  {
    name: 'position/notAsked',
    ...NO_FIX,
    setUp: createPermissionSetUp({ location: 'notAsked' }),
  },
  {
    name: 'position/denied',
    ...NO_FIX,
    setUp: createPermissionSetUp({ location: 'denied' }),
  },
  {
    name: 'position/servicesOff',
    ...NO_FIX,
    setUp: ({ location }) => location.setServicesEnabled(false),
  },
  { name: 'position/help', ...POSITION, steps: [{ press: 'About Position' }] },
  { name: 'radioReadout/plusCode', ...READOUT },
  { name: 'radioReadout/mgrs', ...READOUT, steps: [{ press: 'MGRS' }] },
  { name: 'radioReadout/utm', ...READOUT, steps: [{ press: 'UTM' }] },
  { name: 'radioReadout/degrees', ...READOUT, steps: [{ press: 'Deg' }] },
  { name: 'radioReadout/minutes', ...READOUT, steps: [{ press: 'Deg min' }] },
  { name: 'radioReadout/stale', ...READOUT, ...STALE_FIX },
  {
    name: 'radioReadout/moved',
    ...READOUT,
    ...STALE_FIX,
    fix: { lat: 36.4995 },
  },
  { name: 'radioReadout/waiting', ...READOUT, fix: null },
];
