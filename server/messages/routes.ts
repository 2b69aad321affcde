// The routes for sending and reading texts.
import { and, eq, gt } from 'drizzle-orm';
import type { messageEndpoints } from '@/shared/api/messages';
import { readNumber } from '@/shared/phone';
import { splitText, textProblem, tidyText } from '@/shared/sms';
import { visibleNumber, visibleRows } from '../access/visibility';
import type { SmppLink } from '../carrier/smpp/link';
import { onlyRow } from '../db/database';
import { ApiError, forbidden, invalidField, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import type { MessageContext } from './context';
import { clearance, type Envelope, spend } from './policy';
import { countUnread, listMessages, listThreads, matching } from './reading';
import { messageRecordOf } from './record';
import { insertMessage } from './store';
import { messages, sentParts, threads } from './tables';

export function messageHandlers(context: MessageContext, link: SmppLink | null): Handlers<typeof messageEndpoints> {
  const { db, events, gate, announce } = context;

  async function admit(envelope: Envelope, segments: number): Promise<void> {
    const from = await clearance(context, envelope);
    if (typeof from !== 'string') throw from;
    if (!link)
      throw new ApiError(409, 'sms_not_set_up', "Texts aren't set up on this server. The operator can set SMPP_URL.");
    const overLimit = await spend(context, envelope.workspaceId, segments);
    if (overLimit) throw overLimit;
  }

  async function find(actor: Actor, id: string) {
    const [found] = await db
      .select({ row: messages, visible: visibleRows(actor, messages) })
      .from(messages)
      .where(and(eq(messages.id, id), eq(messages.workspaceId, actor.member.workspaceId)));
    if (!found) throw notFound('message');
    if (!found.visible) throw forbidden('That message is on a number that is not assigned to you.');
    return found.row;
  }

  const sentWithKey = (memberId: string, key: string) =>
    db
      .select()
      .from(messages)
      .where(and(eq(messages.memberId, memberId), eq(messages.key, key)));

  return {
    'GET /messages': ({ actor, query }) => listMessages(db, actor, query),

    'GET /messages/:id': async ({ actor, params }) => messageRecordOf(await find(actor, params.id)),

    async 'POST /messages'({ actor, body: { numberId, key, ...typed } }) {
      const { workspaceId, id: memberId } = actor.member;
      const [repeated] = key ? await sentWithKey(memberId, key) : [];
      if (repeated) return messageRecordOf(repeated);

      const read = readNumber(typed.remote, actor.office.workspace.defaultCountry);
      if ('problem' in read) throw invalidField('remote', read.problem);
      const blocked = gate.checkDestination(workspaceId, read.e164);
      if (blocked) throw new ApiError(403, blocked.code, blocked.message);
      const envelope = { workspaceId, numberId: visibleNumber(actor, numberId).id, remote: read.e164 };
      const body = tidyText(typed.body);
      const problem = textProblem(body);
      if (problem) throw invalidField('body', problem);
      const segments = splitText(body).segments.length;
      await admit(envelope, segments);

      const values = { ...envelope, body, segments, memberId, key, createdAt: context.stamp() };
      const row = await db.transaction((tx) => insertMessage(tx, { ...values, direction: 'out', state: 'queued' }));
      if (row) announce(row);
      return messageRecordOf(row ?? onlyRow(await sentWithKey(memberId, key ?? '')));
    },

    async 'POST /messages/:id/retry'({ actor, params }) {
      const failed = await find(actor, params.id);
      if (failed.state !== 'failed') return messageRecordOf(failed);
      await admit(failed, failed.segments);
      const [row] = await db.transaction(async (tx) => {
        const rows = await tx
          .update(messages)
          .set({ state: 'queued', error: null })
          .where(and(eq(messages.id, failed.id), eq(messages.state, 'failed')))
          .returning();
        if (rows.length > 0) await tx.delete(sentParts).where(eq(sentParts.messageId, failed.id));
        return rows;
      });
      if (row) announce(row);
      return messageRecordOf(row ?? (await find(actor, params.id)));
    },

    'GET /threads': ({ actor, query }) => listThreads(db, actor, query),

    'GET /threads/summary': async ({ actor }) => ({
      unread: await countUnread(db, actor),
      link: !link ? 'unconfigured' : link.up ? 'up' : 'down',
    }),

    async 'POST /threads/read'({ actor, body }) {
      const { rowCount } = await db
        .update(threads)
        .set({ unread: 0 })
        .where(and(await matching(db, actor, threads, body), gt(threads.unread, 0)));
      if (!rowCount) return;
      events.emit(
        actor.member.workspaceId,
        { to: 'number', numberId: body.numberId },
        { type: 'changed', topic: 'threads' },
      );
    },
  };
}
