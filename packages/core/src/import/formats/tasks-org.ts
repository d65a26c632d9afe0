import type { Priority } from '../../constants';
import { MINUTE_MS } from '../../dates';
import { assertTaskCount } from '../limits';
import {
  addDetail,
  addFixedReminder,
  createSourceTask,
  type Due,
  joinParagraphs,
  type ReadOptions,
  setStart,
  type SourceFile,
  type SourceTask,
  toAllDay,
} from '../source-task';
import { mapLazily } from '../steps';
import { type JsonObject, toNumber, toObject, toObjects, toText } from '../values/json';
import { toCompletion, toDue, toInstant } from '../values/moment';
import { parseRrule } from '../values/rrule';

const PRIORITIES_BY_CODE = new Map<string, Priority>([
  ['0', 'high'],
  ['1', 'medium'],
  ['2', 'low'],
]);
const ALARM_TYPES = { absolute: 0, fromStart: 1, fromDue: 2, snooze: 4 };
const CANCELLED_STATUS = 2;
const REPEAT_FROM_COMPLETION = 1;

/** Tasks.org marks a date that has a time by adding one second to it. */
function readDate(value: unknown, timeZone: string): Due | null {
  const timestamp = toNumber(value);
  if (timestamp <= 0) return null;
  const due = toDue(timestamp, timeZone);
  return timestamp % MINUTE_MS > 0 ? due : toAllDay(due);
}

function readStatus(fields: JsonObject): SourceTask['status'] {
  if (toNumber(fields.status) === CANCELLED_STATUS) return 'cancelled';
  return toNumber(fields.completionDate) > 0 ? 'done' : 'open';
}

function setRepeat(task: SourceTask, fields: JsonObject, timeZone: string): void {
  const text = toText(fields.recurrence);
  if (!text) return;
  const pattern = parseRrule(text, timeZone, task.due?.date);
  if (pattern && toNumber(fields.repeatFrom) === REPEAT_FROM_COMPLETION) {
    pattern.anchor = 'completion';
  }
  task.repeat = { text, pattern };
}

function addAlarm(task: SourceTask, alarm: JsonObject, startMs: number, timeZone: string): void {
  const timeMs = toNumber(alarm.time);
  // Tasks.org adds its default relative alarms to every task, also without the date they count from.
  switch (toNumber(alarm.type)) {
    case ALARM_TYPES.absolute:
    case ALARM_TYPES.snooze:
      addFixedReminder(task, toDue(timeMs, timeZone));
      break;
    case ALARM_TYPES.fromStart:
      if (startMs > 0) addFixedReminder(task, toDue(startMs + timeMs, timeZone));
      break;
    case ALARM_TYPES.fromDue:
      if (task.due) task.reminders.push({ beforeDueMin: -Math.round(timeMs / MINUTE_MS) });
      break;
    default:
      addDetail(task, 'Reminder', 'at a random time or at a place', 'unreadableValue');
  }
}

function readTask(entry: JsonObject, listNames: Map<string, string>, timeZone: string): SourceTask {
  const fields = toObject(entry.task);
  const [listEntry = {}] = toObjects(entry.caldavTasks);
  const comments = toObjects(entry.comments).map((comment) => toText(comment.message));
  const task = createSourceTask({
    id: toText(listEntry.remoteId),
    parentId: toText(listEntry.remoteParent),
    persistentId: toText(fields.remoteId),
    title: toText(fields.title),
    notes: joinParagraphs([toText(fields.notes), ...comments]),
    category: listNames.get(toText(listEntry.calendar)) ?? '',
    tags: toObjects(entry.tags).map((tag) => toText(tag.name)),
    priority: PRIORITIES_BY_CODE.get(toText(fields.priority)) ?? 'none',
    due: readDate(fields.dueDate, timeZone),
    durationMin: Math.round(toNumber(fields.estimatedSeconds) / 60),
    status: readStatus(fields),
    completion: toCompletion(toNumber(fields.completionDate), timeZone),
    createdAt: toInstant(toNumber(fields.creationDate), timeZone),
    skipReason: toNumber(fields.deletionDate) > 0 ? 'deleted' : null,
  });
  for (const alarm of toObjects(entry.alarms)) {
    addAlarm(task, alarm, toNumber(fields.hideUntil), timeZone);
  }
  setStart(task, readDate(fields.hideUntil, timeZone));
  setRepeat(task, fields, timeZone);
  if (toObjects(entry.attachments).length > 0) task.adjustments.push('attachedFiles');
  return task;
}

export function isTasksOrgBackup(root: JsonObject): boolean {
  return Array.isArray(toObject(root.data).tasks);
}

/** Reads tasks and list names only: the preferences in a backup hold account addresses. */
export function readTasksOrgBackup(root: JsonObject, { timeZone }: ReadOptions): SourceFile {
  const data = toObject(root.data);
  const entries = toObjects(data.tasks);
  assertTaskCount(entries.length);
  const listNames = new Map(
    toObjects(data.caldavCalendars).map((list) => [toText(list.uuid), toText(list.name)]),
  );
  return {
    format: 'tasksOrg',
    tasks: mapLazily(entries, (entry) => readTask(entry, listNames, timeZone)),
  };
}
