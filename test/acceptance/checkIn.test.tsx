import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { simulateProcessExit } from '../../dev/fakes/createFakeServices';
import { advanceToMinute, getTimeAtMinute } from '../support/checkIn';
import { createTestServices } from '../support/launchStores';
import { LONDON } from '../support/positions';
import { pressButton, renderApp, runInAct } from '../support/renderApp';

/** A free user sets back-by 2 minutes ahead with no grace period. */
async function startTwoMinuteCheckIn() {
  const services = createTestServices({ isPro: false });
  const app = await renderApp({ services, route: 'CheckIn' });
  await runInAct(() => services.location.emitFix(LONDON));
  await pressButton(/^Back by/);
  fireEvent.changeText(
    screen.getByLabelText('Date and time'),
    '2027-10-16 16:44',
  );
  await pressButton('Confirm');
  for (const graceText of ['15 min', '10 min', '5 min', '0 min']) {
    await pressButton('Shorter grace period');
    await screen.findByText(graceText);
  }
  await pressButton('Start check-in');
  await runInAct(() => services.clock.advanceBy(1000));
  return app;
}

async function closeAppUntilOverdue() {
  const { services } = await startTwoMinuteCheckIn();
  cleanup();
  simulateProcessExit(services);
  await advanceToMinute(services, 2);
  return services;
}

describe('acceptance check 4: check-in alarm', () => {
  it('fires a notification and an alarm after 2 minutes with the app closed', async () => {
    const services = await closeAppUntilOverdue();

    expect(services.notifications.delivered).toMatchObject([
      { kind: 'alarm', title: 'Check-in overdue', timeMs: getTimeAtMinute(2) },
    ]);
    expect(services.systemAlarms.timesMs[0]).toBe(getTimeAtMinute(2));
  });

  it('opens on the overdue screen with the fix and the alarm sound', async () => {
    const services = await closeAppUntilOverdue();

    await renderApp({ services });

    expect(
      screen.getByRole('heading', { name: 'Check-in overdue' }),
    ).toBeVisible();
    expect(screen.getByText('30U XC 99567 09427')).toBeVisible();
    expect(services.audio.playingSound).toBe('alarm');
  });
});

describe('acceptance check 5: check-in resolve', () => {
  it('fires no alarm after a check-in before back-by', async () => {
    const { services } = await startTwoMinuteCheckIn();

    await pressButton('Check in');
    await runInAct(() => advanceToMinute(services, 10));
    const { stores } = await renderApp({ services });

    expect(stores.checkIn.state).toBe('resolved');
    expect(services.notifications.delivered).toEqual([]);
    expect(services.systemAlarms.timesMs).toEqual([]);
    expect(services.audio.starts).toEqual([]);
  });
});
