// Keeps one working WebSocket to the server. A socket that has gone quiet is raced against a fresh one and dropped
// only when that one is ready, so a link that is merely slow loses nothing.
import { type ClientMessage, type Greeting, type ServerEvent, SIGNED_OUT_CLOSE_CODE } from '@/shared/events';
import { after, type Cancel } from '../timers/after';

const PACES = {
  idle: { pingMs: 7000, patienceMs: 3000, longestRetryMs: 5000 },
  fast: { pingMs: 1000, patienceMs: 700, longestRetryMs: 1000 },
};
const FIRST_RETRY_MS = 200;
const DIAL_MS = 4000;

export interface LinkOptions {
  url: string;
  greeting: Greeting;
  onEvent: (event: ServerEvent) => void;
  /** The socket in use has closed. */
  onDrop: () => void;
  /** A fresh socket could not be opened either. */
  onUnreachable: () => void;
  onSignedOut: () => void;
}

export class Link {
  private current?: WebSocket;
  private fresh?: WebSocket;
  private pace = PACES.idle;
  private failures = 0;
  private awaitingPong = false;
  /** The one thing that happens next unless the server is heard: a ping, a dial, or giving a dial up. */
  private cancelNext: Cancel = () => {};

  constructor(private readonly options: LinkOptions) {
    this.dial();
  }

  /** Says whether there was a socket to send on. */
  send(message: ClientMessage): boolean {
    this.current?.send(JSON.stringify(message));
    return this.current !== undefined;
  }

  setFast(fast: boolean): void {
    this.pace = fast ? PACES.fast : PACES.idle;
    if (fast) this.probe();
  }

  /** Checks the link at once, and dials without the usual wait if it is down. */
  probe(): void {
    if (this.fresh) return;
    if (!this.current) return this.dial();
    if (!this.awaitingPong || this.pace === PACES.idle) this.ping(PACES.fast.patienceMs);
  }

  close(): void {
    this.cancelNext();
    discard(this.current);
    discard(this.fresh);
    this.current = this.fresh = undefined;
  }

  private next(ms: number, step: () => void): void {
    this.cancelNext();
    this.cancelNext = after(ms, step);
  }

  private ping(patienceMs: number): void {
    this.awaitingPong = true;
    this.send({ type: 'ping' });
    this.next(patienceMs, () => this.dial());
  }

  private dial(): void {
    const socket = new WebSocket(this.options.url);
    this.fresh = socket;
    socket.onopen = () => socket.send(JSON.stringify(this.options.greeting));
    socket.onmessage = ({ data }) => this.hear(socket, JSON.parse(data));
    socket.onclose = ({ code }) => this.lose(socket, code);
    this.next(DIAL_MS * Math.min(this.failures + 1, 3), () => this.lose(socket));
  }

  private hear(socket: WebSocket, event: ServerEvent): void {
    if (socket === this.fresh && event.type === 'ready') {
      discard(this.current);
      this.current = socket;
      this.fresh = undefined;
    } else if (event.type === 'pong' && this.fresh?.readyState === WebSocket.CONNECTING) {
      // Once greeted, a fresh socket may already have replaced this one at the server, and is left to finish.
      discard(this.fresh);
      this.fresh = undefined;
    }
    if (!this.fresh && (event.type === 'ready' || event.type === 'pong')) {
      this.failures = 0;
      this.awaitingPong = false;
      this.next(this.pace.pingMs, () => this.ping(this.pace.patienceMs));
    }
    this.options.onEvent(event);
  }

  private lose(socket: WebSocket, code?: number): void {
    if (code === SIGNED_OUT_CLOSE_CODE) {
      this.close();
      return this.options.onSignedOut();
    }
    if (socket === this.current) {
      this.current = undefined;
      if (!this.fresh) this.dialLater();
      return this.options.onDrop();
    }
    this.close();
    this.failures += 1;
    this.dialLater();
    this.options.onUnreachable();
  }

  private dialLater(): void {
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures, this.pace.longestRetryMs);
    // The jitter spreads a team's reconnections after a restart.
    this.next(longest * (0.5 + Math.random() / 2), () => this.dial());
  }
}

function discard(socket?: WebSocket): void {
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
}
