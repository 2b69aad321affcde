// Registering and signing in, with or without an invitation.
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { accountEndpoints } from '@/shared/api/accounts';
import { type Database, onlyRow } from '../db/database';
import { ApiError, invalidField } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import { deviceNameOf } from './device-name';
import { addressOf } from './limits';
import { deadLink, ENTRY_LINKS } from './links';
import { hashToken, newToken, verifySecret } from './secrets';
import type { AccountServices } from './services';
import { accounts, devices, members, workspaces } from './tables';

/** Beyond this, the account's least recently used sign-in ends. */
const MAX_DEVICES = 100;

type Account = typeof accounts.$inferSelect;

const wrongPassword = () => new ApiError(401, 'wrong_password', 'The e-mail or the password is wrong.');

/** Holds the account's row until the transaction ends, and refuses if the account already has a workspace. */
export async function lockUnseatedAccount(tx: Database, accountId: string): Promise<Account> {
  const account = onlyRow(await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('update'));
  if ((await tx.$count(members, eq(members.accountId, accountId))) > 0) {
    throw new ApiError(409, 'already_member', 'This account already belongs to a workspace.');
  }
  return account;
}

export function signInHandlers(services: AccountServices) {
  const { db, settings, clock, events, links, limits, hashPassword } = services;
  let decoy: Promise<string> | undefined;

  /** Gives the workspace that was joined, if any. */
  async function accept(tx: Database, { id, email, name }: Account, token: string): Promise<string | undefined> {
    await lockUnseatedAccount(tx, id);
    const { subjectId } = await links.use(tx, token, ENTRY_LINKS);
    if (!subjectId) return void (await tx.update(accounts).set({ founder: true }).where(eq(accounts.id, id)));
    const [member] = await tx
      .update(members)
      .set({ accountId: id, name })
      .where(and(eq(members.id, subjectId), isNull(members.removedAt)))
      .returning();
    if (!member) throw deadLink();
    if (member.email !== email) throw invalidField('email', `This invitation is for ${member.email}.`);
    return member.workspaceId;
  }

  async function signIn(name: string, invitation: string | undefined, accountIn: (tx: Database) => Promise<Account>) {
    const token = newToken();
    const { accountId, joined } = await db.transaction(async (tx) => {
      const account = await accountIn(tx);
      const workspaceId = invitation ? await accept(tx, account, invitation) : undefined;
      const surplus = tx
        .select({ id: devices.id })
        .from(devices)
        .where(eq(devices.accountId, account.id))
        .orderBy(desc(devices.lastSeenAt))
        .offset(MAX_DEVICES - 1);
      await tx.delete(devices).where(inArray(devices.id, surplus));
      const lastSeenAt = new Date(clock.now());
      await tx.insert(devices).values({ accountId: account.id, tokenHash: hashToken(token), name, lastSeenAt });
      return { accountId: account.id, joined: workspaceId };
    });
    await services.devicesChanged(accountId);
    if (joined) events.emit(joined, { to: 'managers' }, { type: 'changed', topic: 'members' });
    return { token };
  }

  return {
    async 'POST /auth/register'({ body: { name, email, password, invitation, deviceName }, request }) {
      await limits.spend(['signUpsPerAddress', addressOf(request)]);
      if (!invitation && !settings.OPEN_SIGNUP) {
        throw new ApiError(403, 'signup_closed', 'This server is joined by invitation. Ask your Admin for one.');
      }
      // First, so that an invitation can't be used to ask which other e-mails have an account.
      const invited = invitation ? (await describeInvitation(invitation)).email : null;
      if (invited && invited !== email) throw invalidField('email', `This invitation is for ${invited}.`);
      const passwordHash = await hashPassword(password);
      return signIn(deviceName || deviceNameOf(request), invitation, async (tx) => {
        const [account] = await tx
          .insert(accounts)
          .values({ name, email, passwordHash })
          .onConflictDoNothing()
          .returning();
        const message = 'This e-mail already has an account. Sign in instead.';
        if (!account) throw new ApiError(409, 'email_taken', message, { email: message });
        return account;
      });
    },

    'POST /auth/invitation': ({ body }) => describeInvitation(body.token),

    async 'POST /auth/login'({ body: { email, password, invitation, deviceName }, request }) {
      const address = addressOf(request);
      const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
      // A new password starts a new count, so a reset lets in someone who was locked out.
      const target = hashToken(`${email} ${account?.passwordHash}`);
      const refund = await limits.spend(
        ['failedSignInsPerAddress', address],
        ['wrongPasswordsAtOneAddress', `${address} ${target}`],
        ['wrongPasswordsPerEmail', target],
      );
      // An unknown e-mail costs the same work as a known one.
      const decoyHash = await (decoy ??= hashPassword(newToken()));
      if (!(await verifySecret(password, account?.passwordHash ?? decoyHash)) || !account) throw wrongPassword();
      await refund();
      return signIn(deviceName || deviceNameOf(request), invitation, async (tx) => {
        // A reset may have come while the old password was being checked.
        const unchanged = and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash));
        const [current] = await tx.select().from(accounts).where(unchanged).for('update');
        if (!current) throw wrongPassword();
        return current;
      });
    },
  } satisfies Partial<Handlers<typeof accountEndpoints>>;

  async function describeInvitation(token: string) {
    const { subjectId } = await links.peek(db, token, ENTRY_LINKS);
    if (!subjectId) return { email: null, workspaceName: null, hasAccount: false };
    const { accountId, ...invitation } = onlyRow(
      await db
        .select({ email: members.email, workspaceName: workspaces.name, accountId: accounts.id })
        .from(members)
        .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
        .leftJoin(accounts, eq(accounts.email, members.email))
        .where(eq(members.id, subjectId)),
    );
    return { ...invitation, hasAccount: accountId !== null };
  }
}
