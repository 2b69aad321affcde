import { existsSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startNumbers } from '@/server/numbers';
import { activeNumber, everyPage, idsIn, listedSupply, writeAudio } from '../support/history';
import { startTestServer, type TestMember, type TestServer } from '../support/server';

const supply = listedSupply();
let server: TestServer;
let admin: TestMember, manager: TestMember, a: TestMember, b: TestMember;

beforeAll(async () => {
  server = await startTestServer({ supply });
});
afterAll(() => server.close());
beforeEach(async () => {
  const team = await server.team();
  ({ admin, manager } = team);
  [a, b] = team.agents as [TestMember, TestMember];
});

async function offered(pattern = ''): Promise<string[]> {
  const { items } = await everyPage(admin, `/numbers/available?country=gb&pattern=${encodeURIComponent(pattern)}`);
  return items.map(({ e164 }) => e164);
}

describe('searching', () => {
  test.each(['020 7946 025', '(020) 7946-025', '+44 20 7946 025', '7946025', '46025*'])('finds %s', async (pattern) => {
    expect(await offered(pattern)).toEqual(Array.from({ length: 10 }, (_, last) => `+44207946025${last}`));
  });

  test('pages through the whole stock, and finds nothing for another area', async () => {
    const all = await offered('020');
    expect([all.length > 100, new Set(all).size]).toEqual([true, all.length]);
    expect(await offered('01632')).toEqual([]);
  });

  test.each(['country=CN', 'country=GB&type=mobile', 'country=GB&pattern=a(b', ''])('refuses "%s"', async (query) => {
    expect((await admin.send('GET', `/numbers/available?${query}`)).status).toBe(400);
  });
});

describe('buying', () => {
  test('goes from provisioning to active, with the buyer assigned and the default routing', async () => {
    const socket = await admin.connect();
    const [e164] = await offered();
    expect(await admin.post('/numbers', { e164 })).toMatchObject({
      state: 'provisioning',
      assignees: [admin.id],
      hours: null,
      recording: false,
      ringStrategy: 'simultaneous',
      forwardMode: 'app_then_phone',
    });
    await socket.next('number.state', ({ number }) => number.state === 'active');
    expect(server.platform.directory.activeNumber(e164!)?.workspaceId).toBe((await admin.get('/me')).workspaceId);
    expect(await offered()).not.toContain(e164);
  });

  test('gives a number to exactly one of several buyers', async () => {
    const rival = (await server.team({ agents: 0 })).admin;
    const [e164] = await offered();
    const answers = await Promise.all(
      [admin, rival, admin, rival].map((buyer) => buyer.send('POST', '/numbers', { e164 })),
    );
    expect(answers.map(({ body }) => body.error?.code ?? 'bought').sort()).toEqual([
      'bought',
      'number_taken',
      'number_taken',
      'number_taken',
    ]);
  });

  test("returns a refusal with the carrier's words, and frees the number", async () => {
    vi.spyOn(supply, 'provision').mockRejectedValueOnce(new Error('Proof of address is needed.'));
    const socket = await admin.connect();
    const [e164] = await offered();
    await admin.post('/numbers', { e164 });
    const { number } = await socket.next('number.state', (event) => event.number.error);
    expect(number).toMatchObject({ state: 'released', error: 'Proof of address is needed.' });
    expect((await admin.get('/numbers')).items).toEqual([]);
    expect((await admin.get('/numbers?state=all')).items).toEqual([number]);
    expect(await offered()).toContain(e164);
  });

  test('refuses a number that the carrier does not offer', async () => {
    expect((await admin.send('POST', '/numbers', { e164: '+442079460999' })).body.error.code).toBe(
      'number_unavailable',
    );
  });

  test('is finished by the next start if it was cut short', async () => {
    vi.spyOn(supply, 'provision').mockReturnValueOnce(new Promise(() => {}));
    const { id } = await admin.post('/numbers', { e164: (await offered())[0] });
    await startNumbers(server.platform, { supply });
    await expect.poll(async () => (await admin.get(`/numbers/${id}`)).state).toBe('active');
  });
});

describe('settings', () => {
  test('are stored and reach routing at once', async () => {
    const { id, e164 } = await activeNumber(admin);
    const settings = {
      label: 'Sales',
      assignees: [a.id, b.id],
      ringStrategy: 'round_robin',
      forwardMode: 'phone',
      recording: true,
      hours: { tz: 'Europe/London', days: [{ dow: 5, open: '22:00', close: '06:00' }] },
    };
    expect(await admin.patch(`/numbers/${id}`, settings)).toMatchObject(settings);
    expect(await admin.patch(`/numbers/${id}`, {})).toMatchObject(settings);
    expect(server.platform.directory.activeNumber(e164)).toMatchObject(settings);
  });

  test('refuse bad hours and strangers, and change nothing', async () => {
    const number = await activeNumber(admin);
    for (const bad of [
      { hours: { tz: 'London', days: [] } },
      { hours: { tz: 'UTC', days: [{ dow: 7, open: '09:00', close: '17:00' }] } },
      { hours: { tz: 'UTC', days: [{ dow: 1, open: '9am', close: '25:00' }] } },
      { assignees: [randomUUID()] },
    ]) {
      expect((await admin.send('PATCH', `/numbers/${number.id}`, { label: 'New', ...bad })).status).toBe(400);
    }
    expect(await admin.get(`/numbers/${number.id}`)).toEqual(number);
  });

  test('let a Manager swap one assignee for another, and nothing more', async () => {
    const path = `/numbers/${(await activeNumber(admin, [admin, a])).id}`;
    for (const change of [
      { assignees: [a.id] },
      { assignees: [a.id, a.id] },
      { assignees: [admin.id, a.id, b.id] },
      { assignees: [manager.id, b.id] },
      { label: 'Mine' },
      { assignees: [admin.id, b.id], recording: true },
    ]) {
      expect((await manager.send('PATCH', path, change)).status).toBe(403);
    }
    const socket = await a.connect();
    expect((await manager.patch(path, { assignees: [admin.id, b.id] })).assignees).toEqual([admin.id, b.id]);
    await socket.next('number.state');
    expect((await a.get('/numbers')).items).toEqual([]);
  });

  test('keep one greeting, which assignees can hear and an Admin can remove', async () => {
    const { id } = await activeNumber(admin, [a]);
    const files = [];
    for (const words of ['first', 'second']) {
      const greetingId = randomUUID();
      files.push(await writeAudio(server, 'greeting', greetingId, words));
      await server.numbers.setGreeting(id, greetingId);
    }
    expect(files.map(existsSync)).toEqual([false, true]);
    const { greeting } = await a.post(`/numbers/${id}/greeting/playback`);
    expect(await (await fetch(server.url + greeting)).text()).toBe('second');
    expect((await b.send('GET', `/numbers/${id}/greeting`)).status).toBe(403);
    expect((await admin.delete(`/numbers/${id}/greeting`)).greetingUrl).toBeNull();
    expect(files.map(existsSync)).toEqual([false, false]);
  });
});

test('only Admins buy, release and assign, and Agents see only their own numbers', async () => {
  const [own, other] = [await activeNumber(admin, [a]), await activeNumber(admin, [b])];
  expect(idsIn(await a.get('/numbers'))).toEqual([own.id]);
  expect(idsIn(await manager.get('/numbers'))).toEqual([own.id, other.id]);
  expect((await a.send('PATCH', `/numbers/${own.id}`, { assignees: [b.id] })).status).toBe(403);
  for (const member of [a, manager]) {
    expect((await member.send('POST', '/numbers', { e164: '+442079460299' })).status).toBe(403);
    expect((await member.send('DELETE', `/numbers/${own.id}`)).status).toBe(403);
  }
  const stranger = (await server.team({ agents: 0 })).admin;
  expect((await stranger.send('DELETE', `/numbers/${own.id}`)).status).toBe(404);
});

test('a released number stops ringing, stays on record and can be bought again', async () => {
  const { id, e164 } = await activeNumber(admin);
  expect((await admin.delete(`/numbers/${id}`)).state).toBe('released');
  expect((await admin.delete(`/numbers/${id}`)).state).toBe('released');
  expect(server.platform.directory.activeNumber(e164)).toBeUndefined();
  expect((await admin.send('PATCH', `/numbers/${id}`, { label: 'Late' })).status).toBe(409);
  expect((await admin.post('/numbers', { e164 })).id).not.toBe(id);
});

test('sandbox numbers are released by the first start with a real trunk, even if its stock lists them', async () => {
  const { id, e164 } = await activeNumber(admin);
  const settings = { ...server.platform.settings, sandbox: false };
  await startNumbers({ ...server.platform, settings }, { supply });
  expect(await admin.get(`/numbers/${id}`)).toMatchObject({
    state: 'released',
    error: expect.stringMatching(/sandbox/),
  });
  expect(server.platform.directory.activeNumber(e164)).toBeUndefined();
});
