// The RTP ports. A freed port goes to the back of the line and rests, so one call's late audio can't reach the next.
import { setTimeout as sleep } from 'node:timers/promises';
import type { PortRange } from '../messages';
import { portsFromAnywhere } from '../udp';

export const REST_MS = 2000;

export class PortPool {
  /** Free ports, longest free first, with the time at which each has rested. */
  private readonly free: Map<number, number>;
  readonly size: number;

  constructor(range: PortRange) {
    // RTP takes even ports, as the far side sends RTCP to the next one up (RFC 3550 section 11).
    const even = portsFromAnywhere(range).filter((port) => port % 2 === 0);
    this.free = new Map(even.map((port) => [port, 0]));
    this.size = even.length;
  }

  get taken(): number {
    return this.size - this.free.size;
  }

  /** Gives null when every port is taken. */
  async take(): Promise<number | null> {
    const [next] = this.free;
    if (!next) return null;
    const [port, restedAt] = next;
    this.free.delete(port);
    if (restedAt > performance.now()) await sleep(restedAt - performance.now());
    return port;
  }

  release(port: number): void {
    this.free.set(port, performance.now() + REST_MS);
  }
}
