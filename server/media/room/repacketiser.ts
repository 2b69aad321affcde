// Cuts a stream into frames of another length, for legs whose packet times differ.
import { copyG711, SILENCE } from '../g711';
import { timestampDistance } from '../rtp';
import type { Frame } from './frame';

/** A timestamp further back than this is a jump, not a late packet. */
const LATEST_SAMPLES = 8000;

export class Repacketiser {
  private readonly next: Frame;
  private filled = 0;
  private lastIndex: number;
  readonly source: symbol;

  /** `deliver` must not keep the frame, which is used again. */
  constructor(
    first: Frame,
    readonly samples: number,
    private readonly deliver: (frame: Frame) => void,
  ) {
    this.source = first.stream;
    this.lastIndex = first.index - 1;
    this.next = { ...first, stream: Symbol(), index: 0, payload: Buffer.alloc(samples) };
  }

  add(frame: Frame): void {
    const { next, samples } = this;
    const gap = timestampDistance(next.timestamp + this.filled, frame.timestamp);
    if (gap < 0 && gap > -LATEST_SAMPLES && frame.index <= this.lastIndex) return;
    next.at = frame.at;
    if (gap !== 0) this.skip(gap, frame);
    this.lastIndex = frame.index;
    for (let taken = 0; taken < frame.payload.length;) {
      const part = frame.payload.subarray(taken, taken + samples - this.filled);
      copyG711(part, frame.codec, next.payload, this.filled, next.codec);
      taken += part.length;
      this.advance(part.length);
    }
  }

  /** Pads the frames on both sides of a gap with silence, and leaves out those within it. */
  private skip(gap: number, frame: Frame): void {
    const { next, samples } = this;
    if (gap < 0) {
      next.timestamp = (frame.timestamp - this.filled) >>> 0;
      return;
    }
    const rest = gap - this.pad(Math.min(gap, (samples - this.filled) % samples));
    const wholeFrames = Math.floor(rest / samples);
    next.timestamp = (next.timestamp + wholeFrames * samples) >>> 0;
    if (frame.index > this.lastIndex + 1) next.index += wholeFrames;
    next.marker = frame.marker;
    this.pad(rest % samples);
  }

  private pad(count: number): number {
    this.next.payload.fill(SILENCE[this.next.codec], this.filled, this.filled + count);
    this.advance(count);
    return count;
  }

  private advance(count: number): void {
    const { next } = this;
    this.filled += count;
    if (this.filled < this.samples) return;
    this.deliver(next);
    this.filled = 0;
    next.index++;
    next.timestamp = (next.timestamp + this.samples) >>> 0;
    next.marker = false;
  }
}
