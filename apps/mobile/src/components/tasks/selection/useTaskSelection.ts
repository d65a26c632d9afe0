import { useMemo, useState } from 'react';

import type { SelectedTask } from '@/lib/lists/selectable-tasks';

/** These functions keep their identity across renders. */
export type SelectionControls = {
  /** Enters selection mode with exactly `tasks` selected. */
  selectTasks(tasks: readonly SelectedTask[]): void;
  toggleTask(task: SelectedTask): void;
  endSelection(): void;
};

export type TaskSelection = SelectionControls & {
  isActive: boolean;
  tasksById: ReadonlyMap<string, SelectedTask>;
};

const NO_TASKS: TaskSelection['tasksById'] = new Map();

export function useTaskSelection(): TaskSelection {
  const [tasksById, setTasksById] = useState<TaskSelection['tasksById'] | null>(null);

  const controls = useMemo<SelectionControls>(
    () => ({
      selectTasks: (tasks) => setTasksById(new Map(tasks.map((task) => [task.id, task]))),
      toggleTask: (task) =>
        setTasksById((current) => {
          const next = new Map(current);
          if (next.has(task.id)) next.delete(task.id);
          else next.set(task.id, task);
          return next;
        }),
      endSelection: () => setTasksById(null),
    }),
    [],
  );

  return { ...controls, isActive: tasksById !== null, tasksById: tasksById ?? NO_TASKS };
}
