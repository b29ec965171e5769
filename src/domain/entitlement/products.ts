export type BillingPeriod = 'month' | 'year';

/** One id per plan, because a Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  year: 'app.backbearing.pro.yearly',
  month: 'app.backbearing.pro.monthly',
};

export interface Product {
  productId: string;
  /** Formatted by the store, in the currency of the user's account. */
  displayPrice: string;
  /** In whole currency units. */
  price: number;
}

export function getBillingPeriod(productId: string): BillingPeriod {
  return productId === PRODUCT_IDS.year ? 'year' : 'month';
}

/** Compares the yearly price with 12 monthly payments, rounded down. Null without a saving. */
export function getYearlySavingPct(
  products: readonly Product[],
): number | null {
  const yearly = products.find((item) => item.productId === PRODUCT_IDS.year);
  const monthly = products.find((item) => item.productId === PRODUCT_IDS.month);
  if (!yearly || !monthly) {
    return null;
  }
  const savingPct = Math.floor(
    100 - (100 * yearly.price) / (12 * monthly.price),
  );
  return savingPct > 0 ? savingPct : null;
}
