import { MINUTES_PER_DAY } from '@fernday/core/dates';
import { compact } from 'es-toolkit';

import { getTaskMenuItems } from '@/components/tasks/task-menu';
import type { MenuItem } from '@/components/ui/Menu';
import type { CalendarItem, TaskItem } from '@/lib/calendar/calendar-items';
import { getTimeSpan, resizeSpan, STEP_MIN } from '@/lib/calendar/time-spans';
import { type ItemActions, useItemActions } from '@/lib/calendar/useItemActions';
import { formatDuration } from '@/lib/format/quantities';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { useToday } from '@/lib/time/current-time';

const STEP_TEXT = formatDuration(STEP_MIN);

/** Returns the actions of an item in a grid, with an equivalent for each drag. */
export function useItemMenu(item: CalendarItem): MenuItem[] {
  const taskActions = useTaskActions();
  const itemActions = useItemActions();
  const today = useToday();
  if (item.kind === 'projection') return [];

  const toggleDone: MenuItem = {
    label: item.isDone ? 'Mark as not done' : 'Mark as done',
    icon: item.isDone ? 'ellipse-outline' : 'checkmark-circle-outline',
    onPress: () => void itemActions.setItemDone(item, !item.isDone),
  };
  if (item.kind === 'subTask') return [toggleDone];

  const { move, remove } = getTaskMenuItems(item.task, taskActions, today);
  return [toggleDone, move, ...getTimeMenuItems(item, itemActions), remove];
}

function getTimeMenuItems(item: TaskItem, { moveTask, resizeTask }: ItemActions): MenuItem[] {
  const span = getTimeSpan(item);
  if (span === null) return [];

  const { taskId, dueDate: date } = item;
  const { startMin, durationMin } = span;
  const shiftStart = (offsetMin: number): void =>
    moveTask(taskId, { kind: 'slot', date, startMin: startMin + offsetMin, durationMin });
  const changeDuration = (changeMin: number): void =>
    resizeTask(taskId, resizeSpan(span, durationMin + changeMin).durationMin);

  return compact<MenuItem | false>([
    startMin >= STEP_MIN && {
      label: `Start ${STEP_TEXT} earlier`,
      icon: 'arrow-up-outline',
      onPress: () => shiftStart(-STEP_MIN),
    },
    startMin + STEP_MIN < MINUTES_PER_DAY && {
      label: `Start ${STEP_TEXT} later`,
      icon: 'arrow-down-outline',
      onPress: () => shiftStart(STEP_MIN),
    },
    durationMin < MINUTES_PER_DAY && {
      label: `Lengthen by ${STEP_TEXT}`,
      icon: 'add-circle-outline',
      onPress: () => changeDuration(STEP_MIN),
    },
    durationMin > STEP_MIN && {
      label: `Shorten by ${STEP_TEXT}`,
      icon: 'remove-circle-outline',
      onPress: () => changeDuration(-STEP_MIN),
    },
    {
      label: 'Make all-day',
      icon: 'sunny-outline',
      onPress: () => moveTask(taskId, { kind: 'allDay', date }),
    },
  ]);
}
