// The cluster of one server: everything happens in this process.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Clock } from '../clock';
import type { Cluster, Ledger } from './contract';

export function memoryLedger(clock: Clock): Ledger {
  const places = new Map<string, Set<string>>();
  const counters = new Map<string, { total: number; lapsesAt: number }>();
  let sweepAtSize = 1024;

  function sweep() {
    for (const [key, { lapsesAt }] of counters) if (lapsesAt <= clock.now()) counters.delete(key);
    sweepAtSize = 1024 + 2 * counters.size;
  }

  return {
    async take(key, holder, limit) {
      const holders = places.get(key) ?? new Set();
      if (!holders.has(holder) && holders.size >= limit) return false;
      places.set(key, holders.add(holder));
      return true;
    },
    async release(key, holder) {
      const holders = places.get(key);
      if (holders?.delete(holder) && holders.size === 0) places.delete(key);
    },
    async add(key, amount, ttlMs) {
      if (counters.size >= sweepAtSize) sweep();
      const known = counters.get(key);
      const counter = known && known.lapsesAt > clock.now() ? known : { total: 0, lapsesAt: clock.now() + ttlMs };
      counters.set(key, counter);
      return (counter.total += amount);
    },
  };
}

export function singleServer(clock: Clock): Cluster {
  const serverId = randomUUID();
  const topics = new EventEmitter().setMaxListeners(0);
  const answerers = new Map<string, (message: never) => unknown>();
  return {
    serverId,
    publish: (topic, message) => void topics.emit(topic, message, serverId),
    subscribe: (topic, handler) => void topics.on(topic, handler),
    async ask<Answer>(askedId: string, topic: string, message: unknown) {
      const answerer = askedId === serverId && answerers.get(topic);
      if (!answerer) throw new Error(`Server ${askedId} does not answer ${topic}`);
      return (await answerer(message as never)) as Answer;
    },
    answer: (topic, handler) => void answerers.set(topic, handler),
    onServerJoined() {},
    onServerGone() {},
    isGone: async (otherId) => otherId !== serverId,
    ledger: memoryLedger(clock),
    close: async () => void topics.removeAllListeners(),
  };
}
