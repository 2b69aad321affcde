// Tables for accounts, their devices, workspaces and members.
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { ChosenStatus, DiallingPolicy, ForwardMode, NotificationChoices, Role } from '@/shared/model';
import { moment, primaryId } from '../db/columns';

export const accounts = pgTable('accounts', {
  id: primaryId(),
  email: text('email').notNull().unique(),
  name: text('name').notNull(),
  passwordHash: text('password_hash').notNull(),
  /** Came by the first-account link, and so may create one workspace while sign-up is closed. */
  founder: boolean('founder').notNull().default(false),
  createdAt: moment('created_at').notNull().defaultNow(),
});

export type PushAddress =
  | { service: 'apns'; voipToken: string | null; alertToken: string | null }
  | { service: 'fcm'; token: string }
  | { service: 'web'; endpoint: string; keys: { p256dh: string; auth: string } };

/** One row for each sign-in. */
export const devices = pgTable(
  'devices',
  {
    id: primaryId(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tokenHash: text('token_hash').notNull().unique(),
    name: text('name').notNull(),
    push: jsonb('push').$type<PushAddress>(),
    lastSeenAt: moment('last_seen_at').notNull().defaultNow(),
  },
  (table) => [index('devices_account').on(table.accountId)],
);

export const workspaces = pgTable('workspaces', {
  id: primaryId(),
  name: text('name').notNull(),
  defaultCountry: text('default_country').notNull(),
  timeZone: text('time_zone').notNull(),
  ownerId: uuid('owner_id').notNull(),
  policy: jsonb('policy').$type<DiallingPolicy>(),
  createdAt: moment('created_at').notNull().defaultNow(),
});

export const workspaceColumn = () =>
  uuid('workspace_id')
    .notNull()
    .references(() => workspaces.id);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    workspaceId: workspaceColumn(),
    /** Null while invited, and after removal. */
    accountId: uuid('account_id')
      .unique()
      .references(() => accounts.id),
    email: text('email').notNull(),
    name: text('name').notNull(),
    role: text('role').$type<Role>().notNull(),
    status: text('status').$type<ChosenStatus>().notNull().default('available'),
    forwardPhone: text('forward_phone'),
    forwardMode: text('forward_mode').$type<ForwardMode>(),
    confirmByKey: boolean('confirm_by_key').notNull().default(true),
    /** From 101 upwards within the workspace. */
    extension: integer('extension').notNull(),
    pinHash: text('pin_hash'),
    pinFailures: integer('pin_failures').notNull().default(0),
    notifications: jsonb('notifications')
      .$type<NotificationChoices>()
      .notNull()
      .default({ missedCalls: true, voicemail: true, messages: true, callerText: false }),
    invitedAt: moment('invited_at').notNull().defaultNow(),
    removedAt: moment('removed_at'),
  },
  (table) => [
    uniqueIndex('members_email')
      .on(table.workspaceId, table.email)
      .where(sql`${table.removedAt} is null`),
  ],
);

/** Single-use links. `subjectId` is the account of a reset or the member of an invitation. */
export const links = pgTable(
  'links',
  {
    tokenHash: text('token_hash').primaryKey(),
    purpose: text('purpose').$type<'reset' | 'invitation' | 'first_account'>().notNull(),
    subjectId: uuid('subject_id'),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index('links_subject').on(table.subjectId)],
);

/** The PIN is locked once `pinFailures` reaches this. */
export const PIN_ATTEMPTS = 5;

export const FIRST_EXTENSION = 101;
