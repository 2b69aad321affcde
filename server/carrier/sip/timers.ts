// SIP's timer values (RFC 3261 §17), and a set of timers that all stop when the trunk closes.
import type { Clock } from '../../clock';

export const T1 = 500;
export const T2 = 4000;
export const T4 = 5000;
export const TRANSACTION_MS = 64 * T1;

export type Stop = () => void;
export const stopped: Stop = () => {};

export class Timers implements Clock {
  private readonly running = new Set<Stop>();
  private closed = false;

  constructor(private readonly clock: Clock) {}

  now() {
    return this.clock.now();
  }

  after(ms: number, run: () => void): Stop {
    if (this.closed) return stopped;
    const cancel = this.clock.after(ms, () => {
      this.running.delete(cancel);
      run();
    });
    this.running.add(cancel);
    return () => {
      this.running.delete(cancel);
      cancel();
    };
  }

  /** Repeats `send` after T1 and then at doubling gaps of at most `longestGap`, and gives up after 64 × T1. */
  retransmit(send: () => void, longestGap: number, giveUp: () => void = stopped): Stop {
    let stop = stopped;
    const wait = (gap: number, left: number) => {
      stop = this.after(Math.min(gap, left), () => {
        if (gap >= left) return giveUp();
        wait(Math.min(gap * 2, longestGap), left - gap);
        send();
      });
    };
    wait(T1, TRANSACTION_MS);
    return () => stop();
  }

  close() {
    this.closed = true;
    for (const cancel of this.running) cancel();
    this.running.clear();
  }
}
