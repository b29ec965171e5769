import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';

const BOWLINE = { route: 'KnotGuide', params: { knotId: 'bowline' } };

it('opens from the list at the first step', async () => {
  await renderApp({ route: 'Knots' });

  await pressButton(/^Bowline/);

  expect(
    screen.getByRole('img', { name: 'Picture: Make a small loop' }),
  ).toBeVisible();
});

it.each([/^Do not climb/, /loop that will not shrink/])(
  'shows %s with the first step',
  async (text) => {
    await renderApp(BOWLINE);

    expect(screen.getByText(text)).toBeVisible();
  },
);

it('advances one step with Next', async () => {
  await renderApp(BOWLINE);

  await pressButton('Next: Up through the loop');

  expect(screen.getByText('Step 2 of 5')).toBeVisible();
});

it('closes with Done on the last step', async () => {
  const { navigation } = await renderApp({
    route: 'KnotGuide',
    params: { knotId: 'overhand' },
  });
  await pressButton(/^Next/);
  await pressButton(/^Next/);

  await pressButton('Done');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

it('keeps the left-handed mirror after a relaunch', async () => {
  const { services } = await renderApp(BOWLINE);
  await pressButton('Show left-handed');

  await renderApp({ ...BOWLINE, services });

  expect(
    screen.getByRole('img', { name: /^Left-handed picture/ }),
  ).toBeVisible();
});

it('returns to a lashing from the guide of the hitch that starts it', async () => {
  const { navigation } = await renderApp({
    route: 'KnotGuide',
    params: { knotId: 'squareLashing' },
  });
  await pressButton('Learn the clove hitch');
  await screen.findByText('Around the pole');

  await pressButton('Go back');

  expect(navigation.getCurrentRoute().params).toEqual({
    knotId: 'squareLashing',
  });
});

it('offers the list for an unknown knotId', async () => {
  const { navigation } = await renderApp({
    route: 'KnotGuide',
    params: { knotId: 'granny' },
  });

  await pressButton('See all knots');

  expect(navigation.getCurrentRoute().name).toBe('Knots');
});
