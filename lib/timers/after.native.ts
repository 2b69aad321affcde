// A phone doesn't slow the timers of an app that is running.
import type { Cancel } from './after';

export function after(ms: number, run: () => void): Cancel {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}
