import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPressureSamples,
  seedPressureSamples,
  seedSampleConditions,
  seedStorm,
} from '../../../dev/sampleData/seedConditions';
import { seedSettings } from '../../../dev/sampleData/seedRecords';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderBarometer(setUp = (_services) => undefined) {
  const services = createTestServices();
  setUp(services);
  await renderApp({ services, route: 'Barometer' });
  await runInAct(() => services.location.emitFix({ altM: 790 }));
  return services;
}

async function submitElevation(text) {
  await pressButton('Calibrate');
  fireEvent.changeText(await screen.findByLabelText(/^Known elevation/), text);
  await pressButton('Set elevation');
}

describe('storm watch', () => {
  it('says when there is too little history', async () => {
    await renderBarometer();

    expect(screen.getByText('Too little history to judge')).toBeVisible();
  });

  it('does not imply that steady pressure means no storm', async () => {
    await renderBarometer(seedSampleConditions);

    expect(screen.getByText(/Storms can arrive without one/)).toBeVisible();
  });

  it('still warns after the fall has stopped', async () => {
    await renderBarometer((services) => {
      const nowMs = services.clock.getNowMs();
      seedPressureSamples(services, createPressureSamples(nowMs, 3), {
        lastStormAt: '2027-10-16T16:42:00Z',
      });
    });

    expect(
      screen.getByText('Pressure was falling fast at 12:42'),
    ).toBeVisible();
  });

  it('qualifies the warning when the altitude is unknown', async () => {
    await renderBarometer((services) => seedStorm(services, { altM: null }));

    expect(
      screen.getByText(/may be coming, if you have not climbed/),
    ).toBeVisible();
  });
});

describe('calibration', () => {
  it.each([
    ['metric', '850', 'Altitude 850 m'],
    ['imperial', '2,800', 'Altitude 2,800 ft'],
  ])(
    'in %s units to %s persists across a relaunch',
    async (units, text, name) => {
      const services = await renderBarometer((phone) =>
        seedSettings(phone, { units }),
      );

      await submitElevation(text);
      await renderApp({ services, route: 'Barometer' });

      expect(await screen.findByRole('group', { name })).toBeVisible();
    },
  );

  it('uses the GPS altitude', async () => {
    await renderBarometer();

    await pressButton('Calibrate');
    await pressButton('Use GPS: 790 m');

    expect(screen.getByRole('group', { name: 'Altitude 790 m' })).toBeVisible();
  });

  it('rejects feet typed as metres', async () => {
    await renderBarometer();

    await submitElevation('2664');

    expect(screen.getByText(/Check the number and its unit/)).toBeOnTheScreen();
  });
});

describe('without readings', () => {
  it('falls back to GPS altitude when there is no sensor', async () => {
    await renderBarometer(({ pressure }) => {
      pressure.isPresent = false;
    });

    expect(screen.getByText('Not available on this device')).toBeVisible();
    expect(
      screen.getByRole('group', { name: 'GPS altitude 790 ±9 m' }),
    ).toBeVisible();
  });

  it('opens the settings when motion access is denied', async () => {
    const services = await renderBarometer(({ permissions }) => {
      permissions.statuses.motion = 'denied';
    });

    await pressButton('Open settings');

    expect(services.permissions.openedSettingsPages).toEqual(['motion']);
  });

  it('shows the pressure once motion access is granted', async () => {
    await renderBarometer(({ permissions }) => {
      permissions.statuses.motion = 'notAsked';
    });

    await pressButton('Allow motion sensors');

    expect(
      screen.getByRole('group', { name: 'Pressure 919.4 hPa' }),
    ).toBeVisible();
  });
});
