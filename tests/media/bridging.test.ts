import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { MediaEngine, Source } from '@/server/media/contract';
import { digitTone, ToneDetector } from '@/server/media/dtmf-tones';
import { startMedia } from '@/server/media/engine';
import { isSilent, TONES } from '../support/tone';
import { bridge, EVENTS, leg, plan } from './plans';
import { engineOptions, expectUnbroken, openCall, openPhone, receivesMore } from './rig';

const { caller: CALLER, agent: AGENT, other: OTHER } = TONES;
const music = (id: string): Source => ({ kind: 'sound', id, clips: [], loop: [{ tone: 'music' }] });

let engine: MediaEngine;
beforeAll(async () => void (engine = await startMedia(engineOptions())));
afterAll(() => engine.close());

describe('bridging', () => {
  test('an app is sent packets while it rings, and is heard from its first one', async () => {
    const call = openCall(engine, (event) => {
      if (event.type === 'flowing' && event.legId === 'app') call.room.apply(bridge('app', 'caller'));
    });
    const caller = await call.phone('caller', CALLER, { codec: 'PCMA' });
    const app = await call.app('app');
    await app.hearsNothing();
    expect(call.events).not.toContainEqual({ type: 'flowing', legId: 'app' });

    app.play(AGENT);
    await Promise.all([caller.hears(AGENT), app.hears(CALLER)]);
    expectUnbroken(caller.received);
    expectUnbroken(app.received);
    expect(new Set(caller.received.map((packet) => packet.fromPort))).toEqual(new Set([caller.target]));
  });

  test('the packet that raises `flowing` is itself passed on by the plan that follows', async () => {
    // It is passed on only while fresh, so a busy machine may need another try.
    const attempt = async () => {
      const call = openCall(engine, () => call.room.apply(plan({ caller: leg('agent') })));
      const [caller, agent] = await Promise.all([call.phone('caller'), call.phone('agent')]);
      await receivesMore(caller, 2);
      agent.send({ payload: Buffer.alloc(160, 42) });
      await receivesMore(caller, 10);
      return caller.received.filter((packet) => packet.payload[0] === 42).length;
    };
    await expect.poll(attempt).toBe(1);
  });

  test('audio passes after 20 holds, a transfer and a wrap of the sender’s numbers, in one stream', async () => {
    const call = openCall(engine);
    const caller = await call.phone('caller', CALLER);
    const agent = await call.phone('agent', AGENT);
    Object.assign(agent.stream, { sequence: 65_500, timestamp: 2 ** 32 - 8000 });
    for (let hold = 0; hold < 20; hold++) {
      call.room.apply(plan({ caller: music(`hold ${hold}`) }));
      await sleep(35);
      call.room.apply(bridge('caller', 'agent'));
      await sleep(45);
    }
    await Promise.all([caller.hears(AGENT), agent.hears(CALLER)]);

    const colleague = await call.app('colleague', OTHER);
    call.room.closeLeg('agent');
    call.room.apply(bridge('caller', 'colleague'));
    await Promise.all([caller.hears(OTHER), colleague.hears(CALLER)]);
    expectUnbroken(caller.received);
  });

  test('legs with 10, 30 and 60 ms packets each get their own length', async () => {
    for (const packetMs of [10, 30, 60]) {
      const call = openCall(engine);
      call.room.apply(bridge('caller', 'app'));
      const [caller, app] = await Promise.all([call.phone('caller', CALLER, { packetMs }), call.app('app', AGENT)]);
      await Promise.all([caller.hears(AGENT), app.hears(CALLER)]);
      expect(new Set(caller.received.map((packet) => packet.payload.length))).toEqual(new Set([packetMs * 8]));
      expect(new Set(app.received.map((packet) => packet.payload.length))).toEqual(new Set([160]));
      expectUnbroken(caller.received);
    }
  });

  test('a leg whose source stops is sent silence, and the stall and the return are reported', async () => {
    const call = openCall(engine);
    call.room.apply(bridge('caller', 'app'));
    const [caller, app] = await Promise.all([call.phone('caller', CALLER), call.app('app', AGENT)]);
    await caller.hears(AGENT);
    app.stop();
    await caller.hearsNothing();
    await call.reports({ type: 'stalled', legId: 'app' });
    call.events.length = 0;
    app.play(OTHER);
    await caller.hears(OTHER);
    await call.reports({ type: 'flowing', legId: 'app' });
    expectUnbroken(caller.received);
  });

  test('of several sessions one is heard, all are sent to, and the next takes over', async () => {
    const call = openCall(engine);
    call.room.apply(bridge('caller', 'app'));
    const caller = await call.phone('caller', CALLER);
    const first = await call.app('app', AGENT);
    await caller.hears(AGENT);
    const second = await call.app('app', AGENT);
    await Promise.all([first.hears(CALLER), second.hears(CALLER)]);

    const [startedAt, before] = [performance.now(), caller.packets];
    await receivesMore(caller, 50);
    expect(caller.packets - before).toBeLessThan((1.5 * (performance.now() - startedAt)) / 20);

    first.cut();
    second.play(OTHER);
    await caller.hears(OTHER);
    expectUnbroken(caller.received);
  });

  test('a peer that holds us is sent nothing and is not missed; one that never sends is', async () => {
    const call = openCall(engine);
    call.room.apply(plan({ held: leg('held') }));
    const held = await call.phone('held', CALLER);
    await held.hears(CALLER);
    call.room.setPeer('held', { ...held.peer, weSend: false, peerSends: false });
    held.voice.stop();
    await call.phone('mute');
    await call.reports({ type: 'stalled', legId: 'mute' });
    const sent = held.received.length;
    await sleep(200);
    expect(held.received.length).toBe(sent);
    expect(call.events).not.toContainEqual({ type: 'stalled', legId: 'held' });

    call.room.setPeer('held', held.peer);
    held.voice.play(OTHER);
    await held.hears(OTHER);
    expectUnbroken(held.received);
  });

  test('loss is reported as poor quality', async () => {
    const call = openCall(engine);
    const phone = await call.phone('caller', CALLER);
    phone.loses = (sequence) => sequence % 5 === 0;
    await call.reports({ type: 'quality', legId: 'caller', poor: true });
  });
});

describe('the far side’s address', () => {
  async function echo() {
    const call = openCall(engine);
    call.room.apply(plan({ far: leg('far') }));
    const phone = await call.phone('far', CALLER);
    await phone.hears(CALLER);
    return { call, phone };
  }

  test('an unrelated source is neither heard nor sent to, even while the peer is quiet', async () => {
    const { phone } = await echo();
    const stranger = await openPhone(phone.target);
    stranger.voice.play(OTHER);
    await phone.doesNotHear(OTHER);
    phone.voice.stop();
    await phone.hearsNothing();
    expect(stranger.received).toEqual([]);
  });

  test('a new SSRC and a new SDP are followed', async () => {
    const { call, phone } = await echo();
    Object.assign(phone.stream, { ssrc: 7, sequence: 40_000, timestamp: 5 });
    phone.voice.play(AGENT);
    await phone.hears(AGENT);

    const moved = await openPhone(phone.target, { codec: 'PCMA' });
    call.room.setPeer('far', moved.peer);
    moved.voice.play(OTHER);
    await moved.hears(OTHER);
    await moved.doesNotHear(AGENT);
    expectUnbroken([...phone.received, ...moved.received]);
  });

  test('a NAT’s port is learned, and followed when the NAT changes it', async () => {
    const call = openCall(engine);
    call.room.apply(plan({ far: leg('far') }));
    const signalled = await call.phone('far');
    const mapped = await openPhone(signalled.target);
    mapped.voice.play(CALLER);
    await mapped.hears(CALLER);

    const remapped = await openPhone(signalled.target);
    mapped.voice.stop();
    Object.assign(remapped.stream, mapped.stream);
    remapped.voice.play(OTHER);
    await remapped.hears(OTHER);
  });
});

describe('digits', () => {
  test('events count once each on a lossy link, and are not passed on', async () => {
    const call = openCall(engine);
    call.room.apply(bridge('caller', 'agent'));
    const [caller, agent] = await Promise.all([call.phone('caller', CALLER), call.phone('agent', AGENT)]);
    await agent.hears(CALLER);
    await caller.press('1#');
    await receivesMore(agent, 5);
    expectUnbroken(agent.received);

    caller.loses = (sequence) => sequence % 3 === 0;
    await caller.press('550*');
    await expect.poll(call.digits).toBe('1#550*');
    expect(agent.received.filter((packet) => packet.payloadType !== 0)).toEqual([]);
  });

  test('sent events have the marker bit, one timestamp and three end packets, and audio goes on', async () => {
    const call = openCall(engine);
    call.room.apply(plan({ far: leg('far') }));
    const phone = await call.phone('far', CALLER, { digits: { send: EVENTS, receive: 96 } });
    await phone.hears(CALLER);
    call.room.sendDigits('far', '77');
    call.room.sendDigits('far', '#');
    const events = () => phone.received.filter((packet) => packet.payloadType === EVENTS);
    await expect.poll(() => events().length).toBe(24);
    await phone.hears(CALLER);

    const timestamps = [...new Set(events().map((packet) => packet.timestamp))];
    const presses = timestamps.map((timestamp) => events().filter((packet) => packet.timestamp === timestamp));
    expect(presses.map((press) => press[0].payload[0])).toEqual([7, 7, 11]);
    for (const press of presses) {
      expect(press.map((packet) => packet.marker)).toEqual([true, ...Array(7).fill(false)]);
      expect(press.map((packet) => packet.payload[1] >> 7).join('')).toBe('00000111');
      expect(press.map((packet) => packet.payload.readUInt16BE(2))).toEqual([160, 320, 480, 640, 800, 960, 960, 960]);
    }
    expectUnbroken(phone.received);
  });

  test('without events, digits go out as tones', async () => {
    const call = openCall(engine);
    const phone = await call.phone('far', null, { digits: null, codec: 'PCMA' });
    call.room.sendDigits('far', '1 1-9*');
    await expect.poll(() => new ToneDetector().listen(phone.recent(60_000))).toBe('119*');
  });

  test('tones are reported only where the plan listens, and are kept from the other side', async () => {
    const call = openCall(engine);
    call.room.apply(bridge('caller', 'agent', { listenForTones: ['agent'] }));
    const [caller, agent] = await Promise.all([
      call.phone('caller', null),
      call.phone('agent', null, { digits: null }),
    ]);
    await receivesMore(agent, 5);
    await caller.voice.say(digitTone('9'));
    await agent.voice.say(Int16Array.from([...digitTone('*'), ...new Int16Array(640), ...digitTone('4')]));
    await expect.poll(call.digits).toBe('*4');
    await caller.hearsNothing();
    expect(new ToneDetector().listen(caller.recent(60_000))).toBe('');
    expect(isSilent(agent.recent(60_000))).toBe(false);
  });
});

describe('sounds', () => {
  test('clips play once, report their end, and give way to the loop', async () => {
    const call = openCall(engine);
    const clips = [{ file: '/no/such/file.wav' }, { prompt: 'goodbye' }, { pauseMs: 50 }, { tone: 'beep' }] as const;
    const sound = plan({ caller: { kind: 'sound', id: 'first', clips: [...clips], loop: [{ tone: 'ringback' }] } });
    call.room.apply(sound);
    const caller = await call.phone('caller', null);
    await caller.hearsPrompt('goodbye');
    call.room.apply(sound);
    await call.reports({ type: 'sound_ended', legId: 'caller', soundId: 'first' });
    await caller.hears(440);
    expect(call.events.filter((event) => event.type === 'sound_ended')).toHaveLength(1);

    call.room.apply(plan({}));
    await caller.hearsNothing();
    expectUnbroken(caller.received);
  });

  test('a sound waits for its leg to be reachable', async () => {
    const call = openCall(engine);
    call.room.apply(plan({ caller: { kind: 'sound', id: 'early', clips: [{ prompt: 'goodbye' }] } }));
    await call.room.openRtpLeg('caller');
    await sleep(900);
    await (await call.phone('caller', null)).hearsPrompt('goodbye');
  });
});
