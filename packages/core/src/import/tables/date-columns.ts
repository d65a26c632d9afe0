import { isDayFirstLocale } from '../../dates';
import { addDetail, type Due, type ReadOptions, type SourceTask } from '../source-task';
import type { Steps } from '../steps';
import type { AmbiguousDate, DateOrder } from '../types';
import { getHeading, isBlankValue, type Row } from './table';
import { type ParsedDate, parseDateText, parseRegionalDate } from '../values/date-text';
import { memoize } from '../values/memoize';
import { type Moment, toDue } from '../values/moment';
import { type ParsedSchedule, parseScheduleText } from '../values/schedule-text';

/** Reads the date cells of one file. A cell that is not a date is kept in the notes of `task`. */
export type DateReader<Column extends string> = {
  ambiguousDate: AmbiguousDate | null;
  parseDate(text: string): ParsedDate | null;
  parseSchedule(text: string): ParsedSchedule | null;
  readMoment(task: SourceTask, row: Row<Column>, column: Column): Moment | null;
  /** Like `readMoment`, with an instant converted to the zone of the import. */
  readDue(task: SourceTask, row: Row<Column>, column: Column): Due | null;
};

type OrderEvidence = { provenOrders: Set<DateOrder>; firstAmbiguousDate: AmbiguousDate | null };

// No region writes the month first with full stops.
const DOTTED_DATE = /^\d{1,2}\. ?\d{1,2}\./;

function addEvidence(
  evidence: OrderEvidence,
  text: string,
  line: number,
  { today, timeZone }: ReadOptions,
): void {
  const parseAs = (order: DateOrder): string | undefined =>
    toDue(parseRegionalDate(text, order, today)?.moment ?? null, timeZone)?.date;
  const [dayFirst, monthFirst] = [parseAs('dayFirst'), parseAs('monthFirst')];
  if (dayFirst === monthFirst) return;

  if (!dayFirst) evidence.provenOrders.add('monthFirst');
  else if (!monthFirst || DOTTED_DATE.test(text)) evidence.provenOrders.add('dayFirst');
  else evidence.firstAmbiguousDate ??= { text, line, dayFirst, monthFirst };
}

/** Settles the order of day and month once for the file, from all cells of `columns`. */
export function* createDateReader<Column extends string>(
  rows: Row<Column>[],
  columns: NoInfer<Column>[],
  options: ReadOptions,
): Steps<DateReader<Column>> {
  const evidence: OrderEvidence = { provenOrders: new Set(), firstAmbiguousDate: null };
  for (const row of rows) {
    for (const column of columns) {
      const text = row.getCell(column);
      if (text) addEvidence(evidence, text, row.line, options);
    }
    yield;
  }
  const [provenOrder] = evidence.provenOrders.size === 1 ? evidence.provenOrders : [];
  const localeOrder = isDayFirstLocale(options.locale) ? 'dayFirst' : 'monthFirst';
  const order = provenOrder ?? options.dateOrder ?? localeOrder;
  const parseDate = memoize((text: string) => parseDateText(text, order, options.today));

  function readMoment(task: SourceTask, row: Row<Column>, column: Column): Moment | null {
    const text = row.getCell(column);
    if (isBlankValue(text)) return null;
    const parsed = parseDate(text);
    if (!parsed) addDetail(task, getHeading(row, column), text, 'unreadableDate');
    if (parsed?.isRelative) {
      task.relativeDueText ||= text;
      task.adjustments.push('relativeDate');
    }
    return parsed?.moment ?? null;
  }

  return {
    ambiguousDate: provenOrder ? null : evidence.firstAmbiguousDate,
    parseDate,
    parseSchedule: memoize((text: string) => parseScheduleText(text, options)),
    readMoment,
    readDue: (task, row, column) => toDue(readMoment(task, row, column), options.timeZone),
  };
}
