import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import type { Permit } from '@/server/calls/contract';
import { singleServer } from '@/server/cluster/single';
import { startDialling } from '@/server/dialling';
import { whyBlocked } from '@/server/dialling/destination';
import { createPacer } from '@/server/dialling/pacer';
import { COUNTRIES } from '@/shared/countries';
import { CALLER } from '../support/history';
import { manualClock, startTestServer, type TestServer } from '../support/server';

const MINUTE = 60_000;

describe('the default destinations', () => {
  test.each([
    '+447700900123',
    '+442079460999',
    '+441632960123',
    '+12025550142',
    '+14165550100',
    '+17875550100',
    '+18095550100',
    '+18005550100',
    '+448081570123',
    '+61255509988',
    '+33199001234',
    '+4930231251234',
    '+390612345678',
  ])('include %s', (e164) => expect(whyBlocked(e164, COUNTRIES)).toBeNull());

  test.each([
    ['+19005550100', 'Premium'],
    ['+449098790123', 'Premium'],
    ['+44909879012345', 'Premium'],
    ['+499001234567', 'Premium'],
    ['+33810123456', 'Shared-cost'],
    ['+447012345678', 'Personal'],
    ['+881612345678', 'Satellite'],
    ['+870773123456', 'Satellite'],
    ['+88216123456789', 'Satellite'],
    ['+99912345678', 'no country'],
    ['+18765550100', 'Jamaica'],
    ['+12685550100', 'Antigua'],
    ['+447624123456', 'Isle of Man'],
    ['+447797123456', 'Jersey'],
    ['+44779712345699', 'Jersey'],
    ['+861012345678', 'China'],
  ])('exclude %s', (e164, reason) => expect(whyBlocked(e164, COUNTRIES)).toContain(reason));

  test('let Canada alone reach the toll-free numbers that it shares', () => {
    expect([whyBlocked('+18005550100', ['CA']), whyBlocked('+12025550142', ['CA'])]).toEqual([
      null,
      expect.any(String),
    ]);
  });
});

test('the first legs leave at once, and later ones wait for their second', async () => {
  const pace = createPacer(3);
  const left: number[] = [];
  const began = performance.now();
  const all = Promise.all([0, 1, 2, 3].map((leg) => pace().then(() => left.push(leg))));
  await new Promise(setImmediate);
  expect(left.slice(0, 3)).toEqual([0, 1, 2]);
  await all;
  expect(performance.now() - began).toBeGreaterThan(990);
});

describe('the gate', () => {
  const clock = manualClock(Date.parse('2027-01-06T08:00:00Z'));
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ clock, env: { DIAL_COUNTRIES: 'GB US CN', DIAL_MAX_CONCURRENT: '10' } });
  });
  afterAll(() => server.close());

  async function workspaceWith(policy: object) {
    const { admin, manager, workspace } = await server.team({ agents: 0 });
    await admin.patch('/dialling-policy', policy);
    return { admin, manager, id: workspace.id, admit: () => server.gate.admit(workspace.id, CALLER) };
  }

  test("lets an Admin change the policy, within the operator's limits", async () => {
    const { admin, manager, id } = await workspaceWith({});
    const { policy } = await admin.get('/dialling-policy');
    expect(policy).toEqual({ countries: ['US', 'GB'], concurrentCalls: 10, callMinutes: 240, dailyMinutes: 5000 });
    for (const bad of [{ countries: ['FR'] }, { concurrentCalls: 11 }, { callMinutes: 0 }]) {
      expect((await admin.send('PATCH', '/dialling-policy', bad)).status).toBe(400);
    }
    expect((await manager.send('PATCH', '/dialling-policy', {})).status).toBe(403);
    await admin.patch('/dialling-policy', { countries: ['cn'] });
    expect(server.gate.checkDestination(id, '+861012345678')).toBeNull();
    expect(await server.gate.admit(id, CALLER)).toMatchObject({ code: 'destination_blocked' });
  });

  test('caps the calls at once, and a place that is released twice is freed once', async () => {
    const { admit } = await workspaceWith({ concurrentCalls: 2 });
    const verdicts = await Promise.all([admit(), admit(), admit()]);
    expect(verdicts.map((verdict) => 'code' in verdict)).toEqual([false, false, true]);
    (verdicts[0] as Permit).release();
    (verdicts[0] as Permit).release();
    expect([await admit(), await admit()].map((verdict) => 'code' in verdict)).toEqual([false, true]);
  });

  test('warns once, a minute before the longest call ends', async () => {
    const { admit } = await workspaceWith({ callMinutes: 3 });
    const onCap = vi.fn();
    ((await admit()) as Permit).answered(onCap);
    await clock.advance(2 * MINUTE - 1);
    expect(onCap).not.toHaveBeenCalled();
    await clock.advance(1);
    expect(onCap).toHaveBeenCalledOnce();
    await clock.advance(5 * MINUTE);
    expect(onCap).toHaveBeenCalledOnce();
  });

  test("caps the day's minutes across calls and restarts, until the next day", async () => {
    const { admin, admit, id } = await workspaceWith({ dailyMinutes: 3 });
    const [first, unanswered, second] = (await Promise.all([admit(), admit(), admit()])) as Permit[];
    const onCap = vi.fn();
    first!.answered(onCap);
    await clock.advance(1.5 * MINUTE);
    first!.release();
    unanswered!.release();
    await clock.advance(10 * MINUTE);
    expect([(await admin.get('/dialling-policy')).minutesToday, onCap.mock.calls.length]).toEqual([2, 0]);
    second!.answered(onCap);
    await expect.poll(() => onCap.mock.calls.length).toBe(1);
    expect(await admit()).toMatchObject({ code: 'cap_reached' });

    const afterRestart = async () => {
      const cluster = singleServer(clock);
      const { gate } = await startDialling({ ...server.platform, cluster });
      return gate.admit(id, CALLER).finally(() => cluster.close());
    };
    await expect.poll(afterRestart).toMatchObject({ code: 'cap_reached' });
    await clock.jump(24 * 60 * MINUTE);
    expect(await admit()).not.toHaveProperty('code');
  });
});
