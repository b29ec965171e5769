import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';

it("shows a library's copyright notice offline", async () => {
  await renderApp({ route: 'Licenses' });

  await pressButton(/^Show \d+ libraries/);
  await pressButton('zod, MIT');

  expect(screen.getByText(/Copyright .* Colin McDonnell/)).toBeOnTheScreen();
});
