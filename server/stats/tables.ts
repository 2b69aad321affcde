// Running totals of the call log, by day.
import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { workspaceColumn } from '../accounts/tables';

export const dailyStats = pgTable(
  'daily_stats',
  {
    workspaceId: workspaceColumn(),
    date: date('date').notNull(),
    /** A member's id, or the workspace's own id for the whole team. */
    subjectId: uuid('subject_id').notNull(),
    calls: integer('calls').notNull(),
    answered: integer('answered').notNull(),
    missed: integer('missed').notNull(),
    talkSec: integer('talk_sec').notNull(),
    ratingSum: integer('rating_sum').notNull(),
    ratingCount: integer('rating_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.date, table.subjectId] })],
);

/** The time zone in which a workspace's totals were counted. Without a row, they have not been counted yet. */
export const statZones = pgTable('stat_zones', {
  workspaceId: workspaceColumn().primaryKey(),
  timeZone: text('time_zone').notNull(),
});
