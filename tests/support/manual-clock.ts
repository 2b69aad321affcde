// A clock that moves only when told to.
import { setImmediate as settle } from 'node:timers/promises';

export function manualClock(start = Date.now()) {
  let now = start;
  const timers = new Set<{ at: number; run: () => void }>();
  return {
    now: () => now,
    after(ms: number, run: () => void) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs each timer that falls due, in order. */
    async advance(ms: number) {
      const end = now + ms;
      for (;;) {
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = Math.max(now, next.at);
        next.run();
        await settle();
      }
      now = end;
    },
    /** Moves at once, as after a sleep: each overdue timer runs once. */
    async jump(ms: number) {
      now += ms;
      await this.advance(0);
    },
  };
}
