import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { deleteServings } from '../../db/servings';
import { updateSettings } from '../../db/settings';
import { entityNames } from '../../domain/entities/entity';
import type { Schemas } from '../../services/api/apiTypes';
import { createHttpClient } from '../../services/api/httpClient';
import { createSyncApi, type SyncApi } from '../../services/sync/syncApi';
import { parsePulledRow } from '../../services/sync/wireFormat';
import { addBatch, addMember, addServing, buildLine } from '../../test/ledger/factories';
import { type RowsByKey, SimulatedPhone } from './SimulatedPhone';

/** With this, a batch's kcal equal its grams, and a yield of 2 halves them exactly. */
const KCAL_PER_100 = 100;
const YIELD_KATORI = 2;

async function signIn(
  apiUrl: string,
  email: string,
  hasPlus: boolean,
): Promise<Schemas['SignInResponse']> {
  return (await createHttpClient(apiUrl).post('/dev/sessions', { email, hasPlus })).data;
}

/** One Plus account with two phones. Each row that it writes carries `householdNumber`. */
export class Household {
  /** The keys of the rows that a phone confirmed as saved. */
  private readonly savedKeys = new Set<string>();

  static async create(apiUrl: string, householdNumber: number): Promise<Household> {
    const email = `household-${householdNumber}@example.com`;
    const tokens = await signIn(apiUrl, email, true);
    const phones = [
      await SimulatedPhone.create(apiUrl, tokens, 0),
      await SimulatedPhone.create(apiUrl, await signIn(apiUrl, email, false), 1),
    ] as const;
    const client = createHttpClient(apiUrl);
    client.defaults.headers.Authorization = `Bearer ${tokens.accessToken}`;
    return new Household(
      householdNumber,
      phones,
      createSyncApi(client, new AbortController().signal),
    );
  }

  private constructor(
    private readonly householdNumber: number,
    readonly phones: readonly [SimulatedPhone, SimulatedPhone],
    private readonly api: SyncApi,
  ) {}

  /** Inserts a member, a batch and two servings, deletes one, and edits the shared settings. */
  async writeMeal({ store }: SimulatedPhone, mealIndex: number): Promise<void> {
    const name = `Household ${this.householdNumber}`;
    const lines = [buildLine({ grams: this.householdNumber, kcalPer100: KCAL_PER_100 })];
    const memberId = await addMember(store, { name });
    const batchId = await addBatch(store, { dishName: name, lines, yieldKatori: YIELD_KATORI });
    const servingId = await addServing(store, batchId, { memberId });
    const deletedServingId = await addServing(store, batchId);
    await deleteServings(store, [deletedServingId]);
    await updateSettings(store, { katoriMl: 200 + mealIndex });
    this.savedKeys.add(`member:${memberId}`).add(`batch:${batchId}`);
    this.savedKeys.add(`serving:${servingId}`).add(`serving:${deletedServingId}`);
  }

  /** Reads only the phones, so it never prompts a sync. */
  async hasCaughtUp(): Promise<boolean> {
    const [phone, otherPhone] = this.phones;
    return (
      this.phones.every(candidate => candidate.isBackedUp()) &&
      isDeepStrictEqual(await phone.readRows(), await otherPhone.readRows())
    );
  }

  /** Throws if the server lost a row, holds a foreign one, or differs from a phone. */
  async verifyServerRows(): Promise<number> {
    const serverRows = await this.pullServerRows();
    const label = `Household ${this.householdNumber}`;
    for (const [key, updatedAt] of this.phones.flatMap(phone => [...phone.acknowledgedTimes])) {
      const storedAt = serverRows.get(key)?.updatedAt ?? -1;
      assert(storedAt >= updatedAt, `${label}: the acknowledged ${key} is lost`);
    }
    const tableKeys = [...serverRows.keys()].filter(key => !key.startsWith('settings:'));
    assert.deepEqual(new Set(tableKeys), this.savedKeys, `${label}: the rows are not those saved`);
    for (const [key, row] of serverRows) {
      const isOwnRow =
        (!('name' in row) || row.name === label) &&
        (!('dishName' in row) || row.dishName === label) &&
        (!('kcal' in row) || Math.round(row.kcal * YIELD_KATORI) === this.householdNumber);
      assert(isOwnRow, `${label}: ${key} belongs to another household`);
    }
    for (const phone of this.phones) {
      assert.deepEqual(
        await phone.readRows(),
        serverRows,
        `${label}: a phone differs from the server`,
      );
    }
    return serverRows.size;
  }

  /** A household has fewer rows than a page holds. */
  private async pullServerRows(): Promise<RowsByKey> {
    const rows: RowsByKey = new Map();
    for (const entity of entityNames) {
      for (const row of (await this.api.pullPage(entity, 0)).rows) {
        rows.set(`${entity}:${row.id}`, parsePulledRow(row));
      }
    }
    return rows;
  }
}
