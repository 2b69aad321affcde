// Timers that keep time in a hidden tab. Browsers slow a page's own to one a minute, but not a worker's.
export type Cancel = () => void;

const waiting = new Map<number, () => void>();
let worker: Worker | undefined;
let lastId = 0;

function startWorker(): Worker {
  const started = new Worker('/app/timer-worker.js');
  started.onmessage = ({ data: id }: MessageEvent<number>) => {
    waiting.get(id)?.();
  };
  return started;
}

export function after(ms: number, run: () => void): Cancel {
  const id = ++lastId;
  const cancel = () => {
    waiting.delete(id);
    clearTimeout(own);
  };
  const fire = () => {
    cancel();
    run();
  };
  // The page's own timer covers the time that the worker takes to load.
  const own = setTimeout(fire, ms);
  waiting.set(id, fire);
  (worker ??= startWorker()).postMessage({ id, ms });
  return cancel;
}
