import { MS_PER_DAY } from '../../utils/timeConstants';
import type { ReportedEntitlement } from './deriveEntitlement';
import { getExpiryMs, type Entitlement } from './entitlement';

/** Allows for the difference between an estimated expiry and the real one. */
const EXPIRY_TOLERANCE_MS = MS_PER_DAY;

/**
 * Returns the entitlement to keep, which is `stored` itself when nothing
 * changes. Unless `isStoreReachable`, `reported` may come from a stale cache.
 */
export function reconcileEntitlement(
  stored: Entitlement | null,
  { purchaseState, isExpiryEstimated, ...reported }: ReportedEntitlement,
  isStoreReachable: boolean,
): Entitlement | null {
  if (!stored?.isPro) {
    return reported.isPro ? reported : stored;
  }
  if (purchaseState === 'revoked') {
    return reported;
  }
  if (reported.isPro) {
    const isSignedRenewal =
      !isExpiryEstimated && getExpiryMs(reported) > getExpiryMs(stored);
    return isStoreReachable || isSignedRenewal ? reported : stored;
  }
  // Play reports a refund only by omitting the purchase before its expiry. A
  // purchase that is omitted later has lapsed, and keeps its grace period.
  const isBeforeExpiry =
    Date.parse(reported.lastVerifiedAt) <
    getExpiryMs(stored) - EXPIRY_TOLERANCE_MS;
  return isStoreReachable && isBeforeExpiry ? reported : stored;
}
