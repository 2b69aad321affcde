// The table of a workspace's webhooks and connector links.
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { Integration, IntegrationEvent } from '@/shared/model';
import { workspaceColumn } from '../accounts/tables';
import { moment, primaryId } from '../db/columns';

export const integrations = pgTable(
  'integrations',
  {
    id: primaryId(),
    workspaceId: workspaceColumn(),
    kind: text('kind').$type<Integration['kind']>().notNull(),
    /** Names an entry of the operator's connectors file. Null for a webhook. */
    connectorId: text('connector_id'),
    name: text('name').notNull(),
    targetUrl: text('target_url'),
    connected: boolean('connected').notNull(),
    events: text('events').array().$type<IntegrationEvent[]>().notNull(),
    /** Encrypted: a webhook's signing secret, or a connector's tokens. */
    sealed: text('sealed'),
    lastError: text('last_error'),
    createdAt: moment('created_at').notNull().defaultNow(),
  },
  (table) => [
    index('integrations_workspace').on(table.workspaceId),
    uniqueIndex('integrations_one_link').on(table.workspaceId, table.connectorId),
  ],
);
