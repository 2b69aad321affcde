// Where the carrier is: its servers in the order to try them, and the addresses that may speak for it.
import { BlockList, isIP, isIPv6 } from 'node:net';
import type { Logger } from 'pino';
import { readCount, writeHostPort } from './fields';
import { addressFacing, inTryingOrder, literalServer, locate, type Server, type TrunkPeer } from './locate';
import { stopped, type Timers } from './timers';
import { hopKey, type Hop, type TransportName } from './transport';

const REFRESH_MS = 60_000;
const RETRY_MS = 5000;
const PASSED_OVER_MS = 60_000;
/** Some carriers' DNS gives a few of their addresses at a time, and a call outlasts a record. */
const REMEMBERED_MS = 3_600_000;

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Reads `192.0.2.7` or `192.0.2.0/24`. */
export function readRange(text: string): { address: string; prefix: number } | null {
  const [address = '', bits, ...extra] = text.split('/');
  const width = isIPv6(address) ? 128 : 32;
  const prefix = bits === undefined ? width : readCount(bits);
  return isIP(address) && prefix !== null && prefix <= width && extra.length === 0 ? { address, prefix } : null;
}

export class Carrier {
  peer: TrunkPeer | null = null;
  servers: Server[] = [];
  /** Our address on the route to it. */
  facing: string | null = null;
  /** Why there are no servers. */
  problem = 'no carrier is set';
  /** Settles when the look-up that is under way does. */
  lookup: Promise<void> = Promise.resolve();
  private readonly ranges = new BlockList();
  private readonly seenAt = new Map<string, number>();
  private readonly failedAt = new Map<string, number>();
  private stopRefresh = stopped;

  constructor(
    private readonly transport: TransportName,
    sources: string[],
    private readonly timers: Timers,
    private readonly log: Logger,
    /** The IP version that our socket speaks, once that is settled. */
    public family: number | null,
  ) {
    for (const range of sources.map(readRange)) {
      if (range) this.ranges.addSubnet(range.address, range.prefix, familyOf(range.address));
    }
  }

  /** The host part of the URIs that we address to it. */
  get domain(): string {
    return writeHostPort(this.peer?.host ?? 'carrier.invalid');
  }

  get place(): string {
    return this.peer ? writeHostPort(this.peer.host, this.peer.port) : this.domain;
  }

  setPeer(peer: TrunkPeer) {
    this.peer = peer;
    this.servers = [];
    this.problem = `${peer.host} is still being looked up`;
    this.seenAt.clear();
    this.lookup = this.refresh(peer);
  }

  admits(address: string): boolean {
    return this.seenAt.has(address) || this.ranges.check(address, familyOf(address));
  }

  /** A server that failed lately goes last, but is never left out. */
  hops(): Hop[] {
    const since = this.timers.now() - PASSED_OVER_MS;
    const failed = (hop: Hop) => Number((this.failedAt.get(hopKey(hop)) ?? since) > since);
    return inTryingOrder(this.servers).sort((a, b) => failed(a) - failed(b));
  }

  noteResult(hop: Hop, worked: boolean) {
    if (worked) this.failedAt.delete(hopKey(hop));
    else this.failedAt.set(hopKey(hop), this.timers.now());
  }

  private async refresh(peer: TrunkPeer) {
    this.stopRefresh();
    const literal = literalServer(peer, this.transport);
    let wait = literal ? null : REFRESH_MS;
    try {
      const found = literal ? [literal] : await locate(peer, this.transport);
      if (this.peer !== peer) return;
      const servers = this.admit(found);
      // A server is of no use until we know which address of ours to give it.
      const facing = await addressFacing(servers[0]);
      if (this.peer !== peer) return;
      this.facing = facing;
      this.servers = servers;
    } catch (error) {
      // The last good answer stays in use.
      this.problem = `${peer.host} can't be found: ${error instanceof Error ? error.message : String(error)}`;
      this.log.warn(`The SIP trunk ${this.problem}`);
      wait = RETRY_MS;
    }
    if (wait && this.peer === peer) {
      this.stopRefresh = this.timers.after(wait, () => (this.lookup = this.refresh(peer)));
    }
  }

  private admit(found: Server[]): [Server, ...Server[]] {
    this.family ??= found.some(({ address }) => isIP(address) === 4) ? 4 : 6;
    const [first, ...others] = found.filter(({ address }) => isIP(address) === this.family);
    if (!first) throw new Error(`it has no IPv${this.family} address`);
    const now = this.timers.now();
    for (const { address } of [first, ...others]) this.seenAt.set(address, now);
    for (const times of [this.seenAt, this.failedAt]) {
      for (const [key, at] of times) if (at < now - REMEMBERED_MS) times.delete(key);
    }
    return [first, ...others];
  }
}
