// Our end of the trunk as transactions see it: a transport, timers, and the address that we give out.
import type { Logger } from 'pino';
import { writeHostPort } from './fields';
import type { Timers } from './timers';
import type { Hop, Link, Transport } from './transport';

export class Wire {
  private closed = false;

  constructor(
    readonly transport: Transport,
    readonly timers: Timers,
    readonly log: Logger,
    readonly ownAddress: () => string,
  ) {}

  get reliable() {
    return this.transport.name !== 'udp';
  }

  /** The text is written only once there is a link, since our Via and Contact depend on it. */
  send(hop: Hop, write: (link: Link) => string | null, failed?: (why: string) => void) {
    if (this.closed) return;
    const ready = (link: Link) => {
      const text = write(link);
      if (text) link.send(text);
    };
    this.transport.reach(hop, ready, (why) => {
      if (this.closed) return;
      if (failed) failed(why);
      else this.log.warn({ ...hop, why }, 'A SIP message could not be sent');
    });
  }

  via(link: Link, branch: string): string {
    const sentBy = writeHostPort(this.ownAddress(), link.returnPort);
    // rport (RFC 3581) brings answers back through NAT; alias (RFC 5923) lets the carrier reuse our connection.
    return `SIP/2.0/${this.transport.name.toUpperCase()} ${sentBy};branch=${branch};rport${this.reliable ? ';alias' : ''}`;
  }

  /** The parameter that keeps requests for a URI on our transport. */
  get transportParam() {
    return this.reliable ? `;transport=${this.transport.name}` : '';
  }

  contact(link: Link, user?: string): string {
    return `<sip:${user ? `${user}@` : ''}${writeHostPort(this.ownAddress(), link.returnPort)}${this.transportParam}>`;
  }

  close(): Promise<void> {
    this.closed = true;
    this.timers.close();
    return this.transport.close();
  }
}
