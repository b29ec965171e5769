import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface NativeProduct {
  productId: string;
  displayPrice: string;
  price: number;
}

export interface NativePurchase {
  productId: string;
  state: 'purchased' | 'pending' | 'suspended' | 'revoked';
  purchaseTimeMs: number;
  /** StoreKit only. */
  expiryTimeMs?: number;
  willRenew?: boolean;
  /** Play only. Present until the purchase is acknowledged. */
  unacknowledgedToken?: string;
}

/**
 * StoreKit 2 and Play Billing, without entitlement rules. A rejection's `code`
 * is `cancelled`, `refused`, `unavailable` or `unreachable`.
 */
export interface Spec extends TurboModule {
  /** Starts `onPurchasesChanged`. */
  observePurchases(): void;
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  getPurchases(productIds: string[]): Promise<NativePurchase[]>;
  purchaseProduct(productId: string): Promise<NativePurchase[]>;
  /** Refreshes StoreKit's transactions after a sign-in. Has no effect on Android. */
  syncPurchases(): Promise<void>;
  /** Has no effect on iOS, where the module finishes each transaction. */
  acknowledgePurchase(token: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
