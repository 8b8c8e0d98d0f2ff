export type StoreName = 'apple' | 'google';

export interface Receipt {
  store: StoreName;
  token: string;
}

export interface Product {
  /** The price as the store formats it, such as "₹799". */
  displayPrice: string;
  billingPeriod: 'month' | 'year';
}

export type PurchaseResult =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'cancelled' } | { outcome: 'failed' };

/** The app store's in-app billing. */
export interface Billing {
  /** Returns null if billing is unavailable on this device. */
  getProduct(productId: string): Promise<Product | null>;
  /** The store records `accountId` with the purchase, and the server checks it. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  restore(): Promise<Receipt[]>;
}
