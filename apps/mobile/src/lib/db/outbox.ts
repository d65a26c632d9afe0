import type { Entity } from '@fernday/core/records';
import { sql } from 'drizzle-orm';

import type { Orm } from './orm';

export type QueuedOp = { id: string; entityId: string; baseOpId: string | null };

/**
 * A record that already has an op keeps its `baseOpId` and takes the new `id`, so the outbox does
 * not grow with each edit, and acknowledging the earlier id does not remove the later edit.
 */
export async function enqueueOps(
  orm: Orm,
  entity: Entity,
  ops: readonly QueuedOp[],
  createdAt: number,
): Promise<void> {
  const rows = ops.map((op) => [op.id, op.entityId, op.baseOpId]);
  await orm.run(sql`
    insert into sync_ops (id, entity_id, base_op_id, entity, created_at)
    select value ->> 0, value ->> 1, value ->> 2, ${entity}, ${createdAt}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict (entity_id, entity) do update
    set id = excluded.id, created_at = excluded.created_at, rejection = null`);
}
