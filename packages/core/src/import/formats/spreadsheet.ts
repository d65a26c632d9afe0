import {
  addDetail,
  createSourceTask,
  type ReadOptions,
  setStart,
  type SourceTask,
} from '../source-task';
import { mapLazily } from '../steps';
import { parseBoolean, parsePriority, parseStatus, splitList } from '../tables/cell-values';
import { createDateReader, type DateReader } from '../tables/date-columns';
import { addExtraCells, createRow, readCell, type Row, type TableFormat } from '../tables/table';
import { parseTime } from '../values/date-text';
import { parseDurationMin } from '../values/duration';
import { toCompletion } from '../values/moment';
import { parseRrule } from '../values/rrule';

const COLUMNS = {
  title: [
    'title',
    'tasktitle',
    'taskname',
    'task',
    'tasks',
    'todo',
    'todos',
    'subject',
    'summary',
    'name',
    'item',
    'actionitem',
    'action',
    'content',
    'description',
  ],
  notes: ['notes', 'note', 'description', 'details', 'comments', 'comment', 'content'],
  due: ['due', 'duedate', 'datedue', 'dueon', 'dueby', 'dueat', 'deadline', 'date', 'when'],
  time: ['duetime', 'time'],
  start: ['startdate'],
  duration: ['duration', 'durationmin', 'durationminutes', 'minutes'],
  priority: ['priority', 'importance'],
  urgent: ['urgent'],
  category: ['category', 'list', 'listname', 'project', 'projects', 'categories', 'folder'],
  tags: ['tags', 'tag', 'labels', 'label'],
  repeat: ['repeat', 'repeats', 'recurrence'],
  status: ['status', 'state'],
  completed: [
    'completedat',
    'completedon',
    'completeddate',
    'datecompleted',
    'completiondate',
    'completed',
    'complete',
    'done',
  ],
};
type Column = keyof typeof COLUMNS;

const DATE_COLUMNS: Column[] = ['due', 'start', 'completed'];
// A CSV writer puts an apostrophe before text that a spreadsheet would run as a formula.
const FORMULA_ESCAPE = /^'(?=[=+\-@\t\n])/;
// A spreadsheet or database appends this to a date that has no time.
const ZERO_TIME = /[T\s](?:0?0:00:00|12:00:00\sAM)$/i;

function readDueCells(task: SourceTask, row: Row<Column>, dates: DateReader<Column>): void {
  const due = dates.readDue(task, row, 'due');
  const time = readCell(task, row, 'time', (text) => due && parseTime(text));
  if (due) {
    const hasZeroTime = ZERO_TIME.test(row.getCell('due'));
    task.due = { date: due.date, time: time ?? (hasZeroTime ? null : due.time) };
  }
  setStart(task, dates.readDue(task, row, 'start'));
}

/** The "completed" column holds either a tick or a date. */
function readStatusCells(
  task: SourceTask,
  row: Row<Column>,
  dates: DateReader<Column>,
  timeZone: string,
): void {
  const completedColumnStatus = parseStatus(row.getCell('completed'));
  if (!completedColumnStatus)
    task.completion = toCompletion(dates.readMoment(task, row, 'completed'), timeZone);
  const impliedStatus = completedColumnStatus ?? (task.completion ? 'done' : 'open');
  task.status = readCell(task, row, 'status', parseStatus) ?? impliedStatus;
}

function addUnknownColumns(task: SourceTask, { cells, header }: Row<Column>): void {
  const knownIndexes = [...header.indexes.values()];
  header.record.cells.forEach((heading, index) => {
    if (knownIndexes.includes(index)) return;
    addDetail(task, heading.trim() || `Column ${index + 1}`, cells[index]?.trim() ?? '');
  });
}

function readTask(
  escapedRow: Row<Column>,
  dates: DateReader<Column>,
  options: ReadOptions,
): SourceTask {
  const cells = escapedRow.cells.map((cell) => cell.replace(FORMULA_ESCAPE, ''));
  const row: Row<Column> = createRow(escapedRow.header, escapedRow.line, cells);
  const task = createSourceTask({
    line: row.line,
    title: row.getCell('title'),
    notes: row.getCell('notes'),
    category: row.getCell('category'),
    tags: splitList(row.getCell('tags')),
  });
  readDueCells(task, row, dates);
  readStatusCells(task, row, dates, options.timeZone);
  task.priority = readCell(task, row, 'priority', parsePriority) ?? 'none';
  task.urgent = readCell(task, row, 'urgent', parseBoolean) ?? false;
  task.durationMin = readCell(task, row, 'duration', parseDurationMin);
  task.repeat = readCell(task, row, 'repeat', (text) => ({
    text,
    pattern:
      parseRrule(text, options.timeZone, task.due?.date) ??
      dates.parseSchedule(text)?.pattern ??
      null,
  }));
  addUnknownColumns(task, row);
  addExtraCells(task, row);
  return task;
}

/** Any table with a title column, which includes Fernday's own CSV export. */
export const spreadsheetFormat: TableFormat<Column> = {
  columns: COLUMNS,
  requiredColumns: ['title'],
  *readRows(rows, options) {
    const dates = yield* createDateReader(rows, DATE_COLUMNS, options);
    return {
      format: 'spreadsheet',
      tasks: mapLazily(rows, (row) => readTask(row, dates, options)),
      ambiguousDate: dates.ambiguousDate,
    };
  },
};
