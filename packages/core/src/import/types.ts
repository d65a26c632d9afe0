import type { CalendarDate } from '../dates';
import type { Fields, Task } from '../records';

export type ImportFormat =
  'todoist' | 'tickTick' | 'googleTasks' | 'tasksOrg' | 'outlook' | 'iCalendar' | 'spreadsheet';

export type DateOrder = 'dayFirst' | 'monthFirst';

export type ImportOptions = {
  /** Names the category of a Todoist file. The format never depends on it. */
  fileName: string;
  today: CalendarDate;
  locale: string;
  /** The IANA zone for instants whose file names no zone. Defaults to the runtime's zone. */
  timeZone?: string;
  /** The answer to `ImportResult.ambiguousDate`. Defaults to the order of `locale`. */
  dateOrder?: DateOrder;
};

export type ImportedSubTask = Pick<Fields<'subTask'>, 'title' | 'done' | 'dueDate' | 'dueTime'>;
export type ImportedReminder = Pick<Fields<'reminder'>, 'offsetMin' | 'fireAt'>;

export type ImportedTask = Pick<
  Task,
  | 'title'
  | 'notes'
  | 'dueDate'
  | 'dueTime'
  | 'allDay'
  | 'durationMin'
  | 'priority'
  | 'urgent'
  | 'status'
  | 'completedAt'
  | 'completedOn'
> & {
  /** Unique within one result, and equal each time the same task is read. */
  sourceKey: string;
  createdAt: number | null;
  category: string | null;
  tags: string[];
  repeat: Fields<'repeatRule'> | null;
  reminders: ImportedReminder[];
  subTasks: ImportedSubTask[];
  /** The text past the length limit of `notes`, in parts that each fit a note attachment. */
  overflowNotes: string[];
};

export type ImportNotice = {
  outcome: 'adjusted' | 'skipped';
  /** A sentence for the user. It holds no value from the file, so notices can be grouped by it. */
  reason: string;
  fileName: string;
  /** One-based. Null for JSON, which is often a single line, and for a whole file. */
  line: number | null;
  title: string;
};

/** The first date whose day and month the file gives no way to tell apart, with both readings. */
export type AmbiguousDate = { text: string; line: number } & Record<DateOrder, CalendarDate>;

export type ImportResult = {
  format: ImportFormat;
  tasks: ImportedTask[];
  notices: ImportNotice[];
  ambiguousDate: AmbiguousDate | null;
};
