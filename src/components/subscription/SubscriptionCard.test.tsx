import { screen } from '@testing-library/react-native';
import {
  seedExpiredEntitlement,
  seedProEntitlement,
} from '../../../dev/sampleData/seedRecords';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton } from '../../../test/support/renderApp';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { SubscriptionCard } from './SubscriptionCard';

async function renderCard(seedEntitlement) {
  const services = createTestServices({ isPro: false });
  seedEntitlement?.(services);
  await renderInScreen(SubscriptionCard, services);
  return services;
}

it.each([
  ['Free plan', undefined],
  [/^Renews on \d May 2028/, seedProEntitlement],
  [
    /^Paid until \d May 2028/,
    (services) => seedProEntitlement(services, { willRenew: false }),
  ],
  ['4 days of Pro left', (services) => seedExpiredEntitlement(services, 3)],
  ['Pro has ended', (services) => seedExpiredEntitlement(services, 8)],
  [
    'Your subscription is on hold',
    ({ billing }) => billing.setPurchase({ state: 'suspended' }),
  ],
])('shows %s', async (expectedText, seedEntitlement) => {
  await renderCard(seedEntitlement);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("opens the store's subscription page from Manage", async () => {
  const { billing, links } = await renderCard(seedProEntitlement);

  await pressButton('Manage');

  expect(links.openedUrls).toEqual([billing.managementUrl]);
});

it('explains in a toast that Restore needs a connection', async () => {
  await renderCard();

  await pressButton('Restore');

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});
