import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';

async function enterQuery(query) {
  const app = await renderApp({ route: 'Search' });
  fireEvent.changeText(screen.getByLabelText('Search tools and guides'), query);
  return app;
}

describe('SearchScreen', () => {
  it('opens the tool of a result', async () => {
    const { navigation } = await enterQuery('where am I');

    await pressButton(/^Position/);

    expect(navigation.getCurrentRoute().name).toBe('Position');
  });

  it('offers First Aid when nothing matches', async () => {
    await enterQuery('qzxqzx');

    expect(
      screen.getByRole('button', { name: 'Browse First Aid' }),
    ).toBeOnTheScreen();
  });
});
