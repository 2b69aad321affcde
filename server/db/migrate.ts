// Brings the schema up to this release, one server at a time, and refuses data from a later one.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { packageFile } from '../paths';
import { SettingError } from '../settings';

const MIGRATION_LOCK = 7_268_001;
const migrations = { migrationsFolder: packageFile('drizzle') };

export const migrationSteps = () => readMigrationFiles(migrations);

/** The time stamp of this release's newest migration. */
export const schemaVersion = (): number => Math.max(...migrationSteps().map((step) => step.folderMillis));

async function storedVersion(client: pg.Client): Promise<number> {
  const journal = await client.query(`select to_regclass('drizzle.__drizzle_migrations') as name`);
  if (!journal.rows[0].name) return 0;
  return Number((await client.query('select max(created_at) from drizzle.__drizzle_migrations')).rows[0].max);
}

export async function migrateSchema(client: pg.Client, settingName: string): Promise<void> {
  await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
  const [stored, known] = [await storedVersion(client), schemaVersion()];
  if (stored > known) {
    throw new SettingError(
      `${settingName}: this data is from a newer release. Upgrade Cloud Phone; nothing was changed`,
    );
  }
  if (stored < known) {
    await client.query('create extension if not exists pg_trgm');
    await migrate(drizzle(client), migrations);
  }
  await client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]);
}
