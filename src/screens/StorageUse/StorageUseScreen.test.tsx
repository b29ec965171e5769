import { screen } from '@testing-library/react-native';
import { createPopulatedServices } from '../../../test/support/backup';
import { pressButton, renderApp } from '../../../test/support/renderApp';

it('lists the count and size of a kind', async () => {
  await renderApp({
    services: await createPopulatedServices(),
    route: 'StorageUse',
  });

  expect(await screen.findByText(/^4 trips · [1-9]\d* kB$/)).toBeVisible();
});

it('lets a user without Pro delete the offline maps', async () => {
  const services = await createPopulatedServices({ isPro: false });
  await renderApp({ services, route: 'StorageUse' });

  await pressButton('Delete all offline maps');
  await pressButton('Delete maps');

  expect(await screen.findByText('0 map areas · 0 kB')).toBeVisible();
});
