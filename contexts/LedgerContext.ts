import { createContext } from 'react';

import type { LedgerStore } from '../db/store';
import { useRequiredContext } from './useRequiredContext';

export const LedgerContext = createContext<LedgerStore | null>(null);

export function useLedgerStore(): LedgerStore {
  return useRequiredContext(LedgerContext, 'LedgerContext');
}
