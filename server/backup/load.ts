// Loads a dump into an unused database, in one transaction.
import { escapeIdentifier, type PoolClient } from 'pg';
import { z } from 'zod';
import { migrationSteps, schemaVersion } from '../db/migrate';
import { END, FORMAT } from './dump';
import { listTables, type Table } from './tables';

const ROWS_AT_ONCE = 1000;
const header = z.object({ format: z.string(), release: z.string(), schema: z.number() });

/** Its message is for the operator. */
export class BackupError extends Error {}

/** Gives the schema version that the dump was made under. */
export function readHeader(line: string): number {
  const { format, release, schema } = header.parse(JSON.parse(line));
  if (format === FORMAT && schema <= schemaVersion()) return schema;
  throw new BackupError(`This backup is from a newer release (${release}). Upgrade Cloud Phone; nothing was changed`);
}

export async function requireUnused(client: PoolClient): Promise<void> {
  if ((await client.query('select from accounts limit 1')).rowCount === 0) return;
  throw new BackupError(
    'This database is in use already. Restore into a new DATA_DIR or an empty database; nothing was changed',
  );
}

/** The tables are made as the backup's release had them, filled, and then migrated like any other data. */
export async function loadDump(client: PoolClient, schema: number, lines: AsyncIterable<string>): Promise<void> {
  const migrate = async (wanted: (at: number) => boolean) => {
    for (const statement of migrationSteps().flatMap((step) => (wanted(step.folderMillis) ? step.sql : [])))
      await client.query(statement);
  };
  await client.query('begin');
  try {
    for (const { name } of await listTables(client)) await client.query(`drop table ${escapeIdentifier(name)} cascade`);
    await migrate((at) => at <= schema);
    await fill(client, lines);
    await migrate((at) => at > schema);
    // Calls that were live are closed at the next start, but their far ends may still be talking to the old server.
    await client.query(`update live_calls set dialogs = '[]'`);
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
  await client.query('analyze');
}

async function fill(client: PoolClient, lines: AsyncIterable<string>): Promise<void> {
  const tables = await listTables(client);
  const rows: string[] = [];
  let table: Table | undefined;
  async function flush() {
    if (rows.length === 0) return;
    if (!table) throw new BackupError('The backup holds a table that its release did not have');
    const name = escapeIdentifier(table.name);
    await client.query(
      `insert into ${name} (${table.columns}) select ${table.columns} from json_populate_recordset(null::${name}, $1)`,
      [`[${rows.splice(0).join()}]`],
    );
  }
  for await (const line of lines) {
    if (line.startsWith('{')) {
      if (rows.push(line) === ROWS_AT_ONCE) await flush();
      continue;
    }
    await flush();
    if (line === END) return;
    table = tables.find(({ name }) => line === `table ${name}`);
  }
  throw new BackupError('The backup is cut short; nothing was changed');
}
