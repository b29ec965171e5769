import {
  BillingError,
  type BillingFailure,
} from '../../src/domain/entitlement/BillingError';
import {
  deriveEntitlement,
  type Purchase,
  type ReportedEntitlement,
} from '../../src/domain/entitlement/deriveEntitlement';
import {
  PRODUCT_IDS,
  type Product,
} from '../../src/domain/entitlement/products';
import type { Billing } from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';
import { EventEmitter, type Unsubscribe } from '../../src/utils/EventEmitter';

export const STORE_RESPONSES = [
  'normal',
  'none',
  'unreachable',
  'unavailable',
] as const;
export const PAYMENT_RESULTS = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
] as const;

const SAMPLE_PRODUCTS: Product[] = [
  { productId: PRODUCT_IDS.year, displayPrice: '$29.99', price: 29.99 },
  { productId: PRODUCT_IDS.month, displayPrice: '$4.99', price: 4.99 },
];

function createError(failure: BillingFailure): BillingError {
  return new BillingError(failure, `Simulated billing failure: ${failure}`);
}

export class FakeBilling implements Billing {
  readonly managementUrl =
    'https://play.google.com/store/account/subscriptions';
  products = SAMPLE_PRODUCTS;
  /** With `none`, requests never settle. */
  response: (typeof STORE_RESPONSES)[number] = 'normal';
  paymentResult: (typeof PAYMENT_RESULTS)[number] = 'purchased';
  /**
   * The store account. It is not persisted, so while it is null
   * `currentEntitlement` rejects and the app keeps its stored entitlement.
   */
  purchases: Purchase[] | null = null;
  private readonly changes = new EventEmitter<void>();

  constructor(private readonly clock: Clock) {}

  async getProducts(): Promise<Product[]> {
    await this.waitForResponse();
    return this.products;
  }

  async purchase(productId: string): Promise<ReportedEntitlement> {
    await this.waitForResponse();
    const state = this.paymentResult;
    if (state === 'cancelled' || state === 'refused') {
      throw createError(state);
    }
    this.purchases = [this.createPurchase({ productId, state })];
    return this.getEntitlement();
  }

  async restore(): Promise<ReportedEntitlement> {
    await this.waitForResponse();
    return this.getEntitlement();
  }

  async currentEntitlement(): Promise<ReportedEntitlement> {
    await this.waitForResponse();
    if (this.purchases === null) {
      throw createError('unavailable');
    }
    return this.getEntitlement();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Grants, renews, lapses or refunds from outside the app. The default is a new yearly plan. */
  setPurchase(overrides: Partial<Purchase> = {}): void {
    this.purchases = [this.createPurchase(overrides)];
    this.changes.emit();
  }

  simulateProcessExit(): void {
    this.changes.removeAllListeners();
  }

  private createPurchase(overrides: Partial<Purchase>): Purchase {
    return {
      productId: PRODUCT_IDS.year,
      state: 'purchased',
      purchaseTimeMs: this.clock.getNowMs(),
      willRenew: true,
      ...overrides,
    };
  }

  private getEntitlement(): ReportedEntitlement {
    return deriveEntitlement(this.purchases ?? [], this.clock.getNowMs());
  }

  private waitForResponse(): Promise<void> {
    if (this.response === 'none') {
      return new Promise(() => undefined);
    }
    return this.response === 'normal'
      ? Promise.resolve()
      : Promise.reject(createError(this.response));
  }
}
