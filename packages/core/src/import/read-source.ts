import { ImportError } from './errors';
import { isGoogleTasksExport, readGoogleTasksExport } from './formats/google-tasks';
import { isICalendar, readICalendar } from './formats/icalendar';
import { outlookFormat } from './formats/outlook';
import { spreadsheetFormat } from './formats/spreadsheet';
import { isTasksOrgBackup, readTasksOrgBackup } from './formats/tasks-org';
import { tickTickFormat } from './formats/tick-tick';
import { todoistFormat } from './formats/todoist';
import type { ReadOptions, SourceFile } from './source-task';
import type { Steps } from './steps';
import { readTable, type TableFormat } from './tables/table';
import { type JsonObject, toObject } from './values/json';

// The spreadsheet format is last, because it accepts the headers of the others.
const TABLE_FORMATS: TableFormat[] = [
  todoistFormat,
  tickTickFormat,
  outlookFormat,
  spreadsheetFormat,
];
const JSON_START = /^\s*(?:\{|\[\s*[{\]"])/;

function parseJson(text: string): JsonObject {
  try {
    return toObject(JSON.parse(text));
  } catch {
    throw new ImportError('damaged', 'This JSON file is damaged or incomplete. Export it again.');
  }
}

function readJson(text: string, options: ReadOptions): SourceFile {
  const root = parseJson(text);
  if (isGoogleTasksExport(root)) return readGoogleTasksExport(root, options);
  if (isTasksOrgBackup(root)) return readTasksOrgBackup(root, options);
  throw new ImportError(
    'unknownFormat',
    'This JSON file is not from Google Tasks or Tasks.org. If it is a Fernday backup, restore it in Settings.',
  );
}

/** Recognises the format of `text` from its content and reads it. */
export function* readSource(text: string, options: ReadOptions): Steps<SourceFile> {
  const content = text.replace(/^\uFEFF+/, '');
  if (!/\S/.test(content)) throw new ImportError('unknownFormat', 'This file is empty.');
  if (JSON_START.test(content)) return readJson(content, options);

  const lines = content.replace(/\r\n?/g, '\n');
  return yield* isICalendar(lines)
    ? readICalendar(lines, options)
    : readTable(lines, TABLE_FORMATS, options);
}
