import { getWallClock } from '@fernday/core/dates';
import type { CsvTask } from '@fernday/core/export';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { chunk, pick } from 'es-toolkit';

import { loadParsers } from '@/deferred/load-parsers';
import {
  type ProgressListener,
  readConsistently,
  type Reader,
  streamSnapshot,
} from '@/lib/backup/snapshot';
import type { Database } from '@/lib/db/database';
import { isAnyOf, type Orm } from '@/lib/db/orm';
import { categories, tasks } from '@/lib/db/schema';
import type { MailDraft } from '@/lib/platform/mail-files.types';
import { IS_LIVE } from '@/lib/tasks/conditions';

const PAGE_SIZE = 1000;

/** The share of the progress that the CSV takes. */
const CSV_FRACTION = 0.25;

const CSV_COLUMNS = {
  ...pick(getTableColumns(tasks), ['title', 'dueDate', 'dueTime', 'priority', 'status', 'notes']),
  categoryName: categories.name,
};

/** The occurrences of a series share one `sortOrder`. */
const CSV_ORDER = [tasks.sortOrder, tasks.dueDate, tasks.id];

function listCsvTasks(orm: Orm, taskIds: string[]): Promise<CsvTask[]> {
  return orm
    .select(CSV_COLUMNS)
    .from(tasks)
    .leftJoin(categories, and(eq(categories.id, tasks.categoryId), isNull(categories.deletedAt)))
    .where(isAnyOf(tasks.id, taskIds))
    .orderBy(...CSV_ORDER);
}

async function collectCsvParts(read: Reader, onProgress: ProgressListener): Promise<string[]> {
  const { CSV_HEADER, formatCsvRows } = await loadParsers();
  const rows = await read((orm) =>
    orm
      .select({ id: tasks.id })
      .from(tasks)
      .where(IS_LIVE)
      .orderBy(...CSV_ORDER),
  );
  const taskIds = rows.map(({ id }) => id);
  const pages = chunk(taskIds, PAGE_SIZE);
  const parts = [CSV_HEADER];
  for (const [index, pageIds] of pages.entries()) {
    parts.push(formatCsvRows(await read((orm) => listCsvTasks(orm, pageIds))));
    onProgress((index + 1) / pages.length);
  }
  return parts;
}

async function collectParts(stream: AsyncIterable<string>): Promise<string[]> {
  const parts: string[] = [];
  for await (const part of stream) parts.push(part);
  return parts;
}

/** Returns a mail draft with the CSV of the tasks and the JSON backup. */
export async function createExport(
  database: Database,
  onProgress: ProgressListener,
): Promise<MailDraft> {
  const { clock } = database;
  const { describeExportMail } = await loadParsers();
  const { subject, body, csvFile, backupFile } = describeExportMail(getWallClock(clock).date);

  const files = await readConsistently(database, async (read) => {
    const csvParts = await collectCsvParts(read, (fraction) => onProgress(fraction * CSV_FRACTION));
    const snapshot = streamSnapshot(read, clock.getNow(), (fraction) =>
      onProgress(CSV_FRACTION + fraction * (1 - CSV_FRACTION)),
    );
    return [
      { ...csvFile, parts: csvParts },
      { ...backupFile, parts: await collectParts(snapshot) },
    ];
  });
  return { subject, body, files };
}
