import {
  addDetail,
  createSourceTask,
  joinParagraphs,
  type ReadOptions,
  type SourceTask,
} from '../source-task';
import { parsePriority } from '../tables/cell-values';
import { createDateReader, type DateReader } from '../tables/date-columns';
import {
  addExtraCells,
  createRow,
  normalizeLabel,
  readCell,
  type Row,
  type TableFormat,
} from '../tables/table';
import { parseDurationMin } from '../values/duration';
import { toObject, toText } from '../values/json';
import { isTimeZone, toDue } from '../values/moment';

const COLUMNS = {
  type: ['type'],
  content: ['content'],
  description: ['description'],
  priority: ['priority'],
  indent: ['indent'],
  responsible: ['responsible'],
  date: ['date', 'duedate'],
  timeZone: ['timezone'],
  duration: ['duration'],
  durationUnit: ['durationunit'],
  deadline: ['deadline'],
};
type Column = keyof typeof COLUMNS;

const LABEL = /(?:^|\s)@([^\s@]+)/g;
const NO_CHECKBOX_PREFIX = /^\* /;
const ATTACHMENT_START = '[[file ';
const ATTACHMENT_END = ']]';
const LEVEL = /^(?:p?[1-5])?$/i;

/** A backup names each file "Project [id].csv". */
function getProjectName(fileName: string): string {
  return fileName
    .replace(/^.*[\\/]/, '')
    .replace(/\.(?:csv|tsv|txt)$/i, '')
    .replace(/ ?\[\w+\]$/, '');
}

function getRowType(row: Row<Column>): string {
  return normalizeLabel(row.getCell('type')) || 'task';
}

/** Replaces a trailing `[[file {JSON}]]` with the name and address of the file or page. */
function formatComment(content: string): string {
  const startIndex = content.indexOf(ATTACHMENT_START);
  if (startIndex < 0 || !content.endsWith(ATTACHMENT_END)) return content;
  try {
    const json = content.slice(startIndex + ATTACHMENT_START.length, -ATTACHMENT_END.length);
    const file = toObject(JSON.parse(json));
    const lines = [
      content.slice(0, startIndex),
      file.file_name ?? file.title,
      file.file_url ?? file.url,
    ];
    return [...new Set(lines.map(toText))].filter(Boolean).join('\n');
  } catch {
    return content;
  }
}

function hasValidLevels(row: Row<Column>): boolean {
  return LEVEL.test(row.getCell('priority')) && LEVEL.test(row.getCell('indent'));
}

/** Repairs a row in which unquoted commas in CONTENT pushed text into PRIORITY and INDENT. */
function joinSplitContent(row: Row<Column>): Row<Column> {
  if (hasValidLevels(row)) return row;
  const { header, line, cells } = row;
  const start = header.indexes.get('content') ?? 0;
  const columnCount = header.record.cells.length;
  const maxSurplus = Math.min(cells.length - columnCount, columnCount);
  for (let end = start + 2; end <= start + 1 + maxSurplus; end++) {
    // In prose a space follows the comma, which tells a piece of a title from a bad number.
    if (!cells[end - 1]?.startsWith(' ')) break;
    const content = cells.slice(start, end).join(header.delimiter);
    const candidate = createRow(header, line, [
      ...cells.slice(0, start),
      content,
      ...cells.slice(end),
    ]);
    if (hasValidLevels(candidate)) return candidate;
  }
  return row;
}

function readSchedule(
  task: SourceTask,
  row: Row<Column>,
  dates: DateReader<Column>,
  options: ReadOptions,
): void {
  const text = row.getCell('date');
  const schedule = text && !dates.parseDate(text) ? dates.parseSchedule(text) : null;
  if (schedule) {
    task.due = schedule.due;
    task.repeat = schedule.pattern && { text, pattern: schedule.pattern };
    task.relativeDueText = text;
    task.adjustments.push(schedule.pattern ? 'undatedRepeat' : 'relativeDate');
  } else {
    const timeZone = isTimeZone(row.getCell('timeZone'))
      ? row.getCell('timeZone')
      : options.timeZone;
    task.due = toDue(dates.readMoment(task, row, 'date'), timeZone);
  }

  if (task.due) addDetail(task, 'Deadline', row.getCell('deadline'));
  else task.due = dates.readDue(task, row, 'deadline');
}

function readTask(row: Row<Column>, dates: DateReader<Column>, options: ReadOptions): SourceTask {
  const content = row.getCell('content').replace(NO_CHECKBOX_PREFIX, '');
  const task = createSourceTask({
    line: row.line,
    id: String(row.line),
    title: content.replace(LABEL, '').trim() || content,
    notes: row.getCell('description'),
    tags: Array.from(content.matchAll(LABEL), ([, name = '']) => name),
  });
  task.priority = readCell(task, row, 'priority', parsePriority) ?? 'none';
  task.durationMin = readCell(task, row, 'duration', (amount) =>
    parseDurationMin(`${amount} ${row.getCell('durationUnit')}`),
  );
  readSchedule(task, row, dates, options);
  addDetail(task, 'Assigned to', row.getCell('responsible'));
  addExtraCells(task, row);
  return task;
}

/** A task is yielded before its `note` rows are read, so it is complete only when iteration ends. */
function* readTasks(
  rows: Row<Column>[],
  dates: DateReader<Column>,
  options: ReadOptions,
): Generator<SourceTask, void> {
  const category = getProjectName(options.fileName);
  let section = '';
  let ancestors: { indent: number; task: SourceTask }[] = [];
  for (const originalRow of rows) {
    const row = joinSplitContent(originalRow);
    const { line } = row;
    const content = row.getCell('content');
    switch (getRowType(row)) {
      case 'task': {
        const task = readTask(row, dates, options);
        const indent = Number.parseInt(row.getCell('indent'), 10) || 1;
        ancestors.length = ancestors.findLastIndex((ancestor) => ancestor.indent < indent) + 1;
        task.parentId = ancestors.at(-1)?.task.id ?? '';
        task.category = category;
        task.tags.push(section);
        if (row !== originalRow) task.adjustments.push('splitTitle');
        ancestors.push({ indent, task });
        yield task;
        break;
      }
      case 'note': {
        const task = ancestors.at(-1)?.task;
        const notes = formatComment(content);
        if (task) task.notes = joinParagraphs([task.notes, notes]);
        else
          yield createSourceTask({
            line,
            title: 'Project comment',
            notes,
            category,
            adjustments: ['projectComment'],
          });
        break;
      }
      case 'section':
        section = content;
        ancestors = [];
        break;
      case 'meta':
        break;
      default:
        yield createSourceTask({ line, title: content, skipReason: 'unknownRowType' });
    }
  }
}

export const todoistFormat: TableFormat<Column> = {
  columns: COLUMNS,
  requiredColumns: ['type', 'content', 'priority', 'indent'],
  isTaskRow: (row) => getRowType(row) === 'task',
  *readRows(rows, options) {
    const dates = yield* createDateReader(rows, ['date', 'deadline'], options);
    return {
      format: 'todoist',
      tasks: readTasks(rows, dates, options),
      ambiguousDate: dates.ambiguousDate,
    };
  },
};
