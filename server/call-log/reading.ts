// Reads calls from the log, for those who may see them.
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Call } from '@/shared/model';
import { visibleRows } from '../access/visibility';
import { contacts } from '../contacts/tables';
import type { Database } from '../db/database';
import { forbidden, notFound } from '../http/api-error';
import type { Actor } from '../http/handlers';
import { callRecordOf } from './record';
import { callMembers, calls } from './tables';

const { timeline, ...listed } = getTableColumns(calls);
const callColumns = { ...listed, contactName: contacts.name };

/** Newest first. */
export async function readCalls(db: Database, condition: SQL | undefined, limit?: number): Promise<Call[]> {
  const query = db
    .select(callColumns)
    .from(calls)
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .where(condition)
    .orderBy(desc(calls.startedAt), desc(calls.id));
  return (await (limit ? query.limit(limit) : query)).map(callRecordOf);
}

/** A scalar subquery, unlike `exists`, is always run as one look-up for each call and never as a scan of them all. */
const tookPart = (memberId: string) => sql<boolean>`coalesce((select part.party from ${callMembers} part
  where part.call_id = ${calls.id} and part.member_id = ${memberId}), false)`;

export const visibleCalls = (actor: Actor): SQL => visibleRows(actor, calls, tookPart(actor.member.id));

/** Another workspace's call is a 404, and one hidden from an Agent a 403. */
export async function visibleCall(db: Database, actor: Actor, id: string) {
  const [found] = await db
    .select({
      ...callColumns,
      timeline,
      visible: sql<boolean | null>`${visibleCalls(actor)}`,
      party: tookPart(actor.member.id),
    })
    .from(calls)
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .where(and(eq(calls.id, id), eq(calls.workspaceId, actor.member.workspaceId)));
  if (!found) throw notFound('call');
  const { visible, party, timeline: steps, ...row } = found;
  if (!visible) throw forbidden('That call is on a number that is not assigned to you.');
  return { call: callRecordOf(row), timeline: steps, party };
}
