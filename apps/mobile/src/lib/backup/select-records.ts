import type { BackupEntity, BackupRecord } from '@fernday/core/backup';
import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { omit } from 'es-toolkit';

import type { Orm } from '@/lib/db/orm';
import { getRecordColumns } from '@/lib/db/rows';
import { entityTables } from '@/lib/db/schema';

function formatJsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return dataType === 'json' ? `json(${name})` : name;
}

/**
 * Returns up to `limit` matching records in id order, with the fields of newer releases merged in.
 * SQLite builds them as one JSON text, which is much faster to transfer than a value per column.
 */
export async function selectBackupRecords(
  orm: Orm,
  entity: BackupEntity,
  condition: SQL,
  limit: number,
): Promise<BackupRecord[]> {
  const members = Object.entries(omit(getRecordColumns(entity), ['opId', 'extra'])).map(
    ([fieldName, column]) => `'${fieldName}', ${formatJsonValue(column)}`,
  );
  const record = sql.raw(`json_object('entity', '${entity}', ${members.join()})`);
  const [items] = await orm.get<[string | null]>(sql`
    select group_concat(iif(extra is null, ${record}, json_patch(${record}, extra)) order by id)
    from (select * from ${entityTables[entity]} where ${condition} order by id limit ${limit})`);
  return JSON.parse(`[${items ?? ''}]`) as BackupRecord[];
}
