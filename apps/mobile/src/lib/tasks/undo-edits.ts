import type { Entity } from '@fernday/core/records';

import type { Edit, RecordPatch, Transaction } from '@/lib/db/transaction';

import { reconcileSuccessors } from './reconcile-successors';

/**
 * Reverts the edits of one command as a newer write, so the undo syncs like any other change.
 * Fields that the command did not change keep their current values.
 */
export async function undoEdits(transaction: Transaction, edits: readonly Edit[]): Promise<void> {
  const patchesByEntity = new Map<Entity, Map<string, RecordPatch<Entity>>>();
  for (const { entity, id, previous } of edits) {
    const patches = patchesByEntity.get(entity) ?? new Map<string, RecordPatch<Entity>>();
    // When the command wrote a record twice, the values from before the first write win.
    patches.set(id, { id, ...(previous ?? { deletedAt: transaction.now }), ...patches.get(id) });
    patchesByEntity.set(entity, patches);
  }

  for (const [entity, patches] of patchesByEntity) {
    await transaction.updateRecords(entity, [...patches.values()]);
  }
  await reconcileSuccessors(transaction);
}
