// Tables for contacts and notes.
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Stage } from '@/shared/model';
import { workspaceColumn } from '../accounts/tables';
import { moment, primaryId } from '../db/columns';

export const contacts = pgTable(
  'contacts',
  {
    id: primaryId(),
    workspaceId: workspaceColumn(),
    name: text('name').notNull(),
    phones: text('phones').array().notNull(),
    email: text('email'),
    company: text('company'),
    tags: text('tags').array().notNull(),
    ownerId: uuid('owner_id'),
    stage: text('stage').$type<Stage>().notNull(),
    /** This and `searchText` come from `searchColumns`. */
    sortName: text('sort_name').notNull(),
    searchText: text('search_text').notNull(),
    createdAt: moment('created_at').notNull(),
    updatedAt: moment('updated_at').notNull(),
  },
  (table) => [
    index('contacts_by_name').on(table.workspaceId, sql`${table.sortName} collate "C"`, table.id),
    // Without `fastupdate`, no look-up has to search a pending list row by row.
    index('contacts_by_text').using('gin', table.searchText.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
    index('contacts_by_phone').using('gin', table.phones).with({ fastupdate: 'off' }),
  ],
);

export const notes = pgTable(
  'notes',
  {
    id: primaryId(),
    workspaceId: workspaceColumn(),
    contactId: uuid('contact_id').references(() => contacts.id, { onDelete: 'set null' }),
    callId: uuid('call_id'),
    authorId: uuid('author_id').notNull(),
    text: text('text').notNull(),
    /** The client's name for this note, which makes a repeated request harmless. */
    key: text('key'),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [
    index('notes_by_contact').on(table.contactId, table.createdAt, table.id),
    index('notes_by_call').on(table.callId),
    uniqueIndex('notes_once').on(table.authorId, table.key),
  ],
);
