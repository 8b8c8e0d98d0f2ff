import type { Page } from '@playwright/test';

import { expect, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/Phone';
import { isMedicalNoticeMissing, listSeriousViolations, listSmallControls } from './sceneChecks';

/** Brings the app to one state, and ends with an assertion that the state is on screen. */
type SceneSteps = (fixtures: {
  page: Page;
  phone: Phone;
  consoleErrors: string[];
}) => Promise<void>;

const colorSchemes = process.env.COLOR_SCHEME ? [process.env.COLOR_SCHEME] : ['light', 'dark'];
const SETTLE_DELAY_MS = 400;

/** Saves the page as `screenshots/NAME-SCHEME-WIDTH.png` and runs the checks of `sceneChecks.ts`. */
export async function captureScene(page: Page, name: string, disabledAxeRules: string[] = []) {
  const { width } = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${width}.png` });
    expect
      .soft(await listSeriousViolations(page, disabledAxeRules), `axe, ${colorScheme}`)
      .toEqual([]);
  }
  expect.soft(await listSmallControls(page), 'small touch targets').toEqual([]);
  expect.soft(await isMedicalNoticeMissing(page), 'missing medical notice').toBe(false);
}

export function defineScenes(scenes: Record<string, SceneSteps>, disabledAxeRules: string[] = []) {
  for (const [name, runSteps] of Object.entries(scenes)) {
    test(name, async ({ page, phone, consoleErrors }) => {
      await runSteps({ page, phone, consoleErrors });
      await captureScene(page, name, disabledAxeRules);
    });
  }
}
