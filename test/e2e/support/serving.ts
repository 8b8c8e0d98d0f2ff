import type { Page } from '@playwright/test';

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getBatchTile(page: Page, dishName: string) {
  return page.getByRole('radio', { name: new RegExp(`^${dishName},`) });
}

export function chooseBatch(page: Page, dishName: string) {
  return getBatchTile(page, dishName).click();
}

export function getMemberCard(page: Page, memberName: string) {
  return page.getByRole('group', { name: `${memberName}’s day` });
}

/** Starts on Today. */
export async function openStandaloneFood(page: Page) {
  await tapButton(page, 'Log serving');
  await tapButton(page, 'Something not from a pot');
}
