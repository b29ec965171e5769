import dayjs from 'dayjs';
import { toIsoString } from '../../utils/timeFormat';
import { getAccessState, type Entitlement } from './entitlement';
import { getBillingPeriod } from './products';

export interface Purchase {
  productId: string;
  /** `suspended` is Play's pause or account hold. `revoked` is an App Store refund. */
  state: 'purchased' | 'pending' | 'suspended' | 'revoked';
  purchaseTimeMs: number;
  /** Absent on Play, which reports no expiry to the client. */
  expiryTimeMs?: number;
  willRenew?: boolean;
}

/** The store's answer, before it is reconciled with the stored entitlement. */
export interface ReportedEntitlement extends Entitlement {
  purchaseState: Purchase['state'] | 'none';
  isExpiryEstimated: boolean;
}

/**
 * Returns the first billing date after `nowMs`. Periods are added one at a
 * time because Play keeps a billing day that a short month has moved.
 */
function estimateExpiryMs(purchase: Purchase, nowMs: number): number {
  const period = getBillingPeriod(purchase.productId);
  let billingDate = dayjs(purchase.purchaseTimeMs).add(1, period);
  while (billingDate.valueOf() <= nowMs) {
    billingDate = billingDate.add(1, period);
  }
  return billingDate.valueOf();
}

/** Prefers a paid, unexpired purchase, and otherwise returns the newest. */
function selectPurchase(
  purchases: readonly Purchase[],
  nowMs: number,
): Purchase | undefined {
  const newestFirst = [...purchases].sort(
    (first, second) => second.purchaseTimeMs - first.purchaseTimeMs,
  );
  const activePurchase = newestFirst.find(
    ({ state, expiryTimeMs = Infinity }) =>
      state === 'purchased' && expiryTimeMs > nowMs,
  );
  return activePurchase ?? newestFirst[0];
}

export function deriveEntitlement(
  purchases: readonly Purchase[],
  nowMs: number,
): ReportedEntitlement {
  const purchase = selectPurchase(purchases, nowMs);
  const isPro = purchase?.state === 'purchased';
  return {
    isPro,
    productId: purchase?.productId ?? null,
    expiresAt: isPro
      ? toIsoString(purchase.expiryTimeMs ?? estimateExpiryMs(purchase, nowMs))
      : null,
    lastVerifiedAt: toIsoString(nowMs),
    willRenew: purchase?.willRenew,
    purchaseState: purchase?.state ?? 'none',
    isExpiryEstimated: isPro && purchase.expiryTimeMs === undefined,
  };
}

/** Returns true for a subscription that is paid up or may still be charged. */
export function isSubscriptionOpen(reported: ReportedEntitlement): boolean {
  return (
    reported.purchaseState === 'pending' ||
    reported.purchaseState === 'suspended' ||
    getAccessState(reported, Date.parse(reported.lastVerifiedAt)) === 'active'
  );
}
