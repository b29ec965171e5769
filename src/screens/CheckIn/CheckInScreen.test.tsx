import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {
  advanceToMinute,
  getTimeAtMinute,
  launchWithCheckIn,
} from '../../../test/support/checkIn';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
  selectOption,
  typeText,
} from '../../../test/support/renderApp';
import { getBackByMs } from '../../domain/checkIn/checkIn';

function renderForm(statuses = {}) {
  const services = createTestServices({ isPro: false });
  Object.assign(services.permissions.statuses, statuses);
  return renderApp({ services, route: 'CheckIn' });
}

async function renderActiveCheckIn() {
  const { services } = await launchWithCheckIn();
  return renderApp({ services, route: 'CheckIn' });
}

describe('the form', () => {
  it('starts with the chosen preset, grace period and note', async () => {
    const { stores } = await renderForm();

    await selectOption('2 h');
    await pressButton('Longer grace period');
    typeText('Route and party', ' North ridge ');
    await pressButton('Start check-in');

    expect(stores.checkIn.record).toMatchObject({
      backBy: '2027-10-16T22:42:00.000Z',
      graceMin: 45,
      note: 'North ridge',
    });
  });

  it('offers sunset once the position is known', async () => {
    const { services, stores } = await renderForm();
    await runInAct(() => services.location.emitFix());

    await selectOption('Sunset');
    await pressButton('Start check-in');

    const { nextSunsetMs } = stores.daylight.getDaylight();
    expect(
      Math.abs(getBackByMs(stores.checkIn.record) - nextSunsetMs),
    ).toBeLessThan(60_000);
  });

  it('does not start with a time that has passed', async () => {
    const { stores } = await renderForm();

    await pressButton(/^Back by/);
    typeText('Date and time', '2027-10-16 09:00');
    await pressButton('Confirm');
    await pressButton('Start check-in');

    expect(stores.checkIn.state).toBe('idle');
    expect(
      screen.getByText('That time has passed. Choose a later one.'),
    ).toBeVisible();
  });

  it('hides the "Not started" toast once the check-in starts', async () => {
    await renderForm();
    typeText('Route and party', 'x'.repeat(5000));
    await pressButton('Start check-in');
    const hideToast = jest.spyOn(Toast, 'hide');

    typeText('Route and party', 'North ridge');
    await pressButton('Start check-in');

    expect(hideToast).toHaveBeenCalledTimes(1);
  });

  it('warns that the alarm needs the app open when notifications are denied', async () => {
    await renderForm({ notifications: 'denied' });

    expect(screen.getByText(/only sounds with the app open/)).toBeVisible();
  });

  it.each([
    ['notifications', /^Notifications are off/],
    ['alarm', /^Alarms are off/],
    ['location', /^Location access is off/],
  ])('opens the settings of a denied %s permission', async (kind, name) => {
    const { services } = await renderForm({ [kind]: 'denied' });

    await pressButton(name);

    expect(services.permissions.openedSettingsPages).toEqual([kind]);
  });

  it('warns about a low volume when only the app can sound the alarm', async () => {
    const { services } = await renderForm({ notifications: 'denied' });

    services.audio.outputVolume = 0.1;
    await runInAct(() => services.clock.advanceBy(1000));

    expect(screen.getByText('Turn the volume up')).toBeVisible();
  });

  it('warns about Silent mode without AlarmKit', async () => {
    await renderForm({ alarm: 'unavailable' });

    expect(screen.getByText('Keep Silent mode off')).toBeVisible();
  });

  it('requests the remaining permissions at the start', async () => {
    const { services } = await renderForm({
      notifications: 'notAsked',
      location: 'notAsked',
    });

    await pressButton('Start check-in');
    await runInAct(() => services.clock.advanceBy(1000));

    expect(services.permissions.statuses).toMatchObject({
      notifications: 'granted',
      location: 'granted',
    });
  });

  it('asks before it discards a note', async () => {
    await renderForm();
    typeText('Route and party', 'North ridge');

    await pressButton('Go back');

    expect(screen.getByText('Leave without starting?')).toBeOnTheScreen();
  });
});

describe('an active check-in', () => {
  it.each([
    [1, 'Time left0:59:00Back by 17:42'],
    [70, 'Alarm in0:20:00Due back 17:42'],
  ])('at minute %i shows "%s"', async (minuteCount, expected) => {
    const { services } = await launchWithCheckIn();
    await advanceToMinute(services, minuteCount);

    await renderApp({ services, route: 'CheckIn' });

    expect(screen.getByRole('timer')).toHaveTextContent(expected);
  });

  it('adds time', async () => {
    const { stores } = await renderActiveCheckIn();

    await pressButton('Add time');
    await pressButton(/^Add 30 min/);

    expect(getBackByMs(stores.checkIn.record)).toBe(getTimeAtMinute(90));
  });

  it('shares the plan with absolute times', async () => {
    const { services } = await renderActiveCheckIn();

    await pressButton('Share plan');

    expect(services.sharing.sharedTexts[0].split('\n')).toEqual([
      'I plan to be back by 17:42 on Saturday 16 October (UTC-04:00).',
      'Route and party: Ridge loop',
      expect.stringContaining(
        'not heard from me by 18:12 on Saturday 16 October',
      ),
    ]);
  });

  it('confirms a check-in before it offers the form again', async () => {
    await renderActiveCheckIn();

    await pressButton('Check in');
    expect(screen.getByText('You are checked in')).toBeVisible();
    await pressButton('Plan another check-in');

    expect(
      screen.getByRole('button', { name: 'Start check-in' }),
    ).toBeVisible();
  });

  it('reports a scheduling failure', async () => {
    const services = createTestServices();
    services.notifications.postError = new Error('Failed');
    await launchWithCheckIn({ services });

    await renderApp({ services, route: 'CheckIn' });

    expect(screen.getByText('Could not set the alarm')).toBeVisible();
  });
});
