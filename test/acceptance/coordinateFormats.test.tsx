import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/launchStores';
import { LONDON } from '../support/positions';
import { pressButton, renderApp, runInAct } from '../support/renderApp';

describe('acceptance check 6: coordinate formats', () => {
  it('shows the Plus Code, UTM and MGRS of 51.5007, -0.1246', async () => {
    const { services } = await renderApp({
      services: createTestServices({ isPro: false }),
    });

    await pressButton(/^Position/);
    await runInAct(() => services.location.emitFix(LONDON));

    expect(screen.getByText('9C3XGV2G+75')).toBeOnTheScreen();
    expect(screen.getByText('30U 699567 5709427')).toBeOnTheScreen();
    expect(screen.getByText('30U XC 99567 09427')).toBeOnTheScreen();
  });
});
