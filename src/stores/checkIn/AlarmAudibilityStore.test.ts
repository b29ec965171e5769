import { launchWithCheckIn } from '../../../test/support/checkIn';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/timeConstants';

function findAudibilityAlert({ alerts }) {
  return alerts.activeAlerts.find(({ kind }) => kind === 'alarmAudibility');
}

it('reports a setting changed in the background on return to the foreground', async () => {
  const { services, stores } = await launchWithCheckIn();
  services.lifecycle.setForeground(false);
  await services.clock.advanceBy(MS_PER_SECOND);
  services.alarmAudibility.settings.isBlockedByDoNotDisturb = true;

  services.lifecycle.setForeground(true);
  await services.clock.advanceBy(0);

  expect(findAudibilityAlert(stores)).toMatchObject({
    severity: 'danger',
    detail: 'Do Not Disturb blocks the alarm',
  });
});

it('reports a volume lowered in the foreground within a minute', async () => {
  const { services, stores } = await launchWithCheckIn();

  services.alarmAudibility.settings.volume = 0;
  await services.clock.advanceBy(MS_PER_MINUTE);

  expect(findAudibilityAlert(stores).detail).toBe('The alarm volume is low');
});

it('reports a silent channel at launch', async () => {
  const { services } = await launchWithCheckIn();
  services.alarmAudibility.settings.isChannelSilent = true;

  const { stores } = await launchStores(services);

  expect(findAudibilityAlert(stores).detail).toBe('The alarm is switched off');
});

it('removes the alert when the setting is restored', async () => {
  const services = createTestServices();
  services.alarmAudibility.settings.volume = 0;
  const { stores } = await launchWithCheckIn({ services });

  services.alarmAudibility.settings.volume = 1;
  await services.clock.advanceBy(MS_PER_MINUTE);

  expect(findAudibilityAlert(stores)).toBeUndefined();
});

it('reports nothing without a running check-in', async () => {
  const services = createTestServices();
  services.alarmAudibility.settings.volume = 0;

  const { stores } = await launchStores(services);

  expect(findAudibilityAlert(stores)).toBeUndefined();
});
