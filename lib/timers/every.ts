// A repeating timer that keeps time in a hidden tab.
import { after, type Cancel } from './after';

export function every(ms: number, run: () => void): Cancel {
  const tick = () => {
    cancel = after(ms, tick);
    run();
  };
  let cancel = after(ms, tick);
  return () => cancel();
}
