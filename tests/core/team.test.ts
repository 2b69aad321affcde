import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  apiClient,
  manualClock,
  PASSWORD,
  startTestServer,
  type TestServer,
  tokenIn,
  uniqueEmail,
} from '../support/server';
import { addNumber } from './records';

const clock = manualClock();
let mailWorks = true;
const mail = { configured: true, send: () => (mailWorks ? Promise.resolve() : Promise.reject(new Error('Refused'))) };
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock, mail, env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

async function invited(admin, email = uniqueEmail()) {
  const member = await admin.post('/members', { email, role: 'manager' });
  return { member, email, token: tokenIn(server.letters.at(-1)!.text) };
}

describe('invitations', () => {
  test('the mailed link lets that e-mail join, once, in the role given', async () => {
    const { admin, workspace } = await server.team();
    const { member, email, token } = await invited(admin);
    expect(member).toMatchObject({ active: false, role: 'manager', invitationLink: null, extension: 105 });
    expect(await server.api.post('/auth/invitation', { token })).toEqual({
      email,
      workspaceName: 'Example Ltd',
      hasAccount: false,
    });
    await expect(server.register('Other', admin.email, token)).rejects.toThrow(`is for ${email}`);
    const joined = await server.register('Manager B', email, token);
    expect(await joined.get('/me')).toMatchObject({
      id: member.id,
      workspaceId: workspace.id,
      name: 'Manager B',
      active: true,
    });
    await expect(server.register('Again', email, token)).rejects.toThrow('invalid_link');
  });

  test('someone who has an account joins by signing in, and nobody else can use their link', async () => {
    const { admin } = await server.team();
    const [account, other] = [await server.register('Agent C'), await server.register('Agent D')];
    const { member, token: invitation } = await invited(admin, account.email);
    const login = ({ email }) => server.api.send('POST', '/auth/login', { email, password: PASSWORD, invitation });
    expect((await login(other)).status).toBe(400);
    expect(await apiClient(server.url, (await login(account)).body.token).get('/me')).toMatchObject({ id: member.id });
    expect(await account.get('/me')).toMatchObject({ id: member.id });
  });

  test('an e-mail that belongs to a member, or is already invited, is rejected', async () => {
    const { admin, agent } = await server.team();
    for (const email of [agent.email.toUpperCase(), (await invited(admin)).email]) {
      const answer = await admin.send('POST', '/members', { email, role: 'agent' });
      expect(answer).toMatchObject({ status: 409, body: { error: { code: 'already_member' } } });
    }
  });

  test('a withdrawn or expired invitation is dead, and can be sent afresh', async () => {
    const { admin } = await server.team();
    const [withdrawn, expired] = [await invited(admin), await invited(admin)];
    await admin.delete(`/members/${withdrawn.member.id}`);
    await expect(server.register('A', withdrawn.email, withdrawn.token)).rejects.toThrow('invalid_link');
    await clock.jump(8 * 86_400_000);
    await expect(server.register('A', expired.email, expired.token)).rejects.toThrow('invalid_link');
    for (const { email } of [withdrawn, expired])
      await server.register('A', email, (await invited(admin, email)).token);
    expect((await admin.get('/members')).items.filter(({ active }) => active)).toHaveLength(6);
  });

  test('when the mail fails, the Admin is given the link', async ({ onTestFinished }) => {
    const { admin } = await server.team();
    mailWorks = false;
    onTestFinished(() => void (mailWorks = true));
    const { invitationLink } = await admin.post('/members', { email: uniqueEmail(), role: 'agent' });
    expect(invitationLink).toContain(`${server.url}/app/register?token=`);
  });
});

describe('changing and removing members', () => {
  test('a member changes their own status and toggles, but not their role or phone', async () => {
    const { agent, manager } = await server.team();
    const watcher = await manager.connect();
    const changes = {
      status: 'away',
      notifications: { messages: false },
      role: 'admin',
      forwardPhone: '+447700900123',
    };
    expect(await agent.patch('/me', changes)).toMatchObject({
      status: 'away',
      notifications: { messages: false, missedCalls: true },
      role: 'agent',
      forwardPhone: null,
    });
    await watcher.next('member.status', ({ member }) => member.id === agent.id && member.status === 'away');
  });

  test('a new role holds from the next request', async () => {
    const { admin, agent } = await server.team();
    await admin.patch(`/members/${agent.id}`, { role: 'admin' });
    await agent.patch(`/members/${admin.id}`, { role: 'agent' });
    expect((await admin.send('PATCH', '/workspace', { name: 'Mine' })).status).toBe(403);
    expect(await agent.patch('/workspace', { name: 'Ours' })).toMatchObject({ name: 'Ours', ownerId: agent.id });
  });

  test('removal ends sign-ins and sockets, clears the numbers and keeps the name for history', async () => {
    const { admin, agent, workspace } = await server.team();
    const number = await addNumber(server, workspace.id, [admin.id, agent.id]);
    const [socket, watcher] = [await agent.connect(), await admin.connect()];
    await admin.delete(`/members/${agent.id}`);
    expect(server.platform.presence.openApps(agent.id)).toEqual([]);
    expect(await socket.closed).toBe(4401);
    expect((await agent.send('GET', '/session')).status).toBe(401);
    expect(server.platform.directory.activeNumber(number.e164)!.assignees).toEqual([admin.id]);
    await watcher.next('number.state', (event) => event.number.assignees.length === 1);
    const { items, removed } = await admin.get('/members');
    expect(items.map(({ id }) => id)).not.toContain(agent.id);
    expect(removed).toEqual([{ id: agent.id, name: 'Agent A' }]);
    expect(await (await server.login(agent.email)).get('/session')).toMatchObject({ member: null });
  });

  test("the last Admin can't be removed or demoted, and an invited Admin doesn't count", async () => {
    const { admin } = await server.team();
    await admin.post('/members', { email: uniqueEmail(), role: 'admin' });
    await expect(admin.delete(`/members/${admin.id}`)).rejects.toThrow('last_admin');
    await expect(admin.patch(`/members/${admin.id}`, { role: 'manager' })).rejects.toThrow('last_admin');
  });

  test.each([
    ['remove each other', 'DELETE', true],
    ['demote each other', 'PATCH', true],
    ['both leave', 'DELETE', false],
  ])('when two Admins %s at once, one stays', async (_title, method, other) => {
    const { admin, invite, workspace } = await server.team({ agents: 0 });
    const pair = [admin, await invite('Admin B', 'admin')];
    const targets = other ? pair.toReversed() : pair;
    await Promise.all(
      pair.map((actor, index) => actor.send(method, `/members/${targets[index]!.id}`, { role: 'agent' })),
    );
    const office = server.platform.directory.office(workspace.id)!;
    const admins = [...office.members.values()].filter(({ role }) => role === 'admin');
    expect(admins.map(({ id }) => id)).toEqual([office.workspace.ownerId]);
  });
});
