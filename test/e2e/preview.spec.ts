import { expect, test } from './support/fixtures';

async function isApiReachable(page) {
  return page.evaluate(() =>
    fetch('/api/health').then(
      ({ ok }) => ok,
      () => false,
    ),
  );
}

test('the preview reaches the API', async ({ page, phone }) => {
  await phone.launch();
  expect(await isApiReachable(page)).toBe(true);
});

test('an offline phone cannot reach the API, even after a restart', async ({ page, phone }) => {
  await phone.launch();
  await phone.setOffline(true);
  await phone.restart();
  expect(await isApiReachable(page)).toBe(false);
});

test('a reinstall returns to Welcome', async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.reinstall();
  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
});

test('a second phone has its own storage', async ({ phone, secondPhone }) => {
  await phone.startAsGuest();
  await secondPhone.launch();
  await expect(secondPhone.page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
});

test('the controls load the sample household', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 920 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Reinstall with a sample household' }).click();
  await expect(page.frameLocator('iframe').getByText('Dal tadka').first()).toBeVisible();
});
