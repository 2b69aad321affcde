import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { isPlainlyPrivate } from '@/server/http/private-hosts';
import { fillTemplate, readConnectors } from '@/server/integrations/connectors';
import { integrations } from '@/server/integrations/tables';
import { packageFile } from '@/server/paths';
import { CUSTOMER, missedCall, textingTeam } from '@/tests/messages/rig';
import { scratchFolder } from '@/tests/support/launch';
import { type ApiClient, type Json, startTestServer, type TestServer } from '@/tests/support/server';

const env = { WEBHOOK_ALLOW_PRIVATE: 'true', WEBHOOK_RETRY_SECONDS: '1', LOG_LEVEL: 'silent' };
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env })));
afterAll(() => server.close());

async function receiver(status = 204) {
  const posts: { headers: Json; body: string; at: number }[] = [];
  const listener = createServer(async (request, response) => {
    posts.push({ headers: request.headers, body: await text(request), at: Date.now() });
    response.writeHead(self.status, { location: '/elsewhere' }).end();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  const self = { status, posts, targetUrl: `http://127.0.0.1:${(listener.address() as AddressInfo).port}/hook` };
  return self;
}

const find = async (admin: ApiClient, kind: string) =>
  (await admin.get('/integrations')).items.find((item: Json) => item.kind === kind);

test("a webhook gets its workspace's chosen events, signed", async () => {
  const [team, others, hook] = [await textingTeam(server), await textingTeam(server), await receiver()];
  const events = ['call.missed', 'message.delivered'];
  const { secret } = await team.admin.post('/integrations', { targetUrl: hook.targetUrl, events });
  await server.callLog.store([missedCall(others), missedCall(team)]);
  await expect.poll(() => hook.posts).toHaveLength(1);
  await team.text('Größe "M" 😀');
  await expect.poll(() => hook.posts).toHaveLength(2);
  expect(hook.posts.map(({ body, headers }) => new Webhook(secret).verify(body, headers))).toMatchObject([
    { type: 'call.missed', summary: `Missed call from ${CUSTOMER}`, data: { workspaceId: team.workspace.id } },
    { type: 'message.delivered', data: { body: 'Größe "M" 😀' } },
  ]);
});

test(
  'a failing webhook is retried 3 times with backoff, across a restart, and then shows its error',
  { timeout: 120_000 },
  async () => {
    const hook = await receiver(302);
    const onDisk = { env: { ...env, DATA_DIR: scratchFolder('webhooks') } };
    const first = await startTestServer(onDisk);
    const team = await textingTeam(first);
    await team.admin.post('/integrations', { targetUrl: hook.targetUrl });
    await first.callLog.store([missedCall(team)]);
    await expect.poll(() => hook.posts).not.toEqual([]);
    await first.close();

    const second = await startTestServer(onDisk);
    onTestFinished(second.close);
    const admin = await second.login(team.admin.email);
    const lastError = async () => (await find(admin, 'webhook')).lastError;
    await expect.poll(lastError, { timeout: 60_000, interval: 250 }).toBe('It answered with HTTP status 302.');
    expect(hook.posts.map(({ headers }) => headers['webhook-id'])).toEqual(
      Array(4).fill(hook.posts[0]!.headers['webhook-id']),
    );
    expect(hook.posts[3]!.at - hook.posts[2]!.at).toBeGreaterThan(3000);

    hook.status = 200;
    await second.callLog.store([missedCall(team)]);
    await expect.poll(lastError).toBeNull();
  },
);

test('a loopback target is refused unless the operator allows it', async () => {
  const strict = await startTestServer({ env: { ...env, WEBHOOK_ALLOW_PRIVATE: 'false' } });
  onTestFinished(strict.close);
  const { admin } = await strict.team({ agents: 0 });
  const { targetUrl } = await receiver();
  for (const typed of [targetUrl, targetUrl.replace('127.0.0.1', 'localhost'), targetUrl.replace('http', 'ftp')]) {
    expect((await admin.send('POST', '/integrations', { targetUrl: typed })).body.error.fields).toHaveProperty(
      'targetUrl',
    );
  }
});

test('the address check knows private hosts however they are written', () => {
  const verdicts = (hosts: string) => hosts.split(' ').filter((host) => isPlainlyPrivate(new URL(`http://${host}/`)));
  const inside =
    '127.1 2130706433 0x7f.0.0.1 10.1.2.3 172.31.0.1 192.168.0.9 169.254.1.1 [::1] [::ffff:10.0.0.1] [fd00::1] localhost. crm a.local';
  expect(verdicts(inside).join(' ')).toBe(inside);
  expect(verdicts('example.com 203.0.113.7 [2001:db8::1]')).toEqual([]);
});

test('only Admins of the workspace manage integrations', async () => {
  const [{ admin, manager }, others, { targetUrl }] = [await server.team(), await server.team(), await receiver()];
  const { id } = await admin.post('/integrations', { targetUrl });
  expect((await manager.send('GET', '/integrations')).status).toBe(403);
  expect((await others.admin.send('PATCH', `/integrations/${id}`, { name: 'x' })).status).toBe(404);
  expect((await others.admin.send('DELETE', `/integrations/${id}`)).status).toBe(404);
  expect(await admin.patch(`/integrations/${id}`, { name: 'Orders' })).toMatchObject({ name: 'Orders', targetUrl });
  await admin.delete(`/integrations/${id}`);
  expect(await find(admin, 'webhook')).toBeUndefined();
});

/** Plays the browser: through the vendor's page and our callback, to the link that opens the app. */
async function authorise(admin: ApiClient, choice = 'allow', returnTo = 'website') {
  const { id } = await find(admin, 'crm_connector');
  const { url } = await admin.post(`/integrations/${id}/connect`, { returnTo });
  const code = /name="code" value="([^"]+)"/.exec(await (await fetch(url)).text())![1]!;
  const vendor = await fetch(url, { method: 'POST', body: new URLSearchParams({ code, choice }), redirect: 'manual' });
  const link = (await fetch(vendor.headers.get('location')!, { redirect: 'manual' })).headers.get('location')!;
  return { id, link, body: { answer: new URL(link).searchParams.get('answer') } };
}

test('a connector is linked, gets events, renews its token once, and is disconnected', async () => {
  const crm = server.sandbox!.connector;
  const team = await textingTeam(server);
  const { id, link, body } = await authorise(team.admin, 'allow', 'app');
  expect(link).toMatch(/^cloudphone:\/\/app\/integrations\?answer=/);
  expect(await team.admin.post('/integrations/oauth/finish', body)).toMatchObject({ connected: true, secret: null });
  const stored = async () =>
    (await server.platform.db.select().from(integrations).where(eq(integrations.id, id)))[0]!.sealed;
  expect(Buffer.from((await stored())!, 'base64url').toString()).not.toContain('access');

  crm.expireAccessTokens();
  await server.callLog.store([missedCall(team), missedCall(team), missedCall(team)]);
  await expect
    .poll(crm.events)
    .toEqual(Array(3).fill({ event: 'call.missed', summary: `Missed call from ${CUSTOMER}` }));
  expect(crm.liveGrants()).toBe(1);

  await team.admin.delete(`/integrations/${id}`);
  expect([(await find(team.admin, 'crm_connector')).connected, await stored(), crm.liveGrants()]).toEqual([
    false,
    null,
    0,
  ]);
});

test('a denied, forged or borrowed authorisation links nothing', async () => {
  const [{ admin }, others] = [await server.team(), await server.team()];
  const finish = async (who: ApiClient, body: object) =>
    (await who.send('POST', '/integrations/oauth/finish', body)).body.error;
  expect((await finish(admin, (await authorise(admin, 'deny')).body)).message).toMatch(/was not allowed/);
  expect((await finish(others.admin, (await authorise(admin)).body)).code).toBe('attempt_expired');
  expect((await finish(admin, { answer: 'nonsense' })).code).toBe('attempt_expired');
  expect((await find(admin, 'crm_connector')).connected).toBe(false);
});

test("a template keeps people's text as text", () => {
  const data = { body: '"}, {{type}}', segments: 2 };
  const template = { note: 'Said {{ data.body }}{{data.none}}', list: ['{{data.segments}}', '{{constructor}}', true] };
  expect(fillTemplate(template, { type: 'x', data })).toEqual({ note: `Said ${data.body}`, list: [2, null, true] });
});

test('the documented connector loads, and a bad file names its fault', () => {
  const path = join(scratchFolder('connectors'), 'connectors.json');
  const example = /```json\n(\[[^`]+)```/.exec(readFileSync(packageFile('docs/integrations.md'), 'utf8'))![1]!;
  writeFileSync(path, `\uFEFF${example}`);
  expect(readConnectors(path)).toMatchObject([{ id: 'suitecrm' }]);
  writeFileSync(path, example.replace('"tokenUrl": "https', '"tokenUrl": "'));
  expect(() => readConnectors(path)).toThrow(/CONNECTORS_FILE.*0\.tokenUrl must be an http/);
});
