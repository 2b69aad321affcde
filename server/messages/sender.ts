// Hands queued messages to the carrier: each at most once, and in order within a thread, however many servers run.
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { SmppLink, Submitted } from '../carrier/smpp/link';
import type { MessageContext } from './context';
import { clearance } from './policy';
import { applyWaitingReceipts } from './receipts';
import type { MessageRow } from './record';
import { messages, sentParts } from './tables';

/** Carriers commonly allow ten unanswered packets on one bind. */
const AT_ONCE = 8;
const UNCONFIRMED = 'The carrier did not confirm it, so it may not have been sent.';

const queued = sql`${messages.state} = 'queued'`;
const nextInLine = sql`(
  select candidate.id from ${messages} candidate
  where candidate.state = 'queued' and candidate.claimed_by is null and not exists (
    select from ${messages} earlier
    where earlier.state = 'queued' and earlier.number_id = candidate.number_id and earlier.remote = candidate.remote
      and (earlier.created_at, earlier.id) < (candidate.created_at, candidate.id))
  order by candidate.created_at limit 1 for update of candidate skip locked)`;

export type Sender = ReturnType<typeof startSender>;

export function startSender(context: MessageContext, link: SmppLink) {
  const { db, cluster, clock, log, announce } = context;
  const sending = new Map<string, Promise<void>>();
  let turn: Promise<void> = Promise.resolve();
  let turnWaiting = false;
  let stopped = false;

  const claimed = ({ id, claimedBy }: MessageRow) => and(eq(messages.id, id), eq(messages.claimedBy, claimedBy ?? ''));

  async function fail(row: MessageRow, error: string) {
    (
      await db.update(messages).set({ state: 'failed', error, claimedBy: null }).where(claimed(row)).returning()
    ).forEach(announce);
  }

  async function recordSent(row: MessageRow, carrierIds: string[]) {
    const part = { messageId: row.id, remote: row.remote, sentAt: new Date(clock.now()) };
    const sent = await db.transaction(async (tx) => {
      const rows = await tx.update(messages).set({ state: 'sent', claimedBy: null }).where(claimed(row)).returning();
      if (rows.length === 0) return rows;
      await tx.insert(sentParts).values(carrierIds.map((carrierId, position) => ({ ...part, carrierId, position })));
      return rows;
    });
    sent.forEach(announce);
    await applyWaitingReceipts(context, carrierIds);
  }

  async function record(row: MessageRow, result: Submitted): Promise<unknown> {
    switch (result.outcome) {
      case 'accepted':
        return recordSent(row, result.carrierIds);
      case 'refused':
        return fail(row, result.reason);
      case 'unknown':
        return fail(row, UNCONFIRMED);
      case 'unsent':
        return db.update(messages).set({ claimedBy: null }).where(claimed(row));
    }
  }

  async function send(row: MessageRow): Promise<void> {
    const from = await clearance(context, row);
    if (typeof from !== 'string') return fail(row, from.message);
    await record(row, await link.submit({ from, to: row.remote, body: row.body }, { receipts: true }));
  }

  const report = (error: unknown) => log.warn({ err: error }, 'Sending texts was interrupted');

  async function claimWhileFree() {
    turnWaiting = false;
    while (!stopped && link.up && sending.size < AT_ONCE) {
      const [row] = await db
        .update(messages)
        .set({ claimedBy: cluster.serverId })
        .where(eq(messages.id, nextInLine))
        .returning();
      if (!row) return;
      const work = send(row).catch(report);
      sending.set(row.id, work);
      void work.then(() => {
        if (sending.get(row.id) === work) sending.delete(row.id);
        wake();
      });
    }
  }

  /** Sending again could text someone twice, so a message whose sender died is left for a person to retry. */
  async function failAbandoned() {
    const busy = new Set(sending.keys());
    for (const row of await db
      .select()
      .from(messages)
      .where(and(queued, isNotNull(messages.claimedBy)))) {
      const own = row.claimedBy === cluster.serverId;
      if (own ? !busy.has(row.id) : await cluster.isGone(row.claimedBy ?? '')) await fail(row, UNCONFIRMED);
    }
  }

  /** Claims and the search for abandoned ones take turns, so that a fresh claim is never mistaken for one. */
  const inTurn = (work: () => Promise<void>) => (turn = turn.then(work).catch(report));

  function wake() {
    if (turnWaiting) return;
    turnWaiting = true;
    void inTurn(claimWhileFree);
  }

  return {
    wake,
    recover: () => inTurn(failAbandoned).then(wake),
    /** Takes no more, and resolves when those on their way are recorded. */
    async stop() {
      stopped = true;
      await turn;
      await Promise.all(sending.values());
    },
  };
}
