import { type CalendarDate, MINUTES_PER_DAY, toTimeOfDay } from '@fernday/core/dates';
import type { TimeSpan } from '@fernday/core/planner';
import { compact } from 'es-toolkit';

import { formatDate, formatRelativeDate, formatTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';

import type { CalendarItem } from './calendar-items';
import type { DaySummary } from './day-summary';
import type { DropTarget } from './drop-targets';
import { getTimeSpan } from './time-spans';

/** `minute` counts from midnight, and wraps into the next day. */
export function formatMinute(minute: number): string {
  return formatTime(toTimeOfDay(minute % MINUTES_PER_DAY));
}

export function formatTimeSpan({ startMin, durationMin }: TimeSpan): string {
  return `${formatMinute(startMin)} – ${formatMinute(startMin + durationMin)}`;
}

/** Returns the start time, the end time too if the item has a duration, or null if it is all-day. */
export function formatItemTime(item: CalendarItem): string | null {
  const span = getTimeSpan(item);
  if (span === null) return null;
  return item.durationMin === null ? formatMinute(span.startMin) : formatTimeSpan(span);
}

export function formatDayCounts({ itemCount, doneCount }: DaySummary): string {
  if (itemCount === 0) return 'No tasks';
  const total = formatCount(itemCount, 'task');
  return doneCount === 0 ? total : `${total}, ${doneCount} done`;
}

export function formatDropTarget(target: DropTarget, today: CalendarDate): string {
  if (target.kind === 'slot') {
    return `${formatDate(target.date, 'weekdayShort')} ${formatTimeSpan(target)}`;
  }
  const dateText = formatRelativeDate(target.date, today);
  return target.kind === 'allDay' ? `${dateText}, all day` : dateText;
}

/** Returns the accessible name of an item. */
export function describeItem(item: CalendarItem): string {
  return compact([
    item.title,
    formatDate(item.dueDate, 'long'),
    formatItemTime(item) ?? 'all day',
    item.category?.name,
    item.kind === 'task' && item.task.urgent && 'urgent',
    item.kind === 'subTask' && `sub-task of ${item.subTask.taskTitle}`,
    item.kind === 'projection' && 'future repeat',
    item.isDone && 'done',
  ]).join(', ');
}

/** Returns the accessible name of a day. `summary` is undefined while the day is loading. */
export function describeDay(
  date: CalendarDate,
  summary: DaySummary | undefined,
  { isToday, isSelected }: { isToday: boolean; isSelected?: boolean },
): string {
  return compact([
    formatDate(date, 'long'),
    isToday && 'today',
    summary && formatDayCounts(summary),
    ...(summary?.markers.map((marker) => marker.category?.name) ?? []),
    isSelected && 'selected',
  ]).join(', ');
}
