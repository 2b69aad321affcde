// The journal of live calls: enough to hang up and close a call whose server died.
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { SavedDialog } from '../carrier/sip/contract';
import { moment } from '../db/columns';
import type { CallFacts } from './contract';

export const liveCalls = pgTable('live_calls', {
  id: uuid('id').primaryKey(),
  serverId: text('server_id').notNull(),
  heartbeatAt: moment('heartbeat_at').notNull(),
  /** Null for a call that is not logged, such as a verification call. */
  facts: jsonb('facts').$type<CallFacts>(),
  dialogs: jsonb('dialogs').$type<SavedDialog[]>().notNull(),
});
