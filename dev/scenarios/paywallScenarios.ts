import { PRODUCT_IDS } from '../../src/domain/entitlement/products';
import { QUERY_TIMEOUT_MS } from '../../src/stores/EntitlementStore';
import type { FakeBilling } from '../fakes/FakeBilling';
import { seedExpiredEntitlement } from '../sampleData/seedRecords';
import type { Scenario } from './Scenario';

/** A free user who is online and has tapped Topo Maps. */
function createScenario(
  state: string,
  overrides: Partial<Scenario> = {},
  billingState: Partial<FakeBilling> = {},
): Scenario {
  return {
    name: `paywall/${state}`,
    route: 'Map',
    records: 'empty',
    isPro: false,
    setUp({ billing, network }) {
      network.isOnline = true;
      Object.assign(billing, billingState);
    },
    ...overrides,
  };
}

const SUBSCRIBE = { steps: [{ press: 'Subscribe' }] };
const OFFLINE = { setUp: undefined };
const RUPIAH_PRODUCTS = [
  { productId: PRODUCT_IDS.year, displayPrice: 'Rp 499.000', price: 499_000 },
  { productId: PRODUCT_IDS.month, displayPrice: 'Rp 79.000', price: 79_000 },
];

export const PAYWALL_SCENARIOS: Scenario[] = [
  createScenario('plans'),
  createScenario('terms', { steps: [{ scrollToEnd: true }] }),
  createScenario('upgrade', { route: 'Paywall' }),
  createScenario('sos', { route: 'Sos' }),
  createScenario('sosOffline', { route: 'Sos', ...OFFLINE }),
  createScenario('offline', OFFLINE),
  createScenario('loading', {}, { response: 'none' }),
  createScenario(
    'timeout',
    { run: ({ services }) => services.clock.advanceBy(QUERY_TIMEOUT_MS) },
    { response: 'none' },
  ),
  createScenario('unavailable', {}, { response: 'unavailable' }),
  createScenario(
    'longPrices',
    { route: 'AnchorCompass' },
    { products: RUPIAH_PRODUCTS },
  ),
  createScenario('cancelled', SUBSCRIBE, { paymentResult: 'cancelled' }),
  createScenario('pending', SUBSCRIBE, { paymentResult: 'pending' }),
  createScenario('refused', SUBSCRIBE, { paymentResult: 'refused' }),
  createScenario('nothingToRestore', { steps: [{ press: 'Restore' }] }),
  createScenario('success', { route: 'Sos', ...SUBSCRIBE }),
  createScenario('subscribed', { route: 'Paywall', isPro: true }),
  createScenario('grace', {
    route: 'Paywall',
    setUp: (services) => seedExpiredEntitlement(services, 2.5),
  }),
  createScenario('ended', {
    setUp: (services) => seedExpiredEntitlement(services, 8),
  }),
  createScenario('help', { steps: [{ press: 'About Backbearing Pro' }] }),
];
