// The one unbroken RTP stream that a leg is sent, whatever it hears. Another leg's frames pass straight through under
// our own numbering; sounds, digits and silence are paced by the clock.
import { randomInt } from 'node:crypto';
import { digitTone } from '../dtmf-tones';
import { encodeG711, SAMPLES_PER_MS, SILENCE, type G711 } from '../g711';
import type { StreamPosition } from '../messages';
import { timestampDistance, type Numbering } from '../rtp';
import { DIGITS, digitPayloads } from '../telephone-event';
import type { Frame } from './frame';
import type { Playback } from './playback';
import { Repacketiser } from './repacketiser';

/** How a leg puts packets on the network. It must keep neither argument. */
export interface Wire {
  /** False while nothing can be sent, and then time passes in the stream but no sequence number is spent. */
  readonly canSend: boolean;
  readonly packetMs: number;
  /** Whether digits go as telephone events, not as tones. */
  readonly carriesEvents: boolean;
  send(numbering: Numbering, payload: Buffer, kind: G711 | 'event'): void;
}

/** A source is late, not quiet, for this long: jitter costs no audio, and an app's watchdog still sees packets. */
const QUIET_MS = 160;
/** A clock that fell further behind than this skips ahead in place of sending a burst. */
const CATCH_UP_MS = 100;
/** A source's gap of more packets than this is closed up. */
export const LONGEST_GAP = 50;
/** A source whose timestamps stray further than this from the clock is taken to have jumped. */
const STRAY_MS = 1000;
/** Audio that overlaps what was sent in its place by less than this is shifted, not dropped. */
const OVERLAP_MS = 60;
const DIGIT_PAUSE_MS = 80;
const MOST_QUEUED_DIGITS = 256;

/** The first sequence number stays clear of a wrap, which an SRTP receiver could not yet detect (RFC 3711 3.3.1). */
export const newStreamPosition = (): StreamPosition => ({
  ssrc: randomInt(1, 2 ** 31),
  sequence: randomInt(2 ** 15),
  timestamp: randomInt(2 ** 32),
  at: Date.now(),
});

interface DigitPacket {
  payload: Buffer;
  kind: G711 | 'event';
  /** Packet times since its event began; every packet of an event bears the first one's timestamp. */
  age: number;
}

export class OutboundStream {
  /** Played whenever no leg is heard. */
  playback: Playback | null = null;
  private readonly numbering: Numbering;
  private sequence: number;
  private timestamp: number;
  /** When the packet with `timestamp` is due. */
  private dueAt: number;
  /** How far changes of source have put the timestamps ahead of the clock. The next change makes up for it. */
  private leadMs = 0;
  /** Maps the source's numbering to ours. */
  private base: { stream: symbol; index: number; sequenceShift: number; timestampShift: number } | null = null;
  /** Whether the latest packet was the source's. */
  private relaying = false;
  private sourceAt = -Infinity;
  private repacketiser: Repacketiser | null = null;
  private paced = Buffer.alloc(0);
  private digits = '';
  private digitPackets: DigitPacket[] = [];
  private markNext = true;

  constructor(
    private readonly wire: Wire,
    start: StreamPosition,
  ) {
    this.numbering = { ssrc: start.ssrc, sequence: 0, timestamp: 0, marker: false };
    this.sequence = start.sequence;
    this.timestamp = start.timestamp;
    this.dueAt = performance.now() - Math.max(0, Date.now() - start.at);
  }

  get ssrc(): number {
    return this.numbering.ssrc;
  }

  get position(): StreamPosition {
    const at = Math.round(Date.now() + this.dueAt - performance.now());
    return { ssrc: this.ssrc, sequence: this.sequence, timestamp: this.timestamp, at };
  }

  changeSource(playback: Playback | null): void {
    this.playback = playback;
    this.base = null;
    this.repacketiser = null;
    this.sourceAt = -Infinity;
  }

  queueDigits(digits: string): void {
    const keys = [...digits.toUpperCase()].filter((key) => DIGITS.includes(key));
    this.digits = (this.digits + keys.join('')).slice(0, MOST_QUEUED_DIGITS);
  }

  forward(frame: Frame): void {
    const samples = this.wire.packetMs * SAMPLES_PER_MS;
    if (this.repacketiser?.source !== frame.stream || this.repacketiser.samples !== samples) {
      this.repacketiser =
        frame.payload.length === samples ? null : new Repacketiser(frame, samples, (cut) => this.relay(cut));
    }
    if (this.repacketiser) this.repacketiser.add(frame);
    else this.relay(frame);
  }

  /** Sends what is due when no leg's audio fills the stream. */
  tick(now: number): void {
    if (now - this.sourceAt < QUIET_MS && !this.dialling) return;
    if (this.relaying) {
      this.relaying = false;
      this.markNext = true;
      this.dueAt += this.leadMs;
      this.leadMs = 0;
    }
    const { packetMs } = this.wire;
    if (now - this.dueAt > CATCH_UP_MS) this.pass(Math.floor((now - this.dueAt) / packetMs));
    for (; this.dueAt <= now; this.pass(1)) this.pace();
  }

  private get dialling(): boolean {
    return this.wire.canSend && (this.digits !== '' || this.digitPackets.length > 0);
  }

  private pass(packets: number): void {
    this.dueAt += packets * this.wire.packetMs;
    this.timestamp = (this.timestamp + packets * this.wire.packetMs * SAMPLES_PER_MS) >>> 0;
  }

  private relay(frame: Frame): void {
    if (!this.wire.canSend || this.dialling) return;
    const base = this.baseFor(frame);
    this.sourceAt = frame.at;
    if (!base) return;
    const sequence = frame.index + base.sequenceShift;
    const timestamp = (frame.timestamp + base.timestampShift) >>> 0;
    if (sequence >= this.sequence) {
      this.sequence = sequence + 1;
      this.timestamp = (timestamp + frame.payload.length) >>> 0;
      this.dueAt = frame.at + this.wire.packetMs;
    }
    this.markNext ||= frame.marker;
    this.emit(sequence, timestamp, frame.payload, frame.codec);
  }

  /** Gives null for a frame whose place in the stream is gone. */
  private baseFor(frame: Frame): typeof this.base {
    const { base } = this;
    if (base?.stream !== frame.stream) return this.rebase(frame);
    if (frame.index < base.index) return null;
    const aheadMs = timestampDistance(this.timestamp, frame.timestamp + base.timestampShift) / SAMPLES_PER_MS;
    if (!this.relaying) {
      // A burst after a hitch: silence went out in its place, and sending it too would delay all that follows.
      const replaced = !frame.marker && aheadMs < -OVERLAP_MS && aheadMs > -STRAY_MS;
      return replaced ? null : this.rebase(frame);
    }
    const gap = frame.index + base.sequenceShift - this.sequence;
    if (gap < 0) return base;
    return gap > LONGEST_GAP || aheadMs < 0 || aheadMs > STRAY_MS ? this.rebase(frame) : base;
  }

  private rebase(frame: Frame): typeof this.base {
    const lateMs = frame.at - this.dueAt - this.leadMs;
    // Changes in quick succession would each gain part of a packet on the clock.
    if (lateMs < -2 * this.wire.packetMs) return null;
    const missed = Math.max(0, Math.floor(lateMs / this.wire.packetMs));
    this.pass(missed);
    this.leadMs = missed * this.wire.packetMs - lateMs;
    this.relaying = true;
    this.markNext = true;
    this.base = {
      stream: frame.stream,
      index: frame.index,
      sequenceShift: this.sequence - frame.index,
      timestampShift: this.timestamp - frame.timestamp,
    };
    return this.base;
  }

  private pace(): void {
    const samples = this.wire.packetMs * SAMPLES_PER_MS;
    if (this.dialling && this.digitPackets.length === 0) this.startDigit(samples);
    const digit = this.digitPackets.shift();
    if (this.paced.length !== samples) this.paced = Buffer.alloc(samples);
    if (!digit) {
      this.paced.fill(SILENCE.PCMU);
      this.playback?.read(this.paced);
    }
    if (!this.wire.canSend) return;
    if (!digit) return this.emit(this.sequence++, this.timestamp, this.paced, 'PCMU');
    if (digit.kind === 'event') this.markNext = digit.age === 0;
    this.emit(this.sequence++, this.timestamp - digit.age * samples, digit.payload, digit.kind);
    if (digit.kind === 'event') this.markNext = true;
  }

  private startDigit(samples: number): void {
    const digit = this.digits.charAt(0);
    this.digits = this.digits.slice(1);
    const { packetMs, carriesEvents } = this.wire;
    const tone = carriesEvents ? Buffer.alloc(0) : encodeG711(digitTone(digit), 'PCMU');
    const events = carriesEvents ? digitPayloads(digit, packetMs) : [];
    this.digitPackets = events.map((payload, age) => ({ payload, kind: 'event', age }));
    for (let at = 0; at < tone.length + DIGIT_PAUSE_MS * SAMPLES_PER_MS; at += samples) {
      const payload = Buffer.alloc(samples, SILENCE.PCMU);
      payload.set(tone.subarray(at, at + samples));
      this.digitPackets.push({ payload, kind: 'PCMU', age: 0 });
    }
  }

  private emit(sequence: number, timestamp: number, payload: Buffer, kind: G711 | 'event'): void {
    const { numbering } = this;
    numbering.sequence = sequence;
    numbering.timestamp = timestamp >>> 0;
    numbering.marker = this.markNext;
    this.markNext = false;
    this.wire.send(numbering, payload, kind);
  }
}
