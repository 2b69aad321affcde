// Several servers joined through Redis. In an outage each goes on alone, and they catch up afterwards.
import { EventEmitter } from 'node:events';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { ApiError } from '../http/api-error';
import { SettingError } from '../settings';
import type { Cluster } from './contract';
import { redisLedger } from './redis-ledger';
import { singleServer } from './single';

const BEAT_MS = 500;
/** A server that has been silent this long, while Redis was not, is gone. */
const LEASE_MS = 3000;
const COMMAND_MS = 1000;
const ASK_MS = 5000;

type Refusal = Pick<ApiError, 'status' | 'code' | 'message' | 'fields'>;

/** Broadcasts are numbered, so that a gap shows that some were missed. */
type Broadcast = { type: 'beat' | 'catch_up' | 'leaving' } | { type: 'publish'; topic: string; message: unknown };
type Direct =
  | { type: 'ask'; id: number; topic: string; message: unknown }
  | { type: 'answer'; id: number; answer?: unknown; refusal?: Refusal };

const unreachable = () =>
  new ApiError(503, 'server_unreachable', 'The server that carries this cannot be reached. Try again.');

export interface RedisOptions {
  url: string;
  /** Keeps installations that share a Redis apart. */
  name: string;
  clock: Clock;
  log: Logger;
}

export async function joinCluster({ url, name, clock, log }: RedisOptions): Promise<Cluster> {
  const local = singleServer(clock);
  const { serverId } = local;
  const prefix = `cloud-phone:${name}:`;
  const channelOf = (target: string) => `${prefix}to:${target}`;
  const aliveKey = (id: string) => `${prefix}server:${id}`;
  const options = {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    maxRetriesPerRequest: 0,
    // A link that dies with no reset would otherwise be trusted for as long as TCP keeps trying.
    socketTimeout: LEASE_MS,
    retryStrategy: () => BEAT_MS,
  };
  const redis = new Redis(url, { ...options, commandTimeout: COMMAND_MS, enableAutoPipelining: true });
  const inbox = new Redis(url, options);
  const remote = new EventEmitter().setMaxListeners(0);
  const membership = new EventEmitter().setMaxListeners(0);
  const peers = new Map<string, { heardAt: number; sequence: number }>();
  const asked = new Map<number, (reply: Extract<Direct, { type: 'answer' }>) => void>();
  let [sequence, lastAskId] = [0, 0];
  /** When our own beat last came back, and since when they have come without a break. */
  let [echoAt, steadySince] = [Date.now(), Date.now()];
  let lastError: unknown;
  let away = false;

  const isUp = () => Date.now() - echoAt < LEASE_MS / 2;
  const canJudge = () => isUp() && Date.now() - steadySince > LEASE_MS;
  const remember = (error: unknown) => void (lastError = error);
  const attempt = async <Result>(command: () => Promise<Result>) => (isUp() ? command().catch(remember) : undefined);
  const send = (target: string, envelope: object) =>
    redis.publish(channelOf(target), JSON.stringify({ ...envelope, from: serverId })).catch(remember);
  const listen = () => inbox.subscribe(channelOf('all'), channelOf(serverId));
  const broadcast = (message: Broadcast) => send('all', { ...message, sequence: ++sequence });
  const { ledger, renew, surrender } = redisLedger({ redis, prefix, leaseMs: LEASE_MS, attempt }, clock);

  function forget(id: string): void {
    if (peers.delete(id)) membership.emit('gone', id);
  }

  function hearBroadcast(message: Broadcast & { from: string; sequence: number }): void {
    const { from } = message;
    if (from === serverId) {
      if (!isUp()) steadySince = Date.now();
      echoAt = Date.now();
      return;
    }
    if (message.type === 'leaving') return forget(from);
    const missedSome = peers.get(from)?.sequence !== message.sequence - 1;
    peers.set(from, { heardAt: Date.now(), sequence: message.sequence });
    if (message.type === 'publish') remote.emit(message.topic, message.message, from);
    if (missedSome) void broadcast({ type: 'catch_up' });
    if (missedSome || message.type === 'catch_up') membership.emit('joined', from);
  }

  async function hearDirect(message: Direct & { from: string }): Promise<void> {
    if (message.type === 'answer') return asked.get(message.id)?.(message);
    const outcome = await local.ask(serverId, message.topic, message.message).then(
      (answer) => ({ answer }),
      (error: unknown) => {
        if (!(error instanceof ApiError))
          log.error({ err: error, topic: message.topic }, "Another server's request failed");
        const { status, code, message: text, fields } = error instanceof ApiError ? error : unreachable();
        return { refusal: { status, code, message: text, fields } };
      },
    );
    await send(message.from, { type: 'answer', id: message.id, ...outcome });
  }

  async function beat(): Promise<void> {
    if (away === isUp()) {
      away = !away;
      if (away) log.error({ err: lastError }, 'Redis is away. This server goes on alone');
      else log.info('Redis is back');
    }
    // The inbox only reads, so nothing else would start its time-out, or mend a subscription that was cut short.
    if (away) void listen().catch(remember);
    for (const [id, { heardAt }] of peers) if (canJudge() && Date.now() - heardAt > LEASE_MS) forget(id);
    await Promise.all([redis.set(aliveKey(serverId), '', 'PX', LEASE_MS), renew(), broadcast({ type: 'beat' })]).catch(
      remember,
    );
  }

  function disconnect(): void {
    redis.disconnect();
    inbox.disconnect();
  }

  for (const connection of [redis, inbox]) connection.on('error', remember);
  inbox.on('message', (channel: string, text: string) => {
    if (channel === channelOf('all')) hearBroadcast(JSON.parse(text));
    else void hearDirect(JSON.parse(text));
  });
  try {
    await Promise.all([redis.connect(), inbox.connect()]);
    await listen();
  } catch (error) {
    disconnect();
    throw new SettingError(`REDIS_URL: cannot reach Redis (${String(lastError ?? error)})`);
  }
  await beat();
  const beating = setInterval(() => void beat(), BEAT_MS);

  return {
    ...local,
    ledger,
    publish(topic, message) {
      void broadcast({ type: 'publish', topic, message });
      local.publish(topic, message);
    },
    subscribe(topic, handler) {
      local.subscribe(topic, handler);
      remote.on(topic, handler);
    },
    async ask<Answer>(askedId: string, topic: string, message: unknown) {
      if (askedId === serverId) return local.ask<Answer>(askedId, topic, message);
      const id = ++lastAskId;
      let timer: NodeJS.Timeout | undefined;
      try {
        return await new Promise<Answer>((resolve, reject) => {
          timer = setTimeout(() => reject(unreachable()), ASK_MS);
          asked.set(id, ({ answer, refusal }) =>
            refusal
              ? reject(new ApiError(refusal.status, refusal.code, refusal.message, refusal.fields))
              : resolve(answer as Answer),
          );
          void send(askedId, { type: 'ask', id, topic, message }).then(
            (listeners) => listeners || reject(unreachable()),
          );
        });
      } finally {
        clearTimeout(timer);
        asked.delete(id);
      }
    },
    onServerJoined(handler) {
      membership.on('joined', handler);
      // A part that starts listening now has missed what the others published before.
      void broadcast({ type: 'catch_up' });
    },
    onServerGone: (handler) => void membership.on('gone', handler),
    isGone: async (id) => canJudge() && (await attempt(() => redis.exists(aliveKey(id)))) === 0,
    async close() {
      clearInterval(beating);
      await attempt(() => Promise.all([redis.del(aliveKey(serverId)), surrender(), broadcast({ type: 'leaving' })]));
      disconnect();
      await local.close();
    },
  };
}
