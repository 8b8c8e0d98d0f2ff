import { createHttpClient } from '../services/api/httpClient';
import type { Billing, Product, PurchaseResult, Receipt } from '../services/billing';

export const PURCHASE_BEHAVIORS = {
  success: 'Succeeds',
  cancel: 'Is cancelled',
  failure: 'Fails',
  pending: 'Stays pending at the store',
  neverReturns: 'Never returns',
  unavailable: 'Billing is unavailable',
};

export type PurchaseBehavior = keyof typeof PURCHASE_BEHAVIORS;
export type FakePurchaseState = 'active' | 'pending' | 'expired' | 'refused' | 'unavailable';

export interface BillingState {
  behavior: PurchaseBehavior;
  /** The store account's purchases, which a reinstall of the app does not remove. */
  receipts: Receipt[];
  /** The buyer of a purchase that never returned. */
  unfinishedAccountId: string | null;
}

/** The phone's side of the development server's fake store. */
export class FakeBilling implements Billing {
  state: BillingState = { behavior: 'success', receipts: [], unfinishedAccountId: null };
  onStateChange?: (state: BillingState) => void;
  private readonly apiUrl: string;

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  getProduct = async (): Promise<Product | null> =>
    this.state.behavior === 'unavailable' ? null : { displayPrice: '₹799', billingPeriod: 'year' };

  purchase = async (_productId: string, accountId: string): Promise<PurchaseResult> => {
    switch (this.state.behavior) {
      case 'success':
        return { outcome: 'purchased', receipt: await this.createPurchase(accountId, 'active') };
      case 'pending':
        return { outcome: 'purchased', receipt: await this.createPurchase(accountId, 'pending') };
      case 'cancel':
        return { outcome: 'cancelled' };
      case 'failure':
      case 'unavailable':
        return { outcome: 'failed' };
      case 'neverReturns':
        this.setState({ unfinishedAccountId: accountId });
        return new Promise(() => {});
    }
  };

  restore = async (): Promise<Receipt[]> => this.state.receipts;

  /** Changes every purchase at the store, without telling the app, as a payment or refund does. */
  async setPurchaseState(state: FakePurchaseState): Promise<void> {
    const { receipts, unfinishedAccountId } = this.state;
    for (const { token } of receipts) {
      await createHttpClient(this.apiUrl).put('/dev/purchases', { token, state });
    }
    if (unfinishedAccountId) {
      await this.createPurchase(unfinishedAccountId, state);
    }
  }

  setState(changes: Partial<BillingState>): void {
    this.state = { ...this.state, ...changes };
    this.onStateChange?.(this.state);
  }

  private async createPurchase(accountId: string, state: FakePurchaseState): Promise<Receipt> {
    const client = createHttpClient(this.apiUrl);
    const { data: receipt } = await client.post<Receipt>('/dev/purchases', { accountId, state });
    this.setState({ receipts: [...this.state.receipts, receipt], unfinishedAccountId: null });
    return receipt;
  }
}
