import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import { timestampMs } from '../database/columns';

export const calendarFeeds = pgTable('calendar_feeds', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('calendar_feeds_token_hash_unique'),
  /** The zone of the device that created the link. It determines the feed's current date. */
  timeZone: text().notNull(),
  createdAt: timestampMs().notNull(),
});
