import type { StoredDraft } from '../../domain/draft/storedDraft';
import { buildLine } from '../ledger/factories';
import { TEST_NOW } from '../ledger/testStore';

export function buildStoredDraft(overrides: Partial<StoredDraft> = {}): StoredDraft {
  return {
    dishName: 'Sambar',
    cookedAt: TEST_NOW,
    lines: [buildLine()],
    lineText: '',
    pastedText: '',
    yieldMode: 'count',
    yieldCount: 4,
    volumeText: '',
    portionUnit: 'katori',
    note: '',
    scale: null,
    ...overrides,
  };
}
