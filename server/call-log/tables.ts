// Tables for past calls and for each member's part in them.
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { CallDetail, CallDirection, CallEnding, CallState, LegKind } from '@/shared/model';
import { workspaceColumn } from '../accounts/tables';
import { contacts } from '../contacts/tables';
import { moment } from '../db/columns';

/** Every call has one kind, and every filter of the log is a set of kinds, so each page is a few short index reads. */
export type CallKind = 'missed' | 'received' | 'placed';

export const calls = pgTable(
  'calls',
  {
    id: uuid('id').primaryKey(),
    workspaceId: workspaceColumn(),
    numberId: uuid('number_id'),
    memberId: uuid('member_id'),
    colleagueId: uuid('colleague_id'),
    contactId: uuid('contact_id').references(() => contacts.id, { onDelete: 'set null' }),
    direction: text('direction').$type<CallDirection>().notNull(),
    kind: text('kind').$type<CallKind>().notNull(),
    remote: text('remote'),
    state: text('state').$type<CallState>().notNull(),
    ending: text('ending').$type<CallEnding>(),
    startedAt: moment('started_at').notNull(),
    answeredAt: moment('answered_at'),
    endedAt: moment('ended_at'),
    durationSec: integer('duration_sec').notNull(),
    leg: text('leg').$type<LegKind>().notNull(),
    recorded: boolean('recorded').notNull(),
    voicemailSec: integer('voicemail_sec'),
    voicemailHeardBy: uuid('voicemail_heard_by'),
    returnedBy: uuid('returned_by'),
    rating: integer('rating'),
    /** When the first rating was given. */
    ratedAt: moment('rated_at'),
    disposition: text('disposition'),
    providerCallId: text('provider_call_id').notNull(),
    timeline: jsonb('timeline').$type<CallDetail['timeline']>().notNull(),
  },
  (table) => [
    index('calls_by_workspace').on(table.workspaceId, table.kind, table.startedAt, table.id),
    index('calls_by_number').on(table.numberId, table.kind, table.startedAt, table.id),
    index('calls_by_remote').on(table.remote, table.workspaceId, table.kind),
    index('calls_by_contact')
      .on(table.contactId, table.startedAt, table.id)
      .where(sql`${table.contactId} is not null`),
    index('calls_unheard')
      .on(table.numberId, table.startedAt)
      .where(sql`${table.state} = 'voicemail' and ${table.voicemailHeardBy} is null`),
  ],
);

/** One row for each member who was rung for a call, or who placed or took it. */
export const callMembers = pgTable(
  'call_members',
  {
    callId: uuid('call_id')
      .notNull()
      .references(() => calls.id),
    memberId: uuid('member_id').notNull(),
    /** The call's kind as this member sees it. It differs from the call's own for the colleague who was called. */
    kind: text('kind').$type<CallKind>().notNull(),
    startedAt: moment('started_at').notNull(),
    /** More than merely rung: they placed it, talked in it, or are the colleague who was called. */
    party: boolean('party').notNull(),
    talked: boolean('talked').notNull(),
    talkSec: integer('talk_sec').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callId, table.memberId] }),
    index('call_members_by_member').on(table.memberId, table.party, table.kind, table.startedAt, table.callId),
  ],
);
