import { screen } from '@testing-library/react-native';
import { when } from 'mobx';
import { seedSettings } from '../../dev/sampleData/seedRecords';
import { createForecastSource } from '../../src/platform/createForecastSource';
import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { createOpenMeteoBody } from '../support/conditions/createOpenMeteoBody';
import { startHttpServer } from '../support/conditions/startHttpServer';
import { createTestServices } from '../support/launchStores';
import { renderApp, runInAct } from '../support/renderApp';

describe('acceptance check 8: weather cache', () => {
  let server;

  beforeEach(async () => {
    server = await startHttpServer();
    server.setResponse(200, createOpenMeteoBody());
  });

  afterEach(() => server.stopServer());

  describe.each([
    ['metric', 'high 18°, low 7°, precipitation 70 %, wind 32 km/h'],
    ['imperial', 'high 65°, low 45°, precipitation 70 %, wind 20 mph'],
  ])('in %s units', (units, expectedValues) => {
    function createServices() {
      const services = {
        ...createTestServices(),
        forecast: createForecastSource({ baseUrl: server.baseUrl }),
      };
      seedSettings(services, { units });
      return services;
    }

    it('shows seven days and the update time after an offline relaunch', async () => {
      const services = createServices();
      services.network.isOnline = true;
      const { stores } = await renderApp({ services, route: 'Weather' });
      await runInAct(() => services.location.emitFix());
      await runInAct(() => when(() => stores.forecast.cache !== null));

      await runInAct(() => services.network.setOnline(false));
      await runInAct(() => services.clock.skipBy(2 * MS_PER_HOUR));
      await renderApp({ services, route: 'Weather' });

      const rows = screen.getAllByRole('group', { name: /precipitation/ });
      expect(rows).toHaveLength(7);
      expect(rows[0]).toHaveAccessibleName(
        `Today: Thunderstorms, ${expectedValues}`,
      );
      expect(screen.getByText('Offline · Updated 2 h ago')).toBeVisible();
    });

    it('shows the empty message on a fresh install offline', async () => {
      await renderApp({ services: createServices(), route: 'Weather' });

      expect(
        screen.getByText('Connect once to download a forecast'),
      ).toBeVisible();
    });
  });
});
