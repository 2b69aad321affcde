// A contact's calls, messages and notes: linking them to the contact, and reading them as one timeline.
import { and, desc, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { TimelineEntry } from '@/shared/api/contacts';
import type { Contact, Note, Page } from '@/shared/model';
import { oversees, visibleRows } from '../access/visibility';
import { readCalls, visibleCalls } from '../call-log/reading';
import { calls } from '../call-log/tables';
import type { Database } from '../db/database';
import { olderThan, pageBy } from '../db/paging';
import type { Actor } from '../http/handlers';
import { messageRecordOf } from '../messages/record';
import { messages } from '../messages/tables';
import { noteRecordOf } from './record';
import { notes } from './tables';

interface Paging {
  cursor?: string;
  limit: number;
}

/** Gives the contact whatever passed on its numbers and belongs to no other contact. */
export async function linkHistory(tx: Database, { id: contactId, workspaceId, phones }: Contact): Promise<void> {
  if (phones.length === 0) return;
  for (const table of [calls, messages]) {
    await tx
      .update(table)
      .set({ contactId })
      .where(and(eq(table.workspaceId, workspaceId), inArray(table.remote, phones), isNull(table.contactId)));
  }
  const itsCalls = tx.select({ id: calls.id }).from(calls).where(eq(calls.contactId, contactId));
  await tx
    .update(notes)
    .set({ contactId })
    .where(and(inArray(notes.callId, itsCalls), isNull(notes.contactId)));
}

/** A note on a call is as private as the call, except from its author. */
function visibleNotes(actor: Actor): SQL | undefined {
  const { member } = actor;
  const onVisibleCall = sql`(select ${visibleCalls(actor)} from ${calls} where ${calls.id} = ${notes.callId})`;
  const own = oversees(member) ? undefined : or(isNull(notes.callId), eq(notes.authorId, member.id), onVisibleCall);
  return and(eq(notes.workspaceId, member.workspaceId), own);
}

/** Newest first, and one more than the limit. */
export async function readNotes(db: Database, actor: Actor, which: SQL | undefined, paging: Paging): Promise<Note[]> {
  const rows = await db
    .select()
    .from(notes)
    .where(and(which, visibleNotes(actor), olderThan(paging.cursor, notes.createdAt, notes.id)))
    .orderBy(desc(notes.createdAt), desc(notes.id))
    .limit(paging.limit + 1);
  return rows.map(noteRecordOf);
}

export async function readTimeline(
  db: Database,
  actor: Actor,
  contactId: string,
  paging: Paging,
): Promise<Page<TimelineEntry>> {
  const { cursor, limit } = paging;
  const [itsCalls, itsMessages, itsNotes] = await Promise.all([
    readCalls(
      db,
      and(eq(calls.contactId, contactId), visibleCalls(actor), olderThan(cursor, calls.startedAt, calls.id)),
      limit + 1,
    ),
    db
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.contactId, contactId),
          visibleRows(actor, messages),
          olderThan(cursor, messages.createdAt, messages.id),
        ),
      )
      .orderBy(desc(messages.createdAt), desc(messages.id))
      .limit(limit + 1),
    readNotes(db, actor, eq(notes.contactId, contactId), paging),
  ]);
  const entries: TimelineEntry[] = [
    ...itsCalls.map((call) => ({ type: 'call' as const, id: call.id, at: call.startedAt, call })),
    ...itsMessages
      .map((row) => messageRecordOf(row))
      .map((message) => ({ type: 'message' as const, id: message.id, at: message.createdAt, message })),
    ...itsNotes.map((note) => ({ type: 'note' as const, id: note.id, at: note.createdAt, note })),
  ];
  entries.sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
  return pageBy(entries, limit, ({ at }) => at);
}
