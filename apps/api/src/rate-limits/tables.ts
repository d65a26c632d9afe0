import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestampMs } from '../database/columns';

export const rateLimits = pgTable('rate_limits', {
  /** A hash of the rule name and the subject. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestampMs().notNull(),
});
