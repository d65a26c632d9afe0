import type { CalendarDate } from '@fernday/core/dates';
import type { QuickAddOptions, QuickAddSpan, TextRange } from '@fernday/core/quick-add';
import { getFirstDueDate } from '@fernday/core/repeats';
import { compact, union } from 'es-toolkit';

import type { Label } from '@/lib/labels/resolve-names';
import type { ReminderTiming } from '@/lib/reminders/reminder-draft';

import type { Analyzer } from './analyzer';
import { type Choices, type Draft, filterSpans } from './draft';
import { findLabel } from './label-matching';
import type { QuickAddDefaults } from './quick-add-request';

export type DraftContext = {
  analyzeLine: Analyzer;
  options: QuickAddOptions;
  today: CalendarDate;
  defaults: QuickAddDefaults;
  categories: readonly Label[];
  tags: readonly Label[];
  /** Given to a task that has a due time, unless the reminder chip was changed. */
  defaultReminder: ReminderTiming | null;
};

/** A task as the chips show it and as it will be saved. */
export type ResolvedTask = Required<Choices> & {
  title: string;
  /** Typed names that match no category or tag. Saving creates them. */
  newCategoryName: string | null;
  newTagNames: string[];
};

/** `id` is null when no tag has that name. */
type TypedTag = TextRange & { name: string; id: string | null };

export type ResolvedDraft = {
  task: ResolvedTask;
  spans: QuickAddSpan[];
  /** The date that was typed or chosen. It is null when only a time or a repeat implies one. */
  statedDate: CalendarDate | null;
  typedTags: TypedTag[];
  /** The tags that come from the chips or the defaults. */
  chosenTagIds: string[];
};

function listTypedTags(text: string, spans: QuickAddSpan[], tags: readonly Label[]): TypedTag[] {
  return filterSpans(spans, ['tag']).map(({ start, end }) => {
    const name = text.slice(start + '@'.length, end);
    return { start, end, name, id: findLabel(tags, name)?.id ?? null };
  });
}

/** Typed phrases override the chips, and the chips override the defaults. */
export function resolveDraft(draft: Draft, context: DraftContext): ResolvedDraft {
  const chosen: Choices = { ...context.defaults, ...draft.choices };
  const options = { ...context.options, defaultDate: chosen.dueDate ?? undefined };
  const { result: typed, spans } = context.analyzeLine(draft.text, options, draft.excludedRanges);
  const hasTypedDate = spans.some(({ field }) => field === 'date');
  const statedDate = (hasTypedDate ? typed.dueDate : chosen.dueDate) ?? null;
  // The parser dates a typed repeat. A chosen one starts on its first possible day.
  const dueDate =
    chosen.repeat && !typed.repeat && statedDate === null
      ? getFirstDueDate(chosen.repeat, typed.dueDate ?? context.today)
      : (typed.dueDate ?? statedDate);
  const dueTime = typed.dueTime ?? chosen.dueTime ?? null;
  const { reminder = dueTime === null ? null : context.defaultReminder } = chosen;
  // A time range implies a duration without a phrase of its own, so the chip can override it.
  const { durationMin = typed.durationMin } = spans.some(({ field }) => field === 'duration')
    ? typed
    : chosen;
  const categoryId = typed.category
    ? findLabel(context.categories, typed.category)?.id
    : chosen.categoryId;
  const typedTags = listTypedTags(draft.text, spans, context.tags);
  const chosenTagIds = chosen.tagIds ?? [];

  const task: ResolvedTask = {
    title: typed.title,
    dueDate,
    dueTime,
    durationMin: durationMin ?? null,
    priority: typed.priority ?? chosen.priority ?? 'none',
    urgent: typed.urgent ?? chosen.urgent ?? false,
    repeat: typed.repeat
      ? { ...typed.repeat, weekStart: options.weekStart }
      : (chosen.repeat ?? null),
    reminder:
      typed.reminderOffsetMin === undefined
        ? reminder
        : { offsetMin: typed.reminderOffsetMin, fireAt: null },
    categoryId: categoryId ?? null,
    newCategoryName: categoryId ? null : (typed.category ?? null),
    tagIds: union(chosenTagIds, compact(typedTags.map((tag) => tag.id))),
    newTagNames: typed.tags?.filter((name) => !findLabel(context.tags, name)) ?? [],
  };
  return { task, spans, statedDate, typedTags, chosenTagIds };
}
