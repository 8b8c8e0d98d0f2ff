import { setTimeout as sleep } from 'node:timers/promises';

import NodeWebSocket from 'ws';

import { FakeConnectivity } from '../../dev/FakeConnectivity';
import { getSocketUrl } from '../../services/sync/liveSocket';
import { SyncEngine } from '../../services/sync/syncEngine';
import { API_URL } from './TestAccount';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

let engines = [];
export let sockets = [];

/** `ws` has the standard interface, but throws an error event that has no listener. */
global.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.hasSignal = false;
    this.on('error', error => (this.error = error));
    this.on('message', () => (this.hasSignal = true));
    sockets.push(this);
  }
};

afterEach(() => {
  engines.forEach(engine => engine.stop());
  engines = [];
  sockets = [];
});

/** Returns a stopped engine on `phone`, with every status that it has had. */
export function createEngine(phone) {
  const connectivity = new FakeConnectivity();
  const engine = new SyncEngine({
    store: phone.store,
    httpClient: phone.httpClient,
    socketUrl: getSocketUrl(API_URL),
    getAccessToken: async () => (await phone.tokenStore.readTokens()).accessToken,
    connectivity,
    crashReporter: phone.crashReporter,
  });
  const statuses = [];
  engine.subscribe(() => statuses.push(engine.getStatus()));
  engines.push(engine);
  return { engine, connectivity, statuses };
}

/** Starts an engine on `phone` and waits for its first sync. */
export async function startEngine(phone) {
  const handles = createEngine(phone);
  handles.engine.start();
  await handles.engine.syncNow();
  return handles;
}

/** Repeats `assertion` until it passes. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

export function waitForStatus(engine, expectedFields) {
  return waitUntil(() => expect(engine.getStatus()).toMatchObject(expectedFields));
}

export const waitForRowCount = (source, entity, expectedCount) =>
  waitUntil(async () => expect((await source.readRows())[entity]).toHaveLength(expectedCount));

export const listPhases = statuses =>
  statuses.map(({ phase }) => phase).filter((phase, index, all) => phase !== all[index - 1]);
