// Texts through the API, with the sandbox's SMSC as the carrier.
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { members } from '@/server/accounts/tables';
import { type Json, startTestServer, type TestServer } from '@/tests/support/server';
import { buyNumber } from '@/tests/support/test-app';
import { CUSTOMER, missedCall, textingTeam } from './rig';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { SMS_SEGMENTS_PER_MINUTE: '25' } })));
afterAll(() => server.close());

const smsc = () => server.sandbox!.smsc;
const sentFrom = ({ e164 }: Json) =>
  smsc()
    .texts()
    .filter(({ from }) => from === e164);

test('a text in local form is delivered, and the apps see each state', async () => {
  const { agent, number, text } = await textingTeam(server);
  const socket = await agent.connect();
  const body = `@ £ _ € Ö ${'a'.repeat(150)}`;
  expect(await text(body, { remote: '020 7946 0958' })).toMatchObject({
    remote: CUSTOMER,
    state: 'queued',
    segments: 2,
  });
  await socket.next('message.status', ({ message }) => message.state === 'delivered');
  const states = socket.events
    .filter(({ type }) => type === 'message.status')
    .map(({ message }: Json) => message.state);
  expect(states).toEqual(['queued', 'sent', 'delivered']);
  expect(sentFrom(number)).toMatchObject([{ to: CUSTOMER, body, segments: 2 }]);
});

test('a repeated request sends once, and a burst keeps its order', async () => {
  const { number, text, reaches } = await textingTeam(server);
  const repeats = await Promise.all([1, 2, 3, 4].map(() => text('0', { key: 'same' })));
  expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
  for (let index = 1; index < 9; index++) await text(String(index));
  await reaches(await text('9'), 'delivered');
  expect(
    sentFrom(number)
      .map(({ body }) => body)
      .join(''),
  ).toBe('0123456789');
});

test('a failed text says why, and is retried once however often Retry is pressed', async () => {
  const { agent, number, text, reaches, current } = await textingTeam(server);
  smsc().failTextsTo(CUSTOMER, true);
  const message = await text('Hello');
  await reaches(message, 'failed');
  expect((await current(message)).error).toMatch(/could not deliver/);
  smsc().failTextsTo(CUSTOMER, false);
  await Promise.all([1, 2, 3].map(() => agent.post(`/messages/${message.id}/retry`)));
  await reaches(message, 'delivered');
  expect(sentFrom(number).map(({ state }) => state)).toEqual(['failed', 'delivered']);
});

test('an inbound text is joined, matched, unread until read, and notified to assignees', async () => {
  const { agent, manager, number } = await textingTeam(server);
  const contact = await agent.post('/contacts', { name: 'Customer A', phones: [CUSTOMER] });
  const socket = await agent.connect();
  const body = '😀'.repeat(80);
  await smsc().send({ from: CUSTOMER, to: number.e164, body });
  expect((await socket.next('message.notice')).notice).toMatchObject({
    title: 'Customer A',
    path: `/app/messages/${number.id}/%2B442079460958`,
  });
  const thread = {
    contactName: 'Customer A',
    unread: 1,
    last: { body, segments: 3, state: 'received', contactId: contact.id },
  };
  expect((await agent.get('/threads')).items).toMatchObject([thread]);
  expect(await agent.get('/threads/summary')).toEqual({ unread: 1, link: 'up' });
  await manager.post('/threads/read', { numberId: number.id, remote: CUSTOMER });
  await agent.delete(`/contacts/${contact.id}`);
  expect((await agent.get('/threads')).items).toMatchObject([{ unread: 0, contactId: null, remote: CUSTOMER }]);
});

test('STOP blocks every number of the workspace until START', async () => {
  const { admin, number, text, bodies } = await textingTeam(server);
  const other = await buyNumber(admin);
  async function hears(body: string) {
    await smsc().send({ from: CUSTOMER, to: number.e164, body });
    await expect.poll(bodies).toContain(body);
  }
  await hears('Please do not stop');
  await text('Going on');
  await hears(' Stop. ');
  for (const { id } of [number, other]) {
    const refused = await admin.send('POST', '/messages', { numberId: id, remote: CUSTOMER, body: 'Hello' });
    expect(refused).toMatchObject({ status: 409, body: { error: { code: 'opted_out' } } });
  }
  expect((await admin.get('/threads')).items[0].optedOut).toBe(true);
  await hears('start');
  expect((await text('Welcome back')).state).toBe('queued');
});

test('bad texts are refused with their cause, and nothing is stored', async () => {
  const { admin, number, bodies } = await textingTeam(server);
  const mute = await buyNumber(admin, {}, { type: 'tollfree', sms: false });
  const codeFor = async (change: object) =>
    (await admin.send('POST', '/messages', { numberId: number.id, remote: CUSTOMER, body: 'Hello', ...change })).body
      .error.code;
  expect(await codeFor({ body: ' ' })).toBe('invalid_input');
  expect(await codeFor({ body: 'a'.repeat(1531) })).toBe('invalid_input');
  expect(await codeFor({ remote: '123' })).toBe('invalid_input');
  expect(await codeFor({ remote: '+881612345678', body: '' })).toBe('destination_blocked');
  expect(await codeFor({ numberId: mute.id })).toBe('sms_unsupported');
  expect(await bodies()).toEqual([]);
});

test('the rate limit counts segments, and a refusal uses none', async () => {
  const { text } = await textingTeam(server);
  const long = 'a'.repeat(1530);
  await text(long);
  await text(long);
  await expect(text(long)).rejects.toThrow(/25 SMS segments a minute/);
  expect((await text('Short')).segments).toBe(1);
});

test('only assignees, Managers and Admins of the workspace see a text', async () => {
  const { agents, manager, number, text } = await textingTeam(server);
  const { id } = await text('Private');
  expect((await manager.get('/messages')).items).toHaveLength(1);
  for (const [outsider, status] of [
    [agents[1]!, 403],
    [(await server.team()).admin, 404],
  ] as const) {
    expect((await outsider.get(`/messages?numberId=${number.id}`)).items).toEqual([]);
    expect((await outsider.get('/threads')).items).toEqual([]);
    expect((await outsider.send('GET', `/messages/${id}`)).status).toBe(status);
    expect((await outsider.send('POST', `/messages/${id}/retry`)).status).toBe(status);
    expect(
      (await outsider.send('POST', '/messages', { numberId: number.id, remote: CUSTOMER, body: 'x' })).status,
    ).toBe(status);
  }
});

test('threads and messages page without gaps', async () => {
  const { agent, text } = await textingTeam(server);
  for (const digit of '12345') await text(digit, { remote: `+44207946095${digit}` });
  for (const path of ['/threads', '/messages']) {
    let seen = '';
    for (let cursor = ''; cursor !== null;) {
      const page = await agent.get(`${path}?limit=2&cursor=${cursor}`);
      seen += page.items.map(({ remote }: Json) => remote.at(-1)).join('');
      cursor = page.next;
    }
    expect(seen).toBe('54321');
  }
});

test('a member who chose it gets one text for each forwarded or missed call', async () => {
  const team = await textingTeam(server);
  const { agent, number, workspace } = team;
  const own = '+442079460777';
  await server.platform.db.update(members).set({ forwardPhone: own }).where(eq(members.id, agent.id));
  await server.platform.directory.reload(workspace.id);
  await agent.post('/contacts', { name: 'Customer A', phones: [CUSTOMER] });
  await server.callLog.store([missedCall(team)]);

  await agent.patch('/me', { notifications: { callerText: true } });
  const forwarded = { ...missedCall(team), remote: null };
  server.messages.alerts.forwarded(number, agent.id, { ...forwarded, contact: null } as Json);
  await expect.poll(() => sentFrom(number)).toHaveLength(1);
  await server.callLog.store([forwarded]);
  await server.callLog.store([missedCall(team)]);
  await expect
    .poll(() => sentFrom(number))
    .toMatchObject([
      { to: own, body: expect.stringMatching(/^Call from a withheld number to \+44/) },
      { to: own, body: expect.stringContaining(`Missed call from Customer A, ${CUSTOMER},`) },
    ]);
  expect(await team.bodies()).toEqual([]);
});
