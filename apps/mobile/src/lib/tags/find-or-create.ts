import type { Transaction } from '@/lib/db/transaction';
import { type NameIndex, resolveNames } from '@/lib/labels/resolve-names';

import { listTags } from './queries';

/** Returns the tag id of each name, creating the tags that do not exist. */
export async function findOrCreateTags(
  transaction: Transaction,
  names: readonly string[],
): Promise<NameIndex> {
  const existing = await listTags(transaction.orm);
  const { idsByName, created } = resolveNames(names, existing, transaction.createId);
  await transaction.putRecords('tag', created);
  return idsByName;
}
