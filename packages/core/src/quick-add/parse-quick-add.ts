import dayjs from 'dayjs';

import { parseLocalDateTime, toWallClock, type WallClock } from '../dates';
import { buildTitle } from './build-title';
import { filterPhrases } from './filter-phrases';
import { findPhrases, hasOverlap } from './find-phrases';
import { addReminderConnector, capitalizeRequestedTitle } from './reminder-sentence';
import { resolveSchedule } from './resolve-schedule';
import { mergeValues, selectPhrases } from './select-phrases';
import type {
  ParseContext,
  Phrase,
  QuickAddAnalysis,
  QuickAddOptions,
  QuickAddResult,
  TextRange,
} from './types';

/** Five times the longest title. Longer text is returned unparsed, which bounds the run time. */
const MAX_TEXT_LENGTH = 1000;

function getLocalTime({ now, timeZone }: QuickAddOptions): WallClock {
  return timeZone
    ? toWallClock(now.getTime(), timeZone)
    : parseLocalDateTime(dayjs(now).format('YYYY-MM-DDTHH:mm'));
}

function collectTags(phrases: Phrase[]): string[] | undefined {
  const names = phrases.flatMap(({ values }) => values.tag ?? []);
  const keys = names.map((name) => name.toLowerCase());
  const tags = names.filter((name, index) => keys.indexOf(name.toLowerCase()) === index);
  return tags.length > 0 ? tags : undefined;
}

function buildResult(text: string, phrases: Phrase[], context: ParseContext): QuickAddResult {
  const values = mergeValues(phrases);
  const fields: Omit<QuickAddResult, 'title'> = {
    ...resolveSchedule(phrases, context),
    durationMin: values.durationMin ?? values.impliedDurationMin,
    reminderOffsetMin: values.reminderOffsetMin,
    priority: values.priority,
    urgent: values.urgent,
    category: values.category,
    tags: collectTags(phrases),
  };
  const statedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  const title = capitalizeRequestedTitle(buildTitle(text, phrases), text, phrases);
  return { title, ...Object.fromEntries(statedFields) };
}

/**
 * Parses a line that is still being typed, and reports where each field came from. A phrase that
 * overlaps `excludedRanges` stays in the title. The title is empty when the line has only phrases.
 */
export function analyzeQuickAdd(
  text: string,
  options: QuickAddOptions,
  excludedRanges: readonly TextRange[] = [],
): QuickAddAnalysis {
  if (text.length > MAX_TEXT_LENGTH) return { result: { title: text.trim() }, spans: [] };

  const context = { ...options, now: getLocalTime(options) };
  const candidates = filterPhrases(text, findPhrases(text, context)).filter(
    (phrase) => !hasOverlap(phrase, excludedRanges),
  );
  const phrases = addReminderConnector(text, selectPhrases(candidates));
  return {
    result: buildResult(text, phrases, context),
    spans: phrases.map(({ field, start, end }) => ({ field, start, end })),
  };
}

/** Parses one line of English into a task. A line that has only phrases becomes the title. */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  const { result } = analyzeQuickAdd(text, options);
  return result.title === '' ? { title: text.trim() } : result;
}
