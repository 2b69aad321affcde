import { queryObjects } from 'node:v8';
import { expect, test, vi } from 'vitest';
import { CallRoom } from '@/server/calls/call-room';
import { RunningCall } from '@/server/calls/running-call';
import { manualClock, startTestServer } from '../support/server';
import { TONES } from '../support/tone';
import { eventually, office } from './office';

test('after 1,000 calls no port, timer or memory is left behind', { timeout: 300_000 }, async ({ onTestFinished }) => {
  const clock = manualClock();
  let timers = 0;
  const after = (ms, run) => {
    let open = true;
    const close = () => void (open && ((open = false), timers--));
    const cancel = clock.after(ms, () => (close(), run()));
    timers++;
    return () => (close(), cancel());
  };
  const server = await startTestServer({
    clock: { now: clock.now, after },
    env: { SIP_CALLS_PER_SECOND: '10000', RTP_PORTS: '30000-39999' },
  });
  onTestFinished(server.close);
  const { a, admin, ownPhone, phone, number, invite } = await office(server, { forwardMode: 'phone' });
  const crew = [a];
  while (crew.length < 20) crew.push(await invite(`Agent ${crew.length}`));
  await admin.patch(`/numbers/${number.id}`, { assignees: crew.map(({ id }) => id), ringStrategy: 'round_robin' });
  await admin.patch('/dialling-policy', { concurrentCalls: 100 });
  const owns = await Promise.all(crew.map((member) => ownPhone(member)));
  for (const member of crew) await member.patch('/me', { confirmByKey: false });
  for (const own of owns)
    own.whenCalled((call) => (own.calls.splice(0, own.calls.length - 1), void own.rings(), call.answer()));

  async function settledAfter(calls) {
    await Promise.all(
      crew.map(async () => {
        const customer = phone();
        for (let count = 0; count < calls / crew.length; count++) {
          const call = await customer.dial(number.e164);
          // Most are answered, a few are heard, and the rest give up while it rings.
          await (count % 5 === 4 ? call.ringing() : call.answered());
          if (count === 0) await call.hears(TONES.other);
          call.hangUp();
          customer.calls.length = 0;
        }
      }),
    );
    await eventually(() => expect(server.calls.usage()).toEqual({ calls: 0, drafts: 0, unwritten: 0 }), 60_000);
    await eventually(() => expect(server.trunk.usage().calls).toBe(0));
    await clock.advance(180_000);
    expect(server.media.usage()).toMatchObject({ rooms: 0, ports: 0 });
    return timers;
  }
  // Counting objects collects the garbage first.
  const kept = () => ({
    objects: queryObjects(RunningCall) + queryObjects(CallRoom),
    heap: process.memoryUsage().heapUsed,
  });
  const timersBefore = await settledAfter(100);
  const before = kept();
  expect(await settledAfter(1000)).toBeLessThanOrEqual(timersBefore + 1);
  // The far end runs on the real clock, and keeps its transactions for 32 s.
  await vi.waitFor(
    () => {
      const { objects, heap } = kept();
      expect(objects).toBe(0);
      expect(heap - before.heap).toBeLessThan(3_000_000);
    },
    { timeout: 90_000, interval: 10_000 },
  );
});
