// Hashing: slow for what people choose (passwords, PINs), and quick for random tokens.
import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../http/api-error';

/** With r = 8 and p = 3, N = 2^15 is one of the settings in OWASP's Password Storage Cheat Sheet. */
export const FULL_HASH_COST = 15;
/** Half of Node's thread pool stays free for files and name look-ups. */
const AT_ONCE = 2;
const MAX_WAITING = 500;

let hashing = 0;
const waiting: (() => void)[] = [];

async function derive(secret: string, salt: Buffer, cost: number): Promise<Buffer> {
  if (waiting.length >= MAX_WAITING) throw new ApiError(503, 'busy', 'Too many people are signing in. Try again.');
  if (hashing < AT_ONCE) hashing++;
  else await new Promise<void>((turn) => waiting.push(turn));
  try {
    const options = { N: 2 ** cost, r: 8, p: 3, maxmem: 2 ** 28 };
    return await new Promise((resolve, reject) =>
      // Keyboards differ in how they compose accents.
      scrypt(secret.normalize('NFKC'), salt, 32, options, (error, key) => (error ? reject(error) : resolve(key))),
    );
  } finally {
    const next = waiting.shift();
    if (next) next();
    else hashing--;
  }
}

export async function hashSecret(secret: string, cost = FULL_HASH_COST): Promise<string> {
  const salt = randomBytes(16);
  return ['scrypt', cost, salt.toString('base64'), (await derive(secret, salt, cost)).toString('base64')].join('$');
}

export async function verifySecret(secret: string, hash: string): Promise<boolean> {
  const [, cost, salt = '', key = ''] = hash.split('$');
  return timingSafeEqual(await derive(secret, Buffer.from(salt, 'base64'), Number(cost)), Buffer.from(key, 'base64'));
}

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');
