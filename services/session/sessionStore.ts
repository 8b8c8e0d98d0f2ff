import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '../keyValueStore';
import { GUEST_STATE, sessionStateSchema, type SessionState } from './sessionState';

const SESSION_KEY = 'session';

/** The session's state as one stored value, so that a kill never leaves half of a change. */
export class SessionStore {
  private readonly keyValueStore: KeyValueStore;
  private readonly lock = new Mutex();
  private readonly listeners = new Set<() => void>();
  private state = GUEST_STATE;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  async loadState(): Promise<void> {
    const json = await this.keyValueStore.getItem(SESSION_KEY);
    this.state = json === null ? GUEST_STATE : sessionStateSchema.parse(JSON.parse(json));
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Listeners see the changes only after they are on disk. */
  updateState(getChanges: (state: SessionState) => Partial<SessionState>): Promise<void> {
    return this.lock.runExclusive(async () => {
      const state = { ...this.state, ...getChanges(this.state) };
      await this.keyValueStore.setMany({ [SESSION_KEY]: JSON.stringify(state) });
      this.state = state;
      this.listeners.forEach(listener => listener());
    });
  }
}
