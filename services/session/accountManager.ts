import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import { eraseLedger } from '../../db/eraseLedger';
import type { LedgerStore } from '../../db/store';
import { hasUserRows } from '../../db/syncRows';
import { canHaveBackup, NO_ENTITLEMENT } from '../../domain/entitlement';
import {
  deleteUser,
  fetchEntitlement,
  requestCode,
  revokeSession,
  verifyCode,
} from '../api/accountApi';
import type { SessionRefusal } from '../api/authorizedClient';
import { getFailureCode } from '../api/requestFailure';
import type { TokenStore } from '../api/tokenStore';
import type { FileSharing } from '../fileSharing';
import type { SyncEngine } from '../sync/syncEngine';
import { GUEST_STATE } from './sessionState';
import type { SessionStore } from './sessionStore';

/** What becomes of this phone's ledger when it leaves an account. */
export type LedgerChoice = 'keep' | 'remove';

interface AccountManagerOptions {
  ledgerStore: LedgerStore;
  sessionStore: SessionStore;
  tokenStore: TokenStore;
  syncEngine: SyncEngine;
  fileSharing: FileSharing;
  publicClient: AxiosInstance;
  httpClient: AxiosInstance;
  /** Takes the failure of a step that the caller does not depend on. */
  reportUnexpectedError: (error: unknown) => void;
}

/** Signs in, signs out and deletes, each in an order that is safe against a kill at any step. */
export class AccountManager {
  private readonly options: AccountManagerOptions;
  private readonly eraseLock = new Mutex();

  constructor(options: AccountManagerOptions) {
    this.options = options;
  }

  requestCode(email: string): Promise<void> {
    return requestCode(this.options.publicClient, email);
  }

  async signIn(email: string, code: string): Promise<void> {
    const { ledgerStore, sessionStore, tokenStore, publicClient, httpClient } = this.options;
    const { user, ...tokens } = await verifyCode(publicClient, { email, code });
    await tokenStore.writeTokens(tokens);
    // The code is spent, so this failure must not fail the sign-in. The next refresh repeats it.
    const entitlement = await fetchEntitlement(httpClient).catch(
      this.options.reportUnexpectedError,
    );
    const hasEntries = await ledgerStore.runTransaction(transaction =>
      hasUserRows({ transaction, keyValueStore: ledgerStore.keyValueStore }),
    );
    await sessionStore.updateState(() => ({
      account: { id: user.id, email: user.email },
      entitlement: entitlement ?? NO_ENTITLEMENT,
      isRestorePending: !hasEntries && (!entitlement || canHaveBackup(entitlement.status)),
      notice: null,
    }));
  }

  /** Works offline: the server's copy of the session then runs out by itself. */
  async signOut(ledgerChoice: LedgerChoice): Promise<void> {
    const { sessionStore, tokenStore, syncEngine, publicClient } = this.options;
    const tokens = await tokenStore.readTokens();
    if (ledgerChoice === 'remove') {
      await this.eraseDevice();
    } else {
      await sessionStore.updateState(() => GUEST_STATE);
      await syncEngine.detachLedger();
      await tokenStore.deleteTokens();
    }
    if (tokens) {
      revokeSession(publicClient, tokens.refreshToken).catch(this.options.reportUnexpectedError);
    }
  }

  /** Erases the server's data and then the phone's. If the request fails, the phone keeps all. */
  async deleteAccount(): Promise<void> {
    const { sessionStore, httpClient } = this.options;
    if (sessionStore.getState().account) {
      await sessionStore.updateState(() => ({ pendingErase: 'account' }));
      try {
        await deleteUser(httpClient);
      } catch (error) {
        if (getFailureCode(error) !== 'account_deleted') {
          await sessionStore.updateState(() => ({ pendingErase: null }));
          throw error;
        }
      }
    }
    await this.eraseDevice();
  }

  /** Finishes a deletion that a kill interrupted, or leaves a notice that it is unfinished. */
  async resumeDeletion(): Promise<void> {
    try {
      await this.deleteAccount();
    } catch (error) {
      await this.options.sessionStore.updateState(({ account }) =>
        account ? { notice: { kind: 'deletionInterrupted', email: account.email } } : {},
      );
      throw error;
    }
  }

  /** Does nothing unless an erase of the ledger is pending. */
  finishErase(): Promise<void> {
    const { ledgerStore, sessionStore, tokenStore, fileSharing } = this.options;
    return this.eraseLock.runExclusive(async () => {
      if (sessionStore.getState().pendingErase === 'ledger') {
        await eraseLedger(ledgerStore);
        await fileSharing.deleteSharedFile().catch(this.options.reportUnexpectedError);
        await sessionStore.updateState(() => ({ pendingErase: null }));
        await tokenStore.deleteTokens();
      }
    });
  }

  private async eraseDevice(): Promise<void> {
    await this.options.sessionStore.updateState(() => ({ ...GUEST_STATE, pendingErase: 'ledger' }));
    await this.finishErase();
  }

  /** The ledger, its queue and a pending purchase stay, so the next sign-in continues with them. */
  async endSession(refusal: SessionRefusal): Promise<void> {
    const { sessionStore, tokenStore } = this.options;
    const { account, pendingErase, pendingPurchase } = sessionStore.getState();
    const isDeleted = refusal === 'account_deleted';
    if (!account || (isDeleted && pendingErase === 'account')) {
      return;
    }
    await sessionStore.updateState(() => ({
      ...GUEST_STATE,
      pendingPurchase,
      notice: { kind: isDeleted ? 'accountDeleted' : 'sessionExpired', email: account.email },
    }));
    await tokenStore.deleteTokens();
  }
}
