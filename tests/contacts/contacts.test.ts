import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { messages } from '@/server/messages/tables';
import { activeNumber, CALLER, everyPage, idsIn, listedSupply, missedCall, takenCall } from '../support/history';
import { type Json, startTestServer, type TestMember, type TestServer } from '../support/server';

let server: TestServer;
let admin: TestMember, a: TestMember, b: TestMember;
let line: Json;

beforeAll(async () => {
  server = await startTestServer({ supply: listedSupply() });
});
afterAll(() => server.close());
beforeEach(async () => {
  const team = await server.team();
  admin = team.admin;
  [a, b] = team.agents as [TestMember, TestMember];
  line = await activeNumber(admin, [a]);
});

/** A call with a note, and a text, from a number that is no contact's yet. */
async function strangerHistory() {
  const call = takenCall(line, a);
  await server.callLog.store([call]);
  const note = await a.post('/notes', { callId: call.id, text: 'Wants a quote' });
  const text = { direction: 'in', body: 'Hello', segments: 1, state: 'received', createdAt: new Date() } as const;
  const [message] = await server.platform.db
    .insert(messages)
    .values({ ...text, workspaceId: line.workspaceId, numberId: line.id, remote: CALLER })
    .returning();
  return { call, note, message: message! };
}

describe('a contact', () => {
  test('is saved clean, and a change leaves its other fields alone', async () => {
    const typed = { name: ' Customer A ', phones: ['07700 900123', '', CALLER], email: '', tags: ['VIP', 'vip', ''] };
    const contact = await a.post('/contacts', { ...typed, ownerId: b.id });
    expect(contact).toMatchObject({ name: 'Customer A', phones: [CALLER], email: null, tags: ['VIP'], stage: 'lead' });
    const changed = await b.patch(`/contacts/${contact.id}`, { stage: 'customer' });
    expect(changed).toEqual({ ...contact, stage: 'customer', updatedAt: expect.any(String) });
  });

  test('is refused with the field at fault', async () => {
    const stranger = (await server.team({ agents: 0 })).admin;
    for (const bad of [{ name: ' ' }, { phones: ['12345'] }, { email: 'nobody' }, { ownerId: stranger.id }]) {
      const { status, body } = await a.send('POST', '/contacts', { name: 'Customer A', ...bad });
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(bad)]);
    }
    expect((await a.get('/contacts')).items).toEqual([]);
  });

  test("is unknown to another workspace, and never matches that workspace's calls", async () => {
    const stranger = (await server.team({ agents: 0 })).admin;
    const { id } = await stranger.post('/contacts', { name: 'Customer A', phones: [CALLER] });
    for (const method of ['GET', 'DELETE']) expect((await admin.send(method, `/contacts/${id}`)).status).toBe(404);
    expect((await admin.send('PATCH', `/contacts/${id}`, { name: 'Mine' })).status).toBe(404);
    expect((await admin.send('POST', '/notes', { contactId: id, text: 'Mine' })).status).toBe(404);
    await server.callLog.store([missedCall(line, [a])]);
    expect((await a.get('/calls')).items[0].contactId).toBeNull();
  });

  test('matches calls by its exact number, and the oldest of two has them', async () => {
    const { id } = await a.post('/contacts', { name: 'Customer A', company: 'Example', phones: [CALLER] });
    await a.post('/contacts', { name: 'Customer B', phones: [CALLER] });
    await server.callLog.store([CALLER, '+447700900124', null].map((remote) => missedCall(line, [a], { remote })));
    expect((await a.get('/calls')).items.map((call: Json) => call.contactName)).toEqual([null, null, 'Customer A']);
    expect(await server.callLog.matchContact(line.workspaceId, CALLER)).toEqual({
      id,
      name: 'Customer A',
      company: 'Example',
    });
  });

  test('gains earlier calls, messages and notes when saved, and an Agent sees only those of their numbers', async () => {
    const { call, note, message } = await strangerHistory();
    const { id } = await a.post('/contacts', { name: 'Customer A' });
    await a.patch(`/contacts/${id}`, { phones: [CALLER] });
    const plain = await admin.post('/notes', { contactId: id, text: 'Prefers mornings' });
    const { items } = await everyPage(a, `/contacts/${id}/timeline?limit=1`);
    expect(idsIn({ items }).sort()).toEqual([plain.id, message.id, note.id, call.id].sort());
    expect(items.map(({ at }) => at)).toEqual(
      items
        .map(({ at }) => at)
        .sort()
        .reverse(),
    );
    expect(idsIn(await b.get(`/contacts/${id}/timeline`))).toEqual([plain.id]);
    expect(idsIn(await b.get('/notes'))).toEqual([plain.id]);
    expect((await b.send('GET', `/notes?callId=${call.id}`)).status).toBe(403);
  });

  test('leaves its calls, messages and call notes unlinked when deleted', async () => {
    const { call, note, message } = await strangerHistory();
    const { id } = await a.post('/contacts', { name: 'Customer A', phones: [CALLER] });
    await a.post('/notes', { contactId: id, text: 'Goes with the contact' });
    await a.delete(`/contacts/${id}`);
    expect(await a.get(`/calls/${call.id}`)).toMatchObject({ contactId: null, contactName: null, remote: CALLER });
    expect((await a.get('/notes')).items).toEqual([note]);
    expect(await server.platform.db.select().from(messages)).toContainEqual(message);
  });
});

test('search ignores case, accents and the spelling of a number', async () => {
  const fields = { name: 'Café Straße', company: 'Øst 100% Ltd', email: 'Orders@example.com', tags: ['Wholesale'] };
  const { id } = await a.post('/contacts', { ...fields, phones: ['+442079460999'] });
  await a.post('/contacts', { name: 'Customer B', phones: ['+12025550142'] });
  const found = async (search: string) => idsIn(await a.get(`/contacts?search=${encodeURIComponent(search)}`));
  for (const search of [
    'cafe',
    'STRASSE café',
    'ost',
    'ca st',
    '%',
    'orders@',
    'wholesale',
    '020 7946',
    '+44 (0)20 79',
    '0044 20 7946',
    '7946-0999',
    'tel:+44-20-7946-0999',
    '٠٢٠٧٩٤٦',
  ]) {
    expect(await found(search), search).toEqual([id]);
  }
  for (const search of ['af', '_', '\\', "cafe' or 1=1", '0208']) expect(await found(search), search).toEqual([]);
});

test('the list runs in order of name across pages', async () => {
  const names = ['alpha', 'Alpha', 'Éclair', 'echo', 'Zulu', '東京'];
  for (const name of names.toReversed()) await a.post('/contacts', { name });
  const { items } = await everyPage(a, '/contacts?limit=1');
  expect(items.map(({ name }) => name.toLowerCase())).toEqual(['alpha', 'alpha', 'echo', 'éclair', 'zulu', '東京']);
});

test('a note holds 2,000 characters, needs a subject, and is stored once however often it is sent', async () => {
  const { id: contactId } = await a.post('/contacts', { name: 'Customer A' });
  for (const bad of [{ contactId, text: 'x'.repeat(2001) }, { contactId, text: ' ' }, { text: 'Adrift' }]) {
    expect((await a.send('POST', '/notes', bad)).status).toBe(400);
  }
  const note = { contactId, text: 'x'.repeat(2000), key: 'once' };
  await Promise.all([a.post('/notes', note), a.post('/notes', note)]);
  expect((await a.get(`/notes?contactId=${contactId}`)).items).toMatchObject([{ authorId: a.id, text: note.text }]);
});
