// Tables for messages, their threads, and the parts that travel over SMPP.
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { MessageState } from '@/shared/model';
import { workspaceColumn } from '../accounts/tables';
import { contacts } from '../contacts/tables';
import { moment, primaryId } from '../db/columns';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    workspaceId: workspaceColumn(),
    numberId: uuid('number_id').notNull(),
    contactId: uuid('contact_id').references(() => contacts.id, { onDelete: 'set null' }),
    remote: text('remote').notNull(),
    direction: text('direction').$type<'in' | 'out'>().notNull(),
    body: text('body').notNull(),
    segments: integer('segments').notNull(),
    state: text('state').$type<MessageState>().notNull(),
    error: text('error'),
    memberId: uuid('member_id'),
    /** The client's name for this message, which makes a repeated request harmless. */
    key: text('key'),
    /** The server that is handing this queued message to the carrier. */
    claimedBy: text('claimed_by'),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [
    index('messages_by_time').on(table.workspaceId, table.createdAt, table.id),
    index('messages_by_thread').on(table.numberId, table.remote, table.createdAt, table.id),
    index('messages_by_number').on(table.numberId, table.createdAt, table.id),
    index('messages_by_remote').on(table.workspaceId, table.remote),
    index('messages_by_contact').on(table.contactId, table.createdAt, table.id),
    index('messages_queued')
      .on(table.createdAt)
      .where(sql`${table.state} = 'queued'`),
    uniqueIndex('messages_once').on(table.memberId, table.key),
  ],
);

/** One row for each business number and outside number that have exchanged a text. Its contact is its last message's. */
export const threads = pgTable(
  'threads',
  {
    workspaceId: workspaceColumn(),
    numberId: uuid('number_id').notNull(),
    remote: text('remote').notNull(),
    lastMessageId: uuid('last_message_id').notNull(),
    lastAt: moment('last_at').notNull(),
    /** Shared by the team, as in a common inbox. */
    unread: integer('unread').notNull(),
    optedOut: boolean('opted_out').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.numberId, table.remote] }),
    index('threads_by_time').on(table.workspaceId, table.lastAt, table.lastMessageId),
    index('threads_unread')
      .on(table.workspaceId)
      .where(sql`${table.unread} > 0`),
    index('threads_opted_out')
      .on(table.workspaceId, table.remote)
      .where(sql`${table.optedOut}`),
  ],
);

/** Parts that the carrier accepted, kept until the whole message is settled. */
export const sentParts = pgTable(
  'sent_parts',
  {
    messageId: uuid('message_id')
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    carrierId: text('carrier_id').notNull(),
    remote: text('remote').notNull(),
    delivered: boolean('delivered').notNull().default(false),
    sentAt: moment('sent_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.position] }),
    index('sent_parts_by_carrier_id').on(table.carrierId),
    index('sent_parts_by_time').on(table.sentAt),
  ],
);

/** Receipts that match no part yet: one may outrun the answer that names its part, or reach another server. */
export const receipts = pgTable(
  'receipts',
  {
    id: primaryId(),
    /** The ways in which the carrier may have written this id when it accepted the part, likeliest first. */
    carrierIds: text('carrier_ids').array().notNull(),
    remote: text('remote'),
    /** Null when delivered. */
    failure: text('failure'),
    receivedAt: moment('received_at').notNull(),
  },
  (table) => [index('receipts_by_carrier_id').using('gin', table.carrierIds)],
);

/** Parts of long inbound texts, undecoded, until the rest have come. */
export const inboundParts = pgTable(
  'inbound_parts',
  {
    workspaceId: workspaceColumn(),
    numberId: uuid('number_id').notNull(),
    remote: text('remote').notNull(),
    reference: integer('reference').notNull(),
    total: integer('total').notNull(),
    position: integer('position').notNull(),
    coding: integer('coding').notNull(),
    base64: text('base64').notNull(),
    receivedAt: moment('received_at').notNull(),
  },
  (table) => [
    primaryKey({
      name: 'inbound_parts_key',
      columns: [table.numberId, table.remote, table.reference, table.total, table.position],
    }),
  ],
);
