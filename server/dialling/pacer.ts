// Spreads new legs so that no second holds more than the trunk allows. Up to that many leave at once.
import { setTimeout as sleep } from 'node:timers/promises';

export function createPacer(legsPerSecond: number): () => Promise<void> {
  /** When each of the latest legs left, or is due to leave. */
  const departures: number[] = [];
  return async () => {
    const now = performance.now();
    const oldest = departures.length === legsPerSecond ? departures.shift() : undefined;
    const due = oldest === undefined ? now : Math.max(now, oldest + 1000);
    departures.push(due);
    if (due > now) await sleep(due - now);
  };
}
