import type { CalendarDate } from '@fernday/core/dates';
import type { Category, Tag } from '@fernday/core/records';

import { PRIORITY_DISPLAY } from '@/components/tasks/priority-display';
import { formatDue } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/quantities';
import type { Difference } from '@/lib/sync/replaced-edits';

type Context = { today: CalendarDate; categories: Category[]; tags: Tag[] };

/** `value` is empty when the replaced edit had none. */
type Description = { label: string; value?: string | null };

export function describeDifference(difference: Difference, context: Context): Description {
  if (difference.property === 'noteText') return { label: 'Attached note', value: difference.text };

  const { title, notes, dueDate, dueTime, durationMin, priority, urgent } = difference.fields;
  const { categoryId, tagIds, repeatRuleId } = difference.fields;
  switch (difference.property) {
    case 'title':
      return { label: 'Title', value: title };
    case 'notes':
      return { label: 'Notes', value: notes };
    case 'due':
      return { label: 'Due', value: dueDate && formatDue(dueDate, dueTime, context.today) };
    case 'duration':
      return { label: 'Duration', value: durationMin ? formatDuration(durationMin) : null };
    case 'priority':
      return { label: 'Priority', value: PRIORITY_DISPLAY[priority].label };
    case 'urgent':
      return { label: 'Urgent', value: urgent ? 'Yes' : 'No' };
    case 'category':
      return {
        label: 'Category',
        value: context.categories.find(({ id }) => id === categoryId)?.name,
      };
    case 'tags': {
      const tagNames = context.tags.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
      return { label: 'Tags', value: tagNames.join(', ') };
    }
    case 'repeat':
      return { label: 'Repeat', value: repeatRuleId ? 'On' : 'Off' };
  }
}
