import type { CalendarDate } from '@fernday/core/dates';
import type { TextRange } from '@fernday/core/quick-add';
import type { Category, Tag } from '@fernday/core/records';
import { compact, without } from 'es-toolkit';

import { PRIORITY_DISPLAY } from '@/components/tasks/priority-display';
import { type IconName, toIconName } from '@/components/ui/Icon';
import { suggestCategoryIcon } from '@/lib/categories/icons';
import { formatDue } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/quantities';
import { formatReminder } from '@/lib/format/reminder';
import { formatRepeat } from '@/lib/format/repeat';
import { type Choices, filterSpans, REPEAT_FIELDS } from '@/lib/quick-add/draft';
import type { ResolvedDraft } from '@/lib/quick-add/resolve-draft';

import type { PickerName } from './ChipPicker';

/** A chip that shows a value. */
type ChipItem = {
  key: string;
  /** Introduces the value to a screen reader. */
  name: string;
  value: string;
  icon: IconName;
  labelColor?: string;
  pickerName: PickerName;
  /** The phrases that set the value, if it was typed. */
  typedRanges: TextRange[];
  emptyChoices: Choices;
};

type ChipContext = { today: CalendarDate; categories: Category[]; tags: Tag[] };
type OptionalChip = ChipItem | false | null | undefined;

function listScheduleChips({ task, spans }: ResolvedDraft, today: CalendarDate): OptionalChip[] {
  const { dueDate, repeat, durationMin, reminder } = task;
  const dueRanges = filterSpans(spans, ['date', 'time']);
  const repeatRanges = filterSpans(spans, REPEAT_FIELDS);
  return [
    dueDate !== null && {
      key: 'date',
      name: 'Date',
      value: formatDue(dueDate, task.dueTime, today),
      icon: 'calendar-outline',
      pickerName: 'Date',
      // A repeat always has a date, so a date that only the repeat implies goes with it.
      typedRanges: dueRanges.length > 0 ? dueRanges : repeatRanges,
      emptyChoices: { dueDate: null, dueTime: null, repeat: null },
    },
    dueDate !== null &&
      repeat && {
        key: 'repeat',
        name: 'Repeat',
        value: formatRepeat({ ...repeat, startDate: dueDate }),
        icon: 'repeat',
        pickerName: 'Repeat',
        typedRanges: repeatRanges,
        emptyChoices: { repeat: null },
      },
    durationMin !== null && {
      key: 'duration',
      name: 'Duration',
      value: formatDuration(durationMin),
      icon: 'hourglass-outline',
      pickerName: 'Duration',
      typedRanges: filterSpans(spans, ['duration']),
      emptyChoices: { durationMin: null },
    },
    reminder && {
      key: 'reminder',
      name: 'Reminder',
      value:
        dueDate === null && reminder.fireAt === null
          ? 'Needs a date to ring'
          : formatReminder(reminder, today),
      icon: 'notifications-outline',
      pickerName: 'Reminder',
      typedRanges: filterSpans(spans, ['reminder']),
      emptyChoices: { reminder: null },
    },
  ];
}

function listPriorityChips({ task, spans }: ResolvedDraft): OptionalChip[] {
  return [
    task.priority !== 'none' && {
      key: 'priority',
      name: 'Priority',
      value: PRIORITY_DISPLAY[task.priority].label,
      icon: PRIORITY_DISPLAY[task.priority].icon,
      pickerName: 'Priority',
      typedRanges: filterSpans(spans, ['priority']),
      emptyChoices: { priority: 'none' },
    },
    task.urgent && {
      key: 'urgent',
      name: 'Priority',
      value: 'Urgent',
      icon: 'flash',
      pickerName: 'Priority',
      typedRanges: filterSpans(spans, ['urgent']),
      emptyChoices: { urgent: false },
    },
  ];
}

function getCategoryChip({ task, spans }: ResolvedDraft, categories: Category[]): OptionalChip {
  const category = categories.find(({ id }) => id === task.categoryId);
  if (!category && task.newCategoryName === null) return null;
  return {
    key: 'category',
    name: 'Category',
    value: category?.name ?? `${task.newCategoryName} (new)`,
    icon: toIconName(category?.icon ?? suggestCategoryIcon(task.newCategoryName ?? '')),
    labelColor: category?.color,
    pickerName: 'Category',
    typedRanges: filterSpans(spans, ['category']),
    emptyChoices: { categoryId: null },
  };
}

function listTagChips({ task, typedTags, chosenTagIds }: ResolvedDraft, tags: Tag[]): ChipItem[] {
  const common = { name: 'Tag', icon: 'pricetag', pickerName: 'Tags' } as const;
  const existingChips = tags
    .filter(({ id }) => task.tagIds.includes(id))
    .map(({ id, name, color }) => ({
      ...common,
      key: id,
      value: name,
      labelColor: color,
      typedRanges: typedTags.filter((tag) => tag.id === id),
      emptyChoices: { tagIds: without(chosenTagIds, id) },
    }));
  const newChips = task.newTagNames.map((name) => ({
    ...common,
    key: `@${name}`,
    value: `${name} (new)`,
    typedRanges: typedTags.filter((tag) => tag.name === name),
    emptyChoices: {},
  }));
  return [...existingChips, ...newChips];
}

export function listChipItems(resolved: ResolvedDraft, context: ChipContext): ChipItem[] {
  return compact([
    ...listScheduleChips(resolved, context.today),
    ...listPriorityChips(resolved),
    getCategoryChip(resolved, context.categories),
    ...listTagChips(resolved, context.tags),
  ]);
}
