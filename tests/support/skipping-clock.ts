// A clock that runs in real time, which audio needs, and can skip ahead over a wait.
export function skippingClock() {
  let skipped = 0;
  const timers = new Set<{ at: number; run: () => void; handle?: NodeJS.Timeout }>();
  const now = () => Date.now() + skipped;
  function arm(timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => timers.delete(timer) && timer.run(), timer.at - now());
  }
  return {
    now,
    after(ms, run) {
      const timer = { at: now() + ms, run, handle: undefined };
      timers.add(timer);
      arm(timer);
      return () => void (timers.delete(timer), clearTimeout(timer.handle));
    },
    skip(seconds) {
      skipped += seconds * 1000;
      timers.forEach(arm);
    },
  };
}
