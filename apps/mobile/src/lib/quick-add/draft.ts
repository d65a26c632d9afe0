import type { QuickAddField, QuickAddSpan, TextRange } from '@fernday/core/quick-add';
import type { Task } from '@fernday/core/records';
import type { RepeatPattern } from '@fernday/core/repeats';
import { orderBy } from 'es-toolkit';

import type { ReminderTiming } from '@/lib/reminders/reminder-draft';

/** The values set with the chips. An absent key leaves the default in place. */
export type Choices = Partial<
  Pick<
    Task,
    'dueDate' | 'dueTime' | 'durationMin' | 'priority' | 'urgent' | 'categoryId' | 'tagIds'
  > & { reminder: ReminderTiming | null; repeat: RepeatPattern | null }
>;

/** The unsaved content of Quick Add. */
export type Draft = {
  text: string;
  /** The index in `text` at which the latest edit ended. */
  caretIndex: number;
  /** The phrases whose chips were removed. They stay in the title. */
  excludedRanges: TextRange[];
  choices: Choices;
};

export type DraftUpdate = (draft: Draft) => Draft;

export const REPEAT_FIELDS: QuickAddField[] = ['repeat', 'repeatEnd'];

export const EMPTY_DRAFT: Draft = { text: '', caretIndex: 0, excludedRanges: [], choices: {} };

/** Returns the range of `previous` that an edit replaced to produce `next`. */
function findEditedRange(previous: string, next: string): TextRange {
  const maxLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < maxLength && previous[start] === next[start]) start++;

  let suffixLength = 0;
  while (
    start + suffixLength < maxLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return { start, end: previous.length - suffixLength };
}

/** Excluded ranges move with their words. One that the edit changes is parsed again. */
export function setDraftText(draft: Draft, text: string): Draft {
  const edited = findEditedRange(draft.text, text);
  const shift = text.length - draft.text.length;
  const excludedRanges = draft.excludedRanges.flatMap(({ start, end }) => {
    if (end <= edited.start) return { start, end };
    return start >= edited.end ? { start: start + shift, end: end + shift } : [];
  });
  return { ...draft, text, excludedRanges, caretIndex: edited.end + shift };
}

export function filterSpans(spans: QuickAddSpan[], fields: QuickAddField[]): QuickAddSpan[] {
  return spans.filter((span) => fields.includes(span.field));
}

/** Applies `choices`, and deletes the phrases that they replace. */
export function applyChoices(
  draft: Draft,
  choices: Choices,
  replacedRanges: TextRange[] = [],
): Draft {
  let result = { ...draft, choices: { ...draft.choices, ...choices } };
  for (const { start, end } of orderBy(replacedRanges, ['start'], ['desc'])) {
    const { text } = result;
    result = setDraftText(result, text.slice(0, start) + text.slice(end).replace(/^ /, ''));
  }
  return result;
}

/** Returns typed phrases to the title. A value that was not typed is replaced by `emptyChoices`. */
export function removeValue(draft: Draft, typedRanges: TextRange[], emptyChoices: Choices): Draft {
  if (typedRanges.length === 0) return applyChoices(draft, emptyChoices);
  return { ...draft, excludedRanges: [...draft.excludedRanges, ...typedRanges] };
}
