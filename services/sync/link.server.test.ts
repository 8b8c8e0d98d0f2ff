import { readBatchDraft, writeBatchDraft } from '../../db/batchDrafts';
import { getSettings, updateSettings } from '../../db/settings';
import { completeSetup } from '../../db/setup';
import { addBatch } from '../../test/ledger/factories';
import { buildStoredDraft } from '../../test/storage/buildStoredDraft';
import {
  createLinkedPhone,
  createTwoPhones,
  forEachKillPoint,
  listDishNames,
} from '../../test/sync/scenarios';
import { TestAccount } from '../../test/sync/TestAccount';
import { TestPhone } from '../../test/sync/TestPhone';
import { unlinkLedger } from './link';

async function createGuestPhone(account) {
  const phone = await TestPhone.create(account);
  await addBatch(phone.store, { dishName: 'Rajma' });
  await updateSettings(phone.store, { katoriMl: 200 });
  return phone;
}

/** The account's backup holds Dal, and the phone that signs in holds Rajma. */
async function createTwoLedgers() {
  const { account, phone } = await createLinkedPhone();
  await addBatch(phone.store, { dishName: 'Dal' });
  await phone.sync();
  return { account, phone: await createGuestPhone(account) };
}

test('nothing is queued before the first sync', async () => {
  const phone = await createGuestPhone(await TestAccount.create());

  expect(await phone.listQueuedKeys()).toEqual([]);
});

test('a first backup that is killed at any step still uploads every row', async () => {
  await forEachKillPoint(async stepCount => {
    const account = await TestAccount.create();
    const phone = await createGuestPhone(account);
    const wasKilled = await phone.runWithKill(stepCount, () => phone.sync());
    await addBatch(phone.store, { dishName: 'Chole' });

    await phone.sync();

    expect(await listDishNames(account)).toEqual(['Rajma', 'Chole']);
    return wasKilled;
  });
});

describe('a phone that signs in to an account with a backup', () => {
  test('takes the backup unasked if the user has entered nothing', async () => {
    const { account } = await createTwoLedgers();
    const phone = await TestPhone.create(account);
    await completeSetup(phone.store, {});

    await phone.sync();

    expect(await phone.readRows()).toMatchObject({ batch: [{ dishName: 'Dal' }], member: [] });
  });

  test('keeps an unsaved draft until the user answers', async () => {
    const { account } = await createTwoLedgers();
    const phone = await TestPhone.create(account);
    await writeBatchDraft(phone.store.keyValueStore, undefined, buildStoredDraft());

    await phone.sync();

    expect(await readBatchDraft(phone.store.keyValueStore, undefined)).not.toBeNull();
  });

  test('asks if a row was saved while the backup was being counted', async () => {
    const { account } = await createTwoLedgers();
    const phone = await TestPhone.create(account);
    phone.interceptOnce('/sync/summary', send => addBatch(phone.store).then(send));

    expect(await phone.sync()).not.toBeNull();
  });

  test('asks if it has a ledger, and says what the backup holds', async () => {
    const { phone } = await createTwoLedgers();

    expect(await phone.sync()).toEqual({
      backup: { batchCount: 1, servingCount: 0, memberCount: 0 },
      isBackupEmpty: false,
    });
  });

  test('transfers nothing before the answer, even after a kill', async () => {
    const { account, phone } = await createTwoLedgers();

    await forEachKillPoint(stepCount => phone.runWithKill(stepCount, () => phone.sync()));

    expect([await listDishNames(account), await listDishNames(phone)]).toEqual([
      ['Dal'],
      ['Rajma'],
    ]);
  });

  test('keeps both ledgers on combine', async () => {
    const { account, phone } = await createTwoLedgers();

    await phone.sync('combine');

    expect(await listDishNames(phone)).toEqual(['Dal', 'Rajma']);
    expect(await account.readRows()).toEqual(await phone.readRows());
  });

  test('clears its own settings on useBackup', async () => {
    const { phone } = await createTwoLedgers();

    await phone.sync('useBackup');

    expect((await getSettings(phone.store)).katoriMl).toBe(150);
  });

  test('uploads none of its rows on useBackup, wherever it is killed', async () => {
    const { account } = await createTwoLedgers();
    await forEachKillPoint(async stepCount => {
      const phone = await createGuestPhone(account);
      const wasKilled = await phone.runWithKill(stepCount, () => phone.sync('useBackup'));

      await phone.sync('useBackup');

      expect([await listDishNames(account), await listDishNames(phone)]).toEqual([
        ['Dal'],
        ['Dal'],
      ]);
      return wasKilled;
    });
  });
});

describe('a sign-out that keeps the ledger', () => {
  test('keeps the rows and leaves no queue', async () => {
    const { phone } = await createLinkedPhone();
    await addBatch(phone.store, { dishName: 'Dal' });

    await unlinkLedger(phone.store);
    await addBatch(phone.store, { dishName: 'Rajma' });

    expect(await listDishNames(phone)).toEqual(['Dal', 'Rajma']);
    expect(await phone.listQueuedKeys()).toEqual([]);
  });

  test('loses no queued row if it is killed and the user stays signed in', async () => {
    const { account, phone } = await createLinkedPhone();
    await forEachKillPoint(async stepCount => {
      await addBatch(phone.store);
      const wasKilled = await phone.runWithKill(stepCount, () => unlinkLedger(phone.store));

      await phone.sync('combine');

      expect(await listDishNames(account)).toHaveLength(stepCount + 1);
      return wasKilled;
    });
  });
});

test.each([
  ['after a sign-out', phone => unlinkLedger(phone.store)],
  ['without a sign-out', async () => {}],
])('a ledger never uploads to another account unasked, %s', async (_name, leaveAccount) => {
  const { phone } = await createTwoPhones();
  await leaveAccount(phone);
  const newAccount = await TestAccount.create();
  await phone.signIn(newAccount);

  const question = await phone.sync();

  expect(question).toMatchObject({ isBackupEmpty: true });
  expect(await newAccount.getVersion()).toBe(0);
});
