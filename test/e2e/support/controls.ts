import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens under the top one stay in the page, so text is matched only where it is visible. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openSettingsRow(page: Page, namePrefix: string) {
  await openTab(page, 'Settings');
  await tapButton(page, new RegExp(`^${namePrefix}`));
}
