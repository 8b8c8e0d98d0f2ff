import type { Billing } from './billing';

/** Billing for a build without a store adapter: nothing is on sale. */
export const unavailableBilling: Billing = {
  getProduct: async () => null,
  purchase: async () => ({ outcome: 'failed' }),
  restore: async () => [],
};
