import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/Phone';

/** Brings the app to one state, and ends with an assertion that the state is on screen. */
type SceneSteps = (fixtures: {
  page: Page;
  phone: Phone;
  consoleErrors: string[];
}) => Promise<void>;

const colorSchemes = process.env.COLOR_SCHEME ? [process.env.COLOR_SCHEME] : ['light', 'dark'];
const SETTLE_DELAY_MS = 400;

async function listSeriousViolations(page: Page, disabledRules: string[]): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable', ...disabledRules])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
}

/** Saves each scene as `screenshots/NAME-SCHEME-WIDTH.png` and scans it with axe. */
export function defineScenes(scenes: Record<string, SceneSteps>, disabledAxeRules: string[] = []) {
  for (const [name, runSteps] of Object.entries(scenes)) {
    test(name, async ({ page, phone, consoleErrors, viewport }) => {
      await runSteps({ page, phone, consoleErrors });
      await page.mouse.move(0, 0);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${viewport.width}.png` });
        expect
          .soft(await listSeriousViolations(page, disabledAxeRules), `axe, ${colorScheme}`)
          .toEqual([]);
      }
    });
  }
}
