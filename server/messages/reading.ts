// Lists of messages and threads, as one member may see them.
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Checked } from '@/shared/api';
import type { Message, Page, Thread } from '@/shared/model';
import { visibleRows } from '../access/visibility';
import { contacts } from '../contacts/tables';
import type { Database } from '../db/database';
import { olderThan, pageBy } from '../db/paging';
import type { Actor } from '../http/handlers';
import { messageRecordOf } from './record';
import { messages, threads } from './tables';

export function matching(
  actor: Actor,
  table: typeof messages | typeof threads,
  key: { numberId?: string; remote?: string },
) {
  return and(
    visibleRows(actor, table),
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
    .where(and(matching(actor, messages, query), olderThan(query.cursor, messages.createdAt, messages.id)))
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
    .where(and(matching(actor, threads, query), olderThan(query.cursor, threads.lastAt, threads.lastMessageId)))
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
