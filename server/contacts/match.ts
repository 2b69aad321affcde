// Matches a number to a contact by its exact E.164 form. Where contacts share a number, the oldest has it.
import { and, arrayContains, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { contacts } from './tables';

const holding = (workspaceId: string, e164: string) =>
  and(eq(contacts.workspaceId, workspaceId), arrayContains(contacts.phones, [e164]));

export async function matchContact(db: Database, workspaceId: string, e164: string) {
  const [contact] = await db
    .select({ id: contacts.id, name: contacts.name, company: contacts.company })
    .from(contacts)
    .where(holding(workspaceId, e164))
    .orderBy(contacts.createdAt, contacts.id)
    .limit(1);
  return contact ?? null;
}

/** The contact's id, or null, as a value for an insert or an update. The lock keeps a deletion from slipping in. */
export const contactIdFor = (workspaceId: string | SQLWrapper, e164: string | SQLWrapper): SQL<string | null> =>
  sql`(select matched.id from ${contacts} matched
    where matched.workspace_id = ${workspaceId} and matched.phones @> array[${e164}]::text[]
    order by matched.created_at, matched.id limit 1 for key share)`;
