// The table of business numbers.
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { BusinessHours, ForwardMode, NumberState, NumberType, RingStrategy } from '@/shared/model';
import { workspaceColumn } from '../accounts/tables';
import { moment, primaryId } from '../db/columns';

export const numbers = pgTable(
  'numbers',
  {
    id: primaryId(),
    workspaceId: workspaceColumn(),
    e164: text('e164').notNull(),
    country: text('country').notNull(),
    type: text('type').$type<NumberType>().notNull(),
    voice: boolean('voice').notNull(),
    sms: boolean('sms').notNull(),
    label: text('label').notNull().default(''),
    assignees: uuid('assignees').array().notNull(),
    ringStrategy: text('ring_strategy').$type<RingStrategy>().notNull().default('simultaneous'),
    forwardMode: text('forward_mode').$type<ForwardMode>().notNull().default('app_then_phone'),
    hours: jsonb('hours').$type<BusinessHours>(),
    recording: boolean('recording').notNull().default(false),
    /** Names the greeting's audio file. */
    greetingId: uuid('greeting_id'),
    monthlyCost: text('monthly_cost').notNull(),
    /** Starts with `sandbox:` for a number of the sandbox carrier. */
    providerId: text('provider_id').notNull(),
    state: text('state').$type<NumberState>().notNull(),
    error: text('error'),
    createdAt: moment('created_at').notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('numbers_one_owner')
      .on(table.e164)
      .where(sql`${table.state} <> 'released'`),
    index('numbers_workspace').on(table.workspaceId),
  ],
);
