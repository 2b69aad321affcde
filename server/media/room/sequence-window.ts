// Extends 16-bit sequence numbers to indexes that never wrap, and remembers which were seen (RFC 3711 section 3.3).
import { sequenceDistance } from '../rtp';

export const WINDOW_PACKETS = 128;

export class SequenceWindow {
  private readonly seen = new Uint8Array(WINDOW_PACKETS);

  /** Starts just after `highest`; nothing up to it counts as seen. */
  constructor(public highest: number) {}

  indexOf(sequence: number): number {
    return this.highest + sequenceDistance(this.highest % 0x10000, sequence);
  }

  isFresh(index: number): boolean {
    if (index > this.highest) return true;
    return index >= 0 && index > this.highest - WINDOW_PACKETS && !this.seen[index % WINDOW_PACKETS];
  }

  mark(index: number): void {
    for (let skipped = Math.max(this.highest + 1, index - WINDOW_PACKETS); skipped < index; skipped++) {
      this.seen[skipped % WINDOW_PACKETS] = 0;
    }
    this.seen[index % WINDOW_PACKETS] = 1;
    this.highest = Math.max(this.highest, index);
  }
}
