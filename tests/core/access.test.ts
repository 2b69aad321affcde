// Every route and socket event, tried as each role, as another workspace and signed out. The rules are written out
// here by hand, not read from the endpoints, so that a loosened endpoint fails.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { messages } from '@/server/messages/tables';
import { packageFile } from '@/server/paths';
import { endpoints } from '@/shared/api';
import { CALLER, takenCall, writeAudio } from '../support/history';
import { outsidePhone } from '../support/outside-phone';
import {
  type ApiClient,
  type Json,
  openSocket,
  startTestServer,
  type TestMember,
  type TestServer,
  uniqueEmail,
} from '../support/server';
import { openApp } from '../support/test-app';
import { until } from '../support/until';
import { addNumber } from './records';

/** Each may do all that those before it may. `assigned` is an Agent on the number in question; `agent` is not. */
const RANKS = ['signed out', 'account', 'agent', 'assigned', 'manager', 'admin'] as const;
type Rank = (typeof RANKS)[number];

let server: TestServer;
let workspaceId: string;
let people: Record<'agent' | 'assigned' | 'manager' | 'admin' | 'foreign', TestMember>;
let invite: (name: string) => Promise<TestMember>;
/** Ids and texts that must never reach another workspace, and those that must not reach an unassigned Agent either. */
const ours: string[] = [];
const onOurNumbers: string[] = [];

const noted = <Row extends { id: string }>(row: Row, ...lists: string[][]) => (
  lists.forEach((list) => list.push(row.id)),
  row
);

/** Each makes a new record in our workspace, so that no attempt depends on another. */
const make = {
  member: async () => noted(await invite('Agent C'), ours),
  async number() {
    const number = await addNumber(server, workspaceId, [people.assigned.id, people.manager.id, people.admin.id]);
    const greetingId = randomUUID();
    await writeAudio(server, 'greeting', greetingId, 'audio');
    await server.numbers.setGreeting(number.id, greetingId);
    return noted(number, ours, onOurNumbers);
  },
  async call() {
    const call = takenCall(await make.number(), people.assigned, { recorded: true, voicemailSec: 3 });
    await Promise.all((['recording', 'voicemail'] as const).map((kind) => writeAudio(server, kind, call.id, 'audio')));
    await server.callLog.store([call]);
    return noted(call, ours, onOurNumbers);
  },
  async message() {
    const text = { remote: CALLER, direction: 'out', body: 'Hello', segments: 1, state: 'failed' } as const;
    const values = { ...text, workspaceId, numberId: (await make.number()).id, createdAt: new Date() };
    return noted((await server.platform.db.insert(messages).values(values).returning())[0]!, ours, onOurNumbers);
  },
  contact: async () => noted(await people.admin.post('/contacts', { name: 'Customer' }), ours),
  webhook: async () => noted(await people.admin.post('/integrations', { targetUrl: `${server.url}/health` }), ours),
};

interface Attempt {
  /** Fills `:id`. */
  of?: () => Promise<{ id: string }>;
  query?: () => Promise<string> | string;
  body?: (caller: ApiClient) => unknown;
  /** The query or the body names one of our records. */
  namesOurs?: true;
  /** What someone with the right gets, where that is not a 2xx. */
  gets?: number;
}

const offer = async (caller: ApiClient) => {
  const { body } = await caller.send('POST', '/calls/token');
  return { token: body.token ?? '', clientId: 'tab', sessionId: 'one', sdp: 'v=0' };
};
const onNumber = (rest: object): Attempt => ({
  body: async () => ({ numberId: (await make.number()).id, ...rest }),
  namesOurs: true,
});
const nobodys = async () => ({ id: randomUUID() });
const refused = { gets: 400 };

const ROUTES: Record<string, [least: Rank, attempt?: Attempt]> = {
  'GET /health': ['signed out'],
  'GET /server': ['signed out'],
  'POST /auth/register': ['signed out', refused],
  'POST /auth/invitation': ['signed out', refused],
  'POST /auth/login': ['signed out', refused],
  'POST /auth/forgot': ['signed out', { body: () => ({ email: uniqueEmail() }) }],
  'POST /auth/reset': ['signed out', refused],
  'GET /audio': ['signed out', refused],
  'GET /integrations/oauth/callback': ['signed out', refused],

  'POST /auth/logout': ['account'],
  'GET /session': ['account'],
  'POST /workspaces': ['account', refused],
  'GET /me/devices': ['account'],
  // Someone else's device is unknown to everyone.
  'DELETE /me/devices/:id': [
    'account',
    { of: async () => ({ id: (await (await make.member()).get('/session')).deviceId }), gets: 404 },
  ],

  'GET /me': ['agent'],
  'PATCH /me': ['agent'],
  'GET /members': ['agent'],
  'POST /me/phone': ['agent', refused],
  'DELETE /me/phone': ['agent'],
  'PUT /me/pin': ['agent', refused],
  'DELETE /me/pin': ['agent'],
  'GET /push': ['agent'],
  'PUT /push/address': ['agent', { body: () => ({ service: 'fcm', token: randomUUID() }) }],
  'DELETE /push/address': ['agent'],
  'PATCH /workspace': ['admin'],
  'POST /members': ['admin', { body: () => ({ email: uniqueEmail(), role: 'agent' }) }],
  'PATCH /members/:id': ['admin', { of: make.member, body: () => ({ role: 'manager' }) }],
  'DELETE /members/:id': ['admin', { of: make.member }],
  'POST /members/:id/phone': ['admin', { of: make.member, body: () => ({ forwardPhone: '+447400000001' }) }],
  'DELETE /members/:id/phone': ['admin', { of: make.member }],
  'GET /dialling-policy': ['admin'],
  'PATCH /dialling-policy': ['admin'],
  'GET /stats': ['manager'],

  'GET /numbers': ['agent', { query: () => 'state=all' }],
  'GET /numbers/:id': ['assigned', { of: make.number }],
  'GET /numbers/:id/greeting': ['assigned', { of: make.number }],
  'POST /numbers/:id/greeting/playback': ['assigned', { of: make.number }],
  'PATCH /numbers/:id': [
    'manager',
    {
      of: make.number,
      body: async () => ({ assignees: [(await make.member()).id, people.manager.id, people.admin.id] }),
    },
  ],
  'GET /numbers/available': ['admin', { query: () => 'country=US' }],
  'POST /numbers': ['admin', refused],
  'DELETE /numbers/:id': ['admin', { of: make.number }],
  'DELETE /numbers/:id/greeting': ['admin', { of: make.number }],

  'GET /calls': ['agent'],
  'GET /calls/:id': ['assigned', { of: make.call }],
  'PATCH /calls/:id': ['assigned', { of: make.call, body: () => ({ voicemailHeard: true }) }],
  'POST /calls/:id/playback': ['assigned', { of: make.call }],
  'GET /calls/:id/recording': ['assigned', { of: make.call }],
  'GET /calls/:id/voicemail': ['assigned', { of: make.call }],

  'GET /calls/live': ['agent'],
  'POST /calls/token': ['agent'],
  'POST /calls/drafts': ['agent', refused],
  'POST /calls/echo': ['agent'],
  'POST /me/ring-test': ['agent'],
  'POST /calls/emergency': ['agent', { body: () => ({ digits: '999', outcome: 'refused' }) }],
  'POST /calls/colleague': ['agent', { body: async () => ({ memberId: (await make.member()).id }), namesOurs: true }],
  'POST /calls': ['assigned', onNumber({ remote: '+447400000002' })],
  'POST /calls/greeting': ['admin', onNumber({})],
  // A live call belongs to those who are in it, whatever their role: see "a live call" below.
  'POST /calls/:id/media': ['agent', { of: nobodys, body: offer, gets: 404 }],
  'POST /calls/:id/actions': ['agent', { of: nobodys, body: () => ({ action: 'answer' }), gets: 404 }],

  'GET /contacts': ['agent'],
  'POST /contacts': ['agent', { body: () => ({ name: 'Customer' }) }],
  'GET /contacts/:id': ['agent', { of: make.contact }],
  'PATCH /contacts/:id': ['agent', { of: make.contact, body: () => ({ name: 'Changed' }) }],
  'DELETE /contacts/:id': ['agent', { of: make.contact }],
  'GET /contacts/:id/timeline': ['agent', { of: async () => known }],
  'GET /notes': ['agent', { query: () => `contactId=${known.id}` }],
  'POST /notes': [
    'assigned',
    { body: async () => ({ callId: (await make.call()).id, text: 'Note' }), namesOurs: true },
  ],

  'GET /messages': ['agent'],
  'GET /threads': ['agent'],
  'GET /threads/summary': ['agent'],
  'POST /messages': ['assigned', onNumber({ remote: '+447400000003', body: 'Hello' })],
  'GET /messages/:id': ['assigned', { of: make.message }],
  'POST /messages/:id/retry': ['assigned', { of: make.message }],
  // It marks only what the caller may see, and is otherwise a 204 with no effect: see "a live call" below.
  'POST /threads/read': ['agent', { body: onNumber({ remote: CALLER }).body }],

  'GET /integrations': ['admin'],
  'POST /integrations': ['admin', refused],
  'PATCH /integrations/:id': ['admin', { of: make.webhook, body: () => ({ name: 'Changed' }) }],
  'DELETE /integrations/:id': ['admin', { of: make.webhook }],
  'POST /integrations/:id/connect': ['admin', { of: async () => connector }],
  'POST /integrations/oauth/finish': ['admin', refused],
};

/** A contact with a call, a text and a note. */
let known: { id: string };
let connector: { id: string };

beforeAll(async () => {
  server = await startTestServer({ env: { WEBHOOK_ALLOW_PRIVATE: 'true' } });
  const [team, other] = [await server.team(), await server.team({ agents: 0 })];
  people = {
    agent: team.agents[1]!,
    assigned: team.agent,
    manager: team.manager,
    admin: team.admin,
    foreign: other.admin,
  };
  [workspaceId, invite] = [team.workspace.id, team.invite];
  ours.push(workspaceId, team.admin.id, team.agent.id, team.admin.email);
  const [call] = [await make.call(), await make.message()];
  known = noted(await team.admin.post('/contacts', { name: 'Known', phones: [CALLER] }), ours);
  noted(await team.agent.post('/notes', { callId: call.id, text: 'On the call' }), ours, onOurNumbers);
  connector = noted((await team.admin.get('/integrations')).items[0], ours);
});
afterAll(() => server.close());

const leaks = (answer: unknown, secrets: string[]) =>
  secrets.filter((secret) => JSON.stringify(answer).includes(secret));

/** A sign-in of its own each time, since an attempt may end it. */
async function signedInAs(who: Rank | 'foreign'): Promise<ApiClient> {
  if (who === 'signed out') return server.api;
  return who === 'account' ? server.register('New') : server.login(people[who].email);
}

async function attemptAs(who: Rank | 'foreign', route: string, over: 'HTTP' | 'socket') {
  const { of, query, body } = ROUTES[route]![1] ?? {};
  const [method, pattern] = route.split(' ') as [string, string];
  const caller = await signedInAs(who);
  const id = (await of?.())?.id ?? '';
  const input = method === 'GET' ? undefined : ((await body?.(caller)) ?? {});
  let answer: { status: number; body: Json };
  if (over === 'socket') answer = await (await caller.connect()).request(route, { params: { id }, body: input });
  else answer = await caller.send(method, `${pattern.replace(':id', id)}?${(await query?.()) ?? ''}`, input);

  // Leaves the caller free for the next attempt.
  const live = async () => (await caller.send('GET', '/calls/live')).body.items ?? [];
  for (const call of await live()) await caller.post(`/calls/${call.id}/actions`, { action: 'hangup' });
  await expect.poll(live).toEqual([]);
  await caller.send('POST', '/auth/logout');
  return answer;
}

describe('routes', () => {
  test('the table has every route', () => {
    expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(endpoints).sort());
  });

  const cases = Object.keys(ROUTES).flatMap((route) => [
    [route, 'HTTP'] as const,
    ...(endpoints[route] && 'socket' in endpoints[route] ? [[route, 'socket'] as const] : []),
  ]);

  test.each(cases)('%s over %s', async (route, over) => {
    const [least, { of, namesOurs, gets } = {} as Attempt] = ROUTES[route]!;
    const allowed = gets ? `^${gets}$` : '^2';
    // The first two get no socket at all.
    for (const who of RANKS.slice(over === 'socket' ? 2 : 0)) {
      const { status, body } = await attemptAs(who, route, over);
      const refusal = who === 'signed out' ? '401' : who === 'agent' && least === 'assigned' ? '40[34]' : '403';
      const wanted = RANKS.indexOf(who) >= RANKS.indexOf(least) ? allowed : refusal;
      expect.soft(String(status), `as ${who}: ${JSON.stringify(body?.error)}`).toMatch(new RegExp(wanted));
      if (RANKS.indexOf(who) <= RANKS.indexOf('agent'))
        expect.soft(leaks(body, who === 'agent' ? onOurNumbers : ours), `as ${who}`).toEqual([]);
    }
    const { status, body } = await attemptAs('foreign', route, over);
    if (of || namesOurs) expect.soft(status, 'as another workspace').toBe(404);
    expect.soft(leaks(body, ours), 'as another workspace').toEqual([]);
  });
});

describe('a live call', () => {
  /** Who is sent each event when the assigned Agent does everything there is to do. */
  const EVENTS: Record<string, string[]> = {
    'call.ringing': ['assigned'],
    'call.live': ['assigned'],
    'call.missed': ['assigned'],
    'reach.check': ['assigned'],
    'message.notice': ['assigned'],
    'call.state': ['assigned', 'manager', 'admin'],
    'message.status': ['assigned', 'manager', 'admin'],
    'number.state': ['assigned', 'manager', 'admin'],
    emergency: ['admin'],
    'member.status': ['agent', 'assigned', 'manager', 'admin'],
    changed: ['agent', 'assigned', 'manager', 'admin'],
  };
  const ANSWERS = ['ready', 'pong', 'reply'];

  test('the table has every event', () => {
    const declared = readFileSync(packageFile('shared/events.ts'), 'utf8').split('export type ServerEvent')[1]!;
    const types = [...declared.matchAll(/\btype: '([\w.]+)'/g)].map(([, type]) => type);
    expect([...Object.keys(EVENTS), ...ANSWERS].sort()).toEqual(types.sort());
  });

  test('is controlled only by who is in it, and each event reaches only its audience', async ({ onTestFinished }) => {
    const { admin, manager, agent: assigned, agents, workspace } = await server.team();
    const others = { agent: agents[1]!, manager, admin, foreign: people.foreign };
    const app = await openApp(assigned);
    onTestFinished(() => app.close());
    const sockets = { assigned: app.socket, 'signed out': await openSocket(server.url) };
    for (const [who, member] of Object.entries(others)) sockets[who] = await member.connect();
    const number = await addNumber(server, workspace.id, [assigned.id]);
    await admin.patch(`/numbers/${number.id}`, { label: 'Sales' });

    const statuses: unknown[][] = [];
    const phone = outsidePhone(server);
    const call = await phone.dial(number.e164);
    const { id } = await app.rings();
    for (const [who, member] of Object.entries(others)) {
      const tries = [
        ...['answer', 'decline', 'hangup'].map((action) => ['actions', { action }]),
        ['media', await offer(member)],
      ];
      for (const [path, body] of tries)
        await member
          .send('POST', `/calls/${id}/${path}`, body)
          .then(({ status }) => statuses.push([who, path, status]));
      expect((await member.get('/calls/live')).items).toEqual([]);
    }
    expect(statuses.filter(([, , status]) => status !== 403 && status !== 404)).toEqual([]);
    expect((await assigned.get('/calls/live')).items).toMatchObject([{ id, phase: 'ringing' }]);
    call.hangUp();
    await app.reaches('ended');

    await server.sandbox!.smsc.send({ from: CALLER, to: number.e164, body: 'Hello' });
    await app.socket.next('message.notice');
    for (const member of [others.agent, others.foreign])
      await member.send('POST', '/threads/read', { numberId: number.id, remote: CALLER });
    expect(await assigned.get('/threads/summary')).toMatchObject({ unread: 1 });
    await assigned.post('/calls/emergency', { digits: '999', outcome: 'refused' });
    await assigned.post('/contacts', { name: 'Customer' });
    await assigned.patch('/me', { status: 'away' });
    await assigned.post('/me/ring-test');

    const isAboutUs = (event: Json) => event.member?.id !== people.foreign.id;
    const hearers = (type: string) =>
      Object.keys(sockets).filter((who) =>
        sockets[who].events.some((event) => event.type === type && isAboutUs(event)),
      );
    await until(
      () => Object.keys(EVENTS).every((type) => hearers(type).length > 0),
      () => `Not sent: ${Object.keys(EVENTS).filter((type) => hearers(type).length === 0)}`,
    );
    for (const who of ['assigned', ...Object.keys(others)]) await sockets[who].flush();
    for (const [type, audience] of Object.entries(EVENTS))
      expect.soft(hearers(type).sort(), type).toEqual(audience.toSorted());
    expect(leaks(sockets['agent'].events, [id, number.id])).toEqual([]);
    expect(sockets['signed out'].events).toEqual([]);
  });
});
