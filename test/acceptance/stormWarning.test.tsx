import { screen } from '@testing-library/react-native';
import { DEFAULT_TIME_MS } from '../../dev/fakes/FakeClock';
import {
  createPressureSamples,
  seedPressureSamples,
} from '../../dev/sampleData/seedConditions';
import { seedSettings } from '../../dev/sampleData/seedRecords';
import { simulateConditions } from '../support/conditions/simulateConditions';
import { createTestServices } from '../support/launchStores';
import { renderApp, runInAct } from '../support/renderApp';

const BANNER_TEXT = /^Pressure fell 3\.5 hPa in 3 hours while you stayed level/;

/** A fall of 3.5 hPa and a climb of `climbM`, both over 3 hours. */
function getConditions(elapsedH, climbM) {
  return {
    hPa: 920 - (3.5 * elapsedH) / 3,
    altM: 812 + (climbM * elapsedH) / 3,
  };
}

describe('acceptance check 7: storm warning', () => {
  describe.each(['metric', 'imperial'])('in %s units', (units) => {
    async function renderWithSamples(climbM) {
      const services = createTestServices();
      seedSettings(services, { units });
      seedPressureSamples(
        services,
        createPressureSamples(DEFAULT_TIME_MS, 3, (ageH) =>
          getConditions(3 - ageH, climbM),
        ),
      );
      await renderApp({ services, route: 'Barometer' });
    }

    async function renderWithSensors(getState) {
      const services = createTestServices();
      seedSettings(services, { units });
      await renderApp({ services, route: 'Barometer' });
      await runInAct(() => simulateConditions(services, 3, getState));
    }

    it('shows the banner for injected samples at constant altitude', async () => {
      await renderWithSamples(0);

      expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    });

    it('shows no banner for injected samples with a 200 m climb', async () => {
      await renderWithSamples(200);

      expect(screen.getByText('Your altitude has changed')).toBeVisible();
      expect(screen.queryAllByText('Storm warning')).toEqual([]);
    });

    it('shows the banner for sensor readings in camp with noisy GPS altitude', async () => {
      await renderWithSensors((elapsedH) => ({
        ...getConditions(elapsedH, 0),
        altM: 812 + 20 * Math.cos(elapsedH * 9.4),
        northM: 8 * Math.sin(elapsedH * 17),
      }));

      expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    });

    it.each([
      ['on a trail', 1000],
      ['on a rock face', 0],
    ])(
      'shows no banner for sensor readings of a 200 m climb %s',
      async (_name, metresPerHour) => {
        await renderWithSensors((elapsedH) => ({
          ...getConditions(elapsedH, 200),
          northM: metresPerHour * elapsedH,
        }));

        expect(screen.getByText('Your altitude has changed')).toBeVisible();
        expect(screen.queryAllByText('Storm warning')).toEqual([]);
      },
    );
  });
});
