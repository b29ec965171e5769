import { MS_PER_DAY } from '../../utils/timeConstants';

export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastVerifiedAt: string;
  /** False after the user has cancelled. Absent when the store did not report it. */
  willRenew?: boolean;
}

/** `grace` follows `expiresAt`. `ended` follows the grace period or a refund. */
export type AccessState = 'free' | 'active' | 'grace' | 'ended';

export const OFFLINE_GRACE_DAYS = 7;
const OFFLINE_GRACE_MS = OFFLINE_GRACE_DAYS * MS_PER_DAY;

/** Returns Infinity when `expiresAt` is null. */
export function getExpiryMs({ expiresAt }: Entitlement): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

export function getAccessEndMs(entitlement: Entitlement): number {
  return getExpiryMs(entitlement) + OFFLINE_GRACE_MS;
}

export function getAccessState(
  entitlement: Entitlement,
  nowMs: number,
): AccessState {
  if (!entitlement.isPro || nowMs > getAccessEndMs(entitlement)) {
    return 'ended';
  }
  return nowMs > getExpiryMs(entitlement) ? 'grace' : 'active';
}
