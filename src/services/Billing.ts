import type { ReportedEntitlement } from '../domain/entitlement/deriveEntitlement';
import type { Product } from '../domain/entitlement/products';
import type { Unsubscribe } from '../utils/EventEmitter';

/** The App Store or Google Play. Requests reject with a `BillingError` and have no timeout. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  readonly managementUrl: string;
  /** Resolves with at least one product, in the order of `PRODUCT_IDS`. */
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet. */
  purchase(productId: string): Promise<ReportedEntitlement>;
  /** May ask the user to sign in, so call it only after a tap. */
  restore(): Promise<ReportedEntitlement>;
  /** Shows no prompt, and may be answered from the store's cache. */
  currentEntitlement(): Promise<ReportedEntitlement>;
  /** Reports a change outside `purchase`, such as a renewal or an approved payment. */
  subscribe(listener: () => void): Unsubscribe;
}
