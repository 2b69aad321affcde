// The one database handle, whether PostgreSQL or the embedded one stands behind it.
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

/** Inside `db.transaction`, use only the transaction's handle: the outer one would wait until it times out. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** The row of a statement that always gives one, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
