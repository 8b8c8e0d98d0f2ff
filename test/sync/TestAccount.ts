import { Agent } from 'node:http';

import axios from 'axios';

import { entityNames } from '../../domain/entities/entity';
import { createSyncApi } from '../../services/sync/syncApi';
import { parsePulledRow } from '../../services/sync/wireFormat';

export const API_URL = process.env.TEST_API_URL;

// On a slow machine, the server can close an idle connection just as a test reuses it.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

export const sortById = rows => [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));

/** A Plus account on the real server, and what a test can do to it behind the phones' backs. */
export class TestAccount {
  static async create() {
    const { data } = await axios.post(`${API_URL}/dev/sessions`, {});
    return new TestAccount(data);
  }

  constructor(session) {
    this.session = session;
    this.client = axios.create({
      baseURL: API_URL,
      headers: { Authorization: `Bearer ${session.accessToken}` },
    });
    this.api = createSyncApi(this.client, new AbortController().signal);
  }

  /** Returns the stored rows by entity, in the app's format and sorted by ID. */
  async readRows() {
    const rowsByEntity = {};
    for (const entity of entityNames) {
      const rows = [];
      let page;
      do {
        page = await this.api.pullPage(entity, page?.cursor ?? 0);
        rows.push(...page.rows.map(parsePulledRow));
      } while (page.hasMore);
      rowsByEntity[entity] = sortById(rows);
    }
    return rowsByEntity;
  }

  async getVersion() {
    return (await this.api.getState()).version;
  }

  /** Loses every row above `version`, and changes the epoch. */
  async restoreDatabase(version = 0) {
    await this.client.post('/dev/database-restores', { userId: this.session.user.id, version });
  }

  async setPurchaseState(state) {
    const { receipt } = this.session;
    await this.client.put('/dev/purchases', { token: receipt.token, state });
    await this.client.post('/entitlement/verify', receipt);
  }

  async delete() {
    await this.client.delete('/account');
  }
}
