import type { Category } from '@fernday/core/records';
import type { ReactNode } from 'react';

import { toIconName } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { useCategories } from '@/lib/categories/useCategories';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatCount } from '@/lib/format/quantities';
import { setTasksCategory } from '@/lib/lists/commands';
import { useTaskActions } from '@/lib/tasks/useTaskActions';

import { openMenu, openMoveSheet } from '../task-sheets';
import { SelectionBar, type SelectionBarProps } from './SelectionBar';

/** Each action is one command, and so has one Undo. A failed write keeps the selection. */
export function BulkActionBar(props: SelectionBarProps): ReactNode {
  const { tasksById, endSelection } = props.selection;
  const { runCommand } = useCommandRunner();
  const taskActions = useTaskActions();
  const categories = useCategories();
  const taskIds = [...tasksById.keys()];
  const tasks = [...tasksById.values()];
  const areAllDone = tasks.length > 0 && tasks.every(({ status }) => status === 'done');

  async function setDone(isDone: boolean): Promise<void> {
    if (await taskActions.setTasksDone(taskIds, isDone)) endSelection();
  }

  async function deleteTasks(): Promise<void> {
    if (await taskActions.deleteTasks(taskIds)) endSelection();
  }

  async function setCategory(category: Category | null): Promise<void> {
    const countText = formatCount(taskIds.length, 'task');
    const result = await runCommand(
      (transaction) => setTasksCategory(transaction, taskIds, category?.id ?? null),
      category ? `${countText} moved to ${category.name}` : `Category removed from ${countText}`,
    );
    if (result) endSelection();
  }

  function openCategoryMenu(): void {
    const categoryItems = categories.map((category) => ({
      label: category.name,
      icon: toIconName(category.icon),
      labelColor: category.color,
      onPress: () => void setCategory(category),
    }));
    openMenu('Move to a category', [
      ...categoryItems,
      { label: 'No category', icon: 'file-tray-outline', onPress: () => void setCategory(null) },
    ]);
  }

  const actions: MenuItem[] = [
    areAllDone
      ? { label: 'Reopen', icon: 'arrow-undo-outline', onPress: () => void setDone(false) }
      : { label: 'Complete', icon: 'checkmark-circle-outline', onPress: () => void setDone(true) },
    { label: 'Move', icon: 'folder-outline', onPress: openCategoryMenu },
    {
      label: 'Reschedule',
      icon: 'calendar-outline',
      onPress: () => openMoveSheet(tasks, endSelection),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteTasks },
  ];
  return <SelectionBar {...props} actions={actions} />;
}
