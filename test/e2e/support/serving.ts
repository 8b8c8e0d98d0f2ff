import type { Page } from '@playwright/test';

import { tapButton } from './controls';

export function getBatchTile(page: Page, dishName: string) {
  return page.getByRole('radio', { name: new RegExp(`^${dishName},`) });
}

/** Of two batches of one dish, this chooses the newer. */
export function chooseBatch(page: Page, dishName: string) {
  return getBatchTile(page, dishName).first().click();
}

export function getMemberCard(page: Page, memberName: string) {
  return page.getByRole('group', { name: `${memberName}’s day` });
}

/** Starts on Today. */
export async function openStandaloneFood(page: Page) {
  await tapButton(page, 'Log serving');
  await tapButton(page, 'Something not from a pot');
}
