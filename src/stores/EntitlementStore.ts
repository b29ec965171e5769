import { action, computed, makeObservable, observable, reaction } from 'mobx';
import type { Alert } from '../domain/alerts/alert';
import {
  BillingError,
  type BillingFailure,
} from '../domain/entitlement/BillingError';
import {
  isSubscriptionOpen,
  type ReportedEntitlement,
} from '../domain/entitlement/deriveEntitlement';
import {
  getAccessEndMs,
  getAccessState,
  type AccessState,
  type Entitlement,
} from '../domain/entitlement/entitlement';
import type { Product } from '../domain/entitlement/products';
import { reconcileEntitlement } from '../domain/entitlement/reconcileEntitlement';
import type { Billing } from '../services/Billing';
import { RecordRepository } from '../storage/RecordRepository';
import { ENTITLEMENT_RECORD } from '../storage/records/entitlement';
import { logError } from '../utils/logError';
import { MS_PER_DAY } from '../utils/timeConstants';
import { formatDuration } from '../utils/timeFormat';
import { TimeoutError, withTimeout } from '../utils/withTimeout';
import type { AppStores } from './AppStores';

export const QUERY_TIMEOUT_MS = 15_000;
/** Includes the time that the user spends in the store's payment or sign-in sheet. */
export const TRANSACTION_TIMEOUT_MS = 60_000;
const GRACE_WARNING_MS = 2 * MS_PER_DAY;

export type TransactionOutcome =
  'success' | 'pending' | 'suspended' | 'noSubscription' | BillingFailure;

export type ProductsResult =
  { products: Product[] } | { failure: BillingFailure };

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'device' | 'time' | 'alerts'
>;

function toBillingFailure(error: unknown): BillingFailure {
  if (error instanceof TimeoutError) {
    return 'timeout';
  }
  return error instanceof BillingError ? error.failure : 'unreachable';
}

/** Keeps the last verified entitlement, which decides access with no network. */
export class EntitlementStore {
  /** From the store's latest answer in this process. */
  purchaseState: ReportedEntitlement['purchaseState'] = 'none';
  private readonly repository: RecordRepository<Entitlement>;
  private readonly billing: Billing;
  private latestVerificationId = 0;

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(stores.database, ENTITLEMENT_RECORD);
    this.billing = stores.services.billing;
    makeObservable<this, 'applyReport'>(this, {
      purchaseState: observable,
      accessState: computed,
      hasPro: computed,
      applyReport: action,
    });
  }

  get entitlement(): Entitlement | null {
    return this.repository.value;
  }

  get accessState(): AccessState {
    return this.entitlement === null
      ? 'free'
      : getAccessState(this.entitlement, this.stores.time.nowMs);
  }

  get hasPro(): boolean {
    return this.accessState === 'active' || this.accessState === 'grace';
  }

  /** When the Pro tools lock unless a renewal is verified. Null without Pro or an expiry. */
  get accessEndMs(): number | null {
    return this.hasPro && this.entitlement?.expiresAt
      ? getAccessEndMs(this.entitlement)
      : null;
  }

  /** A purchase that exists in the store but grants nothing until it is paid. */
  get unpaidState(): 'pending' | 'suspended' | null {
    const state = this.purchaseState;
    return state === 'pending' || state === 'suspended' ? state : null;
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  start(): void {
    const { alerts, device } = this.stores;
    alerts.addSource(() => this.getGraceAlert());
    this.billing.subscribe(() => void this.verifyEntitlement());
    const verifyIf = (condition: boolean) => {
      if (condition) {
        void this.verifyEntitlement();
      }
    };
    reaction(() => device.isOnline, verifyIf);
    reaction(() => device.isForeground, verifyIf, { fireImmediately: true });
  }

  async fetchProducts(): Promise<ProductsResult> {
    if (!this.stores.device.isOnline) {
      return { failure: 'offline' };
    }
    try {
      return { products: await this.awaitQuery(this.billing.getProducts()) };
    } catch (error) {
      logError('Billing.getProducts', error);
      return { failure: toBillingFailure(error) };
    }
  }

  purchaseProduct(productId: string): Promise<TransactionOutcome> {
    return this.runTransaction(
      async () =>
        (await this.findOpenSubscription()) ?? this.billing.purchase(productId),
    );
  }

  restorePurchases(): Promise<TransactionOutcome> {
    return this.runTransaction(() => this.billing.restore());
  }

  private getGraceAlert(): Alert | null {
    if (this.accessState !== 'grace' || this.accessEndMs === null) {
      return null;
    }
    const remainingMs = this.accessEndMs - this.stores.time.coarseNowMs;
    return {
      kind: 'proGrace',
      severity: remainingMs <= GRACE_WARNING_MS ? 'warning' : 'info',
      title: `Pro locks in ${formatDuration(remainingMs)}`,
      detail: this.stores.device.isOnline
        ? 'Renew in Settings'
        : 'Connect to renew it',
    };
  }

  /** A failure or a timeout leaves the stored entitlement unchanged. */
  private async verifyEntitlement(): Promise<void> {
    const verificationId = ++this.latestVerificationId;
    // Reachability matters only when the answer could replace stored access.
    const isStoreReachable =
      this.entitlement?.isPro === true && (await this.isStoreReachable());
    const reported = await this.queryEntitlement();
    if (reported && verificationId === this.latestVerificationId) {
      this.applyReport(reported, isStoreReachable);
    }
  }

  /** `device.isOnline` is also true behind a captive portal or on an unusable signal. */
  private async isStoreReachable(): Promise<boolean> {
    return 'products' in (await this.fetchProducts());
  }

  /** Play sells the plans as separate products, and would charge for both. */
  private async findOpenSubscription(): Promise<ReportedEntitlement | null> {
    const reported = await this.queryEntitlement();
    return reported && isSubscriptionOpen(reported) ? reported : null;
  }

  /** Resolves with null on a failure or a timeout. */
  private async queryEntitlement(): Promise<ReportedEntitlement | null> {
    try {
      return await this.awaitQuery(this.billing.currentEntitlement());
    } catch (error) {
      // A phone without a store account reports `unavailable` on every query.
      if (toBillingFailure(error) !== 'unavailable') {
        logError('Billing.currentEntitlement', error);
      }
      return null;
    }
  }

  private awaitQuery<Result>(query: Promise<Result>): Promise<Result> {
    return withTimeout(query, QUERY_TIMEOUT_MS, this.stores.services.clock);
  }

  private async runTransaction(
    sendRequest: () => Promise<ReportedEntitlement>,
  ): Promise<TransactionOutcome> {
    const { device, services } = this.stores;
    if (!device.isOnline) {
      return 'offline';
    }
    // An answer that arrives after the timeout is still applied.
    const outcome = sendRequest().then((reported) =>
      this.completeTransaction(reported),
    );
    try {
      return await withTimeout(outcome, TRANSACTION_TIMEOUT_MS, services.clock);
    } catch (error) {
      logError('Billing transaction', error);
      return toBillingFailure(error);
    }
  }

  private completeTransaction(
    reported: ReportedEntitlement,
  ): TransactionOutcome {
    // Discards a verification that was requested before this answer.
    this.latestVerificationId++;
    // Play can answer a restore from its cache, so an empty answer removes nothing.
    this.applyReport(reported, reported.isPro);
    if (reported.isPro && this.accessState === 'active') {
      return 'success';
    }
    return this.unpaidState ?? 'noSubscription';
  }

  private applyReport(
    reported: ReportedEntitlement,
    isStoreReachable: boolean,
  ): void {
    const stored = this.entitlement;
    const reconciled = reconcileEntitlement(stored, reported, isStoreReachable);
    this.purchaseState = reported.purchaseState;
    if (reconciled !== null && reconciled !== stored) {
      void this.repository.save(reconciled);
    }
  }
}
