import { expect, type Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import type { NotificationState } from '../../../dev/FakeNotifications';
import { addSampleHousehold } from '../../../dev/sampleHousehold/addSampleHousehold';
import { type AppSnapshot, createSnapshot, type SeedLedger } from '../../../dev/appSnapshot';
import { TEST_NOW } from '../../ledger/testStore';

/** One simulated phone: a browser context with its own storage. */
export class Phone {
  readonly page: Page;
  readonly fontScale: number;

  constructor(page: Page, fontScale = 1) {
    this.page = page;
    this.fontScale = fontScale;
  }

  /** Starts the app on whatever the phone has stored. A new phone opens on Welcome. */
  async launch() {
    await this.page.goto(`/?fontScale=${this.fontScale}`);
    await expect(this.page.locator('#splash')).toHaveCount(0, { timeout: 60_000 });
  }

  /** Kills the app and starts it again. */
  async restart() {
    await this.launch();
  }

  async reinstall() {
    await this.install();
  }

  /** Opens an empty Today through Welcome and Setup. The only member is "Me". */
  async startAsGuest() {
    await this.launch();
    await this.page.getByRole('button', { name: /guest/i }).click();
    await this.page.getByRole('button', { name: /skip/i }).click();
    await expect(this.page.getByRole('button', { name: 'Cook a pot' }).first()).toBeVisible();
  }

  /** Opens Today as a guest whose ledger holds what `seedLedger` writes. */
  async startWithLedger(seedLedger: SeedLedger) {
    const { Database } = await initSqlJs();
    await this.install(await createSnapshot(new Database(), seedLedger, TEST_NOW));
  }

  async startWithSampleHousehold() {
    await this.startWithLedger(addSampleHousehold);
  }

  /** Changes the reported connectivity and cuts new API connections. Survives a restart. */
  async setOffline(isOffline: boolean) {
    await this.page.evaluate(value => window.phone.setOffline(value), isOffline);
  }

  async setTime(time: Date | string) {
    await this.page.clock.setSystemTime(time);
  }

  /** Reports that the app has returned to the foreground. */
  async resumeApp() {
    await this.page.evaluate(() => window.phone.resumeApp());
  }

  async getNotificationState(): Promise<NotificationState> {
    return this.page.evaluate(() => window.phone.notifications.state);
  }

  async setNotificationState(changes: Partial<NotificationState>) {
    await this.page.evaluate(value => window.phone.notifications.setState(value), changes);
  }

  /** Shows the next scheduled reminder and presses it. */
  async pressNextReminder() {
    await this.page.evaluate(() => window.phone.fireNextReminder());
    await this.page.locator('.system-notification').click();
  }

  /** Completes the open picker with a date such as "2027-01-09" or a time such as "13:00". */
  async pickDateTime(value: string) {
    await this.page.locator('.picker input').fill(value);
    await this.page.locator('.picker').getByRole('button', { name: 'OK' }).click();
  }

  /** Counts each tap and each typed field, with its return key, that `runSteps` makes. */
  async countActions(runSteps: () => Promise<void>): Promise<number> {
    const counter = await this.page.evaluateHandle(() => {
      const state = { actionCount: 0, editedField: null };
      function countAction(editedField) {
        state.actionCount += 1;
        state.editedField = editedField;
      }
      function handleInput({ target }) {
        if (target !== state.editedField) {
          countAction(target);
        }
      }
      function handleKeyDown({ key, target }) {
        if (key === 'Enter') {
          handleInput({ target });
          state.editedField = null;
        }
      }
      window.addEventListener('pointerdown', ({ target }) => countAction(target), true);
      window.addEventListener('input', handleInput, true);
      window.addEventListener('keydown', handleKeyDown, true);
      return state;
    });
    await runSteps();
    return counter.evaluate(state => state.actionCount);
  }

  private async install(snapshot?: AppSnapshot) {
    await this.page.goto('/?stopped');
    await this.page.evaluate(value => window.installApp(value), snapshot);
    await this.launch();
  }
}
