import { DEFAULT_TIME_MS, FakeClock } from '../../dev/fakes/FakeClock';
import { PRODUCT_IDS } from '../domain/entitlement/products';
import { createBilling } from './createBilling';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  acknowledgePurchase: jest.fn(),
  getProducts: jest.fn(),
  getPurchases: jest.fn(),
  observePurchases: jest.fn(),
  onPurchasesChanged: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
}));

const NEW_PURCHASE = {
  productId: PRODUCT_IDS.month,
  state: 'purchased',
  purchaseTimeMs: DEFAULT_TIME_MS,
  unacknowledgedToken: 'token-1',
};

const billing = createBilling(new FakeClock());

beforeEach(() => {
  Object.values(NativeBilling).forEach((method) => method.mockReset());
  NativeBilling.acknowledgePurchase.mockResolvedValue();
  NativeBilling.syncPurchases.mockResolvedValue();
  NativeBilling.getPurchases.mockResolvedValue([NEW_PURCHASE]);
  NativeBilling.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);
});

it.each(['purchase', 'restore', 'currentEntitlement'])(
  '%s acknowledges a new purchase',
  async (method) => {
    await billing[method](PRODUCT_IDS.month);

    expect(NativeBilling.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  },
);

it.each([
  ['pending', { state: 'pending' }],
  ['already acknowledged', { unacknowledgedToken: undefined }],
])('does not acknowledge a purchase that is %s', async (_name, overrides) => {
  NativeBilling.getPurchases.mockResolvedValue([
    { ...NEW_PURCHASE, ...overrides },
  ]);

  await billing.currentEntitlement();

  expect(NativeBilling.acknowledgePurchase).not.toHaveBeenCalled();
});

it('grants Pro when the acknowledgement fails', async () => {
  NativeBilling.acknowledgePurchase.mockRejectedValue(
    new Error('Network error'),
  );

  expect(await billing.purchase(PRODUCT_IDS.month)).toMatchObject({
    isPro: true,
  });
});

it('does not sync, which can prompt for a sign-in, on currentEntitlement', async () => {
  await billing.currentEntitlement();

  expect(NativeBilling.syncPurchases).not.toHaveBeenCalled();
});

it.each([
  ['cancelled', 'cancelled'],
  ['refused', 'refused'],
  ['unavailable', 'unavailable'],
  ['EUNSPECIFIED', 'unreachable'],
])('maps the native code %s to %s', async (code, failure) => {
  NativeBilling.purchaseProduct.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code }),
  );

  await expect(billing.purchase(PRODUCT_IDS.year)).rejects.toMatchObject({
    failure,
  });
});

it('lists the yearly plan first', async () => {
  NativeBilling.getProducts.mockResolvedValue([
    { productId: PRODUCT_IDS.month },
    { productId: PRODUCT_IDS.year },
  ]);

  expect(await billing.getProducts()).toEqual([
    { productId: PRODUCT_IDS.year },
    { productId: PRODUCT_IDS.month },
  ]);
});

it('rejects an empty product list', async () => {
  NativeBilling.getProducts.mockResolvedValue([]);

  await expect(billing.getProducts()).rejects.toMatchObject({
    failure: 'unavailable',
  });
});

it('receives a change that is emitted as observation starts', () => {
  const listener = jest.fn();
  NativeBilling.onPurchasesChanged.mockImplementation((emitChange) =>
    NativeBilling.observePurchases.mockImplementation(emitChange),
  );

  billing.subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
