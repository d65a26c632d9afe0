import { type Entity, TOMBSTONE_RETENTION_DAYS } from '@fernday/core';
import { eq, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { accounts } from '../accounts/tables';
import type { Database } from '../database/connection';
import { DAY_MS } from '../durations';
import type { Services } from '../services';
import { records } from './tables';

/** The entities that name their task in `payload.taskId`. A completion shares its task's id. */
const TASK_CHILD_ENTITIES: Entity[] = ['subTask', 'reminder', 'attachment', 'replacedEdit'];

async function purgeAccount(database: Database, accountId: string, isExpired: SQL): Promise<void> {
  await database.transaction(async (transaction) => {
    // Takes the account's row lock, and makes a sync that read before the purge start again.
    await transaction
      .update(accounts)
      .set({ headSeq: sql`${accounts.headSeq} + 1` })
      .where(eq(accounts.id, accountId));

    await transaction.execute(sql`
      with expired as (
        select entity, entity_id from ${records} where account_id = ${accountId} and ${isExpired}
      ), expired_tasks as (
        select entity_id as task_id from expired where entity = 'task'
      ), targets as (
        select entity, entity_id from expired
        union
        select 'completion', task_id from expired_tasks
        union
        select entity, entity_id from ${records}
        where account_id = ${accountId} and ${inArray(records.entity, TASK_CHILD_ENTITIES)}
          and payload->>'taskId' in (select task_id::text from expired_tasks)
      ), deleted as (
        delete from ${records}
        where account_id = ${accountId} and (entity, entity_id) in (select * from targets)
        returning seq, size_bytes, is_deleted and ${isExpired} as is_expired_tombstone
      )
      update ${accounts} set
        purged_seq = greatest(purged_seq, (select max(seq) from deleted where is_expired_tombstone)),
        record_bytes = record_bytes - (select coalesce(sum(size_bytes), 0) from deleted)
      where id = ${accountId}`);
  });
}

/** Deletes tombstones and replaced edits past their retention, and the children of those tasks. */
export async function purgeExpiredRecords({ database, clock }: Services): Promise<void> {
  const cutoff = clock.now() - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  const isExpired = sql`(is_deleted or entity = 'replacedEdit') and ${lt(records.receivedAt, cutoff)}`;

  const affectedAccounts = await database
    .selectDistinct({ id: records.accountId })
    .from(records)
    .where(isExpired);
  for (const { id } of affectedAccounts) await purgeAccount(database, id, isExpired);
}
