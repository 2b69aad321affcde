import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { hashToken } from '@/server/accounts/secrets';
import { apiClient, startTestServer } from '../support/server';

test('among 5,000 members, a status change re-reads one of them and is told to those who oversee', async ({
  onTestFinished,
}) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db, directory } = server.platform;
  const { manager, agents, agent, workspace } = await server.team();
  await db.execute(sql`
    with added as (
      insert into accounts (email, name, password_hash)
      select n || '@example.com', 'Agent ' || n, '' from generate_series(1, 5000) n returning *
    ), signed_in as (
      insert into devices (account_id, token_hash, name)
      select id, case when name = 'Agent 5000' then ${hashToken('last')} else email end, 'Browser' from added
    )
    insert into members (workspace_id, account_id, email, name, role, extension)
    select ${workspace.id}, id, email, name, 'agent', 200 + row_number() over () from added`);
  await directory.reload(workspace.id);
  const [watcher, own, colleague] = [await manager.connect(), await agent.connect(), await agents[1]!.connect()];

  const reloaded = vi.fn();
  directory.onReload(reloaded);
  const select = vi.spyOn(db, 'select');
  expect(await apiClient(server.url, 'last').get('/me')).toMatchObject({ name: 'Agent 5000' });
  expect(select).not.toHaveBeenCalled();

  await agent.patch('/me', { status: 'away' });
  expect(reloaded.mock.calls).toEqual([[workspace.id, agent.id]]);
  for (const socket of [watcher, own]) await socket.next('member.status', ({ member }) => member.status === 'away');
  await colleague.flush();
  expect(colleague.events.filter(({ member }) => member?.id === agent.id)).toEqual([]);

  reloaded.mockClear();
  await Promise.all(Array.from({ length: 100 }, () => directory.reload(workspace.id)));
  expect(reloaded).toHaveBeenCalledOnce();
});
