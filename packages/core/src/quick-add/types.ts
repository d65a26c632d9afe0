import type { Priority } from '../constants';
import type { CalendarDate, TimeOfDay, WallClock } from '../dates';
import type { RepeatPattern } from '../repeats';

export type QuickAddOptions = {
  now: Date;
  /** A BCP 47 tag. It decides the order of day and month in numeric dates. */
  locale: string;
  /** 0 (Sunday) to 6 (Saturday). */
  weekStart: number;
  /** The IANA time zone in which `now` is read. Defaults to the zone of the process. */
  timeZone?: string;
  /** The date of a time or a repeat that states none. Defaults to the next possible date. */
  defaultDate?: CalendarDate;
};

/** A field that the text does not state is absent. */
export type QuickAddResult = {
  title: string;
  dueDate?: CalendarDate;
  dueTime?: TimeOfDay;
  durationMin?: number;
  repeat?: RepeatPattern;
  /** Minutes before the due time. */
  reminderOffsetMin?: number;
  priority?: Exclude<Priority, 'none'>;
  urgent?: true;
  category?: string;
  tags?: string[];
};

export type QuickAddField =
  | 'date'
  | 'time'
  | 'duration'
  | 'repeat'
  | 'repeatEnd'
  | 'reminder'
  | 'priority'
  | 'urgent'
  | 'category'
  | 'tag';

/** UTF-16 offsets. `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type QuickAddSpan = TextRange & { field: QuickAddField };

/** `spans` are the ranges that were moved out of the title, in text order. */
export type QuickAddAnalysis = { result: QuickAddResult; spans: QuickAddSpan[] };

export type ParseContext = Omit<QuickAddOptions, 'now'> & { now: WallClock };

export type PhraseValues = Omit<QuickAddResult, 'title' | 'tags'> & {
  tag?: string;
  /** The time that a part of the day ("morning") implies. A stated time overrides it. */
  impliedTime?: TimeOfDay;
  /** The length of a time range. A stated duration overrides it. */
  impliedDurationMin?: number;
  /** True for "midnight", which ends the stated day. */
  isEndOfDay?: boolean;
  /** Set when the date is named by its weekday alone. */
  weekday?: number;
  /** Set when the date names a day of the month. */
  monthDay?: number;
  repeatEnd?: { date: CalendarDate } | { count: number } | { period: string };
};

/**
 * How easily a phrase is mistaken for a modifier of the noun that follows it.
 * - `none`: never ("tomorrow").
 * - `low`: except at the start of the line ("3pm dentist", but "Cancel 3pm meeting").
 * - `high`: anywhere ("Sunday school", "1/2 cup").
 * - `unresolvable`: it names no single value ("Feb 30"), so it and its neighbors stay as text.
 */
export type Ambiguity = 'none' | 'low' | 'high' | 'unresolvable';

export type Interpretation = {
  values: PhraseValues;
  ambiguity: Ambiguity;
  /** The phrase counts only after a phrase of one of these fields. */
  requiredFields?: QuickAddField[];
};

/** `lead` is the lower-case preposition that opens the phrase ("on", "due by"), or empty. */
export type Phrase = QuickAddSpan & Interpretation & { lead: string };

export type PhraseMatch = {
  lead: string;
  /** The matched text after `lead`, as typed. */
  body: string;
  /** The named groups of the pattern, in lower case. */
  groups: Partial<Record<string, string>>;
  textBefore: string;
  textAfter: string;
};

export type Recognizer = {
  field: QuickAddField;
  pattern: RegExp;
  /** Returns null when the match is ordinary text. */
  interpret(match: PhraseMatch, context: ParseContext): Interpretation | null;
};
