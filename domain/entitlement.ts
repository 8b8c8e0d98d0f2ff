import { z } from 'zod';

export const PLUS_PRODUCT_ID = 'plus';

/** The most active members that each plan can add up to. */
export const MEMBER_LIMITS = { free: 2, plus: 12 } as const;

export const entitlementSchema = z.object({
  status: z.enum(['none', 'pending', 'active', 'expired']),
  /** Unix time in milliseconds. */
  validUntil: z.number().nullable(),
  orderId: z.string().nullable(),
  store: z.enum(['apple', 'google']).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementStatus = Entitlement['status'];

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  validUntil: null,
  orderId: null,
  store: null,
};

/** An active entitlement holds until `validUntil` without the network, and no longer. */
export function getEntitlementStatus(entitlement: Entitlement, now: number): EntitlementStatus {
  const hasRunOut = entitlement.status === 'active' && (entitlement.validUntil ?? 0) <= now;
  return hasRunOut ? 'expired' : entitlement.status;
}

/** Only an account that has had Plus has uploaded anything. */
export function canHaveBackup(status: EntitlementStatus): boolean {
  return status === 'active' || status === 'expired';
}
