import { Backoff } from './backoff';
import type { ServerState } from './syncApi';

export type VersionSignal = Pick<ServerState, 'epoch' | 'version'>;

interface LiveSocketOptions {
  url: string;
  onSignal: (signal: VersionSignal) => void;
  /** Called, after a backoff, once the connection has closed or failed to open. */
  onReconnectDue: () => void;
}

export function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/sync/live`;
}

/** Receives the server's signal that the account's version changed. */
export class LiveSocket {
  private readonly options: LiveSocketOptions;
  private readonly backoff = new Backoff();
  private socket: WebSocket | null = null;

  constructor(options: LiveSocketOptions) {
    this.options = options;
  }

  /** Does nothing if the socket is already open. */
  open(accessToken: string): void {
    if (this.socket) {
      return;
    }
    const socket = new WebSocket(this.options.url);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = event => {
      this.backoff.reset();
      this.options.onSignal(JSON.parse(event.data) as VersionSignal);
    };
    // Every error is followed by a close event.
    socket.onclose = () => {
      this.socket = null;
      this.backoff.scheduleRetry(this.options.onReconnectDue);
    };
  }

  close(): void {
    this.backoff.reset();
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
