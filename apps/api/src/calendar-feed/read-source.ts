import type { CalendarDate, Task } from '@fernday/core';
import type { CalendarSource } from '@fernday/core/calendar-file';

import {
  type AccountScope,
  getRecordsById,
  listDatedRecords,
  listLastOccurrenceIds,
} from './queries';

/** Selects what the app's calendar shows from the account's synced records. */
export async function readCalendarSource(
  scope: AccountScope,
  today: CalendarDate,
): Promise<CalendarSource> {
  const tasks = await listDatedRecords(scope, 'task', today);
  const subTasks = await listDatedRecords(scope, 'subTask', today);
  const parentIds = subTasks.map((subTask) => subTask.taskId);
  const parents = await getRecordsById(scope, 'task', parentIds);

  const lastOccurrenceIds = await listLastOccurrenceIds(scope);
  const lastOccurrences = [...(await getRecordsById(scope, 'task', lastOccurrenceIds)).values()];
  const ruleIds = lastOccurrences.flatMap((task) => task.repeatRuleId ?? []);
  const rules = await getRecordsById(scope, 'repeatRule', ruleIds);

  const taskIds = [...tasks.map((task) => task.id), ...parentIds, ...lastOccurrenceIds];
  const completions = await getRecordsById(scope, 'completion', taskIds);
  const getStatus = (taskId: string): Task['status'] => completions.get(taskId)?.status ?? 'open';

  return {
    tasks: tasks.map((task) => ({ ...task, status: getStatus(task.id) })),
    subTasks: subTasks.flatMap((subTask) => {
      const parent = parents.get(subTask.taskId);
      if (!parent || subTask.done || getStatus(parent.id) === 'done') return [];
      return parent.dueDate === subTask.dueDate ? [] : [{ ...subTask, taskTitle: parent.title }];
    }),
    series: lastOccurrences.flatMap((task) => {
      const rule = rules.get(task.repeatRuleId);
      return rule && getStatus(task.id) === 'open' ? [{ ...task, rule }] : [];
    }),
  };
}
