// Derives a key for each purpose from the one generated secret.
import { hkdfSync, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { type Database, onlyRow } from './database';
import { secrets } from './tables';

export async function loadKeys(db: Database): Promise<(purpose: string) => Buffer> {
  await db
    .insert(secrets)
    .values({ name: 'root', value: randomBytes(32).toString('base64') })
    .onConflictDoNothing();
  const root = Buffer.from(onlyRow(await db.select().from(secrets).where(eq(secrets.name, 'root'))).value, 'base64');
  return (purpose) => Buffer.from(hkdfSync('sha256', root, '', purpose, 32));
}
