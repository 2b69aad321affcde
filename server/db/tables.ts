// Secrets that the first start generates. They lie in the database so that all servers, and every backup, have them.
import { pgTable, text } from 'drizzle-orm/pg-core';

export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
