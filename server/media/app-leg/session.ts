// One WebRTC connection with an app: ICE, DTLS and SRTP are the library's, and the RTP inside is ours.
import { randomBytes } from 'node:crypto';
import { Audio, PeerConnection, type Track } from 'node-datachannel';
import { copyG711, SAMPLES_PER_MS, type G711 } from '../g711';
import { FRAME_MS, LONGEST_FRAME_MS, type Frame } from '../room/frame';
import { InboundStream, LossMeter } from '../room/inbound-stream';
import { buildRtp, parseRtp, RTP_HEADER_BYTES, writeRtpHeader, type Numbering } from '../rtp';
import { OPUS_TICKS_PER_SAMPLE, type OpusTranscoder } from './opus';
import { offerForLibrary, readFingerprint, rtpMap, writeAnswer, type SessionOffer } from './session-sdp';
import type { WebrtcPorts } from './webrtc-ports';

export interface SessionOwner {
  connected(): void;
  /** Whether this session's audio is wanted; it is not decoded otherwise. */
  delivers(session: Session, at: number): boolean;
  heard(frame: Frame): void;
  ended(session: Session): void;
  warn(message: string): void;
}

const REPORT_MS = 500;
const RECEIVER_REPORT = [0x81, 201, 0, 7];

/** The library copies what it is given, so all sessions write their packets here. */
const outgoing = Buffer.alloc(RTP_HEADER_BYTES + FRAME_MS * SAMPLES_PER_MS);

export class Session {
  readonly answer: string;
  readonly inbound: InboundStream;
  connected = false;
  /** When its last packet came. */
  heardAt = -Infinity;
  private readonly connection: PeerConnection;
  private readonly track: Track;
  private readonly ufrag = randomBytes(6).toString('hex');
  private readonly loss = new LossMeter();
  private reportedAt = 0;
  private closed = false;

  constructor(
    readonly offer: SessionOffer,
    private readonly ssrc: number,
    private readonly opus: OpusTranscoder | null,
    private readonly ports: WebrtcPorts,
    private readonly owner: SessionOwner,
  ) {
    this.inbound = new InboundStream(SAMPLES_PER_MS * (opus ? OPUS_TICKS_PER_SAMPLE : 1));
    this.connection = new PeerConnection(this.ufrag, {
      iceServers: [],
      enableIceUdpMux: true,
      portRangeBegin: ports.port,
      portRangeEnd: ports.port,
      bindAddress: ports.bindAddress,
      disableAutoNegotiation: true,
    });
    // The library frees a connection and a track from their closing callbacks, so both must be set.
    this.connection.onStateChange((state) => {
      if (state === 'disconnected' || state === 'failed' || state === 'closed') this.close();
    });
    const audio = new Audio(offer.mid, 'SendRecv');
    audio.addAudioCodec(offer.format.payloadType, rtpMap(offer.format));
    audio.addSSRC(ssrc, 'call');
    this.track = this.connection.addTrack(audio);
    this.track.onClosed(() => this.close());
    this.track.onMessage((data) => this.receive(data));
    this.track.onOpen(() => {
      if (this.closed) return;
      this.connected = true;
      owner.connected();
    });
    try {
      const ours = { ufrag: this.ufrag, password: randomBytes(16).toString('hex') };
      this.connection.setRemoteDescription(offerForLibrary(offer), 'offer');
      this.connection.setLocalDescription('answer', { iceUfrag: ours.ufrag, icePwd: ours.password });
      const fingerprint = readFingerprint(this.connection.localDescription()?.sdp ?? '');
      this.answer = writeAnswer(offer, { ...ours, fingerprint }, ssrc, ports.candidates);
      ports.relay.admit(ours.ufrag, ours.password);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  send(numbering: Numbering, payload: Buffer, codec: G711): void {
    const { payloadType, codec: theirs } = this.offer.format;
    if (this.opus) {
      const timestamp = numbering.timestamp * OPUS_TICKS_PER_SAMPLE;
      this.transmit(buildRtp({ ...numbering, timestamp, payloadType, payload: this.opus.encode(payload, codec) }));
    } else if (theirs !== 'opus') {
      writeRtpHeader(outgoing, numbering, payloadType);
      copyG711(payload, codec, outgoing, RTP_HEADER_BYTES, theirs);
      this.transmit(outgoing);
    }
  }

  close(): void {
    if (this.closed) return;
    this.closed = true;
    this.connected = false;
    this.ports.relay.forget(this.ufrag);
    this.track.close();
    this.connection.close();
    this.opus?.close();
    this.owner.ended(this);
  }

  private transmit(packet: Buffer): void {
    try {
      this.track.sendMessageBinary(packet);
    } catch (error) {
      // The library closes a track on a thread of its own and tells us later, which is no fault.
      if (this.track.isOpen()) this.owner.warn(`A session could not send: ${String(error)}`);
      this.close();
    }
  }

  private receive(data: Buffer): void {
    const packet = this.closed ? null : parseRtp(data);
    const { payloadType, codec } = this.offer.format;
    if (packet?.payloadType !== payloadType) return;
    const { payload, timestamp, marker } = packet;
    if (payload.length === 0 || payload.length > LONGEST_FRAME_MS * SAMPLES_PER_MS) return;
    const index = this.inbound.admit(packet);
    if (index === null) return;
    const at = performance.now();
    this.inbound.measureJitter(packet, at);
    this.heardAt = at;
    if (!this.owner.delivers(this, at)) return;
    const stream = this.inbound.id;
    if (codec !== 'opus') return this.owner.heard({ payload, codec, stream, index, timestamp, marker, at });
    for (const frame of this.opus?.decode({ payload, stream, index, timestamp, marker, at }) ?? []) {
      this.owner.heard(frame);
    }
    if (at - this.reportedAt >= REPORT_MS && !this.closed) this.reportLoss(at);
  }

  /** An app's Opus encoder adds redundancy only once receiver reports (RFC 3550 section 6.4.2) show it loss. */
  private reportLoss(at: number): void {
    const { ssrc, expected, received, highest, jitterMs } = this.inbound;
    const report = Buffer.alloc(32);
    report.set(RECEIVER_REPORT);
    report.writeUInt32BE(this.ssrc, 4);
    report.writeUInt32BE(ssrc, 8);
    report.writeUInt8(Math.min(255, Math.floor(256 * this.loss.read(this.inbound))), 12);
    report.writeUIntBE(Math.min(Math.max(0, expected - received), 0x7fffff), 13, 3);
    report.writeUInt32BE(highest >>> 0, 16);
    report.writeUInt32BE(Math.round(jitterMs * SAMPLES_PER_MS * OPUS_TICKS_PER_SAMPLE), 20);
    this.reportedAt = at;
    this.transmit(report);
  }
}
