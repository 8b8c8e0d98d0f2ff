import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import {
  canHaveBackup,
  PLUS_PRODUCT_ID,
  type Entitlement,
  type EntitlementStatus,
} from '../../domain/entitlement';
import { fetchEntitlement, verifyReceipt } from '../api/accountApi';
import { getFailureCode } from '../api/requestFailure';
import type { Billing, Receipt } from '../billing';
import { getPlusStatus, type Account, type PendingPurchase } from './sessionState';
import type { SessionStore } from './sessionStore';

/** The stores cancel a payment that is still unfinished after three days. */
export const PENDING_PURCHASE_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

export type PurchaseOutcome = EntitlementStatus | 'cancelled' | 'failed';

interface EntitlementManagerOptions {
  sessionStore: SessionStore;
  httpClient: AxiosInstance;
  billing: Billing;
  getNow: () => number;
}

function isReceiptRefusal(error: unknown): boolean {
  const code = getFailureCode(error);
  return code === 'invalid_purchase' || code === 'purchase_owned_by_another_account';
}

/** Buys Plus and caches the server's answer. Nothing but that answer activates Plus. */
export class EntitlementManager {
  private readonly options: EntitlementManagerOptions;
  /** Orders the requests, so that an older reply never replaces a newer one. */
  private readonly requestLock = new Mutex();

  constructor(options: EntitlementManagerOptions) {
    this.options = options;
  }

  getStatus(): EntitlementStatus {
    return getPlusStatus(this.options.sessionStore.getState(), this.options.getNow());
  }

  /** Reads the entitlement from the server, then rechecks a pending purchase. */
  async refreshEntitlement(): Promise<void> {
    const { sessionStore, httpClient } = this.options;
    const { account } = sessionStore.getState();
    if (!account) {
      return;
    }
    await this.requestEntitlement(account, () => fetchEntitlement(httpClient));
    const { pendingPurchase } = sessionStore.getState();
    if (pendingPurchase) {
      await this.recheckPurchase(account, pendingPurchase);
    }
  }

  async purchasePlus(account: Account): Promise<PurchaseOutcome> {
    const { billing, getNow } = this.options;
    // Takes no payment that the server cannot confirm, or that another phone has already made.
    await this.refreshEntitlement();
    if (this.getStatus() === 'active') {
      return 'active';
    }

    const startedAt = getNow();
    await this.savePendingPurchase(account, { startedAt, receipt: null });
    const result = await billing.purchase(PLUS_PRODUCT_ID, account.id);
    if (result.outcome !== 'purchased') {
      await this.savePendingPurchase(account, null);
      return result.outcome;
    }
    await this.savePendingPurchase(account, { startedAt, receipt: result.receipt });
    await this.confirmPurchase(account, result.receipt);
    return this.getStatus();
  }

  async restorePlus(account: Account): Promise<EntitlementStatus> {
    await this.requestEntitlement(account, () => fetchEntitlement(this.options.httpClient));
    const [refusal] = await this.verifyStoreReceipts(account);
    if (refusal && this.getStatus() !== 'active') {
      throw refusal;
    }
    return this.getStatus();
  }

  /** Records a 403, which means that the server no longer counts the account as Plus. */
  expireEntitlement(): Promise<void> {
    const { account, entitlement } = this.options.sessionStore.getState();
    return this.saveEntitlement(account, { ...entitlement, status: 'expired' });
  }

  private async recheckPurchase(account: Account, purchase: PendingPurchase): Promise<void> {
    if (purchase.receipt) {
      return this.confirmPurchase(account, purchase.receipt);
    }
    // The app closed before the store answered, so only the store knows whether it was paid.
    await this.verifyStoreReceipts(account);
    if (this.options.getNow() - purchase.startedAt > PENDING_PURCHASE_LIFETIME_MS) {
      await this.savePendingPurchase(account, null);
    }
  }

  /** The purchase stays pending through any failure but a refusal of its receipt. */
  private async confirmPurchase(account: Account, receipt: Receipt): Promise<void> {
    try {
      const { status } = await this.submitReceipt(account, receipt);
      if (status !== 'pending') {
        await this.savePendingPurchase(account, null);
      }
    } catch (error) {
      if (isReceiptRefusal(error)) {
        await this.savePendingPurchase(account, null);
      }
      throw error;
    }
  }

  /** Returns the refusals, so that one bad receipt does not hide a good one. */
  private async verifyStoreReceipts(account: Account): Promise<unknown[]> {
    const refusals: unknown[] = [];
    for (const receipt of await this.options.billing.restore()) {
      try {
        await this.submitReceipt(account, receipt);
      } catch (error) {
        if (!isReceiptRefusal(error)) {
          throw error;
        }
        refusals.push(error);
      }
    }
    return refusals;
  }

  private submitReceipt(account: Account, receipt: Receipt): Promise<Entitlement> {
    return this.requestEntitlement(account, () => verifyReceipt(this.options.httpClient, receipt));
  }

  private requestEntitlement(
    account: Account,
    sendRequest: () => Promise<Entitlement>,
  ): Promise<Entitlement> {
    return this.requestLock.runExclusive(async () => {
      const entitlement = await sendRequest();
      await this.saveEntitlement(account, entitlement);
      return entitlement;
    });
  }

  /** Drops a reply that arrives after `account` has signed out. */
  private saveEntitlement(account: Account | null, entitlement: Entitlement): Promise<void> {
    return this.options.sessionStore.updateState(state => {
      if (!account || state.account !== account) {
        return {};
      }
      const isActive = entitlement.status === 'active';
      const wasActive = state.entitlement.status === 'active';
      return {
        entitlement,
        pendingPurchase: isActive ? null : state.pendingPurchase,
        isRestorePending: state.isRestorePending && canHaveBackup(entitlement.status),
        isUpgradePromptPending: !isActive && (wasActive || state.isUpgradePromptPending),
      };
    });
  }

  private savePendingPurchase(
    account: Account,
    pendingPurchase: PendingPurchase | null,
  ): Promise<void> {
    return this.options.sessionStore.updateState(state =>
      state.account === account ? { pendingPurchase } : {},
    );
  }
}
