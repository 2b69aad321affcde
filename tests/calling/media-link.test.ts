// Recovery by replacing sessions, against sessions whose packets the test hands out.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openMediaLink } from '@/lib/calling/media-link';

function rig() {
  const state = { now: 0, sessions: [], health: null, tick: null };
  const link = openMediaLink({
    codec: 'g711',
    iceServers: () => [],
    exchange: async (_sdp, codec) => codec,
    createSession() {
      const session = {
        bornAt: state.now,
        alive: false,
        lossPerTick: 0,
        energyPerTick: 0.001,
        reading: { received: 0, lost: 0, spokenEnergy: 0, cellular: false },
        connect: async (exchange) => void (session.codec = await exchange('offer')),
        send: async (track) => void (session.track = track),
        setAudible: (audible) => (session.audible = audible),
        read: async () => ({ ...session.reading }),
        close: () => (session.closed = true),
      };
      state.sessions.push(session);
      return session;
    },
    everyTick(tick) {
      state.tick = tick;
      return () => (state.tick = null);
    },
    now: () => state.now,
    onHealth: (health) => (state.health = health),
    onRetry: () => undefined,
    onWeakNetwork: () => undefined,
    onError(error) {
      throw error;
    },
  });
  const open = () => state.sessions.filter((session) => !session.closed);
  async function pass(ms, stepMs = 100) {
    for (let passed = 0; passed < ms; passed += stepMs) {
      state.now += stepMs;
      for (const session of open().filter(({ alive }) => alive)) {
        session.reading.received += 5 - session.lossPerTick;
        session.reading.lost += session.lossPerTick;
        session.reading.spokenEnergy += session.energyPerTick;
      }
      state.tick?.();
      await new Promise(setImmediate);
    }
  }
  return { link, state, open, pass };
}

async function talking() {
  const call = rig();
  const microphone = { enabled: true };
  call.state.sessions[0].alive = true;
  call.link.setMicrophone(microphone);
  call.link.setAudible(true);
  await call.pass(100);
  return { ...call, microphone, first: call.state.sessions[0] };
}

describe('a media link', () => {
  it('sends and plays nothing until it is told to', async () => {
    const { state, pass } = rig();
    state.sessions[0].alive = true;
    await pass(5000);
    expect(state.sessions).toHaveLength(1);
    expect(state.sessions[0].track).toBeUndefined();
    expect(state.sessions[0].audible).toBe(false);
  });

  it('races a new session after 600 ms of silence, and keeps the first that has packets', async () => {
    const { state, open, pass, first, microphone } = await talking();
    first.alive = false;
    await pass(1700);
    const [, second, third] = state.sessions;
    expect(second.bornAt).toBe(700);
    expect(third.bornAt - second.bornAt).toBeLessThanOrEqual(500);
    expect(open()).toHaveLength(4);
    expect(state.health.audio).toBe('lost');

    third.alive = true;
    await pass(100);
    expect(open()).toEqual([third]);
    expect(third).toMatchObject({ track: microphone, audible: true });
    expect(state.health.audio).toBe('flowing');
  });

  it('keeps the old session when its path comes back first', async () => {
    const { open, pass, first } = await talking();
    first.alive = false;
    await pass(1000);
    first.alive = true;
    await pass(100);
    expect(open()).toEqual([first]);
  });

  it('does not take a page that was frozen for a dead path', async () => {
    const { state, pass } = await talking();
    await pass(60_000, 60_000);
    expect(state.sessions).toHaveLength(1);
  });

  it('backs off in a long outage', async () => {
    const { state, pass, first } = await talking();
    first.alive = false;
    await pass(30_000);
    expect(state.sessions.length).toBeGreaterThan(15);
    expect(state.sessions.length).toBeLessThan(30);
  });

  it.each([
    ['loss', (session) => (session.lossPerTick = 1)],
    ['a cellular network', (session) => (session.reading.cellular = true)],
  ])('changes to Opus on %s, and plays only one session at a time', async (_cause, weaken) => {
    const { state, open, pass, first } = await talking();
    weaken(first);
    await pass(3500);
    const second = state.sessions[1];
    expect(second).toMatchObject({ codec: 'opus', audible: false });
    expect(open()).toEqual([first, second]);
    second.alive = true;
    await pass(100);
    expect(open()).toEqual([second]);
    expect(second.audible).toBe(true);
  });

  it('reports a poor network while loss is heavy', async () => {
    const { state, pass, first } = await talking();
    first.lossPerTick = 1;
    await pass(3500);
    expect(state.health.poorNetwork).toBe(true);
    first.lossPerTick = 0;
    await pass(6500);
    expect(state.health.poorNetwork).toBe(false);
  });

  it('warns of a silent microphone, but not of a muted one or a pause', async () => {
    const { state, pass, first, microphone } = await talking();
    await pass(500);
    first.energyPerTick = 0;
    await pass(10_000);
    expect(state.health.silentMicrophone).toBe(false);
    await pass(11_000);
    expect(state.health.silentMicrophone).toBe(true);
    microphone.enabled = false;
    await pass(30_000);
    expect(state.health.silentMicrophone).toBe(false);
  });

  it('never holds more than five sessions, and none once closed', async () => {
    const step = fc.record({ ms: fc.integer({ min: 1, max: 30 }), pick: fc.nat(), alive: fc.boolean() });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
        const { link, state, open, pass } = await talking();
        for (const { ms, pick, alive } of steps) {
          open()[pick % open().length].alive = alive;
          await pass(ms * 100);
          expect(open().length).toBeLessThanOrEqual(5);
        }
        link.close();
        expect(open()).toEqual([]);
        expect(state.tick).toBeNull();
      }),
      { seed: 11, numRuns: 60 },
    );
  });
});
