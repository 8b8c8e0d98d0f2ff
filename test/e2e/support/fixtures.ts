import { test as baseTest, type BrowserContext, expect } from '@playwright/test';

import { TEST_NOW } from '../../ledger/testStore';
import { Phone } from './Phone';

/** Chromium itself logs each refused or dropped API request, which the app handles. */
const API_FAILURE = /^Failed to load resource.*\/api\/|^WebSocket connection to '[^']*\/api\//;

async function prepareContext(context: BrowserContext, consoleErrors: string[]) {
  context.on('weberror', webError => consoleErrors.push(String(webError.error().stack)));
  context.on('console', message => {
    const text = `${message.text()} (${message.location().url})`;
    if (message.type() === 'error' && !API_FAILURE.test(text)) {
      consoleErrors.push(text);
    }
  });
  await context.clock.setSystemTime(TEST_NOW);
}

interface Fixtures {
  /** The test fails unless this is empty at its end. Clear it after an error that is expected. */
  consoleErrors: string[];
  /** The phone's font size setting. 2 is 200%. */
  fontScale: number;
  /** The phone that shows `page`. */
  phone: Phone;
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: async ({}, provide) => {
    const consoleErrors: string[] = [];
    await provide(consoleErrors);
    expect(consoleErrors, 'console errors').toEqual([]);
  },
  context: async ({ context, consoleErrors }, provide) => {
    await prepareContext(context, consoleErrors);
    await provide(context);
  },
  fontScale: [Number(process.env.FONT_SCALE ?? 1), { option: true }],
  phone: async ({ page, fontScale }, provide) => {
    await provide(new Phone(page, fontScale));
  },
  secondPhone: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context, consoleErrors);
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
});

export { expect };
