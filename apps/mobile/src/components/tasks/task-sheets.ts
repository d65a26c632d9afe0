import { create } from 'zustand';

import type { MenuItem } from '@/components/ui/Menu';
import type { TaskSummary } from '@/lib/tasks/task-summaries';

export type MovableTask = Pick<TaskSummary, 'id' | 'dueDate' | 'dueTime'>;

export type MoveRequest = { kind: 'move'; tasks: readonly MovableTask[]; onMoved?: () => void };

type TaskSheetRequest = { kind: 'menu'; title: string; items: readonly MenuItem[] } | MoveRequest;

/** One host draws these sheets, because list rows are recycled and load before the sheet library. */
export const useTaskSheet = create<{ request: TaskSheetRequest | null }>(() => ({ request: null }));

export function openMenu(title: string, items: readonly MenuItem[]): void {
  useTaskSheet.setState({ request: { kind: 'menu', title, items } });
}

/** `onMoved` is called once the new date is stored. */
export function openMoveSheet(tasks: readonly MovableTask[], onMoved?: () => void): void {
  useTaskSheet.setState({ request: { kind: 'move', tasks, onMoved } });
}

export function closeTaskSheet(): void {
  useTaskSheet.setState({ request: null });
}
