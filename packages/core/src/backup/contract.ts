import { z } from 'zod';

import { dateSchema, timestampSchema } from '../records';

export const KEPT_BACKUP_COUNT = 7;

/** An archive is a gzip-compressed backup: the body of `PUT /backup` and `GET /backup/:day`. */
export const ARCHIVE_MIME_TYPE = 'application/gzip';

export const backupSummarySchema = z.object({
  /** The server's UTC date, which identifies the backup. */
  day: dateSchema,
  createdAt: timestampSchema,
  taskCount: z.int(),
  sizeBytes: z.int(),
});
export type BackupSummary = z.output<typeof backupSummarySchema>;

/** `GET /backup`, newest first. */
export const backupListSchema = z.object({ backups: z.array(backupSummarySchema) });

/** `PUT /backup` */
export const saveBackupQuerySchema = z.object({
  /** The sync cursor of the device when it took the snapshot. */
  cursor: z.string().max(200),
  /** The user's confirmation after a `backup_smaller` reply. */
  allowSmaller: z.stringbool().default(false),
});
export type SaveBackupQuery = z.output<typeof saveBackupQuerySchema>;

/** The `error` codes of a 409 reply to `PUT /backup`. */
export type BackupConflict = 'backup_stale' | 'backup_empty' | 'backup_smaller';
