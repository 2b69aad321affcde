// The packets that one sender gives us: drops copies, notices a fresh start, and counts loss and jitter (RFC 3550).
import { timestampDistance, type Numbering } from '../rtp';
import { SequenceWindow, WINDOW_PACKETS } from './sequence-window';

/** Appendix A.1: a longer jump is a restart, not a loss. */
const MAX_DROPOUT = 3000;

export class InboundStream {
  /** Changes whenever the sender starts afresh. */
  id = Symbol();
  ssrc = -1;
  /** Totals over every fresh start. */
  expected = 0;
  received = 0;
  jitterMs = 0;
  private window = new SequenceWindow(0);
  private lastTimestamp = 0;
  private lastAt = 0;

  constructor(private readonly ticksPerMs: number) {}

  get highest(): number {
    return this.window.highest;
  }

  /** Gives the packet's index, or null for a copy. */
  admit({ ssrc, sequence }: Numbering): number | null {
    let index = this.window.indexOf(sequence);
    const ahead = index - this.window.highest;
    if (ssrc !== this.ssrc || ahead > MAX_DROPOUT || ahead <= -WINDOW_PACKETS) {
      this.id = Symbol();
      this.ssrc = ssrc;
      this.window = new SequenceWindow(sequence - 1);
      this.lastAt = 0;
      index = sequence;
    }
    if (!this.window.isFresh(index)) return null;
    this.expected += Math.max(0, index - this.window.highest);
    this.received++;
    this.window.mark(index);
    return index;
  }

  /** For audio packets only, since the packets of a digit share one timestamp. */
  measureJitter({ timestamp }: Numbering, at: number): void {
    const lateMs = at - this.lastAt - timestampDistance(this.lastTimestamp, timestamp) / this.ticksPerMs;
    if (this.lastAt > 0) this.jitterMs += (Math.min(Math.abs(lateMs), 500) - this.jitterMs) / 16;
    this.lastTimestamp = timestamp;
    this.lastAt = at;
  }
}

/** The share of a stream's packets that was lost between one reading and the next. */
export class LossMeter {
  private stream: InboundStream | null = null;
  private expected = 0;
  private received = 0;

  read(stream: InboundStream): number {
    const expected = stream === this.stream ? stream.expected - this.expected : 0;
    const received = stream.received - this.received;
    this.stream = stream;
    this.expected = stream.expected;
    this.received = stream.received;
    return expected > received && expected > 0 ? 1 - received / expected : 0;
  }
}
