import type { BackupEntity, BackupRecord } from '@fernday/core/backup';
import { type SQL, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { formatJsonMembers } from '@/lib/db/json-members';
import type { Orm } from '@/lib/db/orm';
import { getRecordColumns } from '@/lib/db/rows';
import { entityTables } from '@/lib/db/schema';

/** Returns up to `limit` matching records in id order, with the fields of newer releases merged in. */
export async function selectBackupRecords(
  orm: Orm,
  entity: BackupEntity,
  condition: SQL,
  limit: number,
): Promise<BackupRecord[]> {
  const members = formatJsonMembers(omit(getRecordColumns(entity), ['opId', 'extra']));
  const record = sql.raw(`json_object('entity', '${entity}', ${members})`);
  const [items] = await orm.get<[string | null]>(sql`
    select group_concat(iif(extra is null, ${record}, json_patch(${record}, extra)) order by id)
    from (select * from ${entityTables[entity]} where ${condition} order by id limit ${limit})`);
  return JSON.parse(`[${items ?? ''}]`) as BackupRecord[];
}
