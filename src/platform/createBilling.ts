import { Platform } from 'react-native';
import { BillingError } from '../domain/entitlement/BillingError';
import {
  deriveEntitlement,
  type ReportedEntitlement,
} from '../domain/entitlement/deriveEntitlement';
import { PRODUCT_IDS, type Product } from '../domain/entitlement/products';
import type { Billing } from '../services/Billing';
import type { Clock } from '../services/Clock';
import { logError } from '../utils/logError';
import NativeBilling, { type NativePurchase } from './specs/NativeBilling';

const PRO_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const NATIVE_FAILURES = ['cancelled', 'refused', 'unavailable'] as const;

function throwBillingError(error: Error & { code?: string }): never {
  const failure = NATIVE_FAILURES.find((code) => code === error.code);
  throw new BillingError(failure ?? 'unreachable', error.message);
}

/** Play refunds a purchase that is unacknowledged after 3 days. The next query retries a failure. */
function acknowledgePurchases(purchases: NativePurchase[]): void {
  for (const { state, unacknowledgedToken } of purchases) {
    if (state === 'purchased' && unacknowledgedToken !== undefined) {
      NativeBilling.acknowledgePurchase(unacknowledgedToken).catch(
        (error: unknown) => logError('acknowledgePurchase', error),
      );
    }
  }
}

async function getProducts(): Promise<Product[]> {
  const products =
    await NativeBilling.getProducts(PRO_PRODUCT_IDS).catch(throwBillingError);
  if (products.length === 0) {
    throw new BillingError(
      'unavailable',
      `No product was returned for productIds ${PRO_PRODUCT_IDS.join(', ')}`,
    );
  }
  return PRO_PRODUCT_IDS.flatMap((productId) =>
    products.filter((product) => product.productId === productId),
  );
}

export function createBilling(clock: Clock): Billing {
  async function resolveEntitlement(
    request: Promise<NativePurchase[]>,
  ): Promise<ReportedEntitlement> {
    const purchases = await request.catch(throwBillingError);
    acknowledgePurchases(purchases);
    return deriveEntitlement(purchases, clock.getNowMs());
  }

  function queryEntitlement(): Promise<ReportedEntitlement> {
    return resolveEntitlement(NativeBilling.getPurchases(PRO_PRODUCT_IDS));
  }

  return {
    managementUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    getProducts,
    currentEntitlement: queryEntitlement,
    purchase: (productId) =>
      resolveEntitlement(NativeBilling.purchaseProduct(productId)),
    async restore() {
      await NativeBilling.syncPurchases().catch(throwBillingError);
      return queryEntitlement();
    },
    subscribe(listener) {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      NativeBilling.observePurchases();
      return () => subscription.remove();
    },
  };
}
