import type { ReactNode } from 'react';

import type { MenuItem } from '@/components/ui/Menu';
import { useTaskActions } from '@/lib/tasks/useTaskActions';

import { openMenu, openMoveSheet } from '../task-sheets';
import { SelectionBar, type SelectionBarProps } from './SelectionBar';
import { useOrganizeMenu } from './useOrganizeMenu';

/** Each action is one command, and so has one Undo. A failed write keeps the selection. */
export function BulkActionBar(props: SelectionBarProps): ReactNode {
  const { tasksById, endSelection } = props.selection;
  const taskActions = useTaskActions();
  const taskIds = [...tasksById.keys()];
  const tasks = [...tasksById.values()];
  const organizeItems = useOrganizeMenu(taskIds, endSelection);
  const areAllDone = tasks.length > 0 && tasks.every(({ status }) => status === 'done');

  async function setDone(isDone: boolean): Promise<void> {
    if (await taskActions.setTasksDone(taskIds, isDone)) endSelection();
  }

  async function deleteTasks(): Promise<void> {
    if (await taskActions.deleteTasks(taskIds)) endSelection();
  }

  const actions: MenuItem[] = [
    areAllDone
      ? { label: 'Reopen', icon: 'arrow-undo-outline', onPress: () => void setDone(false) }
      : { label: 'Complete', icon: 'checkmark-circle-outline', onPress: () => void setDone(true) },
    {
      label: 'Organise',
      icon: 'folder-outline',
      onPress: () => openMenu('Organise', organizeItems),
    },
    {
      label: 'Reschedule',
      icon: 'calendar-outline',
      onPress: () => openMoveSheet(tasks, endSelection),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteTasks },
  ];
  return <SelectionBar {...props} actions={actions} />;
}
