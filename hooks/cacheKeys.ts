import type { LedgerFilter } from '../db/ledgerPages';
import type { TimeRange } from '../domain/days';

/** Any change to the ledger invalidates every key that starts with `ledger`. */
export const cacheKeys = {
  ledgerStore: ['ledgerStore'],
  plusProduct: ['plusProduct'],
  entitlementCheck: (accountId: string | undefined) => ['entitlementCheck', accountId],
  ledger: ['ledger'],
  settings: ['ledger', 'settings'],
  members: ['ledger', 'members'],
  ingredients: ['ledger', 'ingredients'],
  corrections: ['ledger', 'corrections'],
  latestBatches: (typedName: string) => ['ledger', 'latestBatches', typedName],
  editorSource: (batchId?: string, sourceBatchId?: string) => [
    'editorSource',
    batchId,
    sourceBatchId,
  ],
  reminders: ['ledger', 'reminders'],
  notificationPermission: ['notificationPermission'],
  ledgerPages: (filter: LedgerFilter, end: number) => ['ledger', 'pages', filter, end],
  periodRows: (range: TimeRange) => ['ledger', 'periodRows', range],
  dayOverview: (range: TimeRange) => ['ledger', 'dayOverview', range],
  batch: (batchId: string) => ['ledger', 'batch', batchId],
  batchServings: (batchId: string) => ['ledger', 'batchServings', batchId],
  servableBatches: ['ledger', 'servableBatches'],
  recentFoods: ['ledger', 'recentFoods'],
  serving: (servingId: string) => ['ledger', 'serving', servingId],
} as const;
