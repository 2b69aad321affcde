// The database as text: a header, then for each table a line `table NAME` and a line of JSON a row, then `end`.
import { escapeIdentifier, type Pool } from 'pg';
import { schemaVersion } from '../db/migrate';
import { VERSION } from '../version';
import { listTables } from './tables';

export const FORMAT = 'cloud-phone backup 1';
export const END = 'end';
const ROWS_AT_ONCE = 2000;
/** JSON allows these bare in a string, but later versions of Node's `readline` end a line at them. */
const UNICODE_BREAKS = /[\u2028\u2029]/g;
const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16)}`;

/** Reads one snapshot, whatever is written meanwhile. */
export async function* dumpDatabase(pool: Pool): AsyncGenerator<string> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    yield `${JSON.stringify({ format: FORMAT, release: VERSION, schema: schemaVersion() })}\n`;
    for (const { name, columns } of await listTables(client)) {
      yield `table ${name}\n`;
      await client.query(
        `declare dumped cursor for select row_to_json(stored)::text as line from (select ${columns} from ${escapeIdentifier(name)}) stored`,
      );
      for (let more = true; more;) {
        const { rows } = await client.query<{ line: string }>(`fetch ${ROWS_AT_ONCE} from dumped`);
        more = rows.length === ROWS_AT_ONCE;
        yield rows.map(({ line }) => `${line.replace(UNICODE_BREAKS, escaped)}\n`).join('');
      }
      await client.query('close dumped');
    }
    yield `${END}\n`;
  } finally {
    await client.query('rollback').then(() => client.release(), client.release);
  }
}
