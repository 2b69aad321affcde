// Single-use links that expire. Only a hash of each token is stored.
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import { hashToken, newToken } from './secrets';
import { links } from './tables';

export type Link = typeof links.$inferSelect;

const HOUR_MS = 3_600_000;
const KINDS: Record<Link['purpose'], { screen: string; lifeMs: number }> = {
  reset: { screen: 'reset', lifeMs: HOUR_MS },
  invitation: { screen: 'register', lifeMs: 7 * 24 * HOUR_MS },
  first_account: { screen: 'register', lifeMs: 24 * HOUR_MS },
};

export const ENTRY_LINKS: Link['purpose'][] = ['invitation', 'first_account'];

export const deadLink = () =>
  new ApiError(400, 'invalid_link', 'This link has expired or has already been used. Ask for a new one.');

export function linkStore({ clock, settings }: Platform) {
  const alive = () => gt(links.expiresAt, new Date(clock.now()));
  const matching = (token: string, purposes: Link['purpose'][]) =>
    and(eq(links.tokenHash, hashToken(token)), inArray(links.purpose, purposes), alive());

  function found([link]: Link[]): Link {
    if (!link) throw deadLink();
    return link;
  }

  return {
    /** Gives the address to open. */
    async issue(db: Database, purpose: Link['purpose'], subjectId: string | null): Promise<string> {
      const token = newToken();
      const { screen, lifeMs } = KINDS[purpose];
      const expiresAt = new Date(clock.now() + lifeMs);
      await db.insert(links).values({ tokenHash: hashToken(token), purpose, subjectId, expiresAt });
      return `${settings.PUBLIC_URL}/app/${screen}?token=${token}`;
    },
    peek: async (db: Database, token: string, purposes: Link['purpose'][]) =>
      found(await db.select().from(links).where(matching(token, purposes))),
    /** Of two requests with the same link, one gets it. Other links to the same end die with it. */
    async use(tx: Database, token: string, purposes: Link['purpose'][]): Promise<Link> {
      const link = found(await tx.delete(links).where(matching(token, purposes)).returning());
      await tx
        .delete(links)
        .where(link.subjectId ? eq(links.subjectId, link.subjectId) : eq(links.purpose, link.purpose));
      return link;
    },
    isOpenFor: async (db: Database, subjectId: string) =>
      (await db.$count(links, and(eq(links.subjectId, subjectId), alive()))) > 0,
  };
}

export type LinkStore = ReturnType<typeof linkStore>;
