import type { RepeatRule, SubTask, Task } from '@fernday/core/records';
import { isGeneratedVersion } from '@fernday/core/versions';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Orm } from '@/lib/db/orm';
import { selectRecordsById } from '@/lib/db/rows';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { getRepeatRule, getTask, listSubTasks } from '@/lib/tasks/queries';

export type LiveTaskDetail = { task: Task; rule: RepeatRule | null; subTasks: SubTask[] };

type TaskDetailData = LiveTaskDetail | { task: null; isInTrash: boolean };

async function getTaskDetail(orm: Orm, taskId: string): Promise<TaskDetailData> {
  const task = await getTask(orm, taskId);
  if (!task) {
    const [tombstone] = await selectRecordsById(orm, 'task', [taskId]);
    // A generated tombstone is a withdrawn occurrence, which cannot be restored.
    return { task, isInTrash: tombstone !== undefined && !isGeneratedVersion(tombstone) };
  }
  return {
    task,
    rule: await getRepeatRule(orm, task),
    subTasks: await listSubTasks(orm, [taskId]),
  };
}

export function useTaskDetail(taskId: string): UseQueryResult<TaskDetailData> {
  return useLiveQuery({
    queryKey: ['taskDetail', taskId],
    tables: ['task', 'completion', 'repeatRule', 'subTask'],
    query: (orm) => getTaskDetail(orm, taskId),
  });
}
