// A pulse ten times a second that a hidden tab can't slow down. It runs only while something listens.
const listeners = new Set<() => void>();
let worker: Worker | null = null;

export function everyTick(tick: () => void): () => void {
  listeners.add(tick);
  if (!worker) {
    worker = new Worker('/app/call-ticker.js');
    worker.onmessage = () => listeners.forEach((listener) => listener());
  }
  return () => {
    listeners.delete(tick);
    if (listeners.size > 0) return;
    worker?.terminate();
    worker = null;
  };
}
