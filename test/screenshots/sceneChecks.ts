import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import tokens from '../../theme/tokens.json';

/** The bars of a month are the one exception to the minimum touch target. */
const CONTROL_SELECTOR =
  'button:not([data-testid=narrow-day-bar]), input, textarea, [role=radio], [role=checkbox], [role=tab], [role=switch]';

export async function listSeriousViolations(page: Page, disabledRules: string[]) {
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

/** Lists the controls that are narrower or shorter than the minimum touch target. */
export function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
      tokens.sizes.touch,
    );
}

/** Whether the top sheet, or the screen if no sheet is open, shows kcal without the notice. */
export async function isMedicalNoticeMissing(page: Page) {
  const text = await page.locator('#root').or(page.getByRole('dialog')).last().innerText();
  return /\d\s*kcal/.test(text) && !/not medical advice/i.test(text);
}
