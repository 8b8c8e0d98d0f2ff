import axios, { AxiosError } from 'axios';

import { entityNames } from '../../domain/entities/entity';
import type { Schemas } from '../../services/api/apiTypes';

export const TEST_EMAIL = 'asha@example.com';
export const TEST_CODE = '123456';

const USER = { id: 'user-1', email: TEST_EMAIL, createdAt: '2027-01-01T00:00:00Z' };
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

export function buildEntitlement(
  status: Schemas['EntitlementStatus'],
): Schemas['EntitlementResponse'] {
  const isPurchased = status !== 'none';
  return {
    plan: status === 'active' ? 'plus' : 'free',
    status,
    validUntil: isPurchased ? '2028-01-10T08:00:00Z' : null,
    orderId: isPurchased ? 'order-1' : null,
    store: isPurchased ? 'google' : null,
  };
}

/** Returns a route that answers with an API error. */
export function refuseWith(status: number, code: Schemas['ErrorCode'], headers = {}) {
  return (_body, config) => {
    throw new AxiosError(code, undefined, config, undefined, { status, headers, data: { code } });
  };
}

/** Returns a route that fails without a reply. */
export function failWith(errorCode = AxiosError.ERR_NETWORK) {
  return (_body, config) => {
    throw new AxiosError(errorCode, errorCode, config);
  };
}

/**
 * Canned replies for screen tests: one account with an empty backup. A test replaces an entry of
 * `routes` to reach a state. The `*.server.test.ts` files and Playwright use the real server.
 */
export class FakeApi {
  entitlement = buildEntitlement('none');
  backup: Schemas['BackupSummary'] = {
    rowCount: 0,
    memberCount: 0,
    batchCount: 0,
    servingCount: 0,
  };
  requests: { url: string; body: unknown }[] = [];

  routes = {
    '/auth/code': () => ({ expiresInSeconds: 600 }),
    '/auth/verify': (body, config) =>
      body.code === TEST_CODE
        ? { ...TOKENS, user: USER }
        : refuseWith(400, 'wrong_code')(body, config),
    '/auth/refresh': () => TOKENS,
    '/auth/sign-out': () => null,
    '/account': () => null,
    '/entitlement': () => this.entitlement,
    '/entitlement/verify': () => (this.entitlement = buildEntitlement('active')),
    '/dev/purchases': () => ({ store: 'google', token: 'receipt' }),
    '/sync/state': (): Schemas['SyncState'] => ({
      userId: USER.id,
      epoch: 'epoch-1',
      version: 0,
      latestVersions: Object.fromEntries(entityNames.map(entity => [entity, 0])),
    }),
    '/sync/summary': () => this.backup,
    '/sync/push': () => ({ previousVersion: 0, version: 0, rejectedOps: [] }),
  };

  /** Serves every axios client that is created afterwards, and silences the live socket. */
  install() {
    globalThis.WebSocket = class {
      close() {}
    };
    axios.defaults.adapter = async config => {
      const body = config.data && JSON.parse(config.data);
      this.requests.push({ url: config.url, body });
      return {
        status: 200,
        headers: {},
        config,
        data: await this.routes[config.url](body, config),
      };
    };
    return this;
  }

  listBodies(url: string) {
    return this.requests.filter(request => request.url === url).map(request => request.body);
  }
}
