import type { LedgerStore } from '../../db/store';
import { deleteMember } from '../../db/members';
import { expect } from '../e2e/support/fixtures';
import { addBatch, addMember, addServing } from '../ledger/factories';
import { defineScenes } from './defineScenes';

const DAY_MS = 24 * 60 * 60 * 1000;
const TARGETS = { kcalTarget: 1800, proteinG: 60, carbsG: 230, fatG: 55 };
const LONG_DISH_NAME = 'Hyderabadi vegetable dum biryani with fried onions and raita';
const TWELVE_NAMES = 'Asha Ravi Meera Dadi Kabir Zoya Tara Imran Leela Nikhil Priya Sam'.split(' ');

async function addLeftovers(store: LedgerStore) {
  await addMember(store, TARGETS);
  await addBatch(store, { dishName: 'Jeera rice', cookedAt: store.getNow() - DAY_MS });
  await addBatch(store, { dishName: 'Rajma', cookedAt: store.getNow() - 4 * DAY_MS });
}

defineScenes({
  'today-empty': async ({ page, phone }) => {
    await phone.startWithLedger(store => addMember(store, TARGETS));
    await expect(page.getByText('Nothing cooked today')).toBeVisible();
  },
  'today-no-targets': async ({ page, phone }) => {
    await phone.startAsGuest();
    await expect(page.getByText('Set targets')).toBeVisible();
  },
  'today-household': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await expect(page.getByText('In the kitchen')).toBeVisible();
  },
  'today-eaten': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await page.getByText('Not medical advice').scrollIntoViewIfNeeded();
    await expect(page.getByText('Not medical advice')).toBeInViewport();
  },
  'today-earlier-day': async ({ page, phone }) => {
    await phone.startWithSampleHousehold();
    await page.getByRole('button', { name: 'Pick a date' }).click();
    await phone.pickDateTime('2026-12-30');
    await expect(page.getByText('Eaten that day')).toBeAttached();
  },
  'today-leftovers': async ({ page, phone }) => {
    await phone.startWithLedger(addLeftovers);
    await expect(page.getByText('4 days old')).toBeAttached();
  },
  'today-undo': async ({ page, phone }) => {
    await phone.startWithLedger(addLeftovers);
    await page.getByRole('button', { name: 'Mark discarded' }).click();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  },
  'today-twelve-members': async ({ page, phone }) => {
    await phone.startWithLedger(async store => {
      const batchId = await addBatch(store, { yieldKatori: 24 });
      for (const name of TWELVE_NAMES) {
        const memberId = await addMember(store, { name, kcalTarget: 200, proteinG: 60 });
        await addServing(store, batchId, { memberId, katoris: 1.5 });
      }
    });
    await page.getByRole('radio', { name: 'Zoya' }).click();
    await expect(page.getByRole('radio', { name: 'Zoya' })).toBeChecked();
  },
  'today-over-target-long-names': async ({ page, phone }) => {
    await phone.startWithLedger(async store => {
      const name = 'Venkatanarasimharajuvaripeta Subramanian';
      const memberId = await addMember(store, { ...TARGETS, name, kcalTarget: 400, proteinG: 20 });
      await addMember(store, { name: 'दादी' });
      await addBatch(store, { dishName: 'मूंग दाल तड़का', yieldKatori: 8 });
      const batchId = await addBatch(store, { dishName: LONG_DISH_NAME });
      await addServing(store, batchId, { memberId, katoris: 3 });
    });
    await expect(page.getByText('110 kcal over')).toBeVisible();
  },
  'today-removed-member': async ({ page, phone }) => {
    await phone.startWithLedger(async store => {
      const memberId = await addMember(store);
      const batchId = await addBatch(store, { dishName: 'Masala chai', portionUnit: 'cup' });
      await addBatch(store, { dishName: 'Fruit chaat' });
      await addServing(store, batchId, { memberId, katoris: 2 });
      await addServing(store, batchId, { katoris: 2 });
      await deleteMember(store, memberId);
    });
    await expect(page.getByText('Add a member')).toBeVisible();
  },
});
