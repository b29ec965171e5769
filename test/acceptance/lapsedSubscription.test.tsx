import { screen } from '@testing-library/react-native';
import { seedExpiredEntitlement } from '../../dev/sampleData/seedRecords';
import { MS_PER_DAY, MS_PER_SECOND } from '../../src/utils/timeConstants';
import { ENTRY_POINTS } from '../support/entryPoints';
import { createTestServices } from '../support/launchStores';
import { renderApp, runInAct } from '../support/renderApp';

/** An offline phone whose store no longer lists the subscription. */
function createLapsedServices(daysSinceExpiry) {
  const services = createTestServices();
  seedExpiredEntitlement(services, daysSinceExpiry);
  services.billing.purchases = [];
  return services;
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('acceptance check 12: lapsed subscription', () => {
  describe.each(ENTRY_POINTS)('from %s', (_name, openTool) => {
    it('a Pro tool opens 3 days after the expiry', async () => {
      await openTool(createLapsedServices(3), 'Barometer');

      expect(getHeading('Barometer')).toBeVisible();
    });

    it('a Pro tool is locked 8 days after the expiry', async () => {
      await openTool(createLapsedServices(8), 'Barometer');

      expect(getHeading('Unlock Barometer')).toBeVisible();
    });
  });

  it('locks an open tool within a second of the end of the grace period', async () => {
    const services = createLapsedServices(3);
    await renderApp({ services, route: 'Trips' });
    await runInAct(() => services.clock.skipBy(4 * MS_PER_DAY));
    expect(getHeading('Trips')).toBeVisible();

    await runInAct(() => services.clock.advanceBy(MS_PER_SECOND));

    expect(getHeading('Unlock Trips')).toBeVisible();
  });

  it('shows the days of grace left on Home', async () => {
    await renderApp({ services: createLapsedServices(3) });

    expect(screen.getByText('Pro locks in 4 days')).toBeVisible();
  });
});
