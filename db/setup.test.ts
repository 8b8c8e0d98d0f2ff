import { createTestStore, TEST_NOW } from '../test/ledger/testStore';
import { listMembers } from './members';
import { getSettings } from './settings';
import { completeSetup } from './setup';

test('skipping creates the member "Me" without targets', async () => {
  const store = await createTestStore();

  await completeSetup(store, {});

  expect(await listMembers(store.database)).toMatchObject([{ name: 'Me', kcalTarget: 0 }]);
});

test('accepted defaults keep version 0', async () => {
  const store = await createTestStore();

  await completeSetup(store, { settings: { region: 'IN', katoriMl: 150 } });

  expect((await getSettings(store)).updatedAt).toBe(0);
});

test('a chosen region sets the locale and a current version', async () => {
  const store = await createTestStore();

  await completeSetup(store, { settings: { region: 'GB' } });

  expect(await getSettings(store)).toMatchObject({ locale: 'en-GB', updatedAt: TEST_NOW });
});
