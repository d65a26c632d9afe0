import { LIMITS, type Priority } from '../../constants';
import {
  addDetail,
  createSourceTask,
  type Due,
  setStart,
  type SourceTask,
  toAllDay,
} from '../source-task';
import { mapLazily } from '../steps';
import { createValueParser, parseBoolean, splitList } from '../tables/cell-values';
import { createDateReader, type DateReader } from '../tables/date-columns';
import { addExtraCells, readCell, type Row, type TableFormat } from '../tables/table';
import { parseIsoDurationMin } from '../values/duration';
import { countMinutesBetween, isTimeZone, toCompletion, toDue, toInstant } from '../values/moment';
import { parseRrule } from '../values/rrule';

const COLUMNS = {
  folder: ['foldername'],
  list: ['listname'],
  title: ['title'],
  tags: ['tags'],
  content: ['content'],
  startDate: ['startdate'],
  dueDate: ['duedate'],
  reminder: ['reminder'],
  repeat: ['repeat'],
  priority: ['priority'],
  status: ['status'],
  createdTime: ['createdtime'],
  completedTime: ['completedtime'],
  timeZone: ['timezone'],
  isAllDay: ['isallday'],
  section: ['columnname'],
  taskId: ['taskid'],
  parentId: ['parentid'],
};
type Column = keyof typeof COLUMNS;

const DATE_COLUMNS: Column[] = ['dueDate', 'startDate', 'createdTime', 'completedTime'];
const OPEN_ITEM_MARK = '▫';
const DONE_ITEM_MARK = '▪';
const SKIP_EXTENSION = /;TT_SKIP=[^;]*/i;

const parsePriority = createValueParser<Priority>([
  ['high', ['5', 'p5']],
  ['medium', ['3', 'p3']],
  ['low', ['1', 'p1']],
  ['none', ['0', 'p0']],
]);

// Version 7.1 calls 2 "archived", but writes it for every completed task.
const parseStatus = createValueParser<SourceTask['status']>([
  ['open', ['0']],
  ['done', ['1', '2']],
  ['cancelled', ['-1']],
]);

function splitContent(content: string): Pick<SourceTask, 'notes' | 'checklist'> {
  const noteLines: string[] = [];
  const checklist: SourceTask['checklist'] = [];
  for (const line of content.split('\n')) {
    const done = line.startsWith(DONE_ITEM_MARK);
    if (done || line.startsWith(OPEN_ITEM_MARK)) checklist.push({ title: line.slice(1), done });
    else noteLines.push(line);
  }
  return { notes: noteLines.join('\n'), checklist };
}

function findMostFrequentTimeZone(rows: Row<Column>[]): string | undefined {
  const rowCounts = new Map<string, number>();
  for (const row of rows) {
    const name = row.getCell('timeZone');
    rowCounts.set(name, (rowCounts.get(name) ?? 0) + 1);
  }
  return [...rowCounts]
    .sort((first, second) => second[1] - first[1])
    .map(([name]) => name)
    .find(isTimeZone);
}

/** A timed span of up to a day becomes a due time at its start, with a duration. */
function setSpan(task: SourceTask, start: Due | null, end: Due | null): void {
  const spanMin =
    start?.time && end?.time
      ? countMinutesBetween({ ...start, time: start.time }, { ...end, time: end.time })
      : 0;
  if (spanMin > 0 && spanMin <= LIMITS.durationMin) {
    task.due = start;
    task.durationMin = spanMin;
  } else {
    task.due = end;
    setStart(task, start);
  }
}

function setRepeat(task: SourceTask, text: string, timeZone: string): void {
  if (!text) return;
  const pattern = parseRrule(text.replace(SKIP_EXTENSION, ''), timeZone, task.due?.date);
  task.repeat = { text, pattern };
  if (pattern && SKIP_EXTENSION.test(text)) addDetail(task, 'Repeat', text, 'simplifiedRepeat');
}

function addReminders(task: SourceTask, text: string): void {
  for (const trigger of splitList(text)) {
    const afterDueMin = parseIsoDurationMin(trigger.replace(/^TRIGGER:/i, ''));
    if (afterDueMin === null) addDetail(task, 'Reminder', trigger, 'unreadableValue');
    else task.reminders.push({ beforeDueMin: -afterDueMin });
  }
}

function readTask(row: Row<Column>, dates: DateReader<Column>, fileTimeZone: string): SourceTask {
  const timeZone = isTimeZone(row.getCell('timeZone')) ? row.getCell('timeZone') : fileTimeZone;
  const task = createSourceTask({
    line: row.line,
    id: row.getCell('taskId'),
    parentId: row.getCell('parentId'),
    title: row.getCell('title'),
    category: row.getCell('list'),
    tags: [...splitList(row.getCell('tags')), row.getCell('folder'), row.getCell('section')],
    ...splitContent(row.getCell('content')),
  });

  // An all-day date is local midnight written in UTC, so the zone applies before the time is dropped.
  function readDue(column: Column): Due | null {
    const due = toDue(dates.readMoment(task, row, column), timeZone);
    const isAllDay = parseBoolean(row.getCell('isAllDay')) ?? due?.time === '00:00';
    return isAllDay ? toAllDay(due) : due;
  }

  setSpan(task, readDue('startDate'), readDue('dueDate'));
  setRepeat(task, row.getCell('repeat'), timeZone);
  addReminders(task, row.getCell('reminder'));
  task.priority = readCell(task, row, 'priority', parsePriority) ?? 'none';
  task.status = readCell(task, row, 'status', parseStatus) ?? 'open';
  task.completion = toCompletion(dates.readMoment(task, row, 'completedTime'), timeZone);
  task.createdAt = toInstant(dates.readMoment(task, row, 'createdTime'), timeZone);
  addExtraCells(task, row);
  return task;
}

export const tickTickFormat: TableFormat<Column> = {
  columns: COLUMNS,
  requiredColumns: ['list', 'title', 'content', 'status'],
  *readRows(rows, options) {
    const dates = yield* createDateReader(rows, DATE_COLUMNS, options);
    const fileTimeZone = findMostFrequentTimeZone(rows) ?? options.timeZone;
    return {
      format: 'tickTick',
      tasks: mapLazily(rows, (row) => readTask(row, dates, fileTimeZone)),
      ambiguousDate: dates.ambiguousDate,
    };
  },
};
