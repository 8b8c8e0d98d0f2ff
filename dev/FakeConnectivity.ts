import type { Connectivity } from '../services/connectivity';
import { createListenerSet } from '../services/listenerSet';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = createListenerSet<boolean>();

  subscribe = (listener: (isOnline: boolean) => void): (() => void) => {
    listener(this.isOnline);
    return this.listeners.subscribe(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.notify(isOnline);
  }
}
