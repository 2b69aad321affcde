// Writes a message with its thread, and keeps track of who has opted out.
import { and, eq, sql } from 'drizzle-orm';
import { contactIdFor } from '../contacts/match';
import type { Database } from '../db/database';
import type { MessageRow } from './record';
import { messages, threads } from './tables';

type NewMessage = Omit<typeof messages.$inferInsert, 'contactId'>;

/** Call inside a transaction. Undefined when a message with this key is stored already. */
export async function insertMessage(tx: Database, values: NewMessage): Promise<MessageRow | undefined> {
  const { workspaceId, numberId, remote, direction, createdAt } = values;
  const [row] = await tx
    .insert(messages)
    .values({ ...values, contactId: contactIdFor(workspaceId, remote) })
    .onConflictDoNothing()
    .returning();
  if (!row) return undefined;
  const unread = Number(direction === 'in');
  await tx
    .insert(threads)
    .values({ workspaceId, numberId, remote, lastMessageId: row.id, lastAt: createdAt, unread })
    .onConflictDoUpdate({
      target: [threads.numberId, threads.remote],
      set: {
        lastMessageId: sql`case when excluded.last_at >= ${threads.lastAt} then excluded.last_message_id else ${threads.lastMessageId} end`,
        lastAt: sql`greatest(excluded.last_at, ${threads.lastAt})`,
        unread: sql`${threads.unread} + ${unread}`,
      },
    });
  return row;
}

const optedOutThreads = (workspaceId: string, remote: string) =>
  and(eq(threads.workspaceId, workspaceId), eq(threads.remote, remote), sql`${threads.optedOut}`);

/** A STOP to one of a workspace's numbers holds for all of them. */
export const hasOptedOut = async (db: Database, workspaceId: string, remote: string): Promise<boolean> =>
  (await db.$count(threads, optedOutThreads(workspaceId, remote))) > 0;

const STOP_WORDS = new Set(['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'OPTOUT', 'REVOKE', 'ARRET']);
const START_WORDS = new Set(['START', 'UNSTOP']);

/** Only a text that is the word alone counts, in any case and with any punctuation. */
export async function obeyKeyword(tx: Database, { workspaceId, numberId, remote, body }: MessageRow): Promise<void> {
  const word = body
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
  if (STOP_WORDS.has(word)) {
    await tx
      .update(threads)
      .set({ optedOut: true })
      .where(and(eq(threads.numberId, numberId), eq(threads.remote, remote)));
  }
  if (START_WORDS.has(word))
    await tx.update(threads).set({ optedOut: false }).where(optedOutThreads(workspaceId, remote));
}
