import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

/** The form's defaults are 4 hours and a grace period of 30 minutes. */
async function startCheckInAt(startTime) {
  const services = createTestServices({ isPro: false });
  services.clock.setWallClock(Date.parse(startTime));
  await renderApp({ services, route: 'CheckIn' });
  await pressButton('Start check-in');
  await runInAct(() => services.clock.advanceBy(1000));
  return services;
}

describe.each([
  ['end', '2027-11-07T00:30-04:00', '03:30', '2027-11-07T04:00-05:00'],
  ['start', '2028-03-12T00:30-05:00', '05:30', '2028-03-12T06:00-04:00'],
])(
  'a check-in across the %s of daylight saving time',
  (_name, startTime, expectedBackBy, expectedAlarmTime) => {
    it('shows back-by in the new local time', async () => {
      await startCheckInAt(startTime);

      expect(screen.getByRole('timer')).toHaveTextContent(
        `Back by ${expectedBackBy}`,
        { exact: false },
      );
    });

    it('schedules the alarm by elapsed time', async () => {
      const { systemAlarms } = await startCheckInAt(startTime);

      expect(systemAlarms.timesMs[0]).toBe(Date.parse(expectedAlarmTime));
    });
  },
);
