// How often sign-in, sign-up, resets and invitations may be tried. The counts are shared by all servers.
import { isIPv6 } from 'node:net';
import type { Request } from 'express';
import type { Ledger } from '../cluster/contract';
import { ApiError } from '../http/api-error';

const WINDOW_MINUTES = 15;
const WINDOW_MS = WINDOW_MINUTES * 60_000;

export const LIMITS = {
  wrongPasswordsAtOneAddress: 20,
  wrongPasswordsPerEmail: 200,
  failedSignInsPerAddress: 1000,
  signUpsPerAddress: 500,
  resetsPerAddress: 200,
  resetMailsPerEmail: 10,
  invitationsPerWorkspace: 5000,
};

/** A limit, and what it is counted against. Null is not counted. */
type Count = [limit: keyof typeof LIMITS, subject: string | null];

/** An IPv6 customer holds a whole /64, which counts as one address. */
export function networkOf(address: string): string {
  const plain = address.replace(/^::ffff:(?=\d+\.)/i, '').replace(/%.*/, '');
  if (!isIPv6(plain)) return plain;
  const [head = [], tail = []] = plain.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/**
 * The client's address, as far as TRUSTED_PROXIES vouch for it. Null for this machine itself: that is the operator, or
 * a proxy that names nobody, and then one stranger could use up everyone's allowance.
 */
export function addressOf({ ip = '' }: Request): string | null {
  return /^(::1$|(::ffff:)?127\.)/.test(ip) ? null : networkOf(ip);
}

export function limiter(ledger: Ledger) {
  const add = async ([limit, subject]: Count, amount: number) =>
    subject === null ? 0 : ledger.add(`limit:${limit}:${subject}`, amount, WINDOW_MS);
  const allows = async (count: Count) => (await add(count, 1)) <= LIMITS[count[0]];

  return {
    allows,
    /** Counts before the attempt, so that many at once can't slip through. Gives the function that takes it back. */
    async spend(...counts: Count[]): Promise<() => Promise<unknown>> {
      // In order, so that a client who is already refused can't run up the later counts and lock others out.
      for (const count of counts) {
        if (await allows(count)) continue;
        throw new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`);
      }
      return () => Promise.all(counts.map((count) => add(count, -1)));
    },
  };
}

export type Limiter = ReturnType<typeof limiter>;
