import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { isLocal } from '@/server/sandbox/local-only';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const UPGRADE = {
  connection: 'Upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': Buffer.alloc(16).toString('base64'),
};

const status = (path: string, headers: Record<string, string>) =>
  new Promise((resolve, reject) => {
    request(server.url + path, { headers, agent: false })
      .on('response', (response) => resolve(response.resume().statusCode))
      .on('upgrade', (response, socket) => (socket.destroy(), resolve(response.statusCode)))
      .on('error', reject)
      .end();
  });

const statuses = (headers: Record<string, string>) =>
  Promise.all([
    status('/sandbox', headers),
    status('/sandbox/main.js', headers),
    status('/sandbox/socket', { ...UPGRADE, ...headers }),
  ]);

test('the local machine gets the page and its socket', async () => {
  expect(await statuses({ origin: server.url })).toEqual([200, 200, 101]);
  expect(await statuses({ host: 'localhost:8080', origin: 'http://localhost:8080' })).toEqual([200, 200, 101]);
});

test.each<Record<string, string>>([
  { host: 'phone.example.com' },
  { host: 'localhost.example.com' },
  { origin: 'https://example.com' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  { 'x-forwarded-for': '127.0.0.1' },
  { 'x-real-ip': '192.0.2.1' },
  { forwarded: 'for=192.0.2.1' },
])('%o is refused', async (headers) => {
  expect(await statuses(headers)).toEqual([403, 403, 403]);
});

test('only a loopback peer is local', () => {
  const from = (remoteAddress?: string) =>
    isLocal({ socket: { remoteAddress }, headers: { host: 'localhost' } } as never);
  expect(['127.0.0.1', '::1', '::ffff:127.0.0.1'].map(from)).toEqual([true, true, true]);
  expect(['192.0.2.1', '::ffff:192.0.2.1', '2001:db8::1', undefined].filter(from)).toEqual([]);
});

test('a bad command is explained, and the socket stays open', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/sandbox/socket`);
  const problems: string[] = [];
  socket.on('message', (data) => problems.push(...[JSON.parse(String(data)).message ?? []].flat()));
  await once(socket, 'open');
  socket.send('{');
  socket.send(JSON.stringify({ type: 'open', phone: '0123', behaviour: 'rings' }));
  await expect.poll(() => problems).toEqual([expect.any(String), expect.stringContaining('country code')]);
});
