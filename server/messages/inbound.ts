// Stores texts that come in, part by part, and joins the long ones.
import { and, eq, lt, sql } from 'drizzle-orm';
import { isE164, readNumber } from '@/shared/phone';
import { joinParts, type Part } from '../carrier/smpp/parts';
import type { Address } from '../carrier/smpp/pdu';
import type { Database } from '../db/database';
import type { MessageContext } from './context';
import type { MessageRow } from './record';
import { insertMessage, obeyKeyword } from './store';
import { inboundParts } from './tables';

/** After this, a text is shown with the parts that did come. */
export const PARTS_AWAITED_MS = 10 * 60_000;
const LONGEST_SENDER = 30;
const LONGEST_SHORT_CODE = 7;

/** E.164 where the address is a phone number. A short code or a sender's name stays as it is. */
export function remoteOf({ ton, text }: Address, country: string): string {
  const written = text.slice(0, LONGEST_SENDER).trim();
  if (!/^\+?\d+$/.test(written) || written.length <= LONGEST_SHORT_CODE) return written || 'Unknown';
  const international = `+${written.replace(/^(\+|00)/, '')}`;
  if (isE164(international) && (ton === 1 || !country)) return international;
  const read = readNumber(written, country);
  return 'e164' in read ? read.e164 : written;
}

type Group = Pick<typeof inboundParts.$inferSelect, 'workspaceId' | 'numberId' | 'remote' | 'reference' | 'total'>;

const inGroup = ({ numberId, remote, reference, total }: Group) =>
  and(
    eq(inboundParts.numberId, numberId),
    eq(inboundParts.remote, remote),
    eq(inboundParts.reference, reference),
    eq(inboundParts.total, total),
  );

async function store(context: MessageContext, tx: Database, group: Group, parts: Omit<Part, 'reference'>[]) {
  const { workspaceId, numberId, remote, total } = group;
  const text = { body: joinParts(parts), segments: total, createdAt: context.stamp() };
  const row = await insertMessage(tx, { workspaceId, numberId, remote, direction: 'in', state: 'received', ...text });
  if (row) await obeyKeyword(tx, row);
  return row ? [row] : [];
}

async function finish(context: MessageContext, tx: Database, group: Group): Promise<MessageRow[]> {
  const rows = await tx.delete(inboundParts).where(inGroup(group)).returning();
  const parts = rows.map(({ base64, ...row }) => ({ ...row, data: Buffer.from(base64, 'base64') }));
  return parts.length > 0 ? store(context, tx, group, parts) : [];
}

async function add(context: MessageContext, tx: Database, group: Group, part: Part): Promise<MessageRow[]> {
  if (part.total === 1) return store(context, tx, group, [part]);
  const base64 = part.data.toString('base64');
  const held = await tx.select().from(inboundParts).where(inGroup(group));
  const twin = held.find(({ position }) => position === part.position);
  if (twin?.base64 === base64) return [];
  // The sender has used the reference again, so the earlier text will never be whole.
  const earlier = twin ? await finish(context, tx, group) : [];
  const receivedAt = new Date(context.clock.now());
  await tx.insert(inboundParts).values({ ...group, position: part.position, coding: part.coding, base64, receivedAt });
  return !twin && held.length + 1 === part.total ? finish(context, tx, group) : earlier;
}

/** The parts of one text may reach several servers at once. */
async function alone(context: MessageContext, group: Group, work: (tx: Database) => Promise<MessageRow[]>) {
  const stored = await context.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${group.numberId + group.remote}, 0))`);
    return work(tx);
  });
  stored.forEach(context.announce);
}

/** Resolves once the part is stored. False when no workspace holds the number. */
export async function takePart(context: MessageContext, from: Address, to: Address, part: Part): Promise<boolean> {
  const number = context.directory.activeNumber(remoteOf(to, ''));
  if (!number) return false;
  const { reference, total } = part;
  const group = {
    workspaceId: number.workspaceId,
    numberId: number.id,
    remote: remoteOf(from, number.country),
    reference,
    total,
  };
  await alone(context, group, (tx) => add(context, tx, group, part));
  return true;
}

export async function finishOverdueTexts(context: MessageContext): Promise<void> {
  const overdue = lt(inboundParts.receivedAt, new Date(context.clock.now() - PARTS_AWAITED_MS));
  for (const group of await context.db.select().from(inboundParts).where(overdue)) {
    await alone(context, group, (tx) => finish(context, tx, group));
  }
}
