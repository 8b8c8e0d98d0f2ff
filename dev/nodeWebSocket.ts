import { WebSocket } from 'ws';

/** `ws` has the standard interface, but throws an error event that has no listener. */
class StandardWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => this.terminate());
  }
}

/** Gives the app's sync code the global `WebSocket` that a phone has. */
export function installWebSocket(): void {
  Object.assign(globalThis, { WebSocket: StandardWebSocket });
}
