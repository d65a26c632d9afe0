import { create } from 'zustand';

import type { MenuItem } from '@/components/ui/Menu';
import type { TaskSummary } from '@/lib/tasks/task-summaries';

export type MovableTask = Pick<TaskSummary, 'id' | 'dueDate' | 'dueTime'>;

type TaskSheetRequest =
  | { kind: 'menu'; title: string; items: readonly MenuItem[] }
  | { kind: 'move'; tasks: readonly MovableTask[] };

/** One host draws these sheets, because list rows are recycled and load before the sheet library. */
export const useTaskSheet = create<{ request: TaskSheetRequest | null }>(() => ({ request: null }));

export function openMenu(title: string, items: readonly MenuItem[]): void {
  useTaskSheet.setState({ request: { kind: 'menu', title, items } });
}

export function openMoveSheet(tasks: readonly MovableTask[]): void {
  useTaskSheet.setState({ request: { kind: 'move', tasks } });
}

export function closeTaskSheet(): void {
  useTaskSheet.setState({ request: null });
}
