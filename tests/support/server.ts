// The real server on a free port and an in-memory database, and people to use it.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Overrides, startServer } from '@/server/main';
import type { Letter } from '@/server/platform';
import { readSettings } from '@/server/settings';
import { apiClient } from './clients';
import { databaseSeed } from './database-seed';
import { createDatabase } from './postgres';

export { type ApiClient, apiClient, type Json, openSocket, type TestSocket } from './clients';
export { manualClock } from './manual-clock';

export const PASSWORD = 'correct horse battery';

export const tokenIn = (text: string) => /\?token=([\w-]+)/.exec(text)![1]!;
export const uniqueEmail = (name = 'user') =>
  `${name.toLowerCase().replace(/\W/g, '-')}-${randomUUID().slice(0, 8)}@example.com`;

/** Accounts and teams on any running server. */
export function peopleAt(url: string, firstLink: string | null = null, letters: Letter[] = []) {
  const api = apiClient(url);

  async function register(name: string, email = uniqueEmail(name), invitation?: string) {
    const { token } = await api.post('/auth/register', { name, email, password: PASSWORD, invitation });
    return { ...apiClient(url, token), name, email };
  }

  async function asMember(account: Awaited<ReturnType<typeof register>>) {
    return { ...account, id: (await account.get('/me')).id as string };
  }

  /** A new workspace with an Admin, a Manager and Agents A, B, ... Each is an API client with an `id` and an `email`. */
  async function team({ agents: agentCount = 2, country = 'GB' } = {}) {
    const founder = await register('Admin', undefined, firstLink ? tokenIn(firstLink) : undefined);
    firstLink = null;
    const workspace = await founder.post('/workspaces', { name: 'Example Ltd', defaultCountry: country });
    async function invite(name: string, role = 'agent') {
      const email = uniqueEmail(name);
      const { invitationLink } = await founder.post('/members', { email, role });
      const link = invitationLink ?? letters.findLast(({ to }) => to === email)!.text;
      return asMember(await register(name, email, tokenIn(link)));
    }
    const manager = await invite('Manager', 'manager');
    const agents = [];
    for (let index = 0; index < agentCount; index++)
      agents.push(await invite(`Agent ${String.fromCharCode(65 + index)}`));
    return { workspace, admin: await asMember(founder), manager, agents, agent: agents[0]!, invite };
  }

  return {
    /** Signed out. */
    api,
    register,
    team,
    /** Signs in on one more device. */
    login: async (email: string, password = PASSWORD) =>
      apiClient(url, (await api.post('/auth/login', { email, password })).token),
  };
}

/** With DATA_DIR in `env` the database is on disk there, and survives a restart. */
export async function startTestServer({ env = {}, ...overrides }: { env?: Record<string, string> } & Overrides = {}) {
  const scratch = await mkdtemp(join(tmpdir(), 'cloud-phone-test-'));
  const isOwnDatabase = env.DATA_DIR || env.DATABASE_URL;
  const postgres = isOwnDatabase ? undefined : process.env.TEST_POSTGRES_URL;
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: scratch,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    DATABASE_URL: postgres && (await createDatabase(postgres)),
    ...env,
  });
  const store = isOwnDatabase || postgres ? undefined : { seedFile: await databaseSeed() };
  const removeScratch = () => rm(scratch, { recursive: true, force: true });
  const server = await startServer(settings, { store, hashCost: 4, ...overrides }).catch(async (error) => {
    await removeScratch();
    throw error;
  });

  /** Every letter that was sent. */
  const letters: Letter[] = [];
  const { mail } = server.platform;
  const send = mail.send.bind(mail);
  mail.send = async (letter) => void (await send(letter), letters.push(letter));

  return {
    ...server,
    ...peopleAt(server.url, server.firstAccountLink, letters),
    letters,
    close: () => server.close().then(removeScratch),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestTeam = Awaited<ReturnType<TestServer['team']>>;
export type TestMember = TestTeam['admin'];
