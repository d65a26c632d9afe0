import {
  addDetail,
  addFixedReminder,
  createSourceTask,
  setStart,
  type SourceTask,
  toAllDay,
} from '../source-task';
import { mapLazily } from '../steps';
import { parseBoolean, parsePriority, parseStatus, splitList } from '../tables/cell-values';
import { createDateReader, type DateReader } from '../tables/date-columns';
import { addExtraCells, getHeading, readCell, type Row, type TableFormat } from '../tables/table';
import { parseTime } from '../values/date-text';
import { parseDurationMin } from '../values/duration';
import { toCompletion } from '../values/moment';

const COLUMNS = {
  subject: ['subject'],
  startDate: ['startdate'],
  dueDate: ['duedate'],
  hasReminder: ['reminderonoff'],
  reminderDate: ['reminderdate'],
  reminderTime: ['remindertime'],
  dateCompleted: ['datecompleted'],
  totalWork: ['totalwork'],
  actualWork: ['actualwork'],
  billing: ['billinginformation'],
  categories: ['categories'],
  companies: ['companies'],
  contacts: ['contacts'],
  mileage: ['mileage'],
  notes: ['notes'],
  priority: ['priority'],
  role: ['role'],
  status: ['status'],
};
type Column = keyof typeof COLUMNS;

const DATE_COLUMNS: Column[] = ['dueDate', 'startDate', 'reminderDate', 'dateCompleted'];
const DETAIL_COLUMNS: Column[] = ['billing', 'companies', 'contacts', 'mileage', 'role'];

function readReminder(task: SourceTask, row: Row<Column>, dates: DateReader<Column>): void {
  if (!parseBoolean(row.getCell('hasReminder'))) return;
  const date = dates.readDue(task, row, 'reminderDate')?.date ?? task.due?.date;
  const time = readCell(task, row, 'reminderTime', parseTime);
  if (date) addFixedReminder(task, { date, time });
}

function readTask(row: Row<Column>, dates: DateReader<Column>, timeZone: string): SourceTask {
  // The file does not name its folder, so the first Outlook category serves as the list.
  const [category = '', ...tags] = splitList(row.getCell('categories'));
  const task = createSourceTask({
    line: row.line,
    title: row.getCell('subject'),
    notes: row.getCell('notes'),
    category,
    tags,
  });
  task.priority = readCell(task, row, 'priority', parsePriority) ?? 'none';
  task.due = toAllDay(dates.readDue(task, row, 'dueDate'));
  setStart(task, toAllDay(dates.readDue(task, row, 'startDate')));
  task.durationMin = readCell(task, row, 'totalWork', parseDurationMin);
  task.completion = toCompletion(dates.readMoment(task, row, 'dateCompleted'), timeZone);
  task.status = readCell(task, row, 'status', parseStatus) ?? 'open';
  if (task.completion && !row.getCell('status')) task.status = 'done';
  readReminder(task, row, dates);

  const actualWork = row.getCell('actualWork');
  if (parseDurationMin(actualWork) !== 0) addDetail(task, 'Actual work', actualWork);
  for (const column of DETAIL_COLUMNS)
    addDetail(task, getHeading(row, column), row.getCell(column));
  addExtraCells(task, row);
  return task;
}

export const outlookFormat: TableFormat<Column> = {
  columns: COLUMNS,
  requiredColumns: ['subject', 'dueDate', 'hasReminder'],
  *readRows(rows, options) {
    const dates = yield* createDateReader(rows, DATE_COLUMNS, options);
    return {
      format: 'outlook',
      tasks: mapLazily(rows, (row) => readTask(row, dates, options.timeZone)),
      ambiguousDate: dates.ambiguousDate,
    };
  },
};
