import { deriveEntitlement } from './deriveEntitlement';
import { PRODUCT_IDS } from './products';

function getNoonMs(date) {
  return Date.parse(`${date}T12:00:00`);
}

function createPurchase(date, overrides = {}) {
  return {
    productId: PRODUCT_IDS.month,
    state: 'purchased',
    purchaseTimeMs: getNoonMs(date),
    ...overrides,
  };
}

const NOW_MS = getNoonMs('2027-03-20');

it.each([
  ['month', '2027-03-20', '2027-04-20'],
  ['month', '2025-06-10', '2027-04-10'],
  ['month', '2027-01-31', '2027-03-28'],
  ['year', '2024-02-29', '2028-02-28'],
  ['year', '2026-09-01', '2027-09-01'],
])(
  'estimates that a %s plan bought on %s expires on %s',
  (period, date, expectedDate) => {
    const purchase = createPurchase(date, { productId: PRODUCT_IDS[period] });

    const { expiresAt } = deriveEntitlement([purchase], NOW_MS);

    expect(Date.parse(expiresAt)).toBe(getNoonMs(expectedDate));
  },
);

it("keeps the store's expiry even when it has passed", () => {
  const expiryTimeMs = getNoonMs('2027-03-18');

  const reported = deriveEntitlement(
    [createPurchase('2027-02-18', { expiryTimeMs })],
    NOW_MS,
  );

  expect(reported).toMatchObject({
    isPro: true,
    expiresAt: new Date(expiryTimeMs).toISOString(),
    isExpiryEstimated: false,
  });
});

it.each(['pending', 'suspended', 'revoked'])(
  'grants nothing for a %s purchase',
  (state) => {
    const reported = deriveEntitlement(
      [createPurchase('2027-03-19', { state })],
      NOW_MS,
    );

    expect(reported).toMatchObject({ isPro: false, purchaseState: state });
  },
);

it('prefers an active purchase to a newer pending one', () => {
  const purchases = [
    createPurchase('2027-03-19', { state: 'pending' }),
    createPurchase('2027-03-01'),
  ];

  expect(deriveEntitlement(purchases, NOW_MS).isPro).toBe(true);
});

it('prefers a refund to an older expired purchase', () => {
  const purchases = [
    createPurchase('2027-01-01', { expiryTimeMs: getNoonMs('2027-02-01') }),
    createPurchase('2027-03-01', { state: 'revoked' }),
  ];

  expect(deriveEntitlement(purchases, NOW_MS).purchaseState).toBe('revoked');
});
