import type { CalendarDate } from '../dates';

type FileInfo = { name: string; mimeType: string };
type ExportMail = { subject: string; body: string; csvFile: FileInfo; backupFile: FileInfo };

/** Describes an export, whether the app drafts the mail or the server sends it. */
export function describeExportMail(date: CalendarDate): ExportMail {
  const csvFile = { name: `fernday-tasks-${date}.csv`, mimeType: 'text/csv' };
  const backupFile = { name: `fernday-backup-${date}.json`, mimeType: 'application/json' };
  const paragraphs = [
    'Your Fernday export is attached.',
    `${csvFile.name} lists your tasks and opens in a spreadsheet.`,
    `${backupFile.name} is a backup. To use it, open Settings in Fernday and choose Restore.`,
    'The export holds no images, audio or other attached files.',
  ];
  return { subject: `Fernday export, ${date}`, body: paragraphs.join('\n\n'), csvFile, backupFile };
}
