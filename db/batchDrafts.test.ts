import { toStoredDraft } from '../domain/draft/storedDraft';
import { buildDraft } from '../test/editor/draftFactories';
import { createMemoryKeyValueStore } from '../test/ledger/memoryKeyValueStore';
import { readBatchDraft, writeBatchDraft } from './batchDrafts';

const draft = toStoredDraft(buildDraft());

test('the draft of an edit is separate from that of a new batch', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await writeBatchDraft(keyValueStore, 'batch-1', draft);

  expect(await readBatchDraft(keyValueStore, undefined)).toBeNull();
  expect(await readBatchDraft(keyValueStore, 'batch-1')).toEqual(draft);
});

test('a slow write cannot bring back a draft that was deleted after it', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const slowStore = {
    ...keyValueStore,
    setMany: async entries => {
      await new Promise(resolve => setImmediate(resolve));
      await keyValueStore.setMany(entries);
    },
  };
  await Promise.all([
    writeBatchDraft(slowStore, undefined, draft),
    writeBatchDraft(slowStore, undefined, null),
  ]);

  expect(await readBatchDraft(keyValueStore, undefined)).toBeNull();
});

test('a draft in an unknown format reads as none', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await writeBatchDraft(keyValueStore, undefined, { title: 'Dal' });

  expect(await readBatchDraft(keyValueStore, undefined)).toBeNull();
});
