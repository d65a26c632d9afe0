import { DAY_MS, type Entity, TOMBSTONE_RETENTION_DAYS } from '@fernday/core';
import { and, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm';

import { lockAccount } from '../accounts/lock';
import { accounts } from '../accounts/tables';
import { runTransaction, type Transaction } from '../database/connection';
import type { Services } from '../services';
import { records } from './tables';

/** The entities that name their task in `payload.taskId`. A completion shares its task's id. */
const TASK_CHILD_ENTITIES: Entity[] = ['subTask', 'reminder', 'attachment', 'replacedEdit'];

function isChildOfTasks(taskIds: string[]): SQL | undefined {
  // One array parameter, because `inArray` would exceed the parameter limit on a large purge.
  const ids = sql.param(taskIds);
  return or(
    and(eq(records.entity, 'completion'), sql`${records.entityId} = any(${ids})`),
    and(
      inArray(records.entity, TASK_CHILD_ENTITIES),
      sql`${records.payload}->>'taskId' = any(${ids})`,
    ),
  );
}

async function purgeAccount(
  transaction: Transaction,
  accountId: string,
  isExpired: SQL,
): Promise<void> {
  const account = await lockAccount(transaction, accountId);
  const isInAccount = eq(records.accountId, accountId);
  const { entity, entityId, seq, isDeleted, sizeBytes } = records;

  const expiredRows = await transaction
    .delete(records)
    .where(and(isInAccount, isExpired))
    .returning({ entity, entityId, seq, isDeleted, sizeBytes });
  const taskIds = expiredRows.filter((row) => row.entity === 'task').map((row) => row.entityId);
  const childRows = await transaction
    .delete(records)
    .where(and(isInAccount, isChildOfTasks(taskIds)))
    .returning({ sizeBytes });

  const tombstones = expiredRows.filter((row) => row.isDeleted);
  const freedBytes = [...expiredRows, ...childRows].reduce(
    (total, row) => total + row.sizeBytes,
    0,
  );
  await transaction
    .update(accounts)
    .set({
      // Makes a sync that read its snapshot before the purge start again.
      headSeq: account.headSeq + 1,
      purgedSeq: tombstones.reduce((max, row) => Math.max(max, row.seq), account.purgedSeq),
      recordBytes: account.recordBytes - freedBytes,
    })
    .where(eq(accounts.id, accountId));
}

/** Deletes tombstones and replaced edits past their retention, and the children of those tasks. */
export async function purgeExpiredRecords({ database, clock }: Services): Promise<void> {
  const cutoff = clock.now() - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  const isExpired = sql`(is_deleted or entity = 'replacedEdit') and ${lt(records.receivedAt, cutoff)}`;

  const affectedAccounts = await database
    .selectDistinct({ id: records.accountId })
    .from(records)
    .where(isExpired);
  for (const { id } of affectedAccounts) {
    await runTransaction(database, (transaction) => purgeAccount(transaction, id, isExpired));
  }
}
