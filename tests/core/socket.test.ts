import { once } from 'node:events';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { openSocket, startTestServer, type TestServer, type TestTeam } from '../support/server';

let server: TestServer;
let team: TestTeam;
beforeAll(async () => {
  server = await startTestServer();
  team = await server.team();
});
afterAll(() => server.close());

describe('the greeting', () => {
  test('is the bare token or JSON, and what follows at once is answered after ready', async () => {
    const { token, id } = team.agent;
    for (const greeting of [token, JSON.stringify(token), { token, clientId: 'tab-1' }]) {
      const socket = await openSocket(server.url, greeting);
      await socket.flush();
      expect(socket.events[0]).toMatchObject({ type: 'ready', live: [] });
    }
    expect(server.platform.presence.openApps(id)[0]!.clientId).toBe('tab-1');
  });

  test('an unknown token closes with 4401, and an account with no workspace with 4403', async () => {
    for (const greeting of ['', 'guess', '{}', { token: 'guess' }]) {
      expect(await (await openSocket(server.url, greeting)).closed).toBe(4401);
    }
    expect(await (await openSocket(server.url, (await server.register('New')).token)).closed).toBe(4403);
  });

  test('there is no socket at another path', async () => {
    await expect(openSocket(`${server.url}/elsewhere`)).rejects.toThrow('400');
  });
});

describe('requests', () => {
  test('get the same checks and answers as over HTTP', async () => {
    const socket = await team.agent.connect();
    expect(await socket.request('POST /calls/greeting', { body: {} })).toMatchObject({ status: 403 });
    const overHttp = await team.agent.send('POST', '/calls', { remote: 5 });
    expect(await socket.request('POST /calls', { body: { remote: 5 } })).toMatchObject({
      status: 400,
      body: overHttp.body,
    });
    expect(await socket.request('POST /calls/:id/actions', { params: { id: 'x' } })).toMatchObject({ status: 404 });
  });

  test.each(['GET /me', 'constructor', ''])('"%s" is not offered', async (route) => {
    expect(await (await team.agent.connect()).request(route)).toMatchObject({ status: 404 });
  });

  test('generated ones are each answered, and never with a server error', async () => {
    const socket = await team.agent.connect();
    const routes = fc.constantFrom(
      'POST /calls',
      'POST /calls/:id/actions',
      'POST /calls/:id/media',
      'POST /calls/drafts',
    );
    const params = fc.oneof(fc.record({ id: fc.uuid() }), fc.dictionary(fc.string(), fc.jsonValue()));
    const requests = fc.sample(fc.tuple(routes, params, fc.jsonValue()), { seed: 1, numRuns: 400 });
    const replies = await Promise.all(
      requests.map(([route, given, body]) => socket.request(route, { params: given, body })),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe('limits', () => {
  test('a burst of 200 large messages passes', async () => {
    const socket = await team.agent.connect();
    for (let count = 0; count < 200; count++) socket.send({ type: 'ping', padding: 'x'.repeat(20_000) });
    await expect.poll(() => socket.events.filter(({ type }) => type === 'pong')).toHaveLength(200);
  });

  test.each([
    ['an oversized message', 1009, ['x'.repeat(70_000)]],
    ['a message that is not understood', 1008, ['{"type":"other"}']],
    ['a flood', 1008, Array(5000).fill('{"type":"ping"}')],
  ])('%s closes that socket alone', async (_title, code, messages) => {
    const [socket, other] = [await team.agent.connect(), await team.agent.connect()];
    messages.forEach((message) => socket.send(message));
    expect(await socket.closed).toBe(code);
    await other.flush();
  });
});

describe('presence', () => {
  test('connecting changes whether the app is reachable, and never the chosen status', async () => {
    const { manager, agent, workspace } = await server.team();
    const watcher = await manager.connect();
    const seen = async () => (await watcher.next('member.status', ({ member }) => member.id === agent.id)).member;
    const [first, second] = [await agent.connect('one'), await agent.connect('two')];
    expect(await seen()).toMatchObject({ status: 'available', appReachable: true });
    server.platform.presence.setOnCall(workspace.id, agent.id, 'call', true);
    expect(await seen()).toMatchObject({ status: 'on_call', chosenStatus: 'available' });
    await first.close();
    server.platform.presence.setOnCall(workspace.id, agent.id, 'call', false);
    expect(await seen()).toMatchObject({ status: 'available', appReachable: true });
    await second.close();
    expect(await seen()).toMatchObject({ status: 'available', appReachable: false });
  });

  test('a peer that has gone silent is dropped, as is one that never greets, while an idle one stays', async () => {
    const { agent, manager } = await server.team();
    const [idle, mute] = [await manager.connect(), await openSocket(server.url)];
    const dead = new WebSocket(`${server.url.replace('http', 'ws')}/events`, { autoPong: false });
    await once(dead, 'open');
    dead.send(agent.token);
    await Promise.all([once(dead, 'close'), mute.closed]);
    await expect.poll(() => server.platform.presence.openApps(agent.id)).toEqual([]);
    await idle.flush();
  });
});
