import type { Entity, Payload } from '@fernday/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampMs } from '../database/columns';

/** The current version of every synced record. */
export const records = pgTable(
  'records',
  {
    /** Not a foreign key, whose per-row check slows large pushes. See `deleteAccount`. */
    accountId: uuid().notNull(),
    entity: text().$type<Entity>().notNull(),
    entityId: uuid().notNull(),
    /** Orders the account's changes. It increases in commit order. */
    seq: bigint({ mode: 'number' }).notNull(),
    opId: uuid().notNull(),
    baseOpId: uuid(),
    /** Null for a record that the server created. */
    deviceId: uuid(),
    /** The server time of the last write, from which retention is counted. */
    receivedAt: timestampMs().notNull(),
    isDeleted: boolean().notNull(),
    sizeBytes: integer().notNull(),
    /** Payloads are written and read whole, which is faster as `json` than as `jsonb`. */
    payload: json().$type<Payload>().notNull(),
    // Copies of payload fields, which the calendar feed finds records by. See `getCalendarColumns`.
    dueDate: date(),
    seriesId: uuid(),
    occurrenceIndex: integer(),
  },
  (table) => [
    // With two full indexes that start with `accountId`, the planner confuses them for a new account.
    primaryKey({ columns: [table.entityId, table.entity, table.accountId] }),
    index().on(table.accountId, table.seq),
    index('records_expiring_index')
      .on(table.receivedAt)
      .where(sql`${table.isDeleted} or ${table.entity} = 'replacedEdit'`),
    index('records_due_date_index')
      .on(table.accountId, table.dueDate)
      .where(sql`${table.dueDate} is not null`),
    index('records_series_index')
      .on(table.accountId, table.seriesId, table.occurrenceIndex)
      .where(sql`${table.seriesId} is not null`),
  ],
);
