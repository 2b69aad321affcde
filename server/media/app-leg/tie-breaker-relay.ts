// A second way in for apps that come through a TURN server over TCP. Chromium then sends its ICE checks with a
// tie-breaker of zero, which the WebRTC library takes for a missing one (paullouisageneau/libjuice#355). This relay
// mends such checks and carries their sender's packets. It ignores all other senders, who reach the main port directly.
import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { mendTieBreaker, readZeroTieBreaker } from './stun';

const MOST_PATHS_PER_SESSION = 8;

export class TieBreakerRelay {
  private readonly sessions = new Map<string, { password: string; senders: string[] }>();
  /** The library tells sessions apart by the address that packets come from, so each sender gets a socket. */
  private readonly paths = new Map<string, Socket>();

  constructor(
    private readonly socket: Socket,
    private readonly mainPort: number,
    private readonly warn: (message: string) => void,
  ) {
    socket.on('message', (data, from) => this.receive(data, from));
    socket.on('error', (error) => warn(`Relay socket: ${error.message}`));
  }

  admit(ufrag: string, password: string): void {
    this.sessions.set(ufrag, { password, senders: [] });
  }

  forget(ufrag: string): void {
    for (const sender of this.sessions.get(ufrag)?.senders ?? []) {
      this.paths.get(sender)?.close();
      this.paths.delete(sender);
    }
    this.sessions.delete(ufrag);
  }

  private receive(data: Buffer, from: RemoteInfo): void {
    const sender = `${from.address} ${from.port}`;
    const check = readZeroTieBreaker(data);
    if (check) {
      const session = this.sessions.get(check.ufrag);
      if (!session || !mendTieBreaker(data, check, session.password)) return;
      if (!this.paths.has(sender) && session.senders.length < MOST_PATHS_PER_SESSION && from.port > 0) {
        session.senders.push(sender);
        this.paths.set(sender, this.openPath(from));
      }
    }
    this.paths.get(sender)?.send(data, this.mainPort, '127.0.0.1');
  }

  private openPath({ address, port }: RemoteInfo): Socket {
    const path = createSocket('udp4', (data, from) => {
      if (from.port === this.mainPort) this.socket.send(data, port, address);
    });
    return path.on('error', (error) => this.warn(`Relay path: ${error.message}`)).bind(0, '127.0.0.1');
  }
}
