// What the trunk's tests share: a clock that they wind, a log that they read, and trunks that close after each test.
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import type { IncomingSipCall, SipEvent } from '@/server/carrier/sip/contract';
import { openTrunk, type TrunkOptions } from '@/server/carrier/sip/trunk';

export const BUSINESS = '+442079460100';
export const OUTSIDE = '+442079460999';

export function woundClock() {
  let now = 1_800_000_000_000;
  const timers = new Set<{ at: number; run: () => void }>();
  return {
    now: () => now,
    after(ms: number, run: () => void) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    pending: () => timers.size,
    wind(ms: number) {
      const until = now + ms;
      for (;;) {
        const due = [...timers].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at);
        if (due.length === 0) break;
        now = due[0].at;
        for (const timer of due) if (timer.at === now && timers.delete(timer)) timer.run();
      }
      now = until;
    },
  };
}

/** A call's events, as they come. */
export function recorder() {
  const events: SipEvent[] = [];
  const of = <Type extends SipEvent['type']>(type: Type) =>
    events.filter((event): event is Extract<SipEvent, { type: Type }> => event.type === type);
  return {
    listener: (event: SipEvent) => void events.push(event),
    of,
    /** The kinds of event so far, without the saves. */
    story: () => events.map(({ type }) => type).filter((type) => type !== 'saved'),
    audio: () => of('peer').at(-1)?.peer,
    saved: () => JSON.parse(JSON.stringify(of('saved').at(-1)!.dialog)),
    async until<Type extends SipEvent['type']>(type: Type) {
      await expect.poll(() => of(type).length, { interval: 2, message: `a ${type} event` }).toBeGreaterThan(0);
      return of(type).at(-1)!;
    },
  };
}

export async function testTrunk(options: Omit<TrunkOptions, 'log'> = {}) {
  const logged: { level: number; msg: string }[] = [];
  const log = pino({}, { write: (line) => void logged.push(JSON.parse(line)) });
  const trunk = await openTrunk({ log, ...options });
  const arrived: ({ call: IncomingSipCall } & ReturnType<typeof recorder>)[] = [];
  trunk.onIncoming((call) => {
    const heard = recorder();
    call.listen(heard.listener);
    arrived.push({ call, ...heard });
  });
  onTestFinished(async () => {
    await trunk.close();
    expect(logged.filter(({ level }) => level >= 50)).toEqual([]);
  });
  return {
    trunk,
    arrived,
    logText: () => logged.map(({ msg }) => msg).join('\n'),
    dial(dialling = {}) {
      const heard = recorder();
      return {
        call: trunk.dial({ to: OUTSIDE, from: BUSINESS, rtpPort: 20_000, ...dialling }, heard.listener),
        ...heard,
      };
    },
    async incoming() {
      await expect.poll(() => arrived.length, { interval: 2, message: 'an incoming call' }).toBeGreaterThan(0);
      return arrived.shift()!;
    },
  };
}
