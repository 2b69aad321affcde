// The database's own account of its tables, so that a backup needs no list of them.
import type { PoolClient } from 'pg';
import { migrationSteps } from '../db/migrate';

export interface Table {
  name: string;
  /** Quoted, and without generated columns. */
  columns: string;
}

/** The database may be shared, and another program's tables are not ours to copy or to drop. */
function isOurs(name: string): boolean {
  const naming = [`CREATE TABLE "${name}"`, `RENAME TO "${name}"`];
  return migrationSteps().some(({ sql }) => sql.some((statement) => naming.some((text) => statement.includes(text))));
}

/** Each table comes after those that it refers to. */
export async function listTables(client: PoolClient): Promise<Table[]> {
  const { rows } = await client.query<Table & { parents: string[] }>(`
    select relname::text as name,
      (select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
        where attrelid = own.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      array(select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = own.oid and confrelid <> own.oid) as parents
    from pg_class own where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`);
  const ordered = new Set<(typeof rows)[number]>();
  const add = (table: (typeof rows)[number]) => {
    rows.filter((other) => table.parents.includes(other.name) && !ordered.has(other)).forEach(add);
    ordered.add(table);
  };
  rows.forEach(add);
  return [...ordered].filter(({ name }) => isOurs(name));
}
