// The bookkeeping tables of sync. They never leave the device.
import type { Entity } from '@fernday/core/records';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** During a pull after `cursor_expired`: the local records that the server has not sent yet. */
export const unconfirmedRecords = sqliteTable('unconfirmed_records', {
  entity: text('entity').$type<Entity>().notNull(),
  entityId: text('entity_id').notNull(),
});

/** Tasks that this device purged. The server may still have their children. */
export const purgedTasks = sqliteTable('purged_tasks', { id: text('id').primaryKey() });

/** Tasks whose tombstone was replaced, added by a trigger. The server may lack their children. */
export const revivedTasks = sqliteTable('revived_tasks', { id: text('id').primaryKey() });
