// The one database handle, whether PostgreSQL or the embedded one stands behind it.
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Inside `db.transaction`, use only the transaction's handle: the outer one would wait for ever. */
export type Database = PgDatabase<PgQueryResultHKT>;
