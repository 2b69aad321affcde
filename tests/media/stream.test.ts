// The outgoing stream on a simulated clock, where timing can be asserted exactly.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Frame } from '@/server/media/room/frame';
import { InboundStream } from '@/server/media/room/inbound-stream';
import { LinkQuality } from '@/server/media/room/link-quality';
import { OutboundStream } from '@/server/media/room/outbound-stream';
import { timestampDistance, type RtpPacket } from '@/server/media/rtp';
import { EVENTS } from './plans';
import { expectUnbroken, steps } from './rig';

function simulate(packetMs = 20) {
  let now = performance.now();
  const sent: (RtpPacket & { at: number })[] = [];
  const stream = new OutboundStream(
    {
      canSend: true,
      carriesEvents: true,
      packetMs,
      send: ({ sequence, ...rest }, payload, kind) => {
        const payloadType = kind === 'event' ? EVENTS : 0;
        sent.push({ ...rest, sequence: sequence & 0xffff, payloadType, payload: Buffer.from(payload), at: now });
      },
    },
    { ssrc: 1, sequence: 65_530, timestamp: 2 ** 32 - 800, at: Date.now() },
  );
  let ticks = 0;
  const wait = (ms: number) => {
    for (let i = 0; i < ms; i++) if ((now++, ++ticks % 10 === 0)) stream.tick(now);
  };
  /** Gives a function that delivers the source's frame number `n`, whose bytes are all `n`. */
  const source = (ms = 20) => {
    const id = Symbol();
    return (n: number, changes: Partial<Frame> = {}) => {
      const numbers = { index: 500 + n, timestamp: (2 ** 32 - 320 + n * ms * 8) >>> 0 };
      const payload = Buffer.alloc(ms * 8, n % 200);
      stream.forward({ stream: id, codec: 'PCMU', marker: false, at: now, payload, ...numbers, ...changes });
    };
  };
  return { stream, sent, wait, source, contents: () => sent.map((packet) => packet.payload[0]) };
}

test('frames leave as they arrive, keeping the source’s losses, order and pauses', () => {
  const { sent, wait, source, contents } = simulate();
  const deliver = source();
  for (const n of [0, 1, 3, 2, 6]) {
    deliver(n);
    expect(sent.at(-1)!.payload[0]).toBe(n);
    wait(20);
  }
  wait(60);
  deliver(10, { index: 507, marker: true });
  expect(contents()).toEqual([0, 1, 3, 2, 6, 10]);
  expect(steps(sent).map((step) => step.sequence)).toEqual([1, 2, -1, 4, 1]);
  expect(steps(sent).map((step) => step.timestamp / 160)).toEqual([1, 2, -1, 4, 4]);
});

test('a hitch of 140 ms loses nothing, and a longer one adds no lasting delay', () => {
  const { sent, wait, source, contents } = simulate();
  const deliver = source();
  deliver(0);
  wait(140);
  for (let n = 1; n <= 7; n++) deliver(n);
  expect(contents()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);

  wait(600);
  for (let n = 8; n <= 37; n++) deliver(n);
  expect(contents().at(-1)).toBe(37);
  expectUnbroken(sent);
  expect(timestampDistance(sent[0].timestamp, sent.at(-1)!.timestamp) / 8).toBeLessThanOrEqual(740 + 80);
});

test('a jump in the source’s timestamps is not passed on', () => {
  const { sent, wait, source } = simulate();
  const deliver = source();
  for (const [n, timestamp] of [0, 160, 9_000_000, 9_000_160, 77, 237].entries()) {
    deliver(n, { timestamp });
    wait(20);
  }
  expect(steps(sent)).toEqual(Array(5).fill({ sequence: 1, timestamp: 160 }));
});

test('repacketising keeps every sample in order, and a loss keeps its length', () => {
  const { sent, wait, source } = simulate(20);
  const deliver = source(30);
  for (const n of [1, 2, 3, 5, 6]) {
    deliver(n);
    wait(30);
  }
  const tens = sent.flatMap(({ payload }) => [payload[0], payload[80]]);
  expect(tens).toEqual([1, 1, 1, 2, 2, 2, 3, 3, 3, 0xff, 5, 5, 5, 6, 6, 6]);
  expect(steps(sent).map((step) => step.sequence)).toEqual([1, 1, 1, 1, 2, 1, 1]);
  expect(steps(sent).map((step) => step.timestamp / 160)).toEqual([1, 1, 1, 1, 2, 1, 1]);
});

test('any run of sources, silences and digits gives one stream that keeps to the clock', () => {
  const stretch = fc.record({
    what: fc.constantFrom('source', 'silence', 'dead source', 'digit'),
    sourceMs: fc.constantFrom(10, 20, 30),
    ms: fc.integer({ min: 1, max: 400 }),
  });
  const property = fc.property(fc.constantFrom(10, 20, 30), fc.array(stretch, { maxLength: 60 }), (packetMs, run) => {
    const { stream, sent, wait, source } = simulate(packetMs);
    wait(40);
    for (const { what, sourceMs, ms } of run) {
      if (what === 'digit') stream.queueDigits('5');
      if (what === 'source' || what === 'silence') stream.changeSource(null);
      const deliver = source(sourceMs);
      const frames = what === 'source' ? Math.floor(ms / sourceMs) : 0;
      for (let n = 0; n < frames; n++) {
        deliver(n);
        wait(sourceMs);
      }
      wait(ms - frames * sourceMs);
    }
    expectUnbroken(sent);
    const audio = sent.filter((packet) => packet.payloadType === 0);
    const drift = audio.map(
      ({ timestamp, at }) => timestampDistance(sent[0].timestamp, timestamp) / 8 - at + sent[0].at,
    );
    expect(Math.max(...drift)).toBeLessThanOrEqual(100);
    expect(Math.min(...drift)).toBeGreaterThanOrEqual(-130);
    expect(Math.max(...sent.slice(1).map((packet, i) => packet.at - sent[i].at))).toBeLessThanOrEqual(250);
  });
  fc.assert(property, { seed: 8, numRuns: 300 });
});

test('quality turns poor on lasting loss, not on one outage, and does not flap on the way back', () => {
  const inbound = new InboundStream(8);
  const quality = new LinkQuality();
  let sequence = 65_000;
  const verdicts = (lostPerSecond: number[]) =>
    lostPerSecond.map((lost) => {
      sequence += lost;
      for (let i = lost; i < 50; i++)
        inbound.admit({ ssrc: 1, sequence: sequence++ & 0xffff, timestamp: 0, marker: false });
      quality.check(inbound);
      return quality.poor;
    });
  expect(verdicts([0, 0, 30, 0, 0, 0, 1, 0, 1, 1])).not.toContain(true);
  expect(verdicts([3, 3, 3]).at(-1)).toBe(true);
  expect(verdicts([1, 0, 1, 1, 0, 1])).not.toContain(false);
  expect(verdicts([0, 0, 0, 0]).at(-1)).toBe(false);
});
