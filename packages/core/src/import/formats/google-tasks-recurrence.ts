import { addDays, type CalendarDate } from '../../dates';
import { nextDueDate, type Recurrence } from '../../repeats';
import { createSourceTask, type SourceTask } from '../source-task';
import { parseIsoMoment } from '../values/date-text';
import { type JsonObject, toArray, toNumber, toObject, toText } from '../values/json';
import { toDue } from '../values/moment';
import { parseRrule } from '../values/rrule';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];

/** Takeout's schedule is undocumented, so a date is accepted at any depth of `value`. */
function findDate(value: unknown): CalendarDate | undefined {
  const [text = ''] = /\d{4}-\d{2}-\d{2}/.exec(JSON.stringify(value ?? '')) ?? [];
  return toDue(parseIsoMoment(text), 'UTC')?.date;
}

function formatRrule(schedule: JsonObject): string {
  const interval = toObject(schedule.interval);
  const frequency = FREQUENCIES.find((name) => name in interval) ?? 'unknown';
  const weekdays = toArray(toObject(interval.weekly).day_of_week).map(toText);
  const endDate = findDate(schedule.end_condition);
  const parts = [
    `FREQ=${frequency}`,
    `INTERVAL=${toNumber(interval.interval_multiplier) || 1}`,
    weekdays.length > 0 && `BYDAY=${weekdays.map((name) => name.slice(0, 2)).join(',')}`,
    endDate && `UNTIL=${endDate.replaceAll('-', '')}`,
  ];
  return parts.filter(Boolean).join(';').toUpperCase();
}

function isOnRule(rule: Recurrence, { due }: SourceTask): boolean {
  return due !== null && nextDueDate(rule, addDays(due.date, -1)) === due.date;
}

function compareDueDates(first: SourceTask, second: SourceTask): number {
  return Date.parse(first.due?.date ?? '') - Date.parse(second.due?.date ?? '') || 0;
}

/**
 * Takeout lists each occurrence of a repeating task as a task. The first open one takes the rule,
 * and later ones that the rule reproduces are skipped. Completed and edited ones are kept.
 */
export function foldOccurrences(
  recurrence: JsonObject,
  occurrences: SourceTask[],
  category: string,
  today: CalendarDate,
): SourceTask[] {
  if (recurrence.stopped) return occurrences;

  const tasks = [...occurrences].sort(compareDueDates);
  const schedule = toObject(recurrence.schedule);
  const text = formatRrule(schedule);
  const pattern = parseRrule(text, 'UTC');
  const startDate = findDate(schedule.first_instance_date) ?? tasks[0]?.due?.date ?? today;
  const openTasks = tasks.filter((task) => task.status === 'open');
  const hasUnknownEnd =
    Object.keys(toObject(schedule.end_condition)).length > 0 && !pattern?.endDate;
  if (!pattern || hasUnknownEnd) {
    if (openTasks[0]) openTasks[0].repeat = { text, pattern: null };
    return tasks;
  }

  const rule = { ...pattern, startDate };
  const yesterday = addDays(today, -1);
  if (!nextDueDate(rule, yesterday)) return tasks;

  const seriesFields = { repeat: { text, pattern }, persistentId: toText(recurrence.id) };
  const [current, ...laterTasks] = openTasks.filter((task) => isOnRule(rule, task));
  if (current) {
    Object.assign(current, seriesFields);
    for (const task of laterTasks) {
      const isUnedited = task.title === current.title && task.notes === current.notes;
      if (isUnedited) task.skipReason = 'laterOccurrence';
    }
    return tasks;
  }

  const lastDue = tasks.at(-1)?.due;
  const date = nextDueDate(rule, lastDue && lastDue.date > yesterday ? lastDue.date : yesterday);
  if (!date) return tasks;
  const due = { date, time: lastDue?.time ?? null };
  const title = toText(recurrence.title);
  return [...tasks, createSourceTask({ title, category, due, ...seriesFields })];
}
