// What a stranger, another site or an ordinary member must not get.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openSocket, startTestServer } from '../support/server';

const CARRIER_PASSWORD = 'carrier-password';
let server, team;
beforeAll(async () => {
  const env = {
    SIP_TRUNK_URI: `sip:user:${CARRIER_PASSWORD}@127.0.0.1:9`,
    SIP_PORT: '0',
    SIP_REGISTER: 'false',
    TURN_URL: 'turn:127.0.0.1:9',
    TURN_SECRET: CARRIER_PASSWORD,
  };
  server = await startTestServer({ env });
  team = await server.team({ agents: 1 });
});
afterAll(() => server.close());

test.each(['GET', 'OPTIONS'])('%s from another origin is granted nothing', async (method) => {
  const headers = {
    origin: 'https://other.example',
    'access-control-request-method': 'GET',
    authorization: `Bearer ${team.admin.token}`,
  };
  const response = await fetch(`${server.url}/me`, { method, headers });
  expect([...response.headers.keys()].filter((name) => name.startsWith('access-control-'))).toEqual([]);
});

test("the socket's URL gives no role, workspace or sign-in", async () => {
  const claims = `role=admin&workspaceId=${team.workspace.id}&token=${team.admin.token}`;
  const socket = await openSocket(server.url, 'no token', `?${claims}`);
  expect(await socket.closed).toBe(4401);
  expect(socket.events).toEqual([]);
});

test("no answer or event holds the carrier's password or the TURN secret", async () => {
  const { admin } = team;
  const reads = ['/server', '/session', '/numbers', '/dialling-policy', '/push', '/threads/summary'].map((path) =>
    admin.get(path),
  );
  const told = JSON.stringify(
    await Promise.all([...reads, admin.post('/calls/token'), admin.connect().then(({ ready }) => ready)]),
  );
  expect(told).toContain('credential');
  expect(told).not.toContain(CARRIER_PASSWORD);
});

test('each installation makes its own secret', async ({ onTestFinished }) => {
  const other = await startTestServer();
  onTestFinished(other.close);
  expect(other.platform.keyFor('media token')).not.toEqual(server.platform.keyFor('media token'));
});
