// Accounts, sign-in, the workspace and its team.
import { eq } from 'drizzle-orm';
import type { accountEndpoints } from '@/shared/api/accounts';
import { onlyRow } from '../db/database';
import type { FullDirectory } from '../directory/directory';
import type { Handlers } from '../http/handlers';
import type { Platform } from '../platform';
import { VERSION } from '../version';
import { deviceHandlers, startSweeping } from './devices';
import { limiter } from './limits';
import { linkStore } from './links';
import { resetHandlers } from './reset';
import { hashSecret } from './secrets';
import type { AccountServices } from './services';
import { signInHandlers } from './sign-in';
import { accounts, workspaces } from './tables';
import { teamHandlers } from './team';
import { workspaceHandlers } from './workspace';

/** While sign-up is closed and nobody can invite, the way in is a link that only the operator sees. */
async function firstAccountLink({ db, settings, links }: AccountServices): Promise<string | null> {
  if (settings.OPEN_SIGNUP) return null;
  const founded = (await db.$count(workspaces)) + (await db.$count(accounts, eq(accounts.founder, true)));
  return founded > 0 ? null : links.issue(db, 'first_account', null);
}

export async function startAccounts(platform: Platform, extras: { directory: FullDirectory; hashCost?: number }) {
  const { db, settings, mail, presence, events, cluster } = platform;
  const { directory, hashCost } = extras;
  const services: AccountServices = {
    ...platform,
    links: linkStore(platform),
    limits: limiter(cluster.ledger),
    hashPassword: (password) => hashSecret(password, hashCost),
    async devicesChanged(accountId) {
      await directory.reloadAccount(accountId);
      const member = directory.memberOf(accountId);
      if (!member) return;
      events.emit(member.workspaceId, { to: 'members', memberIds: [member.id] }, { type: 'changed', topic: 'devices' });
    },
  };

  const handlers: Handlers<typeof accountEndpoints> = {
    'GET /health': () => ({ ok: true }),
    'GET /server': () => ({
      product: 'cloud-phone-system',
      version: VERSION,
      publicUrl: settings.PUBLIC_URL,
      sandbox: settings.sandbox,
      openSignup: settings.OPEN_SIGNUP,
      mail: mail.configured,
      sms: settings.sandbox || settings.SMPP_URL !== undefined,
      emergencyCountries: settings.EMERGENCY_COUNTRIES,
    }),
    async 'GET /session'({ signIn }) {
      const actor = await directory.findActor(signIn);
      // A member's comes from memory, so that an app can start during a database outage.
      const { name, email } =
        actor?.member ?? onlyRow(await db.select().from(accounts).where(eq(accounts.id, signIn.accountId)));
      return {
        account: { name, email },
        deviceId: signIn.deviceId,
        member: actor ? presence.describe(actor.member) : null,
        workspace: actor?.office.workspace ?? null,
      };
    },
    ...signInHandlers(services),
    ...(await resetHandlers(services)),
    ...deviceHandlers(services),
    ...workspaceHandlers(services),
    ...teamHandlers(services),
  };

  return { handlers, firstAccountLink: await firstAccountLink(services), close: startSweeping(services, directory) };
}
