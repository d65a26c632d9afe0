import { TOMBSTONE_RETENTION_DAYS } from '@fernday/core/constants';
import { DAY_MS } from '@fernday/core/dates';
import { GENERATED_TIMESTAMP_LIMIT } from '@fernday/core/versions';
import { and, desc, gt, gte, isNotNull, or } from 'drizzle-orm';
import { clamp } from 'es-toolkit';

import { tasks } from '@/lib/db/schema';
import { MANUAL_ORDER } from '@/lib/tasks/conditions';
import type { TaskSection } from '@/lib/tasks/task-summaries';

const RETENTION_MS = TOMBSTONE_RETENTION_DAYS * DAY_MS;

// A tombstone with a generated version is a withdrawn successor, which no user deleted.
const IS_USER_VERSION = gte(tasks.updatedAt, GENERATED_TIMESTAMP_LIMIT);

/** As in the purge, a tombstone expires only when both of its timestamps are past retention. */
export function getTrashSection(now: number): TaskSection {
  const cutoff = now - RETENTION_MS;
  const isRetained = or(gt(tasks.deletedAt, cutoff), gt(tasks.updatedAt, cutoff));
  return {
    key: 'trash',
    where: and(isNotNull(tasks.deletedAt), isRetained, IS_USER_VERSION),
    orderBy: [desc(tasks.deletedAt), ...MANUAL_ORDER],
  };
}

/** Returns the number of days, rounded up, for which a task in Trash can still be restored. */
export function countRemainingDays(deletedAt: number, now: number): number {
  return clamp(Math.ceil((deletedAt + RETENTION_MS - now) / DAY_MS), 1, TOMBSTONE_RETENTION_DAYS);
}
