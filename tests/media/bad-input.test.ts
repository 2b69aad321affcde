// Seeded, generated input to our own engine while it carries a call. FUZZ_RUNS sets the count for each kind.
import { createHmac, randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { OpusTranscoder } from '@/server/media/app-leg/opus';
import { mendTieBreaker, readZeroTieBreaker } from '@/server/media/app-leg/stun';
import { BadOffer } from '@/server/media/contract';
import { buildRtp } from '@/server/media/rtp';
import { SrtpContext } from '@/server/media/sip-leg/srtp';
import { bindUdp } from '@/server/media/udp';
import { MediaClient } from '../support/media-client';
import { TONES } from '../support/tone';
import { browserOffer } from './offer';
import { bridge, EVENTS } from './plans';
import { expectUnbroken, openCall, ownEngine, tempFolder } from './rig';

const RUNS = Number(process.env.FUZZ_RUNS ?? 1000);
const TIME_LIMIT = 60_000 + 5 * RUNS;
const cases = <Case>(arbitrary: fc.Arbitrary<Case>) => fc.sample(arbitrary, { seed: 3, numRuns: RUNS });

const bytes = (maxLength: number) => fc.uint8Array({ maxLength, size: 'max' }).map((array) => Buffer.from(array));
const damaged = (whole: fc.Arbitrary<Buffer>) =>
  fc
    .tuple(whole, fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 }), fc.option(fc.nat(120), { freq: 2 }))
    .map(([original, changes, length]) => {
      const data = Buffer.from(original.subarray(0, length ?? undefined));
      for (const [at, value] of changes) data[at % Math.min(data.length, 100)] = value;
      return data;
    });

const near = (middle: number, most: number) => fc.oneof(fc.integer({ min: middle, max: middle + 200 }), fc.nat(most));
const rtp = fc
  .record({
    payloadType: fc.constantFrom(0, 0, 8, 13, EVENTS, 72, 127),
    marker: fc.boolean(),
    sequence: near(65_400, 65_535),
    timestamp: fc.oneof(
      fc.nat(20).map((frames) => frames * 160),
      fc.integer(),
    ),
    ssrc: fc.constantFrom(1, 1, 1, 1, 2),
    payload: fc.oneof(
      fc.constant(Buffer.alloc(160, 7)),
      bytes(8),
      fc.nat(1400).map((size) => Buffer.alloc(size, size)),
    ),
  })
  .map(buildRtp);

function iceCheck(username: string, password: string) {
  const attribute = (type: number, value: Buffer) =>
    Buffer.concat([Buffer.from([type >> 8, type, 0, value.length]), value, Buffer.alloc(-value.length & 3)]);
  const header = Buffer.from(`000100002112a442${'07'.repeat(12)}`, 'hex');
  const signed = Buffer.concat([header, attribute(0x0006, Buffer.from(username)), attribute(0x802a, Buffer.alloc(8))]);
  signed.writeUInt16BE(signed.length + 24 - 20, 2);
  const integrity = attribute(0x0008, createHmac('sha1', password).update(signed).digest());
  const check = Buffer.concat([signed, integrity, attribute(0x8028, Buffer.alloc(4))]);
  check.writeUInt16BE(check.length - 20, 2);
  return check;
}

/** Runs `disturb` beside a call on the same process, and then checks that call and the process. */
async function besideACall(disturb: (other: ReturnType<typeof openCall>) => Promise<void>) {
  const engine = await ownEngine();
  const { processIds } = engine.usage();
  const call = openCall(engine);
  call.room.apply(bridge('caller', 'app'));
  const [caller, app] = await Promise.all([call.phone('caller', TONES.caller), call.app('app', TONES.agent)]);
  await disturb(openCall(engine));
  caller.voice.play(TONES.other);
  app.play(TONES.colleague);
  await Promise.all([caller.hears(TONES.colleague), app.hears(TONES.other)]);
  expectUnbroken(app.received);
  expect(engine.usage().processIds).toEqual(processIds);
}

/** Slowly enough that the socket's buffer drops none. */
async function sendAll(packets: Buffer[], send: (data: Buffer) => void) {
  for (const [sent, data] of packets.entries()) {
    send(data);
    if (sent % 20 === 0) await sleep(2);
  }
}

describe('beside a live call', { timeout: TIME_LIMIT }, () => {
  test.each(['RTP', 'SRTP'])('malformed %s from a peer harms nothing', async (protocol) => {
    const key = randomBytes(30).toString('base64');
    const suite = 'AES_CM_128_HMAC_SHA1_32';
    const sealer = new SrtpContext(suite, key);
    let sequence = 0;
    /** Signs most packets, so that they get past the tag and into the parser. */
    const seal = (data: Buffer) => {
      if (protocol === 'RTP' || data.length < 12 || data[11] === 2) return data;
      const room = Buffer.concat([data, Buffer.alloc(4)]);
      room.writeUInt16BE(sequence++ & 0xffff, 2);
      return room.subarray(0, sealer.protect(room, data.length) ?? 0);
    };
    const packets = cases(fc.oneof(rtp, damaged(rtp), bytes(40))).map(seal);
    await besideACall(async (other) => {
      const record = { file: `${tempFolder()}/call.wav`, legIds: ['broken'] };
      other.room.apply(bridge('broken', 'listener', { listenForTones: ['broken'], record }));
      await other.phone('listener', null, { packetMs: 30, codec: 'PCMA' });
      const localKey = randomBytes(30).toString('base64');
      const broken = await other.phone('broken', undefined, {
        srtp: protocol === 'RTP' ? null : { suite, localKey, remoteKey: key },
      });
      await sendAll(packets, broken.sendRaw);
      await other.reports({ type: 'flowing', legId: 'broken' });
      await other.room.close();
    });
  });

  test('malformed STUN on both WebRTC ports harms nothing', async () => {
    await besideACall(async (other) => {
      const answer = await other.room.answerOffer('app', {
        sessionId: 'one',
        sdp: browserOffer('them'),
        codec: 'g711',
      });
      const [ufrag, password] = ['ufrag', 'pwd'].map((name) => new RegExp(`a=ice-${name}:(\\w+)`).exec(answer)![1]);
      const ports = [...answer.matchAll(/ (\d+) typ host/g)].map(([, port]) => Number(port));
      const socket = (await bindUdp('127.0.0.1', 0))!;
      onTestFinished(() => void socket.close());
      const packets = cases(fc.oneof(damaged(fc.constant(iceCheck(`${ufrag}:them`, password))), bytes(60)));
      await sendAll(packets, (data) => ports.forEach((port) => socket.send(data, port, '127.0.0.1')));
    });
  });

  test('a mangled offer is answered or refused as bad, and nothing else', async () => {
    const words = fc.oneof(
      fc.string(),
      fc.constantFrom('', '0', '-1', '99999999999', 'x'.repeat(300), '\r\nm=video 9', '\0', 'é'),
    );
    const edits = fc.array(fc.tuple(fc.nat(), words), { minLength: 1, maxLength: 8 });
    const offers = cases(edits).map((changes) => {
      const parts = browserOffer('them').split(/(\r\n|[ =]|(?<=[a-z]):)/);
      for (const [at, word] of changes) parts[at % parts.length] = word;
      return parts.join('');
    });
    await besideACall(async ({ room }) => {
      const outcomes = new Set<string>();
      for (const [number, sdp] of offers.entries()) {
        const answering = room.answerOffer('app', {
          sessionId: String(number),
          sdp,
          codec: number % 9 ? 'g711' : 'opus',
        });
        outcomes.add(
          await answering.then(
            (answer) => answer.slice(0, 3),
            (error) => (error instanceof BadOffer ? 'bad' : String(error)),
          ),
        );
        if (number % 100 === 0) await sleep(1);
      }
      expect(outcomes).toEqual(new Set(['v=0', 'bad']));
    });
  });
});

test('damaged Opus is dropped or decoded, never thrown', { timeout: TIME_LIMIT }, async () => {
  const opus = await OpusTranscoder.create();
  onTestFinished(() => opus.close());
  const stream = Symbol();
  let index = 0;
  const frames = cases(fc.tuple(bytes(60), fc.nat(3))).flatMap(([payload, lost]) => {
    index += 1 + lost;
    return payload.length > 0
      ? opus.decode({ payload, stream, index, timestamp: index * 960, marker: false, at: 0 })
      : [];
  });
  expect(frames.length).toBeGreaterThan(0);
  expect(frames.every(({ payload }) => payload.length > 0 && payload.length <= 960)).toBe(true);
});

test('only a check signed with the session’s password is mended', () => {
  const data = iceCheck('ours:theirs', 'password');
  const check = readZeroTieBreaker(data)!;
  expect(check.ufrag).toBe('ours');
  expect(mendTieBreaker(data, check, 'another')).toBe(false);
  expect(data).toEqual(iceCheck('ours:theirs', 'password'));
  expect(mendTieBreaker(data, check, 'password')).toBe(true);
  expect(readZeroTieBreaker(data)).toBeNull();
});

test('an offer that can’t be used is refused with its cause', async () => {
  const { room } = openCall(await ownEngine());
  const refusal = (sdp: string) => expect(room.answerOffer('app', { sessionId: 'one', sdp, codec: 'g711' })).rejects;
  await refusal(browserOffer().replace(' 0 8 ', ' ')).toThrow('PCMU or PCMA');
  await refusal(browserOffer().replace('sha-256', 'md5')).toThrow('fingerprint');
  await refusal(`${browserOffer()}m=video 9 UDP/TLS/RTP/SAVPF 96\r\n`).toThrow('one media section');
  await refusal(browserOffer().padEnd(40_000)).toThrow('longer than');
});

test('an app whose certificate is not the one that it offered gets no audio', async () => {
  const { room } = openCall(await ownEngine());
  const app = new MediaClient();
  onTestFinished(() => app.close());
  const sdp = app.offer.replace(/(?<=sha-256 )\S+/, Array(32).fill('AB').join(':'));
  app.accept(await room.answerOffer('app', { sessionId: app.sessionId, sdp, codec: 'g711' }));
  await expect(app.connected(1500)).rejects.toThrow();
  expect(app.received).toEqual([]);
});
