import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/timeConstants';
import { SAMPLE_NOTE, seedCheckIn } from '../sampleData/seedCheckIn';
import type { Scenario, ScenarioOptions } from './Scenario';
import { createPermissionSetUp } from './sharedStates';

const FORM: ScenarioOptions = { route: 'CheckIn', records: 'empty' };
const ACTIVE: ScenarioOptions = {
  ...FORM,
  setUp: (services) => seedCheckIn(services, 168 * MS_PER_MINUTE),
};
const OVERDUE: ScenarioOptions = {
  records: 'empty',
  setUp: (services) => seedCheckIn(services, -42 * MS_PER_MINUTE),
};

export const CHECK_IN_SCENARIOS: Scenario[] = [
  { name: 'checkIn/form', ...FORM },
  {
    name: 'checkIn/notAsked',
    ...FORM,
    setUp: createPermissionSetUp({
      notifications: 'notAsked',
      alarm: 'notAsked',
      location: 'notAsked',
    }),
  },
  {
    name: 'checkIn/denied',
    ...FORM,
    setUp: createPermissionSetUp({
      notifications: 'denied',
      alarm: 'denied',
      location: 'denied',
    }),
  },
  {
    name: 'checkIn/noAlarmKit',
    ...FORM,
    setUp: ({ device, permissions }) => {
      device.platform = 'ios';
      device.locale.uses24HourClock = false;
      permissions.statuses.alarm = 'unavailable';
    },
    steps: [{ press: '8 h' }],
  },
  {
    name: 'checkIn/keyboard',
    ...FORM,
    isKeyboardOpen: true,
    steps: [{ fill: 'Route and party', text: SAMPLE_NOTE }],
  },
  {
    name: 'checkIn/pastTime',
    ...FORM,
    steps: [
      { press: 'Back by' },
      { fill: 'Date and time', text: '2027-10-16 09:00' },
      { press: 'Confirm' },
    ],
  },
  { name: 'checkIn/help', ...FORM, steps: [{ press: 'About Check-in' }] },
  { name: 'checkIn/active', ...ACTIVE },
  {
    name: 'checkIn/alarmVolumeLow',
    ...FORM,
    setUp: ({ alarmAudibility }) => {
      alarmAudibility.settings.volume = 1 / 7;
    },
  },
  {
    name: 'checkIn/alarmChannelSilent',
    ...FORM,
    setUp: ({ alarmAudibility }) => {
      alarmAudibility.settings.isChannelSilent = true;
    },
  },
  {
    name: 'checkIn/alarmDoNotDisturb',
    ...FORM,
    setUp: (services) => {
      services.alarmAudibility.settings.isBlockedByDoNotDisturb = true;
      return seedCheckIn(services, 168 * MS_PER_MINUTE);
    },
  },
  {
    name: 'checkIn/alarmFooterWarning',
    records: 'empty',
    setUp: (services) => {
      services.alarmAudibility.settings.volume = 0;
      return seedCheckIn(services, 168 * MS_PER_MINUTE);
    },
  },
  { name: 'checkIn/addTime', ...ACTIVE, steps: [{ press: 'Add time' }] },
  {
    name: 'checkIn/resolved',
    ...ACTIVE,
    run: ({ stores }) => stores.checkIn.resolveCheckIn(),
  },
  {
    name: 'checkIn/longTrip',
    ...FORM,
    setUp: (services) =>
      seedCheckIn(services, 47 * MS_PER_HOUR, {
        note: `${SAMPLE_NOTE} `.repeat(6),
      }),
  },
  {
    name: 'checkIn/gracePeriod',
    ...FORM,
    setUp: (services) => seedCheckIn(services, -12 * MS_PER_MINUTE),
  },
  {
    name: 'checkIn/schedulingFailed',
    ...FORM,
    setUp: (services) => {
      seedCheckIn(services, MS_PER_HOUR);
      services.notifications.postError = new Error('Simulated failure');
    },
  },
  { name: 'checkIn/overdue', ...OVERDUE },
  {
    name: 'checkIn/silenced',
    ...OVERDUE,
    fix: null,
    steps: [{ press: 'Silence alarm' }, { scrollToText: 'Add time' }],
  },
  { name: 'checkIn/banner', ...OVERDUE, route: 'Position' },
  {
    name: 'checkIn/noPosition',
    records: 'empty',
    setUp: (services) => {
      seedCheckIn(services, -3 * MS_PER_HOUR, { lastFix: null });
      services.permissions.statuses.location = 'denied';
    },
  },
];
