import { type Account, toWallClock } from '@fernday/core';
import { formatFileSize } from '@fernday/core/attachments';
import { BACKUP_ENTITIES, type BackupEntity, type BackupRecord } from '@fernday/core/backup';
import { describeExportMail } from '@fernday/core/export';
import { and, eq, inArray } from 'drizzle-orm';

import { buildBackup, buildCsv } from './build-files';
import { accounts } from '../accounts/tables';
import { ApiError } from '../api-error';
import type { Services } from '../services';
import { records } from '../sync/tables';

/** With the CSV and base64 encoding added, this stays under the 25 MB that mail servers accept. */
const MAX_RECORD_BYTES = 12 * 1024 * 1024;

async function assertFitsInMail({ database }: Services, accountId: string): Promise<void> {
  const [account] = await database.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account || account.recordBytes <= MAX_RECORD_BYTES) return;

  const size = formatFileSize(account.recordBytes);
  const message = `Your data is ${size}, which is too large to e-mail. Save the files instead.`;
  throw new ApiError(413, 'too_large', message);
}

async function listRecords({ database }: Services, accountId: string): Promise<BackupRecord[]> {
  const rows = await database
    .select({ entity: records.entity, id: records.entityId, payload: records.payload })
    .from(records)
    .where(and(eq(records.accountId, accountId), inArray(records.entity, BACKUP_ENTITIES)))
    .orderBy(records.entity, records.entityId);
  return rows.map(({ entity, id, payload }) => ({
    ...payload,
    entity: entity as BackupEntity,
    id,
  }));
}

/** Mails the account's synced records to its own address. The caller supplies no part of the mail. */
export async function sendExport(services: Services, account: Account): Promise<void> {
  await assertFitsInMail(services, account.id);
  const accountRecords = await listRecords(services, account.id);
  const now = services.clock.now();
  const { subject, body, csvFile, backupFile } = describeExportMail(toWallClock(now, 'UTC').date);
  const exportFiles = [
    { ...csvFile, text: buildCsv(accountRecords) },
    { ...backupFile, text: await buildBackup(accountRecords, now) },
  ];

  await services.mailer.sendMail({
    to: account.email,
    subject,
    text: body,
    attachments: exportFiles.map(({ name, mimeType, text }) => ({
      filename: name,
      contentType: `${mimeType}; charset=utf-8`,
      content: Buffer.from(text),
    })),
  });
}
