import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LIMITS, networkOf } from '@/server/accounts/limits';
import { hashSecret, verifySecret } from '@/server/accounts/secrets';
import { accounts, devices, links } from '@/server/accounts/tables';
import { createLog } from '@/server/log';
import {
  apiClient,
  manualClock,
  PASSWORD,
  startTestServer,
  type TestServer,
  tokenIn,
  uniqueEmail,
} from '../support/server';

const HOUR = 3_600_000;
const clock = manualClock();
const logged: string[] = [];
const mail = { configured: true, send: async () => {} };
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock, mail, log: createLog('debug', { write: (line) => void logged.push(line) }) });
});
afterAll(() => server.close());

const login = (email: string, password: string, from?: string) =>
  server.api.send('POST', '/auth/login', { email, password }, from ? { 'x-forwarded-for': from } : {});
const lettersTo = (email: string) => server.letters.filter(({ to, subject }) => to === email && /Reset/.test(subject));

async function resetToken(email: string) {
  const before = lettersTo(email).length;
  await server.api.post('/auth/forgot', { email });
  await expect.poll(() => lettersTo(email)).toHaveLength(before + 1);
  return tokenIn(lettersTo(email).at(-1)!.text);
}

describe('registering and signing in', () => {
  test('the same token goes on working once there is a workspace', async () => {
    const account = await server.register('Admin');
    expect(await account.get('/session')).toMatchObject({ account: { name: 'Admin' }, member: null, workspace: null });
    expect((await account.send('GET', '/me')).body.error.code).toBe('no_workspace');
    const created = await account.send('POST', '/workspaces', { name: ' Example Ltd ', defaultCountry: 'gb' });
    expect(created).toMatchObject({
      status: 201,
      body: { name: 'Example Ltd', defaultCountry: 'GB', timeZone: 'Europe/London' },
    });
    expect(await account.get('/me')).toMatchObject({ id: created.body.ownerId, role: 'admin', status: 'available' });
  });

  test('two requests at once make one workspace', async () => {
    const account = await server.register('Admin');
    const create = () => account.send('POST', '/workspaces', { name: 'Example Ltd', defaultCountry: 'US' });
    expect((await Promise.all([create(), create()])).map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('an e-mail is one account however it is typed', async () => {
    const { email } = await server.register('Agent A');
    const typed = ` ${email.toUpperCase()} `;
    expect((await login(typed, PASSWORD)).status).toBe(200);
    const again = await server.api.send('POST', '/auth/register', { name: 'B', email: typed, password: PASSWORD });
    expect(again).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  test('a wrong password and an unknown e-mail get the same answer', async () => {
    const { email } = await server.register('Agent A');
    const [known, unknown] = [await login(email, 'wrong'), await login(uniqueEmail(), 'wrong')];
    expect(known.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('passwords are salted, slow, and blind to how an accent was composed', async () => {
    const hash = await hashSecret('caf\u00e9 au lait');
    expect(hash).toMatch(/^scrypt\$15\$/);
    expect(await hashSecret('caf\u00e9 au lait')).not.toBe(hash);
    expect(await verifySecret('cafe\u0301 au lait', hash)).toBe(true);
    expect(await verifySecret('cafe au lait', hash)).toBe(false);
  });

  test('no password or token is stored or logged, even when a query fails', async () => {
    const account = await server.register('Agent A');
    const secrets = [PASSWORD, account.token, await resetToken(account.email)];
    const { db, log } = server.platform;
    const duplicate = db.insert(accounts).values({ email: account.email, name: 'A', passwordHash: PASSWORD });
    await duplicate.catch((err) => log.error({ err }, 'Refused'));
    expect(logged.at(-1)).toContain('23505');
    const stored = await Promise.all([accounts, devices, links].map((table) => db.select().from(table)));
    for (const secret of secrets) expect(JSON.stringify([stored, logged])).not.toContain(secret);
  });
});

describe('devices', () => {
  test('one device signs another out, and its socket closes', async () => {
    const { agent } = await server.team();
    const phone = await server.login(agent.email);
    const [kept, ended] = [await agent.connect(), await phone.connect()];
    const { items } = await phone.get('/me/devices');
    expect(items).toHaveLength(2);
    await agent.delete(`/me/devices/${items.find(({ current }) => current).id}`);
    expect(await ended.closed).toBe(4401);
    expect((await phone.send('GET', '/me')).status).toBe(401);
    await kept.next('changed', ({ topic }) => topic === 'devices');
    await agent.post('/auth/logout');
    expect(await kept.closed).toBe(4401);
  });

  test('a device is named after its browser', async () => {
    const { email } = await server.register('Agent A');
    const headers = { 'user-agent': 'Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/140.0 Safari/537.36' };
    const { body } = await server.api.send('POST', '/auth/login', { email, password: PASSWORD }, headers);
    const { items } = await apiClient(server.url, body.token).get('/me/devices');
    expect(items.find(({ current }) => current).name).toBe('Chrome on Windows');
  });

  test('a sign-in lasts while it is used, and lapses after half a year without', async () => {
    const { admin, agent, manager } = await server.team();
    const socket = await agent.connect();
    const { office } = server.platform.directory;
    const { workspaceId } = await agent.get('/me');
    const lastSeen = async () => (await manager.get('/me/devices')).items[0].lastSeenAt;
    await clock.jump(HOUR);
    await expect.poll(lastSeen).toBe(new Date(clock.now()).toISOString());

    await clock.jump(181 * 24 * HOUR);
    await expect.poll(() => office(workspaceId)!.members.get(admin.id)!.devices).toEqual([]);
    expect((await manager.send('GET', '/me')).status).toBe(200);
    // An app that only holds its socket open is in use too.
    await socket.flush();
    expect((await agent.send('GET', '/me')).status).toBe(200);
  });
});

describe('a forgotten password', () => {
  test('the link sets a new one, once, and signs every device out', async () => {
    const { agent } = await server.team();
    const socket = await agent.connect();
    const [earlier, token] = [await resetToken(agent.email), await resetToken(agent.email)];
    expect(lettersTo(agent.email)[1]!.text).toContain(`${server.url}/app/reset?token=`);
    const reset = (used: string) => server.api.send('POST', '/auth/reset', { token: used, password: 'a new password' });
    expect((await Promise.all([reset(token), reset(token)])).map(({ status }) => status).sort()).toEqual([204, 400]);
    expect((await reset(earlier)).body.error.code).toBe('invalid_link');
    expect(await socket.closed).toBe(4401);
    expect((await agent.send('GET', '/me')).status).toBe(401);
    expect((await login(agent.email, PASSWORD)).status).toBe(401);
    expect((await login(agent.email, 'a new password')).status).toBe(200);
  });

  test('the link lapses after an hour, and is no invitation', async () => {
    const token = await resetToken((await server.register('Agent A')).email);
    expect((await server.api.send('POST', '/auth/invitation', { token })).status).toBe(400);
    await clock.jump(HOUR + 1);
    expect((await server.api.send('POST', '/auth/reset', { token, password: 'a new password' })).status).toBe(400);
  });

  test('the answer never tells whether a letter went, and a mailbox is not flooded', async () => {
    const [{ email }, unknown] = [await server.register('Agent A'), uniqueEmail()];
    for (const asked of [unknown, ...Array(LIMITS.resetMailsPerEmail + 5).fill(email)]) {
      expect((await server.api.send('POST', '/auth/forgot', { email: asked })).status).toBe(204);
    }
    await resetToken((await server.register('Agent B')).email);
    await expect.poll(() => lettersTo(email)).toHaveLength(LIMITS.resetMailsPerEmail);
    expect(lettersTo(unknown)).toEqual([]);
  });
});

describe('rate limits', () => {
  const guesses = (email: string, from: (index: number) => string, count = LIMITS.wrongPasswordsAtOneAddress) =>
    Promise.all(Array.from({ length: count }, async (_, index) => (await login(email, 'wrong', from(index))).status));

  test('guessing is stopped for that client alone, also when the guesses come at once', async () => {
    const [{ email }, colleague] = [await server.register('Agent A'), await server.register('Agent B')];
    const statuses = await guesses(email, () => '192.0.2.1', 30);
    expect(statuses.filter((status) => status === 401)).toHaveLength(LIMITS.wrongPasswordsAtOneAddress);
    expect((await login(email, PASSWORD, '192.0.2.1')).body.error.code).toBe('rate_limited');
    expect((await login(email, PASSWORD, '192.0.2.2')).status).toBe(200);
    expect((await login(colleague.email, PASSWORD, '192.0.2.1')).status).toBe(200);
    await clock.jump(HOUR / 4);
    expect((await login(email, PASSWORD, '192.0.2.1')).status).toBe(200);
  });

  test('only the address that the proxy added counts', async () => {
    const email = uniqueEmail();
    await guesses(email, (index) => `198.51.100.${index}, 192.0.2.3`);
    expect((await login(email, 'wrong', '198.51.100.99, 192.0.2.3')).status).toBe(429);
  });

  test('guesses from many addresses lock the account until its owner resets the password', async () => {
    const { email } = await server.register('Agent A');
    await guesses(email, (index) => `203.0.113.${index}`, LIMITS.wrongPasswordsPerEmail);
    expect((await login(email, PASSWORD, '192.0.2.4')).status).toBe(429);
    await server.api.post('/auth/reset', { token: await resetToken(email), password: PASSWORD });
    expect((await login(email, PASSWORD, '192.0.2.4')).status).toBe(200);
  });

  test('right passwords are not counted', async () => {
    const { email } = await server.register('Agent A');
    for (let count = 0; count < 25; count++) expect((await login(email, PASSWORD, '192.0.2.5')).status).toBe(200);
  });

  test('an IPv6 network counts as one address, however it is written', () => {
    expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
    const groups = fc.array(fc.constantFrom('0', '1', 'db8', 'ffff'), { minLength: 8, maxLength: 8 });
    const property = fc.property(groups, (full) => {
      const shortened = new URL(`http://[${full.join(':')}]`).hostname.slice(1, -1);
      expect(networkOf(shortened)).toBe(full.slice(0, 4).join(':'));
    });
    fc.assert(property, { seed: 1 });
  });
});

test('with sign-up closed, the first account comes from the printed link and the rest by invitation', async ({
  onTestFinished,
}) => {
  const closed = await startTestServer({ env: { OPEN_SIGNUP: 'false' } });
  onTestFinished(closed.close);
  await expect(closed.register('Stranger')).rejects.toThrow('signup_closed');
  await expect(closed.register('Stranger', undefined, 'guessed')).rejects.toThrow('invalid_link');
  const { admin, agent } = await closed.team();
  await expect(closed.register('Late', undefined, tokenIn(closed.firstAccountLink!))).rejects.toThrow('invalid_link');

  await admin.delete(`/members/${agent.id}`);
  const former = await closed.login(agent.email);
  expect((await former.send('POST', '/workspaces', { name: 'Own', defaultCountry: 'GB' })).status).toBe(403);
});
