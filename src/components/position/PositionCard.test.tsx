import { screen } from '@testing-library/react-native';
import { pressButton, runInAct } from '../../../test/support/renderApp';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { PositionCard } from './PositionCard';

describe('PositionCard', () => {
  it('says why there is no position', async () => {
    await renderInScreen(PositionCard);

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Your position, Plus Code, 868QFPWV+7G, ±4 m · 0 s ago'],
    [5, 'Stale position, Plus Code, 868QFPWV+7G, ±4 m · 5 min ago'],
    [-5, 'Stale position, Plus Code, 868QFPWV+7G, ±4 m · age unknown'],
  ])(
    'describes the fix when the clock moves by %d minutes',
    async (offsetMin, expectedName) => {
      const { services } = await renderInScreen(PositionCard);
      const { clock, location } = services;

      await runInAct(() => {
        location.emitFix();
        clock.setWallClock(clock.getNowMs() + offsetMin * MS_PER_MINUTE);
      });

      expect(
        screen.getByRole('button', { name: expectedName }),
      ).toBeOnTheScreen();
    },
  );

  it('opens Position', async () => {
    const { services, navigation } = await renderInScreen(PositionCard);
    await runInAct(() => services.location.emitFix());

    await pressButton(/^Your position/);

    expect(navigation.getCurrentRoute().name).toBe('Position');
  });
});
