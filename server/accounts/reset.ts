// Forgotten passwords.
import { eq } from 'drizzle-orm';
import type { accountEndpoints } from '@/shared/api/accounts';
import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import { addressOf } from './limits';
import { deadLink } from './links';
import type { AccountServices } from './services';
import { accounts, devices } from './tables';

export async function resetHandlers({ db, jobs, mail, links, limits, hashPassword, devicesChanged }: AccountServices) {
  // The job looks the account up, so the request does the same work whether or not there is one.
  const mailLink = await jobs.define<{ email: string }>(
    'reset-mail',
    { retries: 3, firstDelaySec: 10 },
    async ({ email }) => {
      const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
      if (!account) return;
      const link = await links.issue(db, 'reset', account.id);
      await mail.send({
        to: email,
        subject: 'Reset your Cloud Phone password',
        text:
          `Open this link within an hour to choose a new password:\n\n${link}\n\n` +
          'If you did not ask for this, ignore it. Your password stays as it is.\n',
      });
    },
  );

  return {
    async 'POST /auth/forgot'({ body: { email }, request }) {
      if (!mail.configured) {
        throw new ApiError(
          503,
          'mail_not_set_up',
          "This server can't send e-mail yet. Ask its operator to set SMTP_URL.",
        );
      }
      await limits.spend(['resetsPerAddress', addressOf(request)]);
      if (await limits.allows(['resetMailsPerEmail', email])) await mailLink({ email });
    },

    async 'POST /auth/reset'({ body: { token, password } }) {
      const { subjectId: accountId } = await links.peek(db, token, ['reset']);
      if (!accountId) throw deadLink();
      const passwordHash = await hashPassword(password);
      await db.transaction(async (tx) => {
        await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
        await links.use(tx, token, ['reset']);
        await tx.delete(devices).where(eq(devices.accountId, accountId));
      });
      await devicesChanged(accountId);
    },
  } satisfies Partial<Handlers<typeof accountEndpoints>>;
}
