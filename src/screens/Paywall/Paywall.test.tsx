import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { PRODUCT_IDS } from '../../domain/entitlement/products';
import { QUERY_TIMEOUT_MS } from '../../stores/EntitlementStore';

function openPaywall({
  route = 'Trips',
  isOnline = true,
  ...billingState
} = {}) {
  const services = createTestServices({ isPro: false });
  services.network.isOnline = isOnline;
  Object.assign(services.billing, billingState);
  return renderApp({ services, route });
}

it("shows the store's prices with the yearly plan selected", async () => {
  await openPaywall();

  expect(
    screen.getByRole('radio', { name: 'Yearly, $29.99 a year, Save 49 %' }),
  ).toBeChecked();
  expect(
    screen.getByRole('radio', { name: 'Monthly, $4.99 a month' }),
  ).not.toBeChecked();
});

it('buys the selected plan', async () => {
  const { stores } = await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));

  await pressButton('Subscribe');

  expect(stores.entitlement.entitlement.productId).toBe(PRODUCT_IDS.month);
});

it('opens the tapped tool after a purchase', async () => {
  await openPaywall();

  await pressButton('Subscribe');

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

it('opens the tapped tool after a restore', async () => {
  const { services } = await openPaywall();
  await services.billing.purchase(PRODUCT_IDS.year);

  await pressButton('Restore purchase');

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

it('opens the tapped tool when a pending payment is approved', async () => {
  const { services } = await openPaywall({ paymentResult: 'pending' });
  await pressButton('Subscribe');

  await runInAct(() => services.billing.setPurchase());

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

it('lists the Pro tools after a purchase with no tapped tool', async () => {
  await openPaywall({ route: 'Paywall' });

  await pressButton('Subscribe');

  expect(
    screen.getByRole('button', { name: /^Topo Maps, Offline/ }),
  ).toBeVisible();
});

it.each([
  ['cancelled', 'You have not been charged.'],
  ['pending', 'Waiting for your payment'],
  ['refused', 'The store refused the purchase'],
])('explains a %s payment', async (paymentResult, expectedText) => {
  await openPaywall({ paymentResult });

  await pressButton('Subscribe');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchase');

  expect(screen.getByText('No subscription to restore')).toBeVisible();
});

it('replaces the spinner after the timeout', async () => {
  const { services } = await openPaywall({ response: 'none' });
  expect(screen.getByText(/^Getting prices/)).toBeVisible();

  await runInAct(() => services.clock.skipBy(QUERY_TIMEOUT_MS));

  expect(screen.getByText('The store is not answering')).toBeVisible();
});

it('loads the plans on a retry', async () => {
  const { services } = await openPaywall({ response: 'unreachable' });
  services.billing.response = 'normal';

  await pressButton('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('loads the plans on reconnecting', async () => {
  const { services } = await openPaywall({ isOnline: false });
  expect(screen.getByText('You are offline')).toBeVisible();

  await runInAct(() => services.network.setOnline(true));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

it.each([
  ['Call or text for help', 'GetHelp'],
  ['Other ways to signal', 'FirstAidGuide'],
  [/^Privacy/, 'Privacy'],
])('from SOS while offline, %s opens %s', async (buttonName, expectedRoute) => {
  const { navigation } = await openPaywall({ route: 'Sos', isOnline: false });

  await pressButton(buttonName);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
