// Matches the carrier's receipts to the parts that were sent, whichever was stored first.
import { and, arrayOverlaps, desc, eq, inArray, lt, or, sql } from 'drizzle-orm';
import type { Receipt } from '../carrier/smpp/receipt';
import type { Database } from '../db/database';
import type { MessageContext } from './context';
import { remoteOf } from './inbound';
import { messages, receipts, sentParts } from './tables';

const UNMATCHED_KEPT_MS = 10 * 60_000;
/** Longer than any carrier keeps trying. */
const PARTS_KEPT_MS = 8 * 86_400_000;

type StoredReceipt = typeof receipts.$inferSelect;

/** An id in another base counts only for the same recipient, since it may be some other part's own id. */
async function findPart(db: Database, { carrierIds, remote }: StoredReceipt) {
  const sameRecipient = remote ? eq(sentParts.remote, remote) : undefined;
  const written = eq(sentParts.carrierId, carrierIds[0] ?? '');
  const [part] = await db
    .select()
    .from(sentParts)
    .where(and(inArray(sentParts.carrierId, carrierIds), sameRecipient && or(sameRecipient, written)))
    .orderBy(...[sameRecipient ?? [], written, sentParts.sentAt].flat().map(desc))
    .limit(1);
  return part;
}

async function apply({ db, announce }: MessageContext, receipt: StoredReceipt): Promise<void> {
  const part = await findPart(db, receipt);
  if (!part) return;
  const settled = await db.transaction(async (tx) => {
    const awaited = and(eq(messages.id, part.messageId), eq(messages.state, 'sent'));
    const ofMessage = eq(sentParts.messageId, part.messageId);
    // The lock makes receipts for one message take turns, so that the last of them sees all the others.
    await tx.select({ id: messages.id }).from(messages).where(awaited).for('update');
    await tx.delete(receipts).where(eq(receipts.id, receipt.id));
    const current = await tx
      .update(sentParts)
      .set({ delivered: sql`${sentParts.delivered} or ${receipt.failure === null}` })
      .where(and(ofMessage, eq(sentParts.carrierId, part.carrierId)))
      .returning();
    // The message was retried meanwhile, or its other parts are still on their way.
    if (current.length === 0) return [];
    if (!receipt.failure && (await tx.$count(sentParts, and(ofMessage, eq(sentParts.delivered, false)))) > 0) return [];
    return tx
      .update(messages)
      .set({ state: receipt.failure ? 'failed' : 'delivered', error: receipt.failure })
      .where(awaited)
      .returning();
  });
  settled.forEach(announce);
}

// Each side stores first and looks second, so of a part and a receipt that cross, at least one finds the other.

export async function takeReceipt(context: MessageContext, { carrierIds, recipient, failure }: Receipt): Promise<void> {
  const remote = recipient.text ? remoteOf(recipient, '') : null;
  const values = { carrierIds, remote, failure, receivedAt: new Date(context.clock.now()) };
  for (const stored of await context.db.insert(receipts).values(values).returning()) await apply(context, stored);
}

/** With no ids, tries every waiting receipt. */
export async function applyWaitingReceipts(context: MessageContext, carrierIds?: string[]): Promise<void> {
  const waiting = await context.db
    .select()
    .from(receipts)
    .where(carrierIds && arrayOverlaps(receipts.carrierIds, carrierIds));
  for (const receipt of waiting) await apply(context, receipt);
}

export async function tidyReceipts(context: MessageContext): Promise<void> {
  const { db, clock } = context;
  await applyWaitingReceipts(context);
  await db.delete(receipts).where(lt(receipts.receivedAt, new Date(clock.now() - UNMATCHED_KEPT_MS)));
  await db.delete(sentParts).where(lt(sentParts.sentAt, new Date(clock.now() - PARTS_KEPT_MS)));
}
