import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '../keyValueStore';
import { createListenerSet } from '../listenerSet';
import { readJson, writeJson } from '../storedJson';
import { GUEST_STATE, sessionStateSchema, type SessionState } from './sessionState';

const SESSION_KEY = 'session';

/** The session's state as one stored value, so that a kill never leaves half of a change. */
export class SessionStore {
  private readonly keyValueStore: KeyValueStore;
  private readonly lock = new Mutex();
  private readonly listeners = createListenerSet();
  private state = GUEST_STATE;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  async loadState(): Promise<void> {
    const state = await readJson(this.keyValueStore, SESSION_KEY);
    this.state = state === null ? GUEST_STATE : sessionStateSchema.parse(state);
  }

  getState = (): SessionState => this.state;

  subscribe = this.listeners.subscribe;

  /** Listeners see the changes only after they are on disk. */
  updateState(getChanges: (state: SessionState) => Partial<SessionState>): Promise<void> {
    return this.lock.runExclusive(async () => {
      const state = { ...this.state, ...getChanges(this.state) };
      await writeJson(this.keyValueStore, SESSION_KEY, state);
      this.state = state;
      this.listeners.notify();
    });
  }
}
