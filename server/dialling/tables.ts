// The minutes that each workspace has dialled, kept so that a restart does not reset the daily cap.
import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { workspaceColumn } from '../accounts/tables';

export const dialledMinutes = pgTable(
  'dialled_minutes',
  { workspaceId: workspaceColumn(), date: date('date').notNull(), minutes: integer('minutes').notNull() },
  (table) => [primaryKey({ columns: [table.date, table.workspaceId] })],
);
