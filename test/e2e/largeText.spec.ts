import { listClippedTexts } from './support/clippedTexts';
import { expect, test } from './support/fixtures';
import { largeTextScreens } from './support/largeTextScreens';

test.use({ fontScale: 2, viewport: { width: 360, height: 640 } });

test('text doubles, except where it has a maximum scale', async ({ page, phone }) => {
  await phone.launch();

  await expect(page.getByText('Continue as guest')).toHaveCSS('font-size', '30px');
  await expect(page.getByText('Not medical advice')).toHaveCSS('font-size', '15.6px');
});

for (const [name, openScreen] of Object.entries(largeTextScreens)) {
  test(`${name} clips no number or button`, async ({ page, phone }) => {
    await openScreen({ page, phone });

    await expect.poll(() => listClippedTexts(page)).toEqual([]);
  });
}
