import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { averageRating, NO_FIGURES, sumFigures } from '@/shared/figures';
import { dateIn } from '@/shared/hours';
import { activeNumber, everyPage, listedSupply, missedCall, takenCall } from '../support/history';
import { type Json, manualClock, startTestServer, type TestMember, type TestServer } from '../support/server';

const HOUR = 3_600_000;
const NOW = Date.parse('2027-03-29T12:00:00Z');
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ supply: listedSupply(), clock: manualClock(NOW) });
});
afterAll(() => server.close());

const ago = (hours: number) => new Date(NOW - hours * HOUR).toISOString();

async function office() {
  const { admin, manager, agents } = await server.team();
  await admin.patch('/workspace', { timeZone: 'Europe/London' });
  const [a, b] = agents as [TestMember, TestMember];
  return { admin, manager, a, b, line: await activeNumber(admin, agents) };
}

test('the average rating has one decimal place, or is a dash', () => {
  expect(averageRating({ ratingSum: 0, ratingCount: 0 })).toBe('—');
  expect(averageRating({ ratingSum: 8, ratingCount: 2 })).toBe('4.0');
  expect(averageRating({ ratingSum: 87, ratingCount: 20 })).toBe('4.4');
});

test('only Managers and Admins see the figures', async () => {
  const { manager, a } = await office();
  expect((await a.send('GET', '/stats')).status).toBe(403);
  const { team, today } = await manager.get('/stats');
  expect([today, team.length, team.at(-1)]).toEqual(['2027-03-29', 7, { date: today, ...NO_FIGURES }]);
});

test('talk time is shared, and a missed call counts once for the team and once for each member rung', async () => {
  const { manager, a, b, line } = await office();
  await manager.get('/stats');
  const startedAt = ago(1);
  const part = (member: TestMember, talkSec: number) => ({ memberId: member.id, talked: talkSec > 0, talkSec });
  const shared = takenCall(line, b, { startedAt, members: [part(a, 20), part(b, 40)] });
  await server.callLog.store([
    shared,
    takenCall(line, a, { startedAt, members: [part(a, 60), part(b, 0)] }),
    missedCall(line, [a, b], { startedAt }),
    missedCall(line, [a], { startedAt, state: 'ringing' }),
    takenCall({ ...line, id: null }, a, { startedAt, direction: 'outbound', remote: null, colleagueId: b.id }),
  ]);
  await a.patch(`/calls/${shared.id}`, { rating: 2 });
  await b.patch(`/calls/${shared.id}`, { rating: 5 });
  const { items, team } = await manager.get('/stats?days=1');
  const day = { date: '2027-03-29', missed: 1, ratingSum: 5, ratingCount: 1 };
  expect(team).toEqual([{ ...day, calls: 3, answered: 2, talkSec: 120 }]);
  expect(items).toContainEqual({ ...day, memberId: a.id, calls: 3, answered: 2, talkSec: 80 });
  expect(items).toContainEqual({ ...day, memberId: b.id, calls: 2, answered: 1, talkSec: 40 });
});

test('the figures equal the log after any mix of writes, ratings and changes of time zone', async () => {
  const { admin, a, b, line } = await office();
  let timeZone = 'Europe/London';
  const step = fc.record({
    hoursAgo: fc.integer({ min: 0, max: 72 }),
    kind: fc.constantFrom('taken', 'placed', 'missed', 'voicemail', 'failed'),
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    zone: fc.option(fc.constantFrom('Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kathmandu'), { freq: 2 }),
  });
  const figuresOf = (call: Json) => ({
    calls: 1,
    answered: Number(call.answeredAt !== null),
    missed: Number(['missed', 'voicemail'].includes(call.state)),
    talkSec: call.durationSec,
    ratingSum: call.rating ?? 0,
    ratingCount: Number(call.rating !== null),
  });

  for (const { hoursAgo, kind, rating, zone } of fc.sample(step, { seed: 7, numRuns: 30 })) {
    const startedAt = ago(hoursAgo);
    const call = {
      taken: takenCall(line, a, { startedAt }),
      placed: takenCall(line, b, { startedAt, direction: 'outbound' }),
      missed: missedCall(line, [a, b], { startedAt }),
      voicemail: missedCall(line, [a], { startedAt, state: 'voicemail', voicemailSec: 3 }),
      failed: missedCall(line, [a], { startedAt, direction: 'outbound', memberId: a.id, state: 'failed' }),
    }[kind];
    await server.callLog.store([{ ...call, state: kind === 'voicemail' ? 'missed' : 'ringing' }]);
    if (rating) await admin.patch(`/calls/${call.id}`, { rating });
    await Promise.all([server.callLog.store([call]), server.callLog.store([call])]);
    if (zone) await admin.patch('/workspace', { timeZone: (timeZone = zone) });

    const { team } = await admin.get('/stats');
    const { items } = await everyPage(admin, '/calls?limit=200');
    for (const { date, ...figures } of team) {
      const thatDay = items.filter((item) => dateIn(timeZone, Date.parse(item.startedAt)) === date);
      expect(figures).toEqual(sumFigures(thatDay.map(figuresOf)));
    }
  }
  const ownLog = await everyPage(admin, `/calls?memberId=${a.id}`);
  expect(sumFigures((await admin.get(`/stats?memberId=${a.id}`)).items).calls).toBe(ownLog.items.length);
});
