import { saveRows } from '../../db/saveRows';
import { addBatch } from '../../test/ledger/factories';
import { createLinkedPhone, listPushedOps, renameBatch } from '../../test/sync/scenarios';

/** Stores a batch that the write path would have refused. */
async function addInvalidBatch(phone) {
  const batchId = await addBatch(phone.store);
  const [batch] = (await phone.readRows()).batch;
  await phone.store.runTransaction(transaction =>
    saveRows(transaction, phone.store.keyValueStore, { batch: [{ ...batch, totalKcal: -1 }] }),
  );
  return batchId;
}

describe('an invalid row', () => {
  test('does not block the others', async () => {
    const { account, phone } = await createLinkedPhone();
    await addInvalidBatch(phone);
    const validId = await addBatch(phone.store);

    await phone.sync();

    expect((await account.readRows()).batch).toMatchObject([{ id: validId }]);
  });

  test('stays queued and counts as rejected', async () => {
    const { phone } = await createLinkedPhone();
    await addInvalidBatch(phone);

    await phone.sync();

    const counts = phone.context.rejectedRows.countKeys(await phone.listQueuedKeys());
    expect(counts).toEqual({ pendingCount: 0, rejectedCount: 1 });
  });

  test('is skipped while it is unchanged', async () => {
    const { phone } = await createLinkedPhone();
    await addInvalidBatch(phone);
    await phone.sync();

    await phone.sync();

    expect(listPushedOps(phone)).toHaveLength(1);
  });

  test('is backed up once it is corrected', async () => {
    const { account, phone } = await createLinkedPhone();
    const batchId = await addInvalidBatch(phone);
    await phone.sync();
    await renameBatch(phone.store, batchId, 'Rajma');

    await phone.sync();

    expect((await account.readRows()).batch).toMatchObject([{ dishName: 'Rajma' }]);
  });

  test('is reported by field, without its values', async () => {
    const { phone } = await createLinkedPhone();
    await addInvalidBatch(phone);

    await phone.sync();

    expect(phone.reportedErrors.map(error => error.message)).toEqual([
      'The server rejected an op: batch.row.totalKcal: Input should be greater than or equal to 0',
    ]);
  });
});
