import { screen } from '@testing-library/react-native';
import { launchWithCheckIn } from '../../../../test/support/checkIn';
import { createTestServices } from '../../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../../test/support/renderApp';
import { SETTINGS_POLL_INTERVAL_MS } from '../../../stores/checkIn/AlarmAudibilityStore';

const LOW_VOLUME_TITLE = 'The alarm volume is low';

function renderForm(settings) {
  const services = createTestServices({ isPro: false });
  Object.assign(services.alarmAudibility.settings, settings);
  return renderApp({ services, route: 'CheckIn' });
}

it.each([
  [{ volume: 0 }, LOW_VOLUME_TITLE],
  [{ volume: 3 / 7 }, LOW_VOLUME_TITLE],
  [{ isChannelSilent: true }, 'The alarm is switched off'],
  [
    { isBlockedByDoNotDisturb: true, volume: 0 },
    'Do Not Disturb blocks the alarm',
  ],
])('warns about %j', async (settings, expectedTitle) => {
  await renderForm(settings);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

it('does not warn at half volume', async () => {
  await renderForm({ volume: 0.5 });

  expect(screen.queryByText(LOW_VOLUME_TITLE)).toBeNull();
});

it('warns when the volume is lowered during a check-in', async () => {
  const { services } = await launchWithCheckIn();
  await renderApp({ services, route: 'CheckIn' });

  services.alarmAudibility.settings.volume = 0;
  await runInAct(() => services.clock.advanceBy(SETTINGS_POLL_INTERVAL_MS));

  expect(screen.getByRole('button', { name: 'Turn it up' })).toBeVisible();
});

it('removes the warning after raising the volume', async () => {
  const { services } = await renderForm({ volume: 0 });

  await pressButton('Turn it up');
  await runInAct(() => services.clock.advanceBy(SETTINGS_POLL_INTERVAL_MS));

  expect(screen.queryByText(LOW_VOLUME_TITLE)).toBeNull();
});

it.each([
  ['channel', { isChannelSilent: true }, 'Open alarm settings'],
  ['doNotDisturb', { isBlockedByDoNotDisturb: true }, 'Open Do Not Disturb'],
])('opens the %s settings page', async (expectedPage, settings, label) => {
  const { services } = await renderForm(settings);

  await pressButton(label);

  expect(services.alarmAudibility.openedSettingsPages).toEqual([expectedPage]);
});
