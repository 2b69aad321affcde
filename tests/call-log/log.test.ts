import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { callOf } from '@/server/call-log/record';
import {
  activeNumber,
  CALLER,
  everyPage,
  idsIn,
  listedSupply,
  missedCall,
  takenCall,
  writeAudio,
} from '../support/history';
import { type Json, manualClock, startTestServer, type TestMember, type TestServer } from '../support/server';

const HOUR = 3_600_000;
const clock = manualClock();
let server: TestServer;
let admin: TestMember, manager: TestMember, a: TestMember, b: TestMember;
let line: Json;

beforeAll(async () => {
  server = await startTestServer({ supply: listedSupply(), clock });
});
afterAll(() => server.close());
beforeEach(async () => {
  const team = await server.team();
  ({ admin, manager } = team);
  [a, b] = team.agents as [TestMember, TestMember];
  line = await activeNumber(admin, [a]);
});

const listed = async (member: TestMember, query = '') => idsIn(await member.get(`/calls?${query}`));

describe('the log', () => {
  test('follows a call from ringing to completed, and announces each state once', async () => {
    const states: unknown[] = [];
    const done = takenCall(line, a);
    server.callLog.onStateChange((call, before) => call.id === done.id && states.push([before, call.state]));
    const socket = await a.connect();
    await server.callLog.store([missedCall(line, [a], { id: done.id, state: 'ringing', endedAt: null })]);
    await server.callLog.store([{ ...done, state: 'in_progress', endedAt: null, durationSec: 0 }]);
    await server.callLog.store([done]);
    await server.callLog.store([done, done]);
    expect(states).toEqual([
      [null, 'ringing'],
      ['ringing', 'in_progress'],
      ['in_progress', 'completed'],
    ]);
    await socket.next('call.state', ({ call }) => call.state === 'completed');
    expect((await a.get('/calls')).items).toEqual([callOf(done)]);
    expect((await a.get(`/calls/${done.id}`)).timeline).toEqual(done.timeline);
  });

  test('has four filters, and lists voicemail as missed', async () => {
    const taken = takenCall(line, a);
    const missed = missedCall(line, [a]);
    const voicemail = missedCall(line, [a], { state: 'voicemail', voicemailSec: 5 });
    const unanswered = missedCall(line, [a], { direction: 'outbound', memberId: a.id });
    await server.callLog.store([taken, missed, voicemail, unanswered]);
    for (const member of [a, manager]) {
      expect(await listed(member)).toEqual([unanswered.id, voicemail.id, missed.id, taken.id]);
      expect(await listed(member, 'filter=missed')).toEqual([voicemail.id, missed.id]);
      expect(await listed(member, 'filter=inbound')).toEqual([voicemail.id, missed.id, taken.id]);
      expect(await listed(member, 'filter=outbound')).toEqual([unanswered.id]);
    }
  });

  test('pages through calls of the same instant without a gap or a repeat', async () => {
    const startedAt = new Date().toISOString();
    const all = Array.from({ length: 25 }, (_, n) =>
      n % 2 ? takenCall(line, a, { startedAt }) : missedCall(line, [a], { startedAt }),
    );
    await server.callLog.store(all);
    const expected = all
      .map(({ id }) => id)
      .sort()
      .reverse();
    for (const member of [a, admin]) expect(idsIn(await everyPage(member, '/calls?limit=4'))).toEqual(expected);
    expect((await a.send('GET', '/calls?cursor=nonsense')).status).toBe(400);
  });

  test('shows an Agent only their numbers and the calls that they took', async () => {
    const [hidden, transferred] = [takenCall(line, a), takenCall(line, b)];
    await server.callLog.store([hidden, transferred]);
    expect(await listed(b)).toEqual([transferred.id]);
    expect(await listed(b, `memberId=${a.id}`)).toEqual([]);
    expect(await listed(manager, `memberId=${a.id}`)).toEqual([hidden.id]);
    expect((await b.send('GET', `/calls/${hidden.id}`)).status).toBe(403);
    const stranger = (await server.team({ agents: 0 })).admin;
    expect((await stranger.send('GET', `/calls/${hidden.id}`)).status).toBe(404);
    expect(await listed(stranger, `memberId=${a.id}`)).toEqual([]);
  });

  test('keeps the history of a released number', async () => {
    const call = missedCall(line, []);
    await server.callLog.store([call]);
    await admin.delete(`/numbers/${line.id}`);
    expect(await listed(a)).toEqual([call.id]);
  });

  test('lists a call between colleagues as each of them saw it', async () => {
    const between = { direction: 'outbound', remote: null, memberId: a.id, colleagueId: manager.id } as const;
    const call = missedCall({ ...line, id: null }, [a, manager], between);
    const socket = await manager.connect();
    await server.callLog.store([call]);
    await socket.next('call.missed');
    expect(await listed(a, 'filter=outbound')).toEqual([call.id]);
    expect(await listed(a, 'filter=missed')).toEqual([]);
    expect(await listed(manager, 'filter=missed')).toEqual([call.id]);
    expect(await listed(manager, 'filter=outbound')).toEqual([]);
    expect(await listed(admin)).toEqual([call.id]);
    expect(await listed(b)).toEqual([]);
  });

  test('offers own-phone calls for rating until they are rated', async () => {
    const startedAt = new Date(clock.now()).toISOString();
    const call = takenCall(line, a, { leg: 'phone', startedAt });
    await server.callLog.store([call, takenCall(line, a, { startedAt })]);
    expect(await listed(a, 'filter=unrated')).toEqual([call.id]);
    await a.patch(`/calls/${call.id}`, { rating: 3 });
    expect(await listed(a, 'filter=unrated')).toEqual([]);
  });
});

describe('a missed call', () => {
  test('is told to the members who were rung, or else to the assignees', async () => {
    const [toA, toB] = [await a.connect(), await b.connect()];
    const [rungB, afterHours] = [missedCall(line, [b]), missedCall(line, [], { ending: 'after_hours' })];
    await server.callLog.store([rungB, afterHours]);
    expect((await toB.next('call.missed')).call.id).toBe(rungB.id);
    expect((await toA.next('call.missed')).call.id).toBe(afterHours.id);
  });

  test('shows who returned it, which a call given up at once does not do', async () => {
    const missed = missedCall(line, [a]);
    const withheld = missedCall(line, [a], { remote: null });
    const givenUp = missedCall(line, [a], { direction: 'outbound', memberId: a.id, ending: 'cancelled' });
    await server.callLog.store([missed, withheld, givenUp]);
    expect(await server.callLog.lastMissed(line.workspaceId, [line.id])).toBe(CALLER);
    await server.callLog.store([takenCall(line, a, { direction: 'outbound' })]);
    expect((await a.get(`/calls/${missed.id}`)).returnedBy).toBe(a.id);
    expect(await server.callLog.lastMissed(line.workspaceId, [line.id])).toBeNull();
  });

  test('keeps who first heard its voicemail', async () => {
    const [first, second] = [1, 2].map(() => missedCall(line, [a], { state: 'voicemail', voicemailSec: 4 }));
    await server.callLog.store([first!, second!]);
    const unheard = async () => (await server.callLog.newVoicemail(line.workspaceId, [line.id])).map((m) => m.callId);
    expect(await unheard()).toEqual([first!.id, second!.id]);
    await server.callLog.markHeard(first!.id, a.id);
    expect((await admin.patch(`/calls/${first!.id}`, { voicemailHeard: true })).voicemailHeardBy).toBe(a.id);
    expect(await unheard()).toEqual([second!.id]);
  });
});

describe('a rating', () => {
  test('is a whole number from 1 to 5', async () => {
    const call = takenCall(line, a);
    await server.callLog.store([call]);
    for (const rating of [0, 6, 3.5, '4', null]) {
      expect((await a.send('PATCH', `/calls/${call.id}`, { rating })).status).toBe(400);
    }
  });

  test('outlasts a later write of the call, and can be changed for 24 hours', async () => {
    const call = takenCall(line, a);
    await server.callLog.store([call]);
    await a.patch(`/calls/${call.id}`, { rating: 2, disposition: 'Resolved' });
    await server.callLog.store([call]);
    expect(await a.get(`/calls/${call.id}`)).toMatchObject({ rating: 2, disposition: 'Resolved' });
    await clock.advance(23 * HOUR);
    expect(await a.patch(`/calls/${call.id}`, { rating: 4 })).toMatchObject({ rating: 4, rateable: true });
    await clock.advance(1.1 * HOUR);
    expect((await a.send('PATCH', `/calls/${call.id}`, { rating: 5 })).body.error.code).toBe('rating_locked');
    expect(await a.get(`/calls/${call.id}`)).toMatchObject({ rating: 4, rateable: false });
  });

  test("is not for an Agent who only shares the call's number", async () => {
    const call = takenCall(line, b);
    await server.callLog.store([call]);
    expect((await a.send('PATCH', `/calls/${call.id}`, { rating: 1 })).status).toBe(403);
    expect((await b.patch(`/calls/${call.id}`, { rating: 5 })).rating).toBe(5);
  });
});

describe('a recording', () => {
  const fetched = (path: string, headers = {}) => fetch(server.url + path, { headers });

  async function recordedCall() {
    const call = takenCall(line, a, { recorded: true });
    await writeAudio(server, 'recording', call.id, '0123456789');
    await server.callLog.store([call]);
    return a.get(`/calls/${call.id}`);
  }

  test('is served, in ranges, only to those who may hear it', async () => {
    const { recordingUrl, id } = await recordedCall();
    const as = (member: TestMember, range = 'bytes=2-4') => ({ authorization: `Bearer ${member.token}`, range });
    const part = await fetched(recordingUrl, as(a));
    expect([part.status, part.headers.get('content-type'), await part.text()]).toEqual([206, 'audio/wav', '234']);
    expect((await fetched(recordingUrl, as(a, 'bytes=50-'))).status).toBe(416);
    expect((await fetched(recordingUrl, as(b))).status).toBe(403);
    expect((await fetched(recordingUrl)).status).toBe(401);
    expect((await b.send('POST', `/calls/${id}/playback`)).status).toBe(403);
    expect((await fetched(`/calls/${id}/voicemail`, as(a))).status).toBe(404);
  });

  test('has a link for players that ends with time, and with its holder', async () => {
    const { id } = await recordedCall();
    const { recording, voicemail } = await a.post(`/calls/${id}/playback`);
    expect([await (await fetched(recording)).text(), voicemail]).toEqual(['0123456789', null]);
    expect((await fetched(`${recording}x`)).status).toBe(403);
    await clock.advance(HOUR);
    expect((await fetched(recording)).status).toBe(403);
    const fresh = await a.post(`/calls/${id}/playback`);
    await admin.delete(`/members/${a.id}`);
    expect((await fetched(fresh.recording)).status).toBe(403);
  });

  test('whose file is gone is a 404', async () => {
    const call = takenCall(line, a, { recorded: true });
    await server.callLog.store([call]);
    expect((await a.send('GET', `/calls/${call.id}/recording`)).body.error.code).toBe('not_found');
  });
});
