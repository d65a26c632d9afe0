import { customType, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import { timestampMs } from '../database/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const backups = pgTable(
  'backups',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** The server's UTC date. One row a day keeps repeated backups from displacing older ones. */
    day: date().notNull(),
    createdAt: timestampMs().notNull(),
    /** The sync cursor of the device that took the snapshot. */
    cursor: text().notNull(),
    taskCount: integer().notNull(),
    /** The SHA-256 of the records, which excludes the time of the snapshot. */
    contentHash: text().notNull(),
    /** The files that are kept for as long as this backup is. */
    attachmentIds: uuid().array().notNull(),
    archive: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.day] })],
);
