import { createBlankDraft } from '../../domain/draft/batchDraft';
import { toStoredDraft, type StoredDraft } from '../../domain/draft/storedDraft';
import { buildLine } from '../ledger/factories';
import { TEST_NOW } from '../ledger/testStore';

export function buildStoredDraft(overrides: Partial<StoredDraft> = {}): StoredDraft {
  return {
    ...toStoredDraft(createBlankDraft(TEST_NOW)),
    dishName: 'Sambar',
    lines: [buildLine()],
    yieldCount: 4,
    ...overrides,
  };
}
