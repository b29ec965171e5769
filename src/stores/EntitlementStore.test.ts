import { DEFAULT_TIME_MS, flushMicrotasks } from '../../dev/fakes/FakeClock';
import { seedExpiredEntitlement } from '../../dev/sampleData/seedRecords';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { deriveEntitlement } from '../domain/entitlement/deriveEntitlement';
import { PRODUCT_IDS } from '../domain/entitlement/products';
import { MS_PER_DAY } from '../utils/timeConstants';
import { QUERY_TIMEOUT_MS, TRANSACTION_TIMEOUT_MS } from './EntitlementStore';

const PLAY_PURCHASE = {
  productId: PRODUCT_IDS.month,
  state: 'purchased',
  purchaseTimeMs: DEFAULT_TIME_MS - 33 * MS_PER_DAY,
};
const APP_STORE_PURCHASE = {
  ...PLAY_PURCHASE,
  expiryTimeMs: DEFAULT_TIME_MS + 27 * MS_PER_DAY,
};

async function launchWithBilling(
  billingState,
  { isPro = true, isOnline = true, daysSinceExpiry = null } = {},
) {
  const services = createTestServices({ isPro });
  if (daysSinceExpiry !== null) {
    seedExpiredEntitlement(services, daysSinceExpiry);
  }
  services.network.isOnline = isOnline;
  Object.assign(services.billing, billingState);
  const { stores } = await launchStores(services);
  return { services, stores, entitlement: stores.entitlement };
}

function delayResponse({ clock }, purchases, delayMs) {
  return () =>
    new Promise((resolve) =>
      clock.setTimeout(
        () => resolve(deriveEntitlement(purchases, clock.getNowMs())),
        delayMs,
      ),
    );
}

describe('a subscriber', () => {
  it.each([
    ['fails', { response: 'unreachable' }, true],
    ['hangs', { response: 'none' }, true],
    ['answers empty while offline', {}, false],
    [
      'answers empty behind a captive portal',
      { getProducts: () => Promise.reject(new Error('TLS handshake failed')) },
      true,
    ],
  ])('keeps Pro when the store %s', async (_name, billingState, isOnline) => {
    const { services, entitlement } = await launchWithBilling(
      { purchases: [], ...billingState },
      { isOnline },
    );

    await services.clock.advanceBy(2 * QUERY_TIMEOUT_MS);

    expect(entitlement.hasPro).toBe(true);
  });

  it.each([
    ['an App Store refund', [{ ...APP_STORE_PURCHASE, state: 'revoked' }]],
    ['a Play refund', []],
    ['a Play account hold', [{ ...PLAY_PURCHASE, state: 'suspended' }]],
  ])('loses Pro after %s', async (_name, purchases) => {
    const { entitlement } = await launchWithBilling({ purchases });

    expect(entitlement.accessState).toBe('ended');
  });

  it('stays refunded after a relaunch without the store', async () => {
    const { services } = await launchWithBilling({ purchases: [] });
    services.billing.response = 'unreachable';

    const { stores } = await launchStores(services);

    expect(stores.entitlement.hasPro).toBe(false);
  });

  it('keeps Pro when a restore finds nothing', async () => {
    const { entitlement } = await launchWithBilling({});

    await entitlement.restorePurchases();

    expect(entitlement.hasPro).toBe(true);
  });

  it('has access until 7 days after the expiry', async () => {
    const { entitlement } = await launchWithBilling({
      purchases: [APP_STORE_PURCHASE],
    });

    expect(entitlement.accessEndMs).toBe(DEFAULT_TIME_MS + 34 * MS_PER_DAY);
  });
});

describe('during the grace period', () => {
  const OFFLINE = { daysSinceExpiry: 3, isOnline: false };

  it('keeps the remaining days when the store confirms the lapse', async () => {
    const { entitlement } = await launchWithBilling(
      { purchases: [] },
      { daysSinceExpiry: 3 },
    );

    expect(entitlement.accessState).toBe('grace');
  });

  it("does not renew from Play's cache while offline", async () => {
    const { entitlement } = await launchWithBilling(
      { purchases: [PLAY_PURCHASE] },
      OFFLINE,
    );

    expect(entitlement.accessState).toBe('grace');
  });

  it('accepts a signed App Store renewal while offline', async () => {
    const { entitlement } = await launchWithBilling(
      { purchases: [APP_STORE_PURCHASE] },
      OFFLINE,
    );

    expect(entitlement.accessState).toBe('active');
  });

  it('ignores an older cached transaction while offline', async () => {
    const expiryTimeMs = DEFAULT_TIME_MS - 33 * MS_PER_DAY;

    const { entitlement } = await launchWithBilling(
      { purchases: [{ ...APP_STORE_PURCHASE, expiryTimeMs }] },
      OFFLINE,
    );

    expect(entitlement.accessState).toBe('grace');
  });

  it('renews on reconnecting', async () => {
    const { services, entitlement } = await launchWithBilling(
      { purchases: [PLAY_PURCHASE] },
      OFFLINE,
    );

    services.network.setOnline(true);
    await flushMicrotasks();

    expect(entitlement.accessState).toBe('active');
  });

  it('renews on returning to the foreground', async () => {
    const { services, entitlement } = await launchWithBilling(
      {},
      { daysSinceExpiry: 3 },
    );
    services.lifecycle.setForeground(false);
    services.billing.purchases = [PLAY_PURCHASE];

    services.lifecycle.setForeground(true);
    await flushMicrotasks();

    expect(entitlement.accessState).toBe('active');
  });

  it('renews on reconnecting in the background', async () => {
    const { services, entitlement } = await launchWithBilling(
      { purchases: [PLAY_PURCHASE] },
      OFFLINE,
    );
    services.lifecycle.setForeground(false);

    services.network.setOnline(true);
    await flushMicrotasks();

    expect(entitlement.accessState).toBe('active');
  });

  it.each([
    [3, 'Pro locks in 4 days', 'info'],
    [6.5, 'Pro locks in 12 h', 'warning'],
  ])(
    '%s days after the expiry alerts "%s"',
    async (daysSinceExpiry, title, severity) => {
      const { stores } = await launchWithBilling({}, { daysSinceExpiry });

      expect(stores.alerts.activeAlerts).toContainEqual(
        expect.objectContaining({ title, severity }),
      );
    },
  );
});

describe('a purchase', () => {
  it('unlocks Pro when it completes after the timeout', async () => {
    const { services, entitlement } = await launchWithBilling(
      {},
      { isPro: false },
    );
    const delayMs = 2 * TRANSACTION_TIMEOUT_MS;
    services.billing.purchase = delayResponse(
      services,
      [PLAY_PURCHASE],
      delayMs,
    );

    const outcome = entitlement.purchaseProduct(PRODUCT_IDS.month);
    await services.clock.advanceBy(delayMs);

    expect(await outcome).toBe('timeout');
    expect(entitlement.hasPro).toBe(true);
  });

  it('is not undone by an earlier verification that answers later', async () => {
    const { services, entitlement } = await launchWithBilling(
      {},
      { daysSinceExpiry: 8, isOnline: false },
    );
    jest
      .spyOn(services.billing, 'currentEntitlement')
      .mockImplementationOnce(delayResponse(services, [], 5000));
    services.network.setOnline(true);
    await flushMicrotasks();

    await entitlement.purchaseProduct(PRODUCT_IDS.month);
    await services.clock.advanceBy(5000);

    expect(entitlement.hasPro).toBe(true);
  });

  it('unlocks Pro when the disk is full', async () => {
    const { services, entitlement } = await launchWithBilling(
      {},
      { isPro: false },
    );
    services.storage.isDiskFull = true;

    await entitlement.purchaseProduct(PRODUCT_IDS.year);

    expect(entitlement.hasPro).toBe(true);
  });

  it.each([
    ['purchased', 'success'],
    ['pending', 'pending'],
    ['suspended', 'suspended'],
  ])(
    'is not started while the other plan is %s',
    async (state, expectedOutcome) => {
      const { services, entitlement } = await launchWithBilling(
        {},
        { isPro: false },
      );
      services.billing.purchases = [{ ...PLAY_PURCHASE, state }];
      const purchase = jest.spyOn(services.billing, 'purchase');

      const outcome = await entitlement.purchaseProduct(PRODUCT_IDS.year);

      expect(outcome).toBe(expectedOutcome);
      expect(purchase).not.toHaveBeenCalled();
    },
  );
});

it('finds nothing to restore in an expired subscription', async () => {
  const expiryTimeMs = DEFAULT_TIME_MS - 20 * MS_PER_DAY;
  const { entitlement } = await launchWithBilling(
    { purchases: [{ ...APP_STORE_PURCHASE, expiryTimeMs }] },
    { isPro: false },
  );

  expect(await entitlement.restorePurchases()).toBe('noSubscription');
});
