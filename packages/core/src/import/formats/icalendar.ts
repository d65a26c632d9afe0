import type { Priority } from '../../constants';
import type { CalendarDate } from '../../dates';
import { getNextOccurrence, type Occurrence } from '../../repeats';
import { ImportError } from '../errors';
import {
  addDetail,
  addFixedReminder,
  createSourceTask,
  type Due,
  formatDue,
  type ReadOptions,
  setStart,
  type SourceFile,
  type SourceTask,
} from '../source-task';
import { mapLazily, type Steps } from '../steps';
import {
  type Component,
  getParameter,
  getProperties,
  getProperty,
  getRruleText,
  getValue,
  listValues,
  readTodoBlocks,
  type TodoBlock,
} from './icalendar-components';
import { parseIsoMoment, readIsoMoment } from '../values/date-text';
import { parseIsoDurationMin } from '../values/duration';
import { addMinutes, isTimeZone, toCompletion, toDue, toInstant } from '../values/moment';
import { parseRrule } from '../values/rrule';

/** The RECURRENCE-ID values of each UID: occurrences that have a VTODO of their own. */
type Overrides = Map<string, string[]>;

function readPriority(todo: Component): Priority {
  const level = Number(getValue(todo, 'priority'));
  if (level >= 6) return 'low';
  if (level === 5) return 'medium';
  return level >= 1 ? 'high' : 'none';
}

function readStatus(todo: Component): SourceTask['status'] {
  const status = getValue(todo, 'status').toUpperCase();
  if (status === 'CANCELLED') return 'cancelled';
  if (status) return status === 'COMPLETED' ? 'done' : 'open';
  const isDone = getValue(todo, 'completed') || getValue(todo, 'percent-complete') === '100';
  return isDone ? 'done' : 'open';
}

function readParentId(todo: Component): string {
  const relation = getProperties(todo, 'related-to').find((property) =>
    ['', 'PARENT'].includes(getParameter(property, 'reltype').toUpperCase()),
  );
  return (relation && listValues(relation)[0]) ?? '';
}

/** A zoned due time keeps its wall-clock value, so the task's UTC values convert to that zone. */
function findTimeZone(todo: Component): string | undefined {
  return ['due', 'dtstart']
    .map((name) => getParameter(getProperty(todo, name), 'tzid'))
    .find(isTimeZone);
}

function addAlarm(task: SourceTask, alarm: Component, start: Due | null, timeZone: string): void {
  const trigger = getValue(alarm, 'trigger');
  const moment = parseIsoMoment(trigger);
  if (moment !== null) return addFixedReminder(task, toDue(moment, timeZone));

  const delayMin = parseIsoDurationMin(trigger);
  if (delayMin === null) return addDetail(task, 'Reminder', trigger, 'unreadableValue');

  const isFromEnd = getParameter(getProperty(alarm, 'trigger'), 'related').toUpperCase() === 'END';
  if (isFromEnd || !start || !task.due || formatDue(start) === formatDue(task.due)) {
    task.reminders.push({ beforeDueMin: -delayMin });
  } else {
    addFixedReminder(task, addMinutes({ date: start.date, time: start.time ?? '00:00' }, delayMin));
  }
}

/** Moves a repeating task to its first date that is not in `excludedDates`. */
function skipExcludedDates(task: SourceTask, excludedDates: Set<CalendarDate | undefined>): void {
  const pattern = task.repeat?.pattern;
  if (!pattern || !task.due || !excludedDates.has(task.due.date)) return;

  const rule = { ...pattern, startDate: task.due.date };
  let occurrence: Occurrence | null = { dueDate: task.due.date, occurrencesMade: 0 };
  while (occurrence && excludedDates.has(occurrence.dueDate)) {
    occurrence = getNextOccurrence(rule, occurrence);
  }
  if (!occurrence) {
    task.skipReason = 'finishedSeries';
    return;
  }
  task.due = { date: occurrence.dueDate, time: task.due.time };
  if (pattern.count) pattern.count -= occurrence.occurrencesMade;
}

function setRepeat(
  task: SourceTask,
  todo: Component,
  overrides: Overrides,
  timeZone: string,
): void {
  const text = getRruleText(todo);
  if (!text) return;
  task.repeat = { text, pattern: parseRrule(text, timeZone, task.due?.date) };

  const toDate = (value: string): CalendarDate | undefined =>
    toDue(parseIsoMoment(value), timeZone)?.date;
  const exceptionDates = getProperties(todo, 'exdate').flatMap(listValues).map(toDate);
  const overriddenDates = (overrides.get(task.id) ?? []).map(toDate);
  skipExcludedDates(task, new Set([...exceptionDates, ...overriddenDates]));

  const laterExceptions = exceptionDates.filter((date) => date && task.due && date > task.due.date);
  addDetail(task, 'Not on', laterExceptions.join(', '), 'simplifiedRepeat');
}

function addOtherProperties(task: SourceTask, todo: Component): void {
  addDetail(task, 'Location', getValue(todo, 'location'));
  addDetail(task, 'Link', getValue(todo, 'url'));
  for (const comment of getProperties(todo, 'comment').flatMap(listValues)) {
    addDetail(task, 'Comment', comment);
  }
  for (const attachment of getProperties(todo, 'attach')) {
    const isEmbedded = getParameter(attachment, 'encoding') !== '';
    if (isEmbedded) task.adjustments.push('attachedFiles');
    else addDetail(task, 'Attachment', listValues(attachment).join());
  }
}

function readTask(block: TodoBlock, overrides: Overrides, options: ReadOptions): SourceTask {
  const { line, calendarName, component: todo } = block;
  if (!todo) return createSourceTask({ line, skipReason: 'unreadableTask' });

  const timeZone = findTimeZone(todo) ?? options.timeZone;
  const id = getValue(todo, 'uid') + getValue(todo, 'recurrence-id');
  const task = createSourceTask({
    line,
    id,
    parentId: readParentId(todo),
    persistentId: id,
    title: getValue(todo, 'summary'),
    notes: getValue(todo, 'description'),
    category: calendarName,
    tags: getProperties(todo, 'categories').flatMap(listValues),
    priority: readPriority(todo),
    status: readStatus(todo),
    completion: toCompletion(parseIsoMoment(getValue(todo, 'completed')), timeZone),
    createdAt: toInstant(parseIsoMoment(getValue(todo, 'created')), timeZone),
  });
  const start = toDue(readIsoMoment(task, 'Start', getValue(todo, 'dtstart')), timeZone);
  task.due = toDue(readIsoMoment(task, 'Due', getValue(todo, 'due')), timeZone);
  setStart(task, start);

  const duration = getValue(todo, 'duration') || getValue(todo, 'estimated-duration');
  if (duration) task.durationMin = parseIsoDurationMin(duration);

  const [, , alarms] = todo;
  for (const alarm of alarms) addAlarm(task, alarm, start, timeZone);
  setRepeat(task, todo, overrides, timeZone);
  addOtherProperties(task, todo);
  return task;
}

function collectOverrides(blocks: TodoBlock[]): Overrides {
  const overrides: Overrides = new Map();
  for (const { component } of blocks) {
    const recurrenceId = component && getValue(component, 'recurrence-id');
    if (!recurrenceId) continue;
    const uid = getValue(component, 'uid');
    const recurrenceIds = overrides.get(uid) ?? [];
    recurrenceIds.push(recurrenceId);
    overrides.set(uid, recurrenceIds);
  }
  return overrides;
}

export function isICalendar(text: string): boolean {
  return /^\s*BEGIN:(?:VCALENDAR|VTODO)/i.test(text);
}

export function* readICalendar(text: string, options: ReadOptions): Steps<SourceFile> {
  const blocks = yield* readTodoBlocks(text);
  if (blocks.length === 0 && /^BEGIN:VEVENT/im.test(text)) {
    throw new ImportError(
      'unknownFormat',
      'This calendar file holds events but no tasks. Export a task list instead.',
    );
  }
  const overrides = collectOverrides(blocks);
  return {
    format: 'iCalendar',
    tasks: mapLazily(blocks, (block) => readTask(block, overrides, options)),
  };
}
