import Papa from 'papaparse';

import { deleteBatch } from '../../db/batches';
import { deleteMember } from '../../db/members';
import { createReminder } from '../../db/reminders';
import { addBatch, addMember, addServing } from '../../test/ledger/factories';
import { createTestStore } from '../../test/ledger/testStore';
import { createExportFile } from './exportFiles';

const HALF_PAST_MIDNIGHT = Date.parse('2027-01-11T00:30:00+05:30');

let store;

beforeEach(async () => {
  store = await createTestStore(() => HALF_PAST_MIDNIGHT);
});

async function readCsvRows(type) {
  const { content } = await createExportFile(store, type);
  return Papa.parse(content, { header: true }).data;
}

async function readJson() {
  return JSON.parse((await createExportFile(store, 'ledger')).content);
}

describe('CSV', () => {
  test('starts with a byte order mark', async () => {
    expect((await createExportFile(store, 'servings')).content).toMatch(/^\uFEFFDate,/);
  });

  test('gives a serving its local date, member and nutrients', async () => {
    const memberId = await addMember(store);
    await addServing(store, await addBatch(store), { memberId, katoris: 1.5 });

    expect(await readCsvRows('servings')).toMatchObject([
      { Date: '2027-01-11', Time: '00:30', Member: 'Asha', Count: '1.5', kcal: '255' },
    ]);
  });

  test('keeps a name with a comma and quotes in one cell', async () => {
    await addBatch(store, { dishName: 'दाल, "तड़का"' });

    expect(await readCsvRows('batches')).toMatchObject([{ Dish: 'दाल, "तड़का"', Made: '4' }]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('escapes %p', async text => {
    await addBatch(store, { dishName: text, note: text });

    expect(await readCsvRows('batches')).toMatchObject([{ Dish: `'${text}`, Note: `'${text}` }]);
  });

  test('lists a batch with nothing left as finished', async () => {
    await addServing(store, await addBatch(store), { katoris: 4 });

    expect(await readCsvRows('batches')).toMatchObject([{ Left: '0', Status: 'finished' }]);
  });

  test('marks a removed member', async () => {
    const memberId = await addMember(store);
    await addServing(store, await addBatch(store), { memberId });
    await deleteMember(store, memberId);

    expect(await readCsvRows('servings')).toMatchObject([{ Member: 'Asha (removed member)' }]);
  });
});

describe('JSON', () => {
  test('holds every entity under a format version', async () => {
    const batchId = await addBatch(store);
    await addServing(store, batchId, { memberId: await addMember(store) });
    await createReminder(store, { label: 'Lunch', time: '13:00', weekdays: [1], enabled: true });

    expect(await readJson()).toMatchObject({
      formatVersion: 1,
      settings: { katoriMl: 150 },
      members: [{ name: 'Asha' }],
      ingredients: [],
      batches: [{ id: batchId, lines: [{ name: 'Toor dal', grams: 200 }] }],
      servings: [{ batchId, kcal: 170 }],
      reminders: [{ label: 'Lunch' }],
    });
  });

  test('writes local times with their offset', async () => {
    await addBatch(store);

    expect((await readJson()).batches[0].cookedAt).toBe('2027-01-11T00:30:00.000+05:30');
  });

  test('leaves out a deleted batch and its servings', async () => {
    const batchId = await addBatch(store);
    await addServing(store, batchId);

    await deleteBatch(store, batchId);

    expect(await readJson()).toMatchObject({ batches: [], servings: [] });
  });
});
