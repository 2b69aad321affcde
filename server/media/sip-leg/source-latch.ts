// Symmetric RTP (RFC 4961, RFC 7362): decides whose packets a SIP leg takes, and so where it sends its own.
import { BlockList, isIPv6 } from 'node:net';
import type { Endpoint } from '../messages';
import { sequenceDistance, type Numbering } from '../rtp';

/** Another source must send this many packets in a row before it is believed. */
const PROBATION_PACKETS = 3;
/** A source that sent this recently is not replaced. */
const SETTLED_MS = 200;
/** The source of an earlier SDP may go on sending for a moment, and must not be learned again from that. */
const LINGER_MS = 1000;
/** The most packets that a stream may have lost while it moved to a new address. */
const MOVE_PACKETS = 1500;

const BEHIND_NAT = new BlockList();
BEHIND_NAT.addSubnet('10.0.0.0', 8);
BEHIND_NAT.addSubnet('172.16.0.0', 12);
BEHIND_NAT.addSubnet('192.168.0.0', 16);
BEHIND_NAT.addSubnet('100.64.0.0', 10);

const same = (one: Endpoint | null, other: Endpoint) => one?.port === other.port && one.address === other.address;

export class SourceLatch {
  /** Where accepted packets last came from. */
  source: Endpoint | null;
  private last = { ssrc: -1, sequence: 0, at: -Infinity };
  private candidate: (Endpoint & { ssrc: number; sequence: number; count: number }) | null = null;
  private former: { source: Endpoint | null; until: number } = { source: null, until: 0 };

  constructor(
    private signalled: Endpoint,
    source: Endpoint | null = null,
  ) {
    this.source = source;
  }

  get destination(): Endpoint {
    return this.source ?? this.signalled;
  }

  /** Follows a new SDP. One that names the same address keeps what was learned. */
  signal(endpoint: Endpoint, now: number): void {
    if (same(this.signalled, endpoint)) return;
    this.former = { source: this.destination, until: now + LINGER_MS };
    this.signalled = endpoint;
    this.source = null;
    this.last = { ssrc: -1, sequence: 0, at: -Infinity };
  }

  /** `authentic` packets passed SRTP's check, and so may come from anywhere. */
  accepts(from: Endpoint, packet: Numbering, authentic: boolean, now: number): boolean {
    if (!same(this.source, from)) {
      if (!same(this.signalled, from) && !this.learns(from, packet, authentic, now)) return false;
      this.source = { address: from.address, port: from.port };
    }
    this.last.ssrc = packet.ssrc;
    this.last.sequence = packet.sequence;
    this.last.at = now;
    return true;
  }

  private learns(from: Endpoint, { ssrc, sequence }: Numbering, authentic: boolean, now: number): boolean {
    if (now - this.last.at < SETTLED_MS || (now < this.former.until && same(this.former.source, from))) return false;
    if (authentic) return true;
    if (!this.isRelated(from, ssrc, sequence)) return false;
    const { candidate } = this;
    const goesOn =
      candidate &&
      same(candidate, from) &&
      candidate.ssrc === ssrc &&
      sequenceDistance(candidate.sequence, sequence) === 1;
    this.candidate = {
      address: from.address,
      port: from.port,
      ssrc,
      sequence,
      count: goesOn ? candidate.count + 1 : 1,
    };
    return this.candidate.count >= PROBATION_PACKETS;
  }

  private isRelated(from: Endpoint, ssrc: number, sequence: number): boolean {
    // Once a source is known, only its own stream may move, as it does when a NAT forgets a mapping.
    if (this.source) {
      const moved = sequenceDistance(this.last.sequence, sequence);
      return ssrc === this.last.ssrc && moved > 0 && moved <= MOVE_PACKETS;
    }
    const { address } = this.signalled;
    return from.address === address || (!isIPv6(address) && BEHIND_NAT.check(address));
  }
}
