// Two members of a cluster in this process, one of them behind a link that can fail.
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '@/server/clock';
import { joinCluster } from '@/server/cluster/redis';
import { describeWith } from '../support/programs';
import { REDIS, startRedis } from '../support/redis';

async function join(port: number) {
  const log = pino({ level: 'silent' });
  const cluster = await joinCluster({ url: `redis://127.0.0.1:${port}`, name: 'test', clock: systemClock, log });
  onTestFinished(cluster.close);
  return cluster;
}

/** `cut` swallows everything, with no reset, as a dead switch does. Connections of that time never work again. */
async function linkTo(port: number) {
  const sockets: Socket[] = [];
  let isCut = false;
  const relay = createServer((client) => {
    const pair = isCut ? [client] : [client, connect(port, '127.0.0.1')];
    for (const socket of pair) sockets.push(socket.on('error', () => socket.destroy()));
    if (pair[1]) client.pipe(pair[1]).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (relay.close(), sockets.forEach((socket) => socket.destroy())));
  return {
    port: (relay.address() as AddressInfo).port,
    cut: () => void ((isCut = true), sockets.forEach((socket) => socket.unpipe())),
    mend: () => void (isCut = false),
  };
}

describeWith(REDIS, 'the Redis cluster', () => {
  test('places and counters are shared exactly', async () => {
    const { port } = await startRedis();
    const ledgers = [(await join(port)).ledger, (await join(port)).ledger];
    const onBoth = (act) => Promise.all(Array.from({ length: 40 }, (_, turn) => act(ledgers[turn % 2], `${turn}`)));
    expect((await onBoth((ledger, holder) => ledger.take('legs', holder, 25))).filter(Boolean)).toHaveLength(25);
    expect(new Set(await onBoth((ledger) => ledger.add('rotation', 1, 60_000))).size).toBe(40);
  });

  test('a server that is silently cut off loses its places, and rejoins when the link is back', async () => {
    const { port } = await startRedis();
    const link = await linkTo(port);
    const [steady, cutOff] = [await join(port), await join(link.port)];
    cutOff.answer('echo', (message) => message);
    await cutOff.ledger.take('member', 'first call', 1);
    expect(await steady.ledger.take('member', 'second call', 1)).toBe(false);

    link.cut();
    await expect.poll(() => steady.isGone(cutOff.serverId)).toBe(true);
    expect(await cutOff.isGone(steady.serverId)).toBe(false);
    await expect.poll(() => steady.ledger.take('member', 'second call', 1)).toBe(true);

    link.mend();
    await expect.poll(() => steady.ask(cutOff.serverId, 'echo', 'hello'), { timeout: 30_000 }).toBe('hello');
    await steady.ledger.release('member', 'second call');
    await expect.poll(() => steady.isGone(cutOff.serverId)).toBe(false);
    expect(await steady.ledger.take('member', 'third call', 1)).toBe(false);
  });
});
