import type { Priority } from '@fernday/core/constants';
import type { CalendarDate } from '@fernday/core/dates';
import type { Category, Tag } from '@fernday/core/records';
import { compact } from 'es-toolkit/array';

import { type IconName, toIconName } from '@/components/ui/Icon';
import { formatDue, formatTime } from '@/lib/format/dates';
import { formatCount, formatDuration } from '@/lib/format/quantities';
import type { TaskSummary } from '@/lib/tasks/task-summaries';
import type { ColorName } from '@/theme/palettes';

import { PRIORITY_DISPLAY } from './priority-display';

/** One entry of the line below a task's title. `description` is its text for screen readers. */
export type MetadataItem = {
  icon: IconName;
  description: string;
  text?: string;
  maxLineCount?: number;
  color?: ColorName;
  labelColor?: string;
};

type MetadataContext = {
  today: CalendarDate;
  isOverdue: boolean;
  categories: readonly Category[];
  tags: readonly Tag[];
  /** The date that the surrounding list already shows. */
  impliedDate?: CalendarDate;
  /** The category or tag that the surrounding list already shows. */
  impliedLabelId?: string;
};

function getDueItem(task: TaskSummary, context: MetadataContext): MetadataItem | null {
  const { dueDate, dueTime } = task;
  if (dueDate === null) return null;

  const text =
    dueDate === context.impliedDate
      ? dueTime && formatTime(dueTime)
      : formatDue(dueDate, dueTime, context.today);
  if (!text) return null;
  return {
    icon: dueTime === null ? 'calendar-outline' : 'time-outline',
    text,
    description: context.isOverdue ? `Overdue, ${text}` : text,
    color: context.isOverdue ? 'danger' : undefined,
  };
}

export function getPriorityItem(priority: Priority): MetadataItem | null {
  if (priority === 'none') return null;
  const { icon, label, color } = PRIORITY_DISPLAY[priority];
  return { icon, text: label, description: `${label} priority`, color };
}

export function getCategoryItem({ icon, name, color }: Category): MetadataItem {
  return { icon: toIconName(icon), text: name, description: name, labelColor: color };
}

export function getTaskMetadata(task: TaskSummary, context: MetadataContext): MetadataItem[] {
  const { durationMin, subTaskCount, doneSubTaskCount, reminderCount, attachmentCount } = task;
  const { impliedLabelId } = context;
  const category = context.categories.find(
    ({ id }) => id === task.categoryId && id !== impliedLabelId,
  );
  const tags = context.tags.filter(({ id }) => task.tagIds.includes(id) && id !== impliedLabelId);

  return compact<MetadataItem | false | null | undefined>([
    task.urgent && { icon: 'flash', text: 'Urgent', description: 'Urgent', color: 'danger' },
    getPriorityItem(task.priority),
    getDueItem(task, context),
    durationMin !== null && {
      icon: 'hourglass-outline',
      text: formatDuration(durationMin),
      description: formatDuration(durationMin),
    },
    task.repeatRuleId !== null && { icon: 'repeat', description: 'Repeats' },
    reminderCount > 0 && {
      icon: 'notifications-outline',
      description: formatCount(reminderCount, 'reminder'),
    },
    subTaskCount > 0 && {
      icon: 'list-outline',
      text: `${doneSubTaskCount}/${subTaskCount}`,
      description: `${doneSubTaskCount} of ${formatCount(subTaskCount, 'sub-task')} done`,
    },
    attachmentCount > 0 && {
      icon: 'attach',
      description: formatCount(attachmentCount, 'attachment'),
    },
    category && getCategoryItem(category),
    ...tags.map(({ name, color }): MetadataItem => ({
      icon: 'pricetag',
      text: name,
      description: `Tag ${name}`,
      labelColor: color,
    })),
  ]);
}
