// The ledger in Redis. Each server keeps its own share as well, to decide by in an outage and to put back after one.
import { randomUUID } from 'node:crypto';
import type { Redis } from 'ioredis';
import type { Clock } from '../clock';
import type { Ledger } from './contract';
import { memoryLedger } from './single';

/** A place names the lease that it is held under. Lapsed ones are cleared only when they stand in the way. */
const TAKE = `
local limit = tonumber(ARGV[3])
if redis.call('hexists', KEYS[1], ARGV[1]) == 0 and redis.call('hlen', KEYS[1]) >= limit then
  local places = redis.call('hgetall', KEYS[1])
  for i = 1, #places, 2 do
    if redis.call('exists', places[i + 1]) == 0 then redis.call('hdel', KEYS[1], places[i]) end
  end
  if redis.call('hlen', KEYS[1]) >= limit then return 0 end
end
redis.call('hset', KEYS[1], ARGV[1], ARGV[2])
return 1`;

const ADD = `
local total = redis.call('incrbyfloat', KEYS[1], ARGV[1])
if redis.call('pttl', KEYS[1]) < 0 then redis.call('pexpire', KEYS[1], ARGV[2]) end
return total`;

export interface RedisLink {
  redis: Redis;
  prefix: string;
  leaseMs: number;
  /** Gives undefined when Redis is away. */
  attempt<Result>(command: () => Promise<Result>): Promise<Result | undefined>;
}

export function redisLedger({ redis, prefix, leaseMs, attempt }: RedisLink, clock: Clock) {
  const own = memoryLedger(clock);
  const held = new Map<string, [key: string, holder: string]>();
  const placesAt = (key: string) => `${prefix}places:${key}`;
  const newLease = () => `${prefix}lease:${randomUUID()}`;
  let lease = newLease();
  let inStep = false;

  async function write<Result>(command: () => Promise<Result>): Promise<Result | undefined> {
    const result = await attempt(command);
    if (result === undefined) inStep = false;
    return result;
  }

  const ledger: Ledger = {
    async take(key, holder, limit) {
      if (!(await own.take(key, holder, limit))) return false;
      held.set(`${key} ${holder}`, [key, holder]);
      if ((await write(() => redis.eval(TAKE, 1, placesAt(key), holder, lease, limit))) !== 0) return true;
      held.delete(`${key} ${holder}`);
      await own.release(key, holder);
      return false;
    },
    async release(key, holder) {
      held.delete(`${key} ${holder}`);
      await Promise.all([own.release(key, holder), write(() => redis.hdel(placesAt(key), holder))]);
    },
    async add(key, amount, ttlMs) {
      const known = await own.add(key, amount, ttlMs);
      return Number(
        (await attempt(() => redis.eval(ADD, 1, `${prefix}count:${key}`, amount, Math.ceil(ttlMs)))) ?? known,
      );
    },
  };

  return {
    ledger,
    /** After a missed write or a lapse, a new lease voids whatever stood under the old one. */
    async renew(): Promise<void> {
      if (inStep && (await redis.pexpire(lease, leaseMs)) === 1) return;
      const rewrite = redis.multi().del(lease);
      lease = newLease();
      rewrite.set(lease, '', 'PX', leaseMs);
      for (const [key, holder] of held.values()) rewrite.hset(placesAt(key), holder, lease);
      inStep = true;
      await rewrite.exec().catch((error: unknown) => {
        inStep = false;
        throw error;
      });
    },
    surrender: () => redis.del(lease),
  };
}
