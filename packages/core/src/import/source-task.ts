import type { Priority } from '../constants';
import type { CalendarDate, TimeOfDay, WallClock } from '../dates';
import type { RepeatPattern } from '../repeats';
import type { Reason } from './reasons';
import type { AmbiguousDate, ImportFormat, ImportOptions } from './types';

export type ReadOptions = ImportOptions & { timeZone: string };

/** A null `time` means all day. */
export type Due = { date: CalendarDate; time: TimeOfDay | null };

/** `beforeDueMin` counts from midnight for an all-day task, and is negative after the due time. */
export type SourceReminder = { beforeDueMin: number } | { at: WallClock };

/** A task as its format describes it, before it is fitted to the limits of the records. */
export type SourceTask = {
  line: number | null;
  /** The value by which `parentId` refers to this task within one file. */
  id: string;
  parentId: string;
  /** An id that is the same in every export. Empty when the format has none. */
  persistentId: string;
  title: string;
  notes: string;
  /** Lines for the end of the notes: values that have no field. */
  details: string[];
  category: string;
  tags: string[];
  priority: Priority;
  urgent: boolean;
  due: Due | null;
  /** The text of a due date that depends on the day of the import, such as "tomorrow". */
  relativeDueText: string;
  durationMin: number | null;
  /** `pattern` is null for a rule that a `RepeatRule` cannot express. */
  repeat: { text: string; pattern: RepeatPattern | null } | null;
  reminders: SourceReminder[];
  checklist: { title: string; done: boolean }[];
  status: 'open' | 'done' | 'cancelled';
  completion: { timestamp: number; date: CalendarDate } | null;
  createdAt: number | null;
  adjustments: Reason[];
  skipReason: Reason | null;
};

/** `tasks` is lazy, so that the caller can pause between tasks. */
export type SourceFile = {
  format: ImportFormat;
  tasks: Iterable<SourceTask>;
  ambiguousDate?: AmbiguousDate | null;
};

export function createSourceTask(fields: Partial<SourceTask>): SourceTask {
  return {
    line: null,
    id: '',
    parentId: '',
    persistentId: '',
    title: '',
    notes: '',
    details: [],
    category: '',
    tags: [],
    priority: 'none',
    urgent: false,
    due: null,
    relativeDueText: '',
    durationMin: null,
    repeat: null,
    reminders: [],
    checklist: [],
    status: 'open',
    completion: null,
    createdAt: null,
    adjustments: [],
    skipReason: null,
    ...fields,
  };
}

/** Does nothing for an empty `value`. With a `reason`, the preview reports the task as adjusted. */
export function addDetail(task: SourceTask, label: string, value: string, reason?: Reason): void {
  if (!value) return;
  task.details.push(`${label}: ${value}`);
  if (reason) task.adjustments.push(reason);
}

export function formatDue({ date, time }: Due): string {
  return time ? `${date} ${time}` : date;
}

/** A task has no start date: it serves as a missing due date, and otherwise goes to the notes. */
export function setStart(task: SourceTask, start: Due | null): void {
  if (!start) return;
  task.due ??= start;
  if (formatDue(start) !== formatDue(task.due)) addDetail(task, 'Start', formatDue(start));
}

export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function toAllDay(due: Due | null): Due | null {
  return due && { date: due.date, time: null };
}

const DATE_ONLY_REMINDER_TIME = '09:00';

export function addFixedReminder(task: SourceTask, at: Due | null): void {
  if (at) task.reminders.push({ at: { date: at.date, time: at.time ?? DATE_ONLY_REMINDER_TIME } });
}
