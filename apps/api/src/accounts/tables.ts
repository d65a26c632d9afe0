import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampMs } from '../database/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestampMs().notNull(),
  /** Replaced after a restore from a dump, which invalidates every cursor. */
  epoch: uuid().notNull().defaultRandom(),
  /** The last sequence number assigned. Every write to the account's records increases it. */
  headSeq: bigint({ mode: 'number' }).notNull().default(0),
  /** The highest sequence number of a purged tombstone. */
  purgedSeq: bigint({ mode: 'number' }).notNull().default(0),
  /** The sum of `records.sizeBytes`. */
  recordBytes: bigint({ mode: 'number' }).notNull().default(0),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    createdAt: timestampMs().notNull(),
    lastSeenAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.accountId)],
);
