import type { ReactNode } from 'react';

import { type Due, DuePicker } from '@/components/pickers/DuePicker';
import { Menu } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useTaskActions } from '@/lib/tasks/useTaskActions';

import { closeTaskSheet, type MoveRequest, useTaskSheet } from './task-sheets';

const NO_DUE: Due = { dueDate: null, dueTime: null };

export function TaskSheetHost(): ReactNode {
  const request = useTaskSheet((state) => state.request);
  if (!request) return null;

  // Both requests share one sheet: iOS cannot present a modal while another is being dismissed.
  return (
    <Sheet title={request.kind === 'menu' ? request.title : 'Move to'} onClose={closeTaskSheet}>
      {request.kind === 'menu' ? (
        <Menu items={request.items} onSelect={closeTaskSheet} />
      ) : (
        <MovePicker {...request} />
      )}
    </Sheet>
  );
}

function MovePicker({ tasks, onMoved }: MoveRequest): ReactNode {
  const actions = useTaskActions();
  const singleTask = tasks.length === 1 ? tasks[0] : undefined;

  async function moveTasks({ dueDate, dueTime }: Due): Promise<void> {
    closeTaskSheet();
    // Several tasks keep their own times unless the user chose one for all.
    const target = singleTask || dueTime !== null ? { dueDate, dueTime } : { dueDate };
    const taskIds = tasks.map((task) => task.id);
    if (await actions.moveTasks(taskIds, target)) onMoved?.();
  }

  return <DuePicker value={singleTask ?? NO_DUE} onChange={moveTasks} />;
}
