import { getWallClock } from '@fernday/core/dates';
import type {
  AmbiguousDate,
  ImportFormat,
  ImportNotice,
  ImportOptions,
} from '@fernday/core/import';
import { groupBy, sumBy } from 'es-toolkit';
import { unzipSync } from 'fflate';

import { loadParsers } from '@/deferred/load-parsers';
import type { Database } from '@/lib/db/database';
import type { PickedDocument } from '@/lib/platform/pick-document.types';

import { listLabelNames } from './import-tasks';
import type { Pause } from './pause';
import { type PlannedTask, planTasks } from './plan-tasks';

export type ImportFile = Pick<PickedDocument, 'name' | 'sizeBytes' | 'readBytes'>;

export type NoticeGroup = { reason: string; notices: ImportNotice[] };

export type ImportPreview = {
  fileName: string;
  format: ImportFormat;
  newTasks: PlannedTask[];
  counts: {
    done: number;
    subTasks: number;
    repeating: number;
    categories: number;
    tags: number;
    existing: number;
  };
  noticeGroups: Record<ImportNotice['outcome'], NoticeGroup[]>;
  ambiguousDate: AmbiguousDate | null;
};

/** `refusal` tells the user why the file cannot be imported. */
type PreviewOutcome = { preview: ImportPreview } | { refusal: string };

function groupNotices(notices: ImportNotice[], outcome: ImportNotice['outcome']): NoticeGroup[] {
  const noticesByReason = groupBy(
    notices.filter((notice) => notice.outcome === outcome),
    (notice) => notice.reason,
  );
  return Object.entries(noticesByReason).map(([reason, group]) => ({ reason, notices: group }));
}

function countDistinctNames(names: string[]): number {
  return new Set(names.map((name) => name.toLowerCase())).size;
}

function countContents(newTasks: PlannedTask[], fileTaskCount: number): ImportPreview['counts'] {
  const { categoryNames, tagNames } = listLabelNames(newTasks);
  return {
    done: newTasks.filter(({ task }) => task.status === 'done').length,
    subTasks: sumBy(newTasks, ({ task }) => task.subTasks.length),
    repeating: newTasks.filter(({ task }) => task.repeat).length,
    categories: countDistinctNames(categoryNames),
    tags: countDistinctNames(tagNames),
    existing: fileTaskCount - newTasks.length,
  };
}

/** Reads `file` and compares it with the database. It writes nothing. */
export async function previewImport(
  database: Database,
  file: ImportFile,
  options: Pick<ImportOptions, 'locale' | 'dateOrder'>,
  pause: Pause,
): Promise<PreviewOutcome> {
  const { assertImportSize, ImportError, readImportFile } = await loadParsers();
  const { clock } = database;
  const readOptions = {
    ...options,
    fileName: file.name,
    today: getWallClock(clock).date,
    timeZone: clock.getTimeZone(),
  };
  try {
    assertImportSize(file.sizeBytes);
    const result = await readImportFile(await file.readBytes(), readOptions, {
      unzip: unzipSync,
      pause,
    });
    const newTasks = await planTasks(database, result, pause);
    const preview = {
      fileName: file.name,
      format: result.format,
      newTasks,
      counts: countContents(newTasks, result.tasks.length),
      noticeGroups: {
        skipped: groupNotices(result.notices, 'skipped'),
        adjusted: groupNotices(result.notices, 'adjusted'),
      },
      ambiguousDate: result.ambiguousDate,
    };
    return { preview };
  } catch (error) {
    if (error instanceof ImportError) return { refusal: error.message };
    throw error;
  }
}
