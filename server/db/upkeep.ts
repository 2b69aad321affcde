// Does for the embedded database what PostgreSQL's background processes would: vacuum, analyze and checkpoint.
import type { Pool } from 'pg';
import type { Logger } from 'pino';

const EVERY_MS = 60_000;

// Autovacuum's own default thresholds, and any table that has doubled on disk since it was last analyzed.
const TABLES_DUE = `
  select c.oid::regclass::text as name
  from pg_stat_user_tables s join pg_class c on c.oid = s.relid
  where c.relkind = 'r' and (
    s.n_dead_tup > 50 + 0.2 * greatest(c.reltuples, 0)
    or s.n_mod_since_analyze > 50 + 0.1 * greatest(c.reltuples, 0)
    or pg_relation_size(c.oid) / 8192 > 4 + 2 * c.relpages)`;

/** One table at a time, so that waiting queries get their turn in between. */
export async function tidy(pool: Pool): Promise<void> {
  const due = await pool.query<{ name: string }>(TABLES_DUE);
  for (const { name } of due.rows) await pool.query(`vacuum (analyze) ${name}`);
  // This bounds the log that a start after a crash must replay.
  await pool.query('checkpoint');
}

export function startUpkeep(pool: Pool, log: Logger): () => void {
  const run = () => tidy(pool).catch((error: unknown) => log.warn({ err: error }, 'Database upkeep failed'));
  const timer = setInterval(run, EVERY_MS).unref();
  return () => clearInterval(timer);
}
