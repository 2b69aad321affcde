// A workspace with a number, open apps and outside phones, on one server that the file's tests share.
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { freshNumber, outsidePhone } from '../support/outside-phone';
import { startTestServer } from '../support/server';
import { buyNumber, openApp } from '../support/test-app';
import { TONES } from '../support/tone';

/** `expect.poll` can't tell which of several concurrent tests it is in. */
export const eventually = (check, timeout = 15_000) => vi.waitFor(check, { timeout, interval: 50 });

export function sharedServer(env = {}) {
  const shared = { server: null as any };
  beforeAll(
    async () => void (shared.server = await startTestServer({ env: { SIP_CALLS_PER_SECOND: '1000', ...env } })),
  );
  afterAll(() => shared.server.close());
  return shared;
}

// Tests that run side by side would otherwise all pick the first number on offer.
let buying: Promise<unknown> = Promise.resolve();

/** Agent A is the number's only assignee, unless `settings` gives others. */
export async function office(server, settings: any = {}, finished = onTestFinished) {
  const team = await server.team();
  const [a, b] = team.agents;
  const { both, ...rest } = settings;
  const assignees = both ? [a.id, b.id] : [a.id];
  const number: any = await (buying = buying.then(() => buyNumber(team.admin, { assignees, ...rest })));
  const closing = <Thing extends { close(): unknown }>(thing: Thing) => (finished(() => void thing.close()), thing);
  const phone = (tone = TONES.caller) => closing(outsidePhone(server, freshNumber(), { tone }));
  const app = async (member, options = {}) =>
    closing(await openApp(member, { tone: member === b ? TONES.colleague : TONES.agent, ...options }));

  return {
    ...team,
    a,
    b,
    number,
    phone,
    app,
    /** Verifies a new phone for the member, as a person would. */
    async ownPhone(member, tone = TONES.other) {
      const own = phone(tone);
      const { code } = await member.post('/me/phone', { forwardPhone: own.number });
      const check = (await own.rings()).answer();
      await check.press(code);
      await eventually(async () => expect((await member.get('/me')).forwardPhone).toBe(own.number));
      check.hangUp();
      return own;
    },
    /** A call from outside that Agent A has taken in the app. */
    async talking() {
      const agentApp = await app(a);
      const caller = await phone().dial(number.e164);
      const { id } = await agentApp.accept();
      await talk(caller, TONES.caller, agentApp, TONES.agent);
      return { agentApp, caller, id };
    },
    /** Waits until the log's newest call matches, and gives it with its timeline. */
    async logged(expected) {
      const newest = async () => (await team.admin.get('/calls')).items[0];
      await eventually(async () => expect(await newest()).toMatchObject(expected));
      return team.admin.get(`/calls/${(await newest()).id}`);
    },
  };
}

/** Each end hears the other's tone. */
export const talk = (one, oneTone, other, otherTone) => Promise.all([one.hears(otherTone), other.hears(oneTone)]);
