// Lists of messages and threads, as one member may see them.
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Checked } from '@/shared/api';
import type { Message, Page, Thread } from '@/shared/model';
import { oversees, visibleRows } from '../access/visibility';
import { contacts } from '../contacts/tables';
import type { Database } from '../db/database';
import { olderThan, pageBy } from '../db/paging';
import type { Actor } from '../http/handlers';
import { numbers } from '../numbers/tables';
import { messageRecordOf } from './record';
import { messages, threads } from './tables';

/** An Agent's numbers are spelt out, or the planner would search the whole workspace for a quiet number's rows. */
export async function matching(
  db: Database,
  actor: Actor,
  table: typeof messages | typeof threads,
  key: { numberId?: string; remote?: string },
) {
  const assigned = visibleRows(actor, { workspaceId: numbers.workspaceId, numberId: numbers.id });
  const own = oversees(actor.member) ? null : await db.select({ id: numbers.id }).from(numbers).where(assigned);
  return and(
    own
      ? inArray(
          table.numberId,
          own.map(({ id }) => id),
        )
      : visibleRows(actor, table),
    key.numberId ? eq(table.numberId, key.numberId) : undefined,
    key.remote ? eq(table.remote, key.remote) : undefined,
  );
}

export async function listMessages(
  db: Database,
  actor: Actor,
  query: Checked<'GET /messages', 'query'>,
): Promise<Page<Message>> {
  const rows = await db
    .select()
    .from(messages)
    .where(and(await matching(db, actor, messages, query), olderThan(query.cursor, messages.createdAt, messages.id)))
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(query.limit + 1);
  return pageBy(rows.map(messageRecordOf), query.limit, ({ createdAt }) => createdAt);
}

export async function listThreads(
  db: Database,
  actor: Actor,
  query: Checked<'GET /threads', 'query'>,
): Promise<Page<Thread>> {
  const latest = db
    .select()
    .from(threads)
    .where(
      and(await matching(db, actor, threads, query), olderThan(query.cursor, threads.lastAt, threads.lastMessageId)),
    )
    .orderBy(desc(threads.lastAt), desc(threads.lastMessageId))
    .limit(query.limit + 1)
    .as('latest');
  const optedOut = sql<boolean>`exists (select from ${threads} other
    where other.workspace_id = ${actor.member.workspaceId} and other.remote = ${messages.remote} and other.opted_out)`;
  const rows = await db
    .select({ last: messages, unread: latest.unread, contactName: contacts.name, optedOut })
    .from(latest)
    .innerJoin(messages, eq(messages.id, latest.lastMessageId))
    .leftJoin(contacts, eq(contacts.id, messages.contactId))
    .orderBy(desc(latest.lastAt), desc(latest.lastMessageId));
  const found = rows.map(({ last, ...thread }) => ({ ...thread, id: last.id, last: messageRecordOf(last) }));
  const { items, next } = pageBy(found, query.limit, ({ last }) => last.createdAt);
  return {
    items: items.map(({ id, ...thread }) => {
      const { numberId, remote, contactId } = thread.last;
      return { numberId, remote, contactId, ...thread };
    }),
    next,
  };
}

export const countUnread = (db: Database, actor: Actor): Promise<number> =>
  db.$count(threads, and(visibleRows(actor, threads), gt(threads.unread, sql`0`)));
