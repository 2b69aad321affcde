import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Room } from '@/server/media/contract';
import { mediaOptions, startMedia } from '@/server/media/engine';
import { REST_MS } from '@/server/media/supervisor/port-pool';
import { bindUdp } from '@/server/media/udp';
import { packageFile } from '@/server/paths';
import { readSettings } from '@/server/settings';
import { TONES } from '../support/tone';
import { browserOffer } from './offer';
import { bridge, describePeer, leg, plan } from './plans';
import { engineOptions, openCall, ownEngine, receivesMore, steps } from './rig';

const { caller: CALLER, agent: AGENT, other: OTHER } = TONES;
const offer = (room: Room, codec: 'g711' | 'opus', legId = 'app', sessionId = 'one') =>
  room.answerOffer(legId, { sessionId, sdp: browserOffer(), codec });

/** Holds an even port whose even neighbour above is free. */
async function holdPort() {
  for (let port = 10_000 + 2 * Math.floor(Math.random() * 4000); ; port += 2) {
    const [held, next] = [await bindUdp('127.0.0.1', port), await bindUdp('127.0.0.1', port + 2)];
    next?.close();
    if (held) onTestFinished(() => void held.close());
    if (held && next) return port;
  }
}

describe('a media process', () => {
  test('that is killed is replaced: SRTP streams go on, apps reconnect, and no sound is played twice', async () => {
    const engine = await ownEngine();
    const call = openCall(engine);
    const [localKey, remoteKey] = [randomBytes(30).toString('base64'), randomBytes(30).toString('base64')];
    const caller = await call.phone('caller', undefined, {
      srtp: { suite: 'AES_CM_128_HMAC_SHA1_80', localKey, remoteKey },
    });
    // The caller's rollover counter is past zero by the time of the kill.
    caller.stream.sequence = 65_530;
    caller.voice.play(CALLER);
    const [agent, waiting] = await Promise.all([call.phone('agent', AGENT), call.phone('waiting', null)]);
    const app = await call.app('app', null);
    call.room.apply(
      plan({
        ...bridge('caller', 'agent').hears,
        app: leg('caller'),
        waiting: { kind: 'sound', id: 'greeting', clips: [{ tone: 'beep' }], loop: [{ pauseMs: 100 }] },
      }),
    );
    await Promise.all([caller.hears(AGENT), agent.hears(CALLER), app.hears(CALLER), waiting.hears(1000)]);
    await receivesMore(caller, 120);

    for (const hertz of [OTHER, TONES.colleague]) {
      const [killed] = engine.usage().processIds;
      waiting.forget();
      process.kill(killed, 'SIGKILL');
      await expect.poll(() => engine.usage().processIds).not.toContain(killed);
      caller.voice.play(hertz);
      agent.voice.play(hertz);
      await Promise.all([caller.hears(hertz), agent.hears(hertz), waiting.hearsNothing()]);
      expect(waiting.recent(60_000).some(Boolean)).toBe(false);
    }
    await call.reports({ type: 'stalled', legId: 'app' });
    await (await call.app('app', null)).hears(TONES.colleague);

    expect(new Set(caller.received.map(({ ssrc, fromPort }) => `${ssrc} ${fromPort}`)).size).toBe(1);
    expect(steps(caller.received).filter((step) => step.sequence < 1 || step.timestamp < 1)).toEqual([]);
    expect(call.events.filter((event) => event.type === 'sound_ended')).toHaveLength(1);
  });

  test('that dies while a leg is being opened still gives a working port', async () => {
    const engine = await ownEngine();
    const call = openCall(engine);
    call.room.apply(plan({ caller: leg('caller') }));
    process.kill(engine.usage().processIds[0], 'SIGKILL');
    await (await call.phone('caller', CALLER)).hears(CALLER);
    expect(engine.usage().ports).toBe(1);
  });

  test('outlives sessions that are closed from either end while audio flows', async () => {
    const engine = await ownEngine();
    const { processIds } = engine.usage();
    const oneCall = async (_: unknown, number: number) => {
      const call = openCall(engine);
      call.room.apply(plan({ app: leg('app') }));
      const app = await call.app('app', CALLER);
      await call.reports({ type: 'flowing' });
      if (number % 2 === 0) app.close();
      await call.room.close();
      app.stop();
    };
    for (let round = 0; round < 2; round++) await Promise.all(Array.from({ length: 25 }, oneCall));
    expect(engine.usage()).toEqual({ rooms: 0, ports: 0, processIds });
  });

  test('carries on through SIGINT and SIGTERM', async () => {
    const engine = await ownEngine();
    const call = openCall(engine);
    const { processIds } = engine.usage();
    call.room.apply(plan({ app: leg('app') }));
    const app = await call.app('app', CALLER);
    for (const signal of ['SIGINT', 'SIGTERM']) process.kill(processIds[0], signal);
    app.play(OTHER);
    await app.hears(OTHER);
    expect(engine.usage().processIds).toEqual(processIds);
  });

  test.each(['starting', 'ready'])('exits when it loses its server while %s', async (moment) => {
    const child = fork(packageFile('dist/media-process.js'), [JSON.stringify(engineOptions({ log: undefined }))], {
      execArgv: [],
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    if (moment === 'ready') await once(child, 'message');
    child.disconnect();
    await expect.poll(() => child.exitCode ?? child.signalCode).not.toBeNull();
  });
});

describe('limits', () => {
  test('at capacity a room is refused, Opus counts as four, and a busy server answers G.711', async () => {
    const engine = await ownEngine({ capacity: 8 });
    const open = () => engine.openRoom(() => {});
    const first = open()!;
    expect(await offer(first, 'opus')).toContain('opus/48000/2');
    expect(await offer(open()!, 'opus')).toContain('PCMU/8000');
    expect(Array.from({ length: 4 }, open).map(Boolean)).toEqual([true, true, true, false]);
    expect(await offer(first, 'opus', 'app', 'reconnection')).toContain('opus/48000/2');
    await first.close();
    expect(Array.from({ length: 5 }, open).map(Boolean)).toEqual([true, true, true, true, false]);
  });

  test('a second process starts before the first is full, and takes new calls', async () => {
    const engine = await ownEngine();
    for (let i = 0; i < 110; i++) engine.openRoom(() => {});
    expect(engine.usage().processIds).toHaveLength(2);
    const portOf = async (room: Room) => /^a=candidate:.* (\d+) typ/m.exec(await offer(room, 'g711'))![1];
    const ports = new Set<string>();
    const probe = async () => {
      const room = engine.openRoom(() => {})!;
      ports.add(await portOf(room));
      await room.close();
      return ports.size;
    };
    await expect.poll(probe).toBe(2);
  });

  test('a busy port is skipped, a freed one rests, and running out is a clear error', async () => {
    const busy = await holdPort();
    const { room } = openCall(await ownEngine({ rtpPorts: { first: busy, last: busy + 3 } }));
    expect(await room.openRtpLeg('first')).toBe(busy + 2);
    await expect(room.openRtpLeg('second')).rejects.toThrow('RTP_PORTS');
    const freedAt = performance.now();
    room.closeLeg('first');
    expect(await room.openRtpLeg('third')).toBe(busy + 2);
    expect(performance.now() - freedAt).toBeGreaterThan(0.9 * REST_MS);
  });

  test('a WebRTC range with no room stops the start, naming the setting', async () => {
    const busy = await holdPort();
    await expect(startMedia(engineOptions({ webrtcPorts: { first: busy, last: busy + 1 } }))).rejects.toThrow(
      'WEBRTC_PORTS',
    );
  });

  test.skipIf(!existsSync('/proc/self/fd'))('1,000 rooms leave no port, socket, thread or memory behind', async () => {
    const engine = await ownEngine();
    const { processIds } = engine.usage();
    const folder = `/proc/${processIds[0]}`;
    const held = () => ({ files: readdirSync(`${folder}/fd`).length, threads: readdirSync(`${folder}/task`).length });
    const megabytes = () => Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`${folder}/status`, 'utf8'))![1]) / 1024;
    const sink = await holdPort();
    const oneCall = async (_: unknown, number: number) => {
      const room = engine.openRoom(() => {})!;
      room.apply(plan({ caller: { kind: 'sound', id: 'ring', clips: [], loop: [{ tone: 'ringback' }] } }));
      const opening = Promise.allSettled([room.openRtpLeg('caller'), offer(room, number % 4 ? 'g711' : 'opus')]);
      // Some callers give up before their legs are open.
      if (number % 5 > 0) await opening;
      room.setPeer('caller', describePeer(sink));
      await Promise.all([room.close(), opening]);
    };
    const calls = async (count: number) => {
      for (let done = 0; done < count; done += 20) await Promise.all(Array.from({ length: 20 }, oneCall));
    };
    await calls(300);
    const [before, memoryBefore] = [held(), megabytes()];
    await calls(1000);
    expect(engine.usage()).toEqual({ rooms: 0, ports: 0, processIds });
    await expect.poll(held).toEqual(before);
    expect(megabytes() - memoryBefore).toBeLessThan(20);
  });
});

test('apps are offered the public address, and in the sandbox the machine’s own too', () => {
  const options = (env: Record<string, string>) => mediaOptions(readSettings(env), pino({ level: 'silent' }));
  const trunk = { SIP_TRUNK_URI: 'sip:127.0.0.1' };
  const behindNat = options({ ...trunk, PUBLIC_IP: '203.0.113.9', SIP_HOST: '10.0.0.2' });
  expect(behindNat).toMatchObject({ appAddresses: ['203.0.113.9'], bindAddress: '0.0.0.0' });
  expect(options({ ...trunk, MAX_CALLS: '12' })).toMatchObject({ bindAddress: '0.0.0.0', capacity: 12 });
  const sandbox = options({});
  expect(sandbox.bindAddress).toBe('127.0.0.1');
  expect(sandbox.appAddresses.at(-1)).toBe('127.0.0.1');
  expect(options({ PUBLIC_IP: '203.0.113.9' }).appAddresses).toEqual(['203.0.113.9', ...sandbox.appAddresses]);
});
