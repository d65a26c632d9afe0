import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import type { SelectedTask } from '@/lib/lists/selectable-tasks';

import type { TaskSelection } from './useTaskSelection';

/** Enters selection mode, and is hidden during it. */
export function SelectButton({ selection }: { selection: TaskSelection }): ReactNode {
  function startSelection(): void {
    Keyboard.dismiss();
    selection.selectTasks([]);
  }

  if (selection.isActive) return null;
  return <IconButton icon="checkbox-outline" label="Select tasks" onPress={startSelection} />;
}

export function getSelectMenuItem(
  task: SelectedTask,
  selectTasks: TaskSelection['selectTasks'],
): MenuItem {
  return { label: 'Select', icon: 'checkbox-outline', onPress: () => selectTasks([task]) };
}
