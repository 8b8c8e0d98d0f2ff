import { getTargetsOnDay, NO_TARGETS } from '../domain/targets';
import { addBatch, addMember, addServing } from '../test/ledger/factories';
import { createTestStore } from '../test/ledger/testStore';
import { deleteMember, listMembers, updateMember } from './members';
import { listBatchServings } from './servingQueries';

const TUESDAY = new Date(2027, 0, 5, 9).getTime();

async function changeKcalTargetOnTuesday(kcalTargets) {
  const store = await createTestStore(() => TUESDAY);
  const memberId = await addMember(store, { kcalTarget: 2000 });
  for (const kcalTarget of kcalTargets) {
    await updateMember(store, { memberId, fields: { name: 'Asha', ...NO_TARGETS, kcalTarget } });
  }
  const [member] = await listMembers(store.database);
  return member;
}

test('a target changed on Tuesday applies from Tuesday', async () => {
  const member = await changeKcalTargetOnTuesday([1800]);

  expect(getTargetsOnDay(member, '2027-01-04').kcalTarget).toBe(2000);
  expect(getTargetsOnDay(member, '2027-01-05').kcalTarget).toBe(1800);
});

test('a second change on the same day leaves the previous day’s target', async () => {
  const member = await changeKcalTargetOnTuesday([1800, 1700]);

  expect(getTargetsOnDay(member, '2027-01-04').kcalTarget).toBe(2000);
});

test('members are listed in the order added', async () => {
  const store = await createTestStore();
  for (const name of ['Ravi', 'Asha', 'Meera']) {
    await addMember(store, { name });
  }

  const members = await listMembers(store.database);

  expect(members.map(member => member.name)).toEqual(['Ravi', 'Asha', 'Meera']);
});

test('a deleted member’s servings stay', async () => {
  const store = await createTestStore();
  const memberId = await addMember(store);
  const batchId = await addBatch(store);
  await addServing(store, batchId, { memberId });

  await deleteMember(store, memberId);

  expect(await listBatchServings(store.database, batchId)).toMatchObject([{ memberId }]);
});
