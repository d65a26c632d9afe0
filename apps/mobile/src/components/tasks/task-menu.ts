import type { CalendarDate } from '@fernday/core/dates';

import type { MenuItem } from '@/components/ui/Menu';
import type { TaskActions } from '@/lib/tasks/task-actions';
import type { TaskSummary } from '@/lib/tasks/task-summaries';

import { openMoveSheet } from './task-sheets';

type TaskMenuItems = {
  postpone?: MenuItem;
  skipMissed?: MenuItem;
  move: MenuItem;
  remove: MenuItem;
};

export function getTaskMenuItems(
  task: TaskSummary,
  actions: TaskActions,
  today: CalendarDate,
): TaskMenuItems {
  const isOpen = task.status === 'open';
  const isMissedRepeat =
    task.repeatRuleId !== null && task.dueDate !== null && task.dueDate < today;
  const isDueLater = task.dueDate !== null && task.dueDate > today;
  const postpone: MenuItem = {
    label: isDueLater ? 'Postpone by a day' : 'Postpone to tomorrow',
    icon: 'arrow-redo-outline',
    onPress: () => void actions.postponeTask(task),
  };
  const skipMissed: MenuItem = {
    label: 'Skip missed',
    icon: 'play-skip-forward-outline',
    onPress: () => void actions.skipOccurrences(task.id, today),
  };
  return {
    postpone: isOpen ? postpone : undefined,
    skipMissed: isOpen && isMissedRepeat ? skipMissed : undefined,
    move: { label: 'Move to…', icon: 'calendar-outline', onPress: () => openMoveSheet([task]) },
    remove: {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void actions.deleteTasks([task.id]),
    },
  };
}
