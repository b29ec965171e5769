import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_NOTE, seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

/** Opens `route`, and then lets the check-in become overdue. */
async function renderOverdue(route = 'Home') {
  const services = createTestServices();
  seedCheckIn(services, MS_PER_MINUTE, { graceMin: 0 });
  const app = await renderApp({ services, route });
  await runInAct(() => services.clock.skipBy(MS_PER_MINUTE));
  return app;
}

function queryFullScreenAlarm() {
  return screen.queryByRole('heading', { name: 'Check-in overdue' });
}

it.each(['Home', 'Odometer', 'CheckIn'])(
  'shows the overdue screen on %s',
  async (route) => {
    await renderOverdue(route);

    expect(queryFullScreenAlarm()).toBeVisible();
  },
);

it.each([
  'Plus Code',
  'MGRS',
  /^UTM/,
  'Latitude, longitude',
  'Stale · 5 min ago',
  SAMPLE_NOTE,
])('shows %s', async (text) => {
  await renderOverdue();

  expect(screen.getByText(text)).toBeVisible();
});

it('shares the deadline, the note and the position', async () => {
  const { services } = await renderOverdue();

  await pressButton('Share');

  expect(services.sharing.sharedTexts[0]).toMatch(
    /^OVERDUE: I was due back by 16:43 .*blue pickup.*MGRS: 16S GF/s,
  );
});

it('stays on the overdue screen after Silence alarm', async () => {
  const { services } = await renderOverdue();

  await pressButton('Silence alarm');

  expect(services.audio.playingSound).toBeNull();
  expect(queryFullScreenAlarm()).toBeVisible();
});

it('returns to the covered screen after Check in', async () => {
  await renderOverdue('Odometer');

  await pressButton('Check in');

  expect(screen.getByRole('heading', { name: 'Odometer' })).toBeVisible();
});

it.each(['sos', 'metronome'])('shows only a banner during %s', async (kind) => {
  const { stores } = await renderOverdue();

  await runInAct(() =>
    stores.alerts.addSource(() => ({
      kind,
      severity: 'danger',
      title: kind,
      detail: '',
    })),
  );

  expect(queryFullScreenAlarm()).toBeNull();
  expect(screen.getByRole('button', { name: 'Silence' })).toBeVisible();
});

it.each([
  ['Get help', 'GetHelp'],
  ['First Aid', 'FirstAid'],
  ['Read out over radio', 'RadioReadout'],
])('%s opens %s uncovered while the alarm sounds', async (name, route) => {
  const { navigation } = await renderOverdue();

  // The footer has a second Get help button.
  await runInAct(() =>
    fireEvent.press(screen.getAllByRole('button', { name })[0]),
  );

  expect(navigation.getCurrentRoute().name).toBe(route);
  expect(queryFullScreenAlarm()).toBeNull();
});

it('silences from the banner without leaving the screen', async () => {
  const { services, navigation } = await renderOverdue('Position');

  await pressButton('Silence');

  expect(services.audio.playingSound).toBeNull();
  expect(navigation.getCurrentRoute().name).toBe('Position');
});
