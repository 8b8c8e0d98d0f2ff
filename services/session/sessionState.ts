import { z } from 'zod';

import {
  entitlementSchema,
  getEntitlementStatus,
  NO_ENTITLEMENT,
  type EntitlementStatus,
} from '../../domain/entitlement';

const accountSchema = z.object({ id: z.string(), email: z.string() });

const pendingPurchaseSchema = z.object({
  startedAt: z.number(),
  /** Null until the store has answered. */
  receipt: z.object({ store: z.enum(['apple', 'google']), token: z.string() }).nullable(),
});

const noticeSchema = z.object({
  kind: z.enum(['sessionExpired', 'accountDeleted', 'deletionInterrupted']),
  email: z.string(),
});

export const sessionStateSchema = z.object({
  /** Null for a guest. */
  account: accountSchema.nullable(),
  /** The server's latest answer. */
  entitlement: entitlementSchema,
  pendingPurchase: pendingPurchaseSchema.nullable(),
  /** What a launch must finish erasing: the account and then the ledger, or only the ledger. */
  pendingErase: z.enum(['account', 'ledger']).nullable(),
  /** True from a sign-in on an empty phone until the backup has arrived or the user moves on. */
  isRestorePending: z.boolean(),
  /** True from the end of Plus until Upgrade has been shown. */
  isUpgradePromptPending: z.boolean(),
  /** An event that the user has not yet answered. */
  notice: noticeSchema.nullable(),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
export type Account = z.infer<typeof accountSchema>;
export type PendingPurchase = z.infer<typeof pendingPurchaseSchema>;
export type SessionNotice = z.infer<typeof noticeSchema>;

export const GUEST_STATE: SessionState = {
  account: null,
  entitlement: NO_ENTITLEMENT,
  pendingPurchase: null,
  pendingErase: null,
  isRestorePending: false,
  isUpgradePromptPending: false,
  notice: null,
};

/** A purchase on this phone reads as pending until the server has confirmed or refused it. */
export function getPlusStatus(state: SessionState, now: number): EntitlementStatus {
  const status = getEntitlementStatus(state.entitlement, now);
  return status !== 'active' && state.account && state.pendingPurchase ? 'pending' : status;
}
