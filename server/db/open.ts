// Opens PostgreSQL or the embedded database, migrated and ready.
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingError, type Settings } from '../settings';
import type { Database } from './database';
import { type EmbeddedStore, startEmbedded } from './embedded';
import { DatabaseAwayError, isDatabaseAway } from './errors';
import { migrateSchema } from './migrate';
import { startUpkeep } from './upkeep';

export interface OpenDatabase {
  db: Database;
  pool: pg.Pool;
  close(): Promise<void>;
}

function handleOver(pool: pg.Pool): Database {
  const db: Database = drizzle(pool);
  // Drizzle's own would lose the connection for good if BEGIN failed, and would put a broken one back.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseAwayError('No database connection', { cause });
    });
    let broken = false;
    try {
      return await drizzle(client).transaction(work, config);
    } catch (error) {
      broken = isDatabaseAway(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
  return db;
}

export async function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Logger,
  store: EmbeddedStore = { folder: join(settings.DATA_DIR, 'database') },
): Promise<OpenDatabase> {
  const embedded = settings.DATABASE_URL ? undefined : await startEmbedded(store, log);
  const settingName = embedded ? 'DATA_DIR' : 'DATABASE_URL';
  const config = embedded?.config ?? {
    connectionString: settings.DATABASE_URL,
    max: 10,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    query_timeout: 15_000,
  };
  const onError = (error: Error) => log.warn({ err: error }, 'A database connection was lost');

  // On a connection of its own, with no time limit: a migration, or the wait for another server's, may be long.
  const setUp = new pg.Client({ ...config, query_timeout: undefined }).on('error', onError);
  try {
    await setUp.connect().catch((error: NodeJS.ErrnoException) => {
      throw new SettingError(`${settingName}: can't connect to the database (${error.message || error.code})`);
    });
    await migrateSchema(setUp, settingName).finally(() => setUp.end());
  } catch (error) {
    await embedded?.close();
    throw error;
  }

  const pool = new pg.Pool(config);
  // The pool repeats an idle connection's error, and doesn't listen to one that is in use.
  pool.on('connect', (client) => client.on('error', onError)).on('error', () => {});
  const stopUpkeep = embedded && startUpkeep(pool, log);
  return {
    db: handleOver(pool),
    pool,
    async close() {
      stopUpkeep?.();
      await pool.end();
      await embedded?.close();
    },
  };
}
