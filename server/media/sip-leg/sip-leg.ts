// A leg towards the trunk: G.711 over RTP or SRTP, on a port of its own.
import type { Socket } from 'node:dgram';
import { isIP, SocketAddress } from 'node:net';
import type { RtpPeer, SrtpSuite } from '../contract';
import { copyG711, SAMPLES_PER_MS, type G711 } from '../g711';
import type { Endpoint, KeyUse, LegCheckpoint } from '../messages';
import { FRAME_MS, LONGEST_FRAME_MS } from '../room/frame';
import { InboundStream } from '../room/inbound-stream';
import { Leg, type LegContext } from '../room/leg';
import { parseRtp, RTP_HEADER_BYTES, writeRtpHeader, type Numbering, type RtpPacket } from '../rtp';
import { DigitReceiver } from '../telephone-event';
import { SourceLatch } from './source-latch';
import { LONGEST_TAG_BYTES, SrtpContext } from './srtp';

const COMFORT_NOISE = 13;
const SHORTEST_PACKET_MS = 10;

const keyed = (current: SrtpContext | null, suite: SrtpSuite, key: string, restored: KeyUse | null) =>
  current?.key === key && current.suite === suite ? current : new SrtpContext(suite, key, current?.use ?? restored);

export class SipLeg extends Leg {
  packetMs = FRAME_MS;
  carriesEvents = false;
  protected override readonly inbound = new InboundStream(SAMPLES_PER_MS);
  private far: { peer: RtpPeer; latch: SourceLatch; codecs: Map<number, G711> } | null = null;
  private sending: SrtpContext | null = null;
  private receiving: SrtpContext | null = null;
  private readonly digits = new DigitReceiver();
  /** Digits and comfort noise spend sequence numbers, and the gaps that they leave in the audio are not losses. */
  private others = { stream: this.inbound.id, count: 0, lastIndex: -1 };
  private packet = Buffer.alloc(0);

  constructor(
    context: LegContext,
    private readonly socket: Socket,
    private readonly restored: LegCheckpoint,
  ) {
    super(context, restored.stream);
    socket.on('message', (data, from) => this.receive(data, from));
    socket.on('error', (error) => context.warn(`RTP socket: ${error.message}`));
  }

  get checkpoint(): LegCheckpoint {
    return {
      stream: this.outbound.position,
      source: this.far ? this.far.latch.source : this.restored.source,
      sent: this.sending?.use ?? this.restored.sent,
      received: this.receiving?.use ?? this.restored.received,
    };
  }

  setPeer(peer: RtpPeer): void {
    const { srtp, port } = peer;
    const family = isIP(peer.address);
    // An IPv6 address has many spellings, and packets come in the shortest.
    const address = family === 6 ? new SocketAddress({ address: peer.address, family: 'ipv6' }).address : peer.address;
    const sending = srtp && keyed(this.sending, srtp.suite, srtp.localKey, this.restored.sent);
    this.receiving = srtp && keyed(this.receiving, srtp.suite, srtp.remoteKey, this.restored.received);
    this.sending = sending;

    const latch = this.far?.latch ?? new SourceLatch({ address, port }, this.restored.source);
    latch.signal({ address, port }, performance.now());
    if (peer.peerSends !== this.far?.peer.peerSends) this.expectAudio(peer.peerSends);
    const formats = [...peer.receivable, peer];
    this.far = { peer, latch, codecs: new Map(formats.map(({ payloadType, codec }) => [payloadType, codec])) };

    const reachable = family !== 0 && address !== '0.0.0.0' && address !== '::' && port > 0 && port <= 0xffff;
    this.carriesEvents = peer.digits !== null;
    this.packetMs = Math.min(Math.max(Math.round(peer.packetMs) || FRAME_MS, SHORTEST_PACKET_MS), LONGEST_FRAME_MS);
    this.setReachable(peer.weSend && reachable);
  }

  send(numbering: Numbering, payload: Buffer, kind: G711 | 'event'): void {
    if (!this.far) return;
    const { peer, latch } = this.far;
    const length = RTP_HEADER_BYTES + payload.length;
    if (this.packet.length < length + LONGEST_TAG_BYTES) this.packet = Buffer.alloc(length + LONGEST_TAG_BYTES);
    const { packet } = this;
    const payloadType = kind === 'event' ? peer.digits?.send : peer.payloadType;
    if (payloadType === undefined) return;
    writeRtpHeader(packet, numbering, payloadType);
    copyG711(payload, kind === 'event' ? peer.codec : kind, packet, RTP_HEADER_BYTES, peer.codec);
    const sentLength = this.sending ? this.sending.protect(packet, length) : length;
    if (sentLength !== null) this.socket.send(packet, 0, sentLength, latch.destination.port, latch.destination.address);
  }

  close(): void {
    this.canSend = false;
    this.socket.close();
  }

  private receive(data: Buffer, from: Endpoint): void {
    if (!this.far || from.port === 0) return;
    const { peer, latch, codecs } = this.far;
    const plain = this.receiving ? this.receiving.unprotect(data) : data;
    const packet = plain && parseRtp(plain);
    if (!packet) return;
    const codec = codecs.get(packet.payloadType);
    const isDigit = packet.payloadType === peer.digits?.receive || packet.payloadType === peer.digits?.send;
    if (!codec && !isDigit && packet.payloadType !== COMFORT_NOISE) return;
    const at = performance.now();
    if (!latch.accepts(from, packet, this.receiving !== null, at)) return;
    const index = this.inbound.admit(packet);
    if (peer.peerSends) this.alive(at);
    if (index === null) return;
    if (this.others.stream !== this.inbound.id) this.others = { stream: this.inbound.id, count: 0, lastIndex: -1 };
    if (codec && packet.payload.length > 0) return this.receiveAudio(packet, codec, index, at);
    if (index === this.inbound.highest) {
      this.others.count++;
      this.others.lastIndex = index;
    }
    const digit = isDigit && this.digits.receive(packet);
    if (digit) this.heardEvent(digit, at);
  }

  private receiveAudio(packet: RtpPacket, codec: G711, index: number, at: number): void {
    const { payload, timestamp, marker } = packet;
    if (index < this.others.lastIndex || payload.length > LONGEST_FRAME_MS * SAMPLES_PER_MS) return;
    this.inbound.measureJitter(packet, at);
    this.heard({ payload, codec, stream: this.inbound.id, index: index - this.others.count, timestamp, marker, at });
  }
}
