import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestampMs } from '../database/columns';

/** One row for each file under `FILES_DIR`. */
export const files = pgTable(
  'files',
  {
    /** Not a foreign key: the row outlives its account until the file is off the disk. */
    accountId: uuid().notNull(),
    attachmentId: uuid().notNull(),
    /** Detected from the file's leading bytes. */
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: timestampMs().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.attachmentId] })],
);
