// Keeps each push address on exactly one device.
import { eq, inArray, type SQL, sql } from 'drizzle-orm';
import { devices, type PushAddress } from '../accounts/tables';
import type { Database } from '../db/database';
import type { Platform } from '../platform';

const ADDRESS_LOCK = 7_268_002;

/** The strings by which a service knows this app. */
function handlesOf(address: PushAddress): string[] {
  switch (address.service) {
    case 'apns':
      return [address.voipToken, address.alertToken].filter((token) => token !== null);
    case 'fcm':
      return [address.token];
    case 'web':
      return [address.endpoint];
  }
}

const field = (name: string) => sql`(${devices.push} ->> ${name})`;
const holding = (handles: string[]): SQL =>
  sql.join(
    ['voipToken', 'alertToken', 'token', 'endpoint'].map((name) => inArray(field(name), handles)),
    sql` or `,
  );

const write = (db: Database, push: PushAddress | SQL | null, where: SQL) =>
  db.update(devices).set({ push }).where(where).returning({ accountId: devices.accountId });

async function reload({ directory }: Platform, changed: { accountId: string }[]): Promise<void> {
  for (const accountId of new Set(changed.map((device) => device.accountId))) await directory.reloadAccount(accountId);
}

/** Whoever signed in on that phone or browser before loses the address, and so stops ringing there. */
export async function storeAddress(platform: Platform, deviceId: string, address: PushAddress | null): Promise<void> {
  const changed = await platform.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${ADDRESS_LOCK})`);
    const former = address ? await write(tx, null, holding(handlesOf(address))) : [];
    return [...former, ...(await write(tx, address, eq(devices.id, deviceId)))];
  });
  await reload(platform, changed);
}

/** Leaves a token that was registered meanwhile, and an iPhone's other token. */
export async function dropHandle(platform: Platform, deviceId: string, name: string, handle: string): Promise<void> {
  const rest =
    name === 'voipToken' || name === 'alertToken'
      ? sql`${devices.push} || ${JSON.stringify({ [name]: null })}::jsonb`
      : null;
  await reload(
    platform,
    await write(platform.db, rest, sql`${devices.id} = ${deviceId} and ${field(name)} = ${handle}`),
  );
}
